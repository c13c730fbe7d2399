import type { Article } from '../Article';
import { TileGrid } from '../TileGrid';

export const lots: Article = {
  icon: 'cube-outline',
  title: 'Lots',
  summary: 'What one bid costs',
  introduction:
    'IPO shares are sold in fixed bundles called lots. You can bid for one lot or several, but never for part of one.',
  example: {
    premise: 'One lot is 30 shares at ₹500 each.',
    diagram: (
      <TileGrid
        rowCount={1}
        columnCount={14}
        isHighlighted={(tileIndex) => tileIndex < 13}
        caption="13 lots fit in the ₹2 lakh retail limit."
      />
    ),
    rows: [
      { label: '1 lot', detail: '30 shares, the minimum', value: '₹15,000' },
      { label: '13 lots', detail: '390 shares, still retail', value: '₹1,95,000' },
      { label: '14 lots', detail: '420 shares, over the limit', value: '₹2,10,000' },
    ],
  },
  passages: [
    {
      heading: 'The minimum investment',
      text: 'Multiply the lot size by the upper band. A mainboard company picks its lot size so that one lot costs about ₹10,000 to ₹15,000.',
    },
    {
      heading: 'After listing',
      text: 'On the mainboard, lots matter only while you apply. Once the shares list, you can buy or sell a single share.',
    },
  ],
  smeNote:
    'Since July 2025 the minimum is two lots, worth more than ₹2,00,000 together. Two lots of 1,200 shares at ₹95 cost ₹2,28,000. The shares keep trading in whole lots after listing.',
};
