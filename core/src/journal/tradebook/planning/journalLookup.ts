import { groupBy } from '../../../collections';
import { isClosedTrade, type Trade } from '../../tradeSchema';
import { parseFillKey } from '../fill';

/** The journal's trades, arranged for the import of one broker's file. Symbols are upper case. */
interface JournalLookup {
  tradesById: Map<string, Trade>;
  /** Trades from this broker by the symbol in their fills, and manual trades by their own. */
  tradesBySymbol: Map<string | null, Trade[]>;
  /** Open positions from other brokers, whose shares may have been transferred. */
  otherBrokerPositions: Map<string, Trade[]>;
  /** Logged under the company's name, so the user decides which symbol each belongs to. */
  openAllotments: Trade[];
}

function isOpenAllotment(trade: Trade): boolean {
  return trade.kind === 'IPO' && trade.fills.length === 0 && !isClosedTrade(trade);
}

export function buildJournalLookup(trades: readonly Trade[], broker: string): JournalLookup {
  const tradesBySymbol = groupBy(trades, (trade) => {
    if (isOpenAllotment(trade)) return null;
    if (trade.fills.length === 0) return trade.symbol.toUpperCase();
    const reference = trade.fills.find(({ key }) => key.startsWith(broker));
    return reference === undefined ? null : parseFillKey(reference.key).symbol.toUpperCase();
  });
  const otherPositions = (tradesBySymbol.get(null) ?? []).filter((trade) => !isClosedTrade(trade));
  return {
    tradesById: new Map(trades.map((trade) => [trade.id, trade])),
    tradesBySymbol,
    otherBrokerPositions: groupBy(
      otherPositions.filter((trade) => !isOpenAllotment(trade)),
      (trade) => trade.symbol.toUpperCase(),
    ),
    openAllotments: otherPositions.filter(isOpenAllotment),
  };
}
