import type { Article } from '../Article';
import { SplitBar } from '../SplitBar';

export const investorCategories: Article = {
  icon: 'people-outline',
  title: 'Investor categories',
  summary: 'Retail, NII and QIB',
  introduction:
    'Every issue is divided between kinds of investors. The size of your bid decides your category, and you compete only within it.',
  example: {
    premise: 'A typical mainboard issue is divided like this.',
    diagram: (
      <SplitBar
        segments={[
          { label: 'Retail', value: '35%', weight: 35, isHighlighted: true },
          { label: 'NII', value: '15%', weight: 15 },
          { label: 'QIB', value: '50%', weight: 50 },
        ]}
      />
    ),
    rows: [
      { label: 'Retail', detail: 'Bids up to ₹2 lakh', value: '35%' },
      { label: 'Small NII (sNII)', detail: 'Above ₹2 lakh, up to ₹10 lakh', value: '5%' },
      { label: 'Big NII (bNII)', detail: 'Above ₹10 lakh', value: '10%' },
      { label: 'QIB', detail: 'Institutions only', value: '50%' },
    ],
  },
  passages: [
    {
      heading: 'Who is who',
      text: 'Non-institutional investors (NII) are people and firms that bid above the retail limit. Qualified institutional buyers (QIB) include mutual funds, banks and insurers. Anchors are QIBs that buy one working day before the issue opens.',
    },
    {
      heading: 'When the split differs',
      text: 'A company without the required profit record must offer at least 75% to QIBs, which leaves at most 10% for retail. Some issues also set shares aside for employees.',
    },
  ],
  smeNote:
    'Retail is called Individual and bids for exactly two lots. Three lots or more count as NII.',
};
