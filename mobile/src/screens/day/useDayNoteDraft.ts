import type { IsoDate } from '@lotbook/core';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import type { ConfirmationRequest } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { useJournalStore } from '../../stores/storeHooks';

const AUTOSAVE_DELAY_MS = 500;
const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Your note is not saved',
  message: 'If you leave now, what you just typed will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export type SaveStatus = 'empty' | 'saving' | 'saved' | 'failed';

interface DayNoteDraft {
  text: string;
  status: SaveStatus;
  setText: (text: string) => void;
  saveDraft: () => Promise<boolean>;
}

/** Saves the note after a pause in typing, when the app leaves the foreground, and before going back. */
export function useDayNoteDraft(date: IsoDate): DayNoteDraft {
  const navigation = useAppNavigation();
  const { appLifecycle, dialogs } = useServices();
  const saveDayNote = useJournalStore((state) => state.saveDayNote);
  const storedText = useJournalStore((state) => state.dayNotesByDate.get(date)?.text ?? '');
  const [text, setText] = useState(storedText);
  const [hasFailed, setHasFailed] = useState(false);
  const isBlank = text.trim() === '';
  const isDirty = (isBlank ? '' : text) !== storedText;

  const saveDraft = useCallback(async () => {
    const isSaved = await saveDayNote(date, text);
    setHasFailed(!isSaved);
    return isSaved;
  }, [saveDayNote, date, text]);

  useEffect(() => {
    if (!isDirty) return;
    const timeoutId = setTimeout(() => void saveDraft(), AUTOSAVE_DELAY_MS);
    const unsubscribe = appLifecycle.subscribeToBackground(() => void saveDraft());
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [isDirty, saveDraft, appLifecycle]);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    const shouldLeave = (await saveDraft()) || (await dialogs.requestConfirmation(DISCARD_REQUEST));
    if (shouldLeave) navigation.dispatch(action);
  }
  usePreventRemove(isDirty, ({ data }) => void saveAndLeave(data.action));

  function getStatus(): SaveStatus {
    if (isDirty) return hasFailed ? 'failed' : 'saving';
    return isBlank ? 'empty' : 'saved';
  }

  return { text, status: getStatus(), setText, saveDraft };
}
