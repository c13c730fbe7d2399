import { buildOpenTrade } from '@lotbook/core/test/buildTrade';
import { buildSell } from '@lotbook/core/test/tradebookFiles';
import { screen } from '@testing-library/react-native';

import { enterText, pressByRole } from '../../../../test/appDriver';
import { loadStoredTrades } from '../../../../test/loadStoredTrades';
import { pickDate } from '../../../../test/pickDate';
import { previewRows } from '../../../../test/tradebookDriver';

const SALE = buildSell(10, 120, 9);
const ALLOTMENT = buildOpenTrade({
  kind: 'IPO',
  symbol: 'Infosys',
  qty: 30,
  buyDate: '2026-12-01',
});

describe('a sale without a purchase', () => {
  async function openSale() {
    const services = await previewRows([SALE]);
    await pressByRole('button', /^INFY/);
    return services;
  }

  async function includeSale() {
    await enterText('Buy price', '95.50');
    await pickDate('Buy date', '2026-12-01');
    await pressByRole('button', 'Include');
  }

  it('is reported as left out', async () => {
    await previewRows([SALE]);

    expect(screen.getByText('Leaves out 1 sale')).toBeOnTheScreen();
  });

  it('is imported with an entered price and date', async () => {
    const services = await openSale();
    await includeSale();

    await pressByRole('button', 'Import 1 trade');

    expect(await loadStoredTrades(services)).toMatchObject([
      { buyPrice: 95.5, buyDate: '2026-12-01', sellPrice: 120 },
    ]);
  });

  it('is still included in the preview after an undo', async () => {
    await openSale();
    await includeSale();
    await pressByRole('button', 'Import 1 trade');

    await pressByRole('button', 'Undo import');

    expect(screen.getByText('Included')).toBeOnTheScreen();
  });

  it('warns when the allotment has fewer shares than the sale', async () => {
    await previewRows([SALE], [{ ...ALLOTMENT, qty: 6 }]);

    await pressByRole('button', /^INFY/);

    expect(screen.getByText(/covers 6 of the 10 shares/)).toBeOnTheScreen();
  });

  it('needs both a price and a date', async () => {
    await openSale();

    await pressByRole('button', 'Include');

    expect(screen.getByText('Enter a price')).toBeOnTheScreen();
    expect(screen.getByText('Choose the buy date')).toBeOnTheScreen();
  });

  it('returns to the preview on Back', async () => {
    await openSale();

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Sales without a purchase, 1')).toBeOnTheScreen();
  });

  it('keeps a typed price when the user declines to go back', async () => {
    const services = await openSale();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await enterText('Buy price', '95');

    await pressByRole('button', 'Back');

    expect(screen.getByLabelText('Buy price')).toHaveDisplayValue('95');
  });

  it('stays included when the user declines to leave the preview', async () => {
    const services = await openSale();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await includeSale();

    await pressByRole('button', 'Back');

    expect(screen.getByText('Included')).toBeOnTheScreen();
  });

  it('returns its shares to the allotment on undo', async () => {
    const services = await previewRows([SALE], [ALLOTMENT]);
    await pressByRole('button', /^INFY/);
    await pressByRole('button', 'Include');
    await pressByRole('button', 'Import 2 trades');

    await pressByRole('button', 'Undo import');

    expect(await loadStoredTrades(services)).toEqual([ALLOTMENT]);
  });
});
