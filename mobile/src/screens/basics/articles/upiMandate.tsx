import type { Article } from '../Article';
import { StepList } from '../StepList';

export const upiMandate: Article = {
  icon: 'phone-portrait-outline',
  title: 'UPI mandate',
  summary: 'Blocked, not yet paid',
  introduction:
    'You do not pay when you bid. You approve a mandate, which blocks the money in your own bank account until the allotment is known.',
  example: {
    premise: 'You bid for one lot, worth ₹15,000.',
    diagram: (
      <StepList
        steps={[
          { title: 'Bid with your UPI ID', time: 'At your broker, while the issue is open' },
          { title: 'A request reaches your UPI app', time: 'Minutes to hours later' },
          { title: 'Approve it with your UPI PIN', time: 'By 5 PM on the closing day' },
        ]}
      />
    ),
    rows: [
      { label: 'Bank balance', value: '₹40,000' },
      { label: 'Blocked for the bid', value: '₹15,000' },
      { label: 'Free to spend', value: '₹25,000' },
    ],
  },
  passages: [
    {
      heading: 'No approval, no bid',
      text: 'A bid whose mandate is not approved in time is rejected. Requests can be slow on the last day, and many brokers stop taking bids before the exchange does.',
    },
    {
      heading: 'Use your own account',
      text: 'The bank account and the demat account must be under the same PAN. A bid paid from someone else’s account is invalid.',
    },
    {
      heading: 'Above ₹5 lakh',
      text: 'UPI covers bids up to ₹5,00,000. For more, apply through your bank’s ASBA service, which blocks the money in the same way.',
    },
  ],
};
