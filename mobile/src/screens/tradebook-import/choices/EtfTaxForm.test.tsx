import { buildBuy, buildSell } from '@lotbook/core/test/tradebookFiles';

import { enterText, pressByRole } from '../../../../test/appDriver';
import { loadStoredTrades } from '../../../../test/loadStoredTrades';
import { setSwitch } from '../../../../test/switchDriver';
import { previewRows } from '../../../../test/tradebookDriver';

const ETF = { symbol: 'AXISILVER', isin: 'INF846K011K1' };

async function enterFirstOverride() {
  const rows = [buildBuy(2, 300, 1, ETF), buildSell(1, 310, 2, ETF), buildSell(1, 320, 3, ETF)];
  const services = await previewRows(rows);
  await pressByRole('button', /2 Dec 2026/);
  await enterText('Tax override', '1.25');
  return services;
}

it('imports only the trade that has a tax override', async () => {
  const services = await enterFirstOverride();
  await pressByRole('button', 'Include');

  await pressByRole('button', 'Import 1 trade');

  expect(await loadStoredTrades(services)).toMatchObject([{ sellPrice: 310, taxOverride: 1.25 }]);
});

it('applies one override to the other trades on request', async () => {
  const services = await enterFirstOverride();
  await setSwitch(/^Use for 1 other/, true);
  await pressByRole('button', 'Include');

  await pressByRole('button', 'Import 2 trades');

  expect(await loadStoredTrades(services)).toMatchObject([
    { taxOverride: 1.25 },
    { taxOverride: 1.25 },
  ]);
});
