import { screen } from '@testing-library/react-native';

import { pressByRole, relaunchApp, renderApp } from '../../../test/appDriver';

async function openMore() {
  const services = await renderApp();
  await pressByRole('tab', 'More');
  return services;
}

describe('More', () => {
  it('follows the system theme on a fresh install', async () => {
    await openMore();

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('applies a selected theme at once', async () => {
    await openMore();

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'More' })).toHaveStyle({ color: '#f0f3f8' });
  });

  it('acceptance check 12: the app opens in dark after the theme is set to dark', async () => {
    const services = await openMore();
    await pressByRole('radio', 'Dark');
    services.systemUi.applyTheme.mockClear();

    await relaunchApp(services);

    expect(screen.getByRole('heading', { name: 'IPOs' })).toHaveStyle({ color: '#f0f3f8' });
    expect(services.systemUi.applyTheme.mock.calls).toEqual([['dark', '#080a0f']]);
  });

  it('keeps the theme and shows an error when the write fails', async () => {
    const services = await openMore();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await pressByRole('radio', 'Dark');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  });

  it.each(['Charge settings', 'Backup and restore', 'IPO basics', 'Disclaimer', 'About Lotbook'])(
    'opens %s',
    async (title) => {
      await openMore();

      await pressByRole('button', title);

      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    },
  );
});
