import type { Article } from '../Article';
import { TileGrid } from '../TileGrid';

export const allotment: Article = {
  icon: 'ticket-outline',
  title: 'Allotment',
  summary: 'Who gets the shares',
  introduction:
    'When there are more retail applicants than lots, a computerised lottery picks who gets one. The result is final one working day after the close.',
  example: {
    premise: '60 people apply for one lot each, and only 5 lots are on offer.',
    diagram: (
      <TileGrid
        rowCount={5}
        columnCount={12}
        isHighlighted={(tileIndex) => [3, 21, 25, 42, 58].includes(tileIndex)}
        caption="Each square is an applicant. Five are drawn."
      />
    ),
    rows: [
      { label: 'Subscription', detail: '60 lots bid ÷ 5 offered', value: '12.00×' },
      { label: 'Your chance', detail: '5 drawn from 60', value: '1 in 12' },
    ],
  },
  passages: [
    {
      heading: 'More lots, same chance',
      text: 'In the retail lottery each valid application is one entry, whatever its size, and a winner gets one lot. Applying twice under one PAN gets both bids rejected.',
    },
    {
      heading: 'Reading the subscription',
      text: 'Subscription counts shares, not people. Some people bid for several lots, so at 12× your chance is 1 in 12 or better. At 1× or less, every valid bid can be filled.',
    },
    {
      heading: 'Checking the result',
      text: 'The registrar publishes it, often late in the evening. Open the registrar’s page from the issue’s official links.',
    },
  ],
  smeNote: 'The lottery works the same way, but a winner gets the two-lot minimum.',
};
