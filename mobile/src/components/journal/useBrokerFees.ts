import { omitPaidDpCharge, type ChargeSettings, type SaleKey } from '@lotbook/core';
import { useState } from 'react';

import { useChargeSettingsStore, useStores } from '../../stores/storeHooks';

/** Returns the charge settings with the broker's fees that are still due on `sale`. */
export function useBrokerFees(sale: SaleKey): ChargeSettings {
  const { journal } = useStores();
  const settings = useChargeSettingsStore((state) => state.value);
  // A snapshot, so that the sale that this form saves never counts as an earlier one.
  const [dayIndex] = useState(() => journal.getState().dayIndex);
  return omitPaidDpCharge(settings, dayIndex, sale);
}
