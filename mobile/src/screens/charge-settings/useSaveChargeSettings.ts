import { applyChargeRates, formatCount, type ChargeSettings } from '@lotbook/core';

import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/storeHooks';

/** Returns the action that stores the settings, then offers their rates to the closed trades. */
export function useSaveChargeSettings(): (settings: ChargeSettings) => Promise<boolean> {
  const { clock, dialogs, haptics } = useServices();
  const { chargeSettings, journal, toast } = useStores();

  return async function saveChargeSettings(settings) {
    if (!(await chargeSettings.getState().updateValue(() => settings))) return false;

    const { tradesById, applyTradeBatch } = journal.getState();
    const savedTrades = applyChargeRates([...tradesById.values()], settings, clock.getNowMs());
    const tradeCountText = formatCount(savedTrades.length, 'closed trade');
    const shouldApplyRates =
      savedTrades.length > 0 &&
      (await dialogs.requestConfirmation({
        title: 'Apply these rates to existing trades?',
        message: `This recalculates the charges and net P&L of ${tradeCountText}. Brokerage and tax overrides stay as entered.`,
        confirmLabel: 'Apply',
        cancelLabel: 'New trades only',
      }));
    if (shouldApplyRates && !(await applyTradeBatch({ savedTrades, deletedTradeIds: [] })))
      return false;

    haptics.playSuccess();
    const message = shouldApplyRates
      ? `Rates applied to ${tradeCountText}`
      : 'Charge settings saved';
    toast.getState().showToast({ message });
    return true;
  };
}
