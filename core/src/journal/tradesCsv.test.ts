import fc from 'fast-check';
import Papa from 'papaparse';

import { buildOpenTrade, buildTrade, buildTradeWithNet } from '../../test/buildTrade';
import { buildDayIndex } from './dayIndex';
import { buildTradesCsv, listTradesForExport } from './tradesCsv';

function exportRow(trade) {
  const options = { header: true, delimiter: ',', newline: '\r\n' };
  return Papa.parse(buildTradesCsv([trade]), options).data[0];
}

it('writes a byte order mark, the header and CRLF line ends', () => {
  expect(buildTradesCsv([buildTrade({ brokerage: 20, taxOverride: 5 })])).toBe(
    '\uFEFFdate,symbol,kind,type,qty,buy,sell,gross,charges,net,note\r\n' +
      '2027-01-13,TATAPOWER,STOCK,SWING,10,100,110,100.00,25.00,75.00,\r\n',
  );
});

it('writes an open position with its buy date and no result', () => {
  const row = exportRow(buildOpenTrade());

  expect(row).toMatchObject({ date: '2027-01-11', sell: '', gross: '', charges: '', net: '' });
});

it('preserves a note with commas, quotes, line breaks and Hindi', () => {
  const suffix = fc.string({ unit: fc.constantFrom(',', '"', '\n', '\r\n', ' ', 'a') });
  const property = fc.property(suffix, (text) => {
    const note = `₹500 लाभ${text}`;

    expect(exportRow(buildTrade({ note })).note).toBe(note);
  });

  fc.assert(property, { seed: 1 });
});

it.each(['=1+1', '+1', '-75', '@SUM(A1)', '\tcell', '\rcell', '=1\n+1'])(
  'escapes the note %j so that it stays text',
  (note) => {
    expect(exportRow(buildTrade({ note })).note).toBe(`'${note}`);
  },
);

it('escapes a symbol that starts like a formula', () => {
  expect(exportRow(buildTrade({ symbol: '=1+1' })).symbol).toBe("'=1+1");
});

it('writes a negative net as a plain number', () => {
  expect(exportRow(buildTradeWithNet(-75)).net).toBe('-75.00');
});

it('selects sales and open purchases inside the range, oldest first', () => {
  const index = buildDayIndex([
    buildTrade({ id: 'sold', sellDate: '2027-01-13' }),
    buildTrade({ id: 'sold-later', sellDate: '2027-01-14' }),
    buildOpenTrade({ id: 'open', buyDate: '2027-01-12' }),
    buildOpenTrade({ id: 'open-earlier', buyDate: '2027-01-11' }),
  ]);

  const trades = listTradesForExport(index, { startDate: '2027-01-12', endDate: '2027-01-13' });

  expect(trades.map((trade) => trade.id)).toEqual(['open', 'sold']);
});
