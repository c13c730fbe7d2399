import type { TradeContext } from '@lotbook/core';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../stores/storeHooks';

/**
 * Returns the getter of the context for a form that creates at most one trade. The ID is fixed per
 * form: on iOS a rejected write can still reach the disk, and its retry must replace that record.
 */
export function useTradeContext(): () => TradeContext {
  const { clock, generateUuid } = useServices();
  const stores = useStores();
  const [tradeId] = useState(() => generateUuid());
  return () => ({
    chargeSettings: stores.chargeSettings.getState().value,
    nowMs: clock.getNowMs(),
    createId: () => tradeId,
  });
}
