import { buildBackup } from '../../../../test/buildBackup';
import { buildTradeContext } from '../../../../test/buildTrade';
import { importRows } from '../../../../test/importTradebook';
import { buildBuy, buildSell } from '../../../../test/tradebookFiles';
import { parseBackup, serializeBackup } from '../../../backup';
import { buildDayIndex } from '../../dayIndex';
import { sellPart } from '../../sellPart';
import { convertFormToTrade, convertTradeToForm, createTradeFormSchema } from '../../tradeForm';

function getGrossPaise(trades) {
  return buildDayIndex(trades).days[0].grossPaise;
}

describe('90,000 shares bought for ₹94,800 and sold for ₹99,000', () => {
  const purchases = [buildBuy(60_000, 1.05, 1), buildBuy(30_000, 1.06, 1)];
  const rows = [...purchases, buildSell(90_000, 1.1, 2)];

  it('has a gross of exactly ₹4,200', () => {
    expect(getGrossPaise(importRows(rows))).toBe(420_000);
  });

  it('keeps its gross after a note edit', () => {
    const [trade] = importRows(rows);
    const form = { ...convertTradeToForm(trade), note: 'Edited' };
    const fields = createTradeFormSchema('2027-01-15').parse(form);

    const editedTrade = convertFormToTrade(fields, trade, buildTradeContext());

    expect(getGrossPaise([editedTrade])).toBe(420_000);
  });

  it('keeps its gross in a backup', () => {
    const backupText = serializeBackup(buildBackup({ trades: importRows(rows) }));

    expect(getGrossPaise(parseBackup(backupText).backup.trades)).toBe(420_000);
  });

  it('has the same gross when a part is sold manually and a later import sells the rest', () => {
    const [position] = importRows(purchases);
    const sale = { qty: 20_000, sellPrice: 1.1, sellDate: '2026-12-02' };
    const { closedTrade, openTrade } = sellPart(position, sale, buildTradeContext());

    const trades = importRows(rows, [closedTrade, openTrade]);

    expect(getGrossPaise(trades)).toBe(420_000);
  });
});
