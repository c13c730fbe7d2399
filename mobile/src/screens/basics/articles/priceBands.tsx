import type { Article } from '../Article';
import { SplitBar } from '../SplitBar';

export const priceBands: Article = {
  icon: 'pricetags-outline',
  title: 'Price bands',
  summary: 'Floor, cap and cut-off',
  introduction:
    'Most IPOs offer a range of prices instead of one. You bid inside that band, and the final price is set after bidding closes.',
  example: {
    premise: 'The band is ₹475–500. The final price turns out to be ₹490.',
    diagram: (
      <SplitBar
        segments={[
          { label: 'Too low', value: '₹475–489', weight: 15 },
          { label: 'Eligible', value: '₹490–500', weight: 11, isHighlighted: true },
        ]}
      />
    ),
    rows: [
      {
        label: 'You bid ₹480',
        detail: 'Too low, so no shares',
        value: '—',
        valueColor: 'textMuted',
      },
      { label: 'You bid ₹500', detail: 'If allotted, you pay', value: '₹490' },
      { label: 'You bid at cut-off', detail: 'If allotted, you pay', value: '₹490' },
    ],
  },
  passages: [
    {
      heading: 'Floor and cap',
      text: 'The floor, or lower band, is the least you can bid. The cap, or upper band, sits 5% to 20% above it. An issue in strong demand is almost always priced at the cap.',
    },
    {
      heading: 'Bidding at cut-off',
      text: 'A retail investor can choose “cut-off” to accept whatever the final price is. Your bank blocks the amount at the cap and releases any difference.',
    },
    {
      heading: 'Fixed-price issues',
      text: 'Some small issues skip the band. The prospectus states one price, and everyone bids at it.',
    },
  ],
  smeNote: 'There has been no cut-off option since July 2025. You must name a price.',
};
