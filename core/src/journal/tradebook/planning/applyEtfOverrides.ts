import { groupBy } from '../../../collections';
import { createLeg, getValuePaise, type Leg } from '../matching/leg';
import type { EtfTrade, ImportChoices } from './importChoices';
import type { ResolvedMatch } from './resolveSales';

interface EtfSelection {
  matches: ResolvedMatch[];
  etfTrades: EtfTrade[];
}

/**
 * Keeps the `matches` of an ETF that have a tax override, because share rates overstate its STT.
 * A position whose sale is left out keeps those shares.
 */
export function applyEtfOverrides(
  symbol: string,
  matches: readonly ResolvedMatch[],
  overrides: ImportChoices['etfTaxOverrides'],
): EtfSelection {
  const selection: EtfSelection = { matches: [], etfTrades: [] };
  const heldLegs: Leg[] = [];
  for (const match of matches) {
    const { buy, sell } = match;
    if (sell === null && buy.position !== null) {
      heldLegs.push(buy);
      continue;
    }
    const id = [symbol, buy.date, sell?.date, buy.position?.id, match.kind].join(' ').trim();
    const taxOverride = overrides[id] ?? null;
    selection.etfTrades.push({
      id,
      symbol,
      qty: buy.qty,
      buyDate: buy.date,
      sellDate: sell?.date ?? null,
      grossPaise: sell && getValuePaise(sell.portions) - getValuePaise(buy.portions),
      taxOverride,
    });
    if (taxOverride !== null) selection.matches.push({ ...match, taxOverride });
    else heldLegs.push(buy);
  }

  for (const [position, legs] of groupBy(heldLegs, (leg) => leg.position)) {
    if (position === null) continue;
    const portions = legs.flatMap((leg) => leg.portions);
    const buy = createLeg(position.buyDate, portions, position);
    selection.matches.push({ buy, sell: null, isIntraday: false });
  }
  return selection;
}
