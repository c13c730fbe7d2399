import type { Article } from '../Article';

export const gmp: Article = {
  icon: 'pulse-outline',
  title: 'Grey market premium',
  summary: 'Why GMP is unofficial',
  introduction:
    'Before listing, some dealers trade IPO shares privately, outside any exchange. The grey market premium (GMP) is what they quote above or below the issue price.',
  example: {
    premise: 'With an upper band of ₹500, an unofficial GMP reads like this.',
    rows: [
      { label: 'A premium', detail: '₹86 ÷ ₹500 = 17.2%', value: '+₹86', valueColor: 'positive' },
      { label: 'No premium', detail: 'Quoted at the upper band', value: '₹0' },
      { label: 'A discount', detail: '₹15 ÷ ₹500 = 3.0%', value: '−₹15', valueColor: 'negative' },
      {
        label: 'No quote',
        detail: 'Unknown, which is not zero',
        value: '—',
        valueColor: 'textMuted',
      },
    ],
  },
  passages: [
    {
      heading: 'Nobody checks it',
      text: 'The grey market is unregulated and keeps no public record. A quote may rest on a handful of deals, or be talked up to attract bids. Deals there have no investor protection.',
    },
    {
      heading: 'It is not a forecast',
      text: 'GMP can change sharply in a day, and shares with a high premium have listed at a loss. That is why Lotbook labels it Unofficial and never turns it into an expected profit.',
    },
  ],
};
