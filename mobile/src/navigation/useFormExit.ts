import { StackActions, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import type { ConfirmationRequest } from '../services/Services';
import { useServices } from '../services/ServicesContext';
import { useAppNavigation } from './routes';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Runs `write`, and if it resolves to true calls `exit`, which defaults to going back. */
type ExitAfterWrite = (write: () => Promise<boolean>, exit?: () => void) => Promise<void>;

/**
 * Asks before the screen is removed while `isDirty`. The returned function leaves without asking,
 * and ignores calls during a write and after a successful one, so a double tap writes once.
 */
export function useFormExit(isDirty: boolean): ExitAfterWrite {
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const statusRef = useRef<'editing' | 'writing' | 'written'>('editing');

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const isAllowed =
      statusRef.current === 'written' || (await dialogs.requestConfirmation(DISCARD_REQUEST));
    if (isAllowed) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => {
    // The form must outlive a pending write, which can still fail.
    if (statusRef.current !== 'writing') void confirmRemoval(data.action);
  });

  function closeScreen(): void {
    // Without `target`, this would pop a screen that a notification opened during the write.
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }

  return async function exitAfterWrite(write, exit = closeScreen) {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'writing';
    const isWritten = await write().finally(() => {
      statusRef.current = 'editing';
    });
    if (!isWritten) return;
    statusRef.current = 'written';
    exit();
  };
}
