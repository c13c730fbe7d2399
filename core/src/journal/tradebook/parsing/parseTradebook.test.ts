import fc from 'fast-check';

import { parseCsv, planCsv } from '../../../../test/importTradebook';
import {
  buildBuy,
  buildDhanCsv,
  buildGrowwCsv,
  buildSell,
  buildZerodhaCsv,
  DHAN_HEADER,
  ZERODHA_HEADER,
} from '../../../../test/tradebookFiles';
import { tradeSchema } from '../../tradeSchema';
import { parseTradebook } from './parseTradebook';

const ZERODHA_CSV = buildZerodhaCsv([buildBuy(10, 100, 1), buildSell(10, 105, 2)]);
const GROWW_ROW = 'Infosys,INFY,INE009A01021,BUY,3,1000,NSE,11,05-02-2026 12:10 PM,Executed';

function buildDhanRow(date = '2026-02-05', time = '09:25:24') {
  return `${date},${time},Marine Electricals,BUY,DELIVERY,NSE,Equity,3,333.33,1000.00,Traded`;
}

function listKeys(text) {
  return parseCsv(text).fills.map((fill) => fill.key);
}

describe('broker layouts', () => {
  it('reads a Zerodha price of 700.599976 as ₹700.60', () => {
    const tradebook = parseCsv(buildZerodhaCsv([buildSell('1000.000000', '700.599976', 1)]));

    expect(tradebook).toMatchObject({
      broker: 'Zerodha',
      fills: [{ symbol: 'INFY', side: 'SELL', qty: 1000, valuePaise: 70_060_000 }],
    });
  });

  it('prefers Dhan’s total value to its rounded price', () => {
    expect(parseCsv(buildDhanCsv([buildDhanRow()]))).toMatchObject({
      broker: 'Dhan',
      fills: [{ symbol: 'Marine Electricals', qty: 3, valuePaise: 100_000 }],
    });
  });

  it('reads Groww’s 05-02-2026 as 5 February', () => {
    expect(parseCsv(buildGrowwCsv([GROWW_ROW]))).toMatchObject({
      broker: 'Groww',
      fills: [{ date: '2026-02-05', time: '12:10:00', valuePaise: 100_000 }],
    });
  });

  it('retains nothing from the preamble', () => {
    const tradebook = parseCsv(buildGrowwCsv([GROWW_ROW]));

    expect(JSON.stringify(tradebook)).not.toMatch(/Account Holder|0123456789/);
  });

  it('reports the period of a file that lists its newest row first', () => {
    const text = buildDhanCsv([buildDhanRow('2026-03-01'), buildDhanRow('2026-02-05')]);

    expect(parseCsv(text).period).toEqual({ startDate: '2026-02-05', endDate: '2026-03-01' });
  });

  it.each([
    ['an ISIN prefix', buildZerodhaCsv([buildBuy(1, 9, 1, { isin: 'INF846K011K1' })]), 'INFY'],
    ['a name', buildDhanCsv([buildDhanRow().replace('Electricals', 'ETF')]), 'Marine ETF'],
  ])('recognises an ETF by %s', (_description, text, expected) => {
    expect([...parseCsv(text).etfSymbols]).toEqual([expected]);
  });
});

describe('skipped rows', () => {
  it.each([
    ['Zerodha', buildZerodhaCsv([buildBuy(1, 9, 1), buildBuy(75, 38, 1, { segment: 'FO' })])],
    ['Dhan', buildDhanCsv([buildDhanRow(), buildDhanRow().replace('Equity', 'Derivative')])],
    ['Groww', buildGrowwCsv([GROWW_ROW, GROWW_ROW.replace('INFY,INE009A01021', 'NIFTY26000CE,')])],
  ])('counts a derivatives row from %s', (_broker, text) => {
    expect(parseCsv(text)).toMatchObject({ fills: [{}], skippedRowCounts: { NOT_EQUITY: 1 } });
  });

  it('counts an order that was not executed', () => {
    const text = buildGrowwCsv([GROWW_ROW, 'Infosys,INFY,INE009A01021,BUY,3,0,NSE,,,Cancelled']);

    expect(parseCsv(text)).toMatchObject({ fills: [{}], skippedRowCounts: { NOT_EXECUTED: 1 } });
  });
});

describe('fill keys', () => {
  it('numbers identical fills in the stored key format', () => {
    expect(listKeys(buildZerodhaCsv([buildBuy(8, 450, 1), buildBuy(8, 450, 1)]))).toEqual([
      'Zerodha|BUY|2026-12-01|09:30|8|360000|0|INFY',
      'Zerodha|BUY|2026-12-01|09:30|8|360000|1|INFY',
    ]);
  });

  it.each([
    ['a byte order mark and CRLF', `\uFEFF${ZERODHA_CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons', ZERODHA_CSV.replaceAll(',', ';')],
    ['title-case headers', ZERODHA_CSV.replace('trade_date', 'Trade Date')],
    ['blank rows and a total', `${ZERODHA_CSV}\n,,,\n\nTotal,,,,,,,,20`],
    ['a repeated header', `${ZERODHA_CSV}\n${ZERODHA_HEADER}`],
    ['formatted prices', ZERODHA_CSV.replace(',100,', ',"₹ 100.00",')],
    ['day-first dates', ZERODHA_CSV.replace(/,2026-12-(\d\d),/g, ',$1/12/2026,')],
    ['month-first dates', ZERODHA_CSV.replace(/,2026-12-0(\d),/g, ',12/$1/2026,')],
  ])('are unchanged in a file saved with %s', (_description, text) => {
    expect(listKeys(text)).toEqual(listKeys(ZERODHA_CSV));
  });

  it.each([
    ['05-02-2026', '9:25'],
    ['05-Feb-26', '9:25:24 AM'],
    ['46058', '09:25:24'],
  ])('are unchanged when Dhan’s date and time become %s %s', (date, time) => {
    const expected = listKeys(buildDhanCsv([buildDhanRow()]));

    expect(listKeys(buildDhanCsv([buildDhanRow(date, time)]))).toEqual(expected);
  });
});

describe('a large file', () => {
  const rows = Array.from({ length: 2000 }, (_, index) => buildBuy(index + 1, 100, 1));

  it('yields increasing progress up to 1', () => {
    const progress = [...parseTradebook(buildZerodhaCsv(rows), '2027-01-15')];

    expect(progress[0]).toBeLessThan(0.25);
    expect(progress.at(-1)).toBe(1);
  });

  it.each(['INFY', '"INFY\nLTD"'])('reads each row of %j once across chunks', (symbol) => {
    const { fills } = parseCsv(buildZerodhaCsv(rows.map((row) => ({ ...row, symbol }))));

    expect(fills.map((fill) => fill.qty)).toEqual(rows.map((row) => row.qty));
  });

  it('numbers an invalid row across chunks', () => {
    expect(parseCsv(buildZerodhaCsv([...rows, buildBuy(0, 1, 1)])).message).toMatch(/^Row 2002 /);
  });
});

describe('invalid input', () => {
  const buildInvalidCsv = (overrides) =>
    buildZerodhaCsv([buildBuy(1, 9, 1), buildBuy(1, 9, 1, overrides)]);

  it.each([
    ['This file is empty', ' \n'],
    ['save it as CSV', 'PK\u0003\u0004\u0014'],
    ['don’t match a Zerodha tradebook', 'date,amount\n2026-12-01,5'],
    ['Zerodha file, but it has no “price” column', ZERODHA_CSV.replace('price', 'rate')],
    ['no executed trades', DHAN_HEADER],
    ['only derivatives', buildZerodhaCsv([buildBuy(75, 38, 1, { segment: 'FO' })])],
    ['Row 3 has “1.5” where a whole quantity', buildInvalidCsv({ qty: 1.5 })],
    ['Row 3 has “-9” where a price should be', buildInvalidCsv({ price: -9 })],
    ['Row 3 has “0” where a price of ₹0.01', buildInvalidCsv({ price: 0 })],
    ['Row 3 has “hold” where buy or sell should be', buildInvalidCsv({ side: 'hold' })],
    ['Row 3 has nothing where a symbol should be', buildInvalidCsv({ symbol: '' })],
    ['Row 3 has “2026-02-30” where a date should be', buildInvalidCsv({ date: '2026-02-30' })],
    ['Row 3 has “EQ.” where the segment should be', buildInvalidCsv({ segment: 'EQ.' })],
    ['where a time should be', buildInvalidCsv({ time: '25:00:00' })],
    ['Row 3 is dated 16 Jan 2027, in the future', buildInvalidCsv({ date: '2027-01-16' })],
    ['Row 3 has more cells than the header', buildInvalidCsv({ price: '1,500' })],
    ['Row 3 has a misplaced quotation mark', buildInvalidCsv({ symbol: '"INFY' })],
    ['Row 4 has nothing where the segment should be', `${ZERODHA_CSV}\nINFY,INE0`],
    ['could be day first or month first', buildDhanCsv([buildDhanRow('5/2/2026')])],
  ])('fails with "%s"', (expected, text) => {
    expect(parseCsv(text)).toEqual({
      status: 'failed',
      message: expect.stringContaining(expected),
    });
  });

  it('resolves an ambiguous date from another row', () => {
    const text = buildDhanCsv([buildDhanRow('2/5/2026'), buildDhanRow('2/25/2026')]);

    expect(parseCsv(text).fills[0].date).toBe('2026-02-05');
  });

  it('gives valid trades or a message for generated and mutated text', () => {
    const insertion = fc.oneof(
      fc.constantFrom('', ',', '"', '\n', '|', '.', '0', '999999', '9'.repeat(300), '/'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    const mutatedText = fc
      .tuple(
        fc.constantFrom(ZERODHA_CSV, buildDhanCsv([buildDhanRow()]), buildGrowwCsv([GROWW_ROW])),
        fc.array(fc.tuple(fc.nat(180), fc.nat(3), insertion), { maxLength: 3 }),
      )
      .map(([original, edits]) =>
        edits.reduce((text, [distanceFromEnd, deleteCount, inserted]) => {
          const index = Math.max(0, text.length - distanceFromEnd);
          return text.slice(0, index) + inserted + text.slice(index + deleteCount);
        }, original),
      );
    const property = fc.property(fc.oneof(mutatedText, fc.string({ unit: 'binary' })), (text) => {
      const tradebook = parseCsv(text);
      const outcome = tradebook.status === 'failed' ? tradebook : planCsv(text);

      if (outcome.status === 'failed') expect(outcome.message).toMatch(/^(Row \d+|This|The) /);
      else expect(outcome.trades.map((trade) => tradeSchema.parse(trade))).toEqual(outcome.trades);
    });

    fc.assert(property, { seed: 1, numRuns: 1500 });
  });
});
