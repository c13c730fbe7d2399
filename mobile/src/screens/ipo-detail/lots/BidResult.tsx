import {
  formatNumber,
  formatRupees,
  getCategoryLabel,
  UNKNOWN_FIGURE,
  type Bid,
  type Ipo,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Stat } from '../../../components/Stat';
import { SPACING } from '../../../theme/metrics';

/** The shares, amount and category of `bid`, which is null while the lot count is invalid. */
export function BidResult({ ipo, bid }: { ipo: Ipo; bid: Bid | null }): ReactNode {
  return (
    <Card accessible role="status" aria-live="polite" variant="inset" style={styles.result}>
      <Stat
        label="Shares"
        value={bid ? formatNumber(bid.shareCount) : UNKNOWN_FIGURE}
        style={styles.shares}
      />
      <Stat
        label="Amount"
        value={bid ? formatRupees(bid.amountPaise) : UNKNOWN_FIGURE}
        style={styles.amount}
      />
      {bid?.category === null && <Badge label="Below minimum" tone="warning" />}
      {bid?.category && <Badge label={getCategoryLabel(ipo, bid.category)} tone="primary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  shares: { minWidth: '25%', paddingRight: SPACING.xs },
  amount: { flexGrow: 1 },
});
