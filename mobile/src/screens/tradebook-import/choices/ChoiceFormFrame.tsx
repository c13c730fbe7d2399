import type { ImportChoices } from '@lotbook/core';
import { usePreventRemove } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/form/ButtonRow';
import { ScrollContent } from '../../../components/ScrollContent';
import type { ConfirmationRequest } from '../../../services/Services';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/themeHooks';

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Back to the preview?',
  message: 'What you entered for this trade will not be used.',
  confirmLabel: 'Go back',
  cancelLabel: 'Keep editing',
};

/** The props of every form that edits one decision of the preview. */
export interface ChoiceFormProps {
  choices: ImportChoices;
  onSubmit: (choices: ImportChoices) => void;
  onClose: () => void;
}

interface ChoiceFormFrameProps extends PropsWithChildren {
  isDirty: boolean;
  onInclude: () => void;
  onLeaveOut: () => void;
  onClose: () => void;
}

/** Covers the preview. Going back closes it instead of leaving the screen. */
export function ChoiceFormFrame({
  isDirty,
  onInclude,
  onLeaveOut,
  onClose,
  children,
}: ChoiceFormFrameProps): ReactNode {
  const styles = useStyles();
  const { dialogs } = useServices();

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await dialogs.requestConfirmation(DISCARD_REQUEST))) onClose();
  }

  usePreventRemove(true, () => void confirmClose());

  return (
    <View style={styles.overlay}>
      <ScrollContent
        footer={
          <ButtonRow>
            <Button label="Leave out" variant="secondary" onPress={onLeaveOut} />
            <Button label="Include" onPress={onInclude} />
          </ButtonRow>
        }
      >
        {children}
      </ScrollContent>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
