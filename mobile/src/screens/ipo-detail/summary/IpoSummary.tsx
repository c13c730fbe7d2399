import { formatCrore, getListingGain, hasAllotment, TO_BE_ANNOUNCED } from '@lotbook/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IpoTerms } from '../../../components/ipo/IpoTerms';
import { StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { SCREEN_PADDING, SPACING } from '../../../theme/metrics';
import type { DetailProps } from '../DetailProps';
import { AllotmentActions } from './AllotmentActions';
import { IpoIdentity } from './IpoIdentity';
import { ListingGainPanel } from './ListingGainPanel';

function InlineStat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted">
      {label} <Text variant="figureCaption">{value}</Text>
    </Text>
  );
}

/** The name, status and terms of the issue, above the section bar. */
export const IpoSummary = memo(function IpoSummary({ ipo, status }: DetailProps): ReactNode {
  const listingGain = status === 'LISTED' ? getListingGain(ipo) : null;
  return (
    <View style={styles.summary}>
      <IpoIdentity ipo={ipo} status={status} />
      <Card style={styles.terms}>
        <IpoTerms ipo={ipo} />
        {listingGain ? <ListingGainPanel ipo={ipo} gain={listingGain} /> : <Divider />}
        <StatRow>
          <InlineStat
            label="Issue size"
            value={ipo.issueSizeCr === null ? TO_BE_ANNOUNCED : formatCrore(ipo.issueSizeCr)}
          />
          {ipo.symbol !== null && <InlineStat label="Symbol" value={ipo.symbol} />}
        </StatRow>
      </Card>
      {hasAllotment(status) && <AllotmentActions ipo={ipo} />}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
  terms: { paddingBottom: SPACING.md },
});
