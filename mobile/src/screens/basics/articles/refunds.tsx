import type { Article } from '../Article';
import { SplitBar } from '../SplitBar';

export const refunds: Article = {
  icon: 'arrow-undo-outline',
  title: 'Refunds',
  summary: 'Getting your money back',
  introduction:
    'The money never left your account, so a refund is simply the block being lifted. You pay only for the shares you are allotted.',
  example: {
    premise: 'You bid for three lots at ₹500 a share and are allotted one.',
    diagram: (
      <SplitBar
        segments={[
          { label: 'Debited', value: '1 lot', weight: 1 },
          { label: 'Released', value: '2 lots', weight: 2, isHighlighted: true },
        ]}
      />
    ),
    rows: [
      { label: 'Blocked', detail: '90 shares × ₹500', value: '₹45,000' },
      { label: 'Debited', detail: '30 shares × ₹500', value: '₹15,000' },
      { label: 'Released', detail: 'Yours to spend again', value: '₹30,000' },
    ],
  },
  passages: [
    {
      heading: 'When to expect it',
      text: 'Banks lift the block by the second working day after the close. Your statement shows no credit for it: the available balance just goes back up.',
    },
    {
      heading: 'If it is late',
      text: 'Write to your bank and the registrar with your application number. SEBI’s rules provide ₹100 a day or 15% a year on the amount, whichever is higher, for a late release. If that fails, complain on SEBI’s SCORES portal.',
    },
  ],
};
