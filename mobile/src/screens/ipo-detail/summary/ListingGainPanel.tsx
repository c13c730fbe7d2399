import {
  formatNullable,
  formatPercent,
  formatPrice,
  getIssuePrice,
  type Ipo,
  type ListingGain,
} from '@lotbook/core';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { StatGroup } from '../../../components/StatGroup';
import { getSignColor } from '../../../theme/colors';

export function ListingGainPanel({ ipo, gain }: { ipo: Ipo; gain: ListingGain }): ReactNode {
  return (
    <Card variant="inset">
      <StatGroup
        stats={[
          { label: 'Issue price', value: formatNullable(getIssuePrice(ipo), formatPrice) },
          { label: 'Listed at', value: formatPrice(gain.listingPrice) },
          {
            label: gain.gainPaise < 0 ? 'Listing loss' : 'Listing gain',
            value: formatPercent(gain.gainPercent, { hasPlusSign: true }),
            color: getSignColor(gain.gainPaise),
            align: 'right',
          },
        ]}
      />
    </Card>
  );
}
