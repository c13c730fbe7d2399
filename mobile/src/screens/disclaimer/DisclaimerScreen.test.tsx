import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../test/appDriver';

describe('Disclaimer', () => {
  it.each([
    /Information only, not advice/,
    /Not a broker/,
    /cannot be used to apply/,
    /Data may be delayed/,
    /not affiliated with SEBI or any other regulator, or with any exchange, company or registrar/,
  ])('states %s', async (statement) => {
    await renderApp();
    await pressByRole('tab', 'More');

    await pressByRole('button', 'Disclaimer');

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });
});
