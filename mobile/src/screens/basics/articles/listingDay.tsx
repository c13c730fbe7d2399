import type { Article } from '../Article';
import { StepList } from '../StepList';

export const listingDay: Article = {
  icon: 'flag-outline',
  title: 'Listing day',
  summary: 'When trading begins',
  introduction:
    'Shares start trading three working days after the issue closes, a timeline known as T+3. They reach your demat account the working day before.',
  example: {
    premise: 'The issue closes on a Wednesday, so it lists on Monday.',
    diagram: (
      <StepList
        steps={[
          { title: 'The exchange collects orders', time: '9 AM to about 9:45 AM' },
          { title: 'Matching sets the listing price', time: 'By 9:55 AM' },
          { title: 'Normal trading begins', time: '10 AM' },
        ]}
      />
    ),
    rows: [
      {
        label: 'If it lists at ₹540',
        detail: '30 shares bought at ₹500',
        value: '+₹1,200',
        valueColor: 'positive',
      },
      {
        label: 'If it lists at ₹470',
        detail: '30 shares bought at ₹500',
        value: '−₹900',
        valueColor: 'negative',
      },
    ],
  },
  passages: [
    {
      heading: 'Gain or loss',
      text: 'The listing price can be above or below the issue price, however heavily the issue was subscribed. Until you sell, the result is only on paper, and charges and tax come out of any gain.',
    },
    {
      heading: 'Price limits',
      text: 'For the rest of the day the price can move only a set percentage from the listing price. At that limit, an order may find nobody on the other side.',
    },
  ],
  smeNote:
    'NSE holds the listing price between 20% below and 90% above the issue price. You can sell only whole lots, and buyers can be few.',
};
