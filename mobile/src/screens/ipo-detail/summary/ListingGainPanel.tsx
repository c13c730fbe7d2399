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
import { Stat, StatRow } from '../../../components/Stat';
import { getSignColor } from '../../../theme/colors';

export function ListingGainPanel({ ipo, gain }: { ipo: Ipo; gain: ListingGain }): ReactNode {
  return (
    <Card variant="inset">
      <StatRow>
        <Stat label="Issue price" value={formatNullable(getIssuePrice(ipo), formatPrice)} />
        <Stat label="Listed at" value={formatPrice(gain.listingPrice)} />
        <Stat
          label={gain.gainPaise < 0 ? 'Listing loss' : 'Listing gain'}
          value={formatPercent(gain.gainPercent, { hasPlusSign: true })}
          color={getSignColor(gain.gainPaise)}
          align="right"
        />
      </StatRow>
    </Card>
  );
}
