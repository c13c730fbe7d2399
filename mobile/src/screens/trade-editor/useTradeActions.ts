import { convertFormToTrade, isClosedTrade, type Trade, type TradeFields } from '@lotbook/core';
import { StackActions } from '@react-navigation/native';

import { useTradeContext } from '../../components/journal/useTradeContext';
import { useAppNavigation } from '../../navigation/routes';
import { useFormExit } from '../../navigation/useFormExit';
import type { ConfirmationRequest } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { useStores, useToastStore } from '../../stores/storeHooks';
import type { TradeForm } from './TradeForm';

const SAVE_FIRST_REQUEST: ConfirmationRequest = {
  title: 'Save your changes first?',
  message: 'The sale is taken from the saved position.',
  confirmLabel: 'Save and continue',
  cancelLabel: 'Keep editing',
};

/** Each action closes the editor once its write succeeds. */
export interface TradeActions {
  saveTrade: () => Promise<void>;
  deleteTrade: (trade: Trade) => Promise<void>;
  openSellPart: (position: Trade) => Promise<void>;
}

export function useTradeActions(form: TradeForm, existingTrade: Trade | null): TradeActions {
  const navigation = useAppNavigation();
  const { dialogs, haptics } = useServices();
  const { journal } = useStores();
  const showToast = useToastStore((state) => state.showToast);
  const getTradeContext = useTradeContext();
  const { isDirty } = form.formState;
  const exitAfterWrite = useFormExit(isDirty);

  async function writeTrade(fields: TradeFields): Promise<boolean> {
    const trade = convertFormToTrade(fields, existingTrade, getTradeContext());
    if (!(await journal.getState().saveTrade(trade))) return false;
    haptics.playSuccess();
    showToast({ message: isClosedTrade(trade) ? 'Trade saved' : 'Saved as an open position' });
    return true;
  }

  async function restoreTrade(trade: Trade): Promise<void> {
    if (await journal.getState().saveTrade(trade)) return;
    // This closure holds the only copy of `trade`, so a failure must offer a retry.
    showToast({
      message: 'Could not restore the trade.',
      isError: true,
      action: { label: 'Try again', onPress: () => void restoreTrade(trade) },
    });
  }

  async function removeTrade(trade: Trade): Promise<boolean> {
    if (!(await journal.getState().deleteTrade(trade.id))) return false;
    showToast({
      message: 'Trade deleted',
      action: { label: 'Undo', onPress: () => void restoreTrade(trade) },
    });
    return true;
  }

  async function submitForm(exit?: () => void): Promise<void> {
    await form.handleSubmit((fields) => exitAfterWrite(() => writeTrade(fields), exit))();
  }

  /** The sale changes the position, so this form must not stay on the stack with old values. */
  function replaceWithSellPart(position: Trade): void {
    const action = StackActions.replace('SellPart', { tradeId: position.id });
    navigation.dispatch({ ...action, target: navigation.getState().key });
  }

  return {
    saveTrade: submitForm,
    deleteTrade: (trade) => exitAfterWrite(() => removeTrade(trade)),
    async openSellPart(position) {
      if (!isDirty) replaceWithSellPart(position);
      else if (await dialogs.requestConfirmation(SAVE_FIRST_REQUEST))
        await submitForm(() => replaceWithSellPart(position));
    },
  };
}
