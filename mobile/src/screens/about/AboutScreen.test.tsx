import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../test/appDriver';

async function openAbout() {
  await renderApp();
  await pressByRole('tab', 'More');
  await pressByRole('button', 'About Lotbook');
}

describe('About', () => {
  it('shows the version', async () => {
    await openAbout();

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it('lists what stays on the phone', async () => {
    await openAbout();

    expect(screen.getByText(/trades, notes, watchlist, searches and settings/)).toBeOnTheScreen();
  });

  it.each([
    ['Inter', /The Inter Project Authors/, /SIL OPEN FONT LICENSE Version 1.1/],
    ['Geist Mono', /The Geist Project Authors/, /SIL OPEN FONT LICENSE Version 1.1/],
    ['Ionicons', /2015-present Ionic/, /this permission notice shall be included/],
  ])('shows the copyright and licence text of %s', async (fontName, copyright, licenseText) => {
    await openAbout();

    await pressByRole('button', fontName);

    expect(screen.getByText(copyright)).toBeOnTheScreen();
    expect(screen.getByText(licenseText)).toBeOnTheScreen();
  });

  it('closes a licence with Done', async () => {
    await openAbout();
    await pressByRole('button', 'Inter');

    await pressByRole('button', 'Done');

    expect(screen.queryByText(/The Inter Project Authors/)).not.toBeOnTheScreen();
  });
});
