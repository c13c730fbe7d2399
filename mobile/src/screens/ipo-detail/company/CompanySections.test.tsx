import { buildIpo } from '@lotbook/core/test/buildIpo';
import { screen, within } from '@testing-library/react-native';

import { pressByRole } from '../../../../test/appDriver';
import { renderIpoDetail } from '../../../../test/renderIpoDetail';

it.each([
  [{ sector: 'Logistics' }, 'Logistics'],
  [{ strengths: ['Own fleet'] }, 'Own fleet'],
  [{ risks: ['One customer'] }, 'One customer'],
  [{ financials: [{ fy: 'FY2026', patCr: -11.84 }] }, '−11.84'],
  [{ ratios: { roe: 48.88 } }, '48.9%'],
  [{ promoters: ['Kaveri Founders Trust'] }, 'Kaveri Founders Trust'],
  [{ objects: ['Repay borrowings'] }, 'Repay borrowings'],
  [{ reservation: { retailPct: 35.02 } }, '35.02%'],
  [{ reservation: { employeeShares: 150000 } }, '1,50,000 shares for employees'],
])('an issue with only %j shows "%s"', async (overrides, expected) => {
  await renderIpoDetail(buildIpo(overrides));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('expands a long profile', async () => {
  const about = 'Makes transformers and switchgear. '.repeat(8).trim();
  await renderIpoDetail(buildIpo({ about }));

  await pressByRole('button', /Read more/);

  expect(screen.getByText(about).props.numberOfLines).toBeUndefined();
});

describe('seven anchors', () => {
  const anchors = [1, 2, 3, 4, 5, 6, 7].map((size) => ({ name: `Fund ${size}`, shares: size }));

  it('shows the largest five', async () => {
    await renderIpoDetail(buildIpo({ anchors }));

    const names = screen.getAllByText(/^Fund/).map((element) => element.props.children);

    expect(names).toEqual(['Fund 7', 'Fund 6', 'Fund 5', 'Fund 4', 'Fund 3']);
  });

  it('shows all of them in a sheet', async () => {
    await renderIpoDetail(buildIpo({ anchors }));

    await pressByRole('button', 'Show all 7');

    expect(within(screen.getByLabelText('7 anchor investors')).getAllByText(/^Fund/)).toHaveLength(
      7,
    );
  });
});
