import { screen } from '@testing-library/react-native';

import { pressByRole, renderApp } from '../../../test/appDriver';

async function openArticle(title) {
  await renderApp();
  await pressByRole('tab', 'More');
  await pressByRole('button', 'IPO basics');
  await pressByRole('button', title);
}

describe('IPO basics', () => {
  it.each([
    ['Price bands', '₹490–500'],
    ['Lots', '₹1,95,000'],
    ['Investor categories', 'Small NII (sNII)'],
    ['UPI mandate', 'By 5 PM on the closing day'],
    ['Allotment', '1 in 12'],
    ['Refunds', '₹30,000'],
    ['Listing day', '+₹1,200'],
    ['Grey market premium', '+₹86'],
  ])('shows the article %s with an example that contains "%s"', async (title, exampleText) => {
    await openArticle(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(exampleText)).toBeOnTheScreen();
  });

  it('continues to the next article', async () => {
    await openArticle('Price bands');

    await pressByRole('button', 'Lots');

    expect(screen.getByRole('heading', { name: 'Lots' })).toBeOnTheScreen();
    expect(screen.getByText('2 of 8')).toBeOnTheScreen();
  });

  it('returns to the list in one step after continuing to the next article', async () => {
    await openArticle('Price bands');
    await pressByRole('button', 'Lots');

    await pressByRole('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Before you bid' })).toBeOnTheScreen();
  });

  it('offers no next article after the last one', async () => {
    await openArticle('Grey market premium');

    expect(screen.queryByText('Read next')).not.toBeOnTheScreen();
  });
});
