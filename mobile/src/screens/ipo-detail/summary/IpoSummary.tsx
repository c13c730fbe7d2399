import {
  BOARD_LABELS,
  formatCrore,
  getCountdown,
  getIndiaTime,
  getListingGain,
  hasAllotment,
  IPO_STATUS_LABELS,
  TO_BE_ANNOUNCED,
} from '@lotbook/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IpoTerms } from '../../../components/ipo/IpoTerms';
import { Monogram } from '../../../components/ipo/Monogram';
import { StageBadge } from '../../../components/ipo/StageBadge';
import { StatRow } from '../../../components/Stat';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useNowMs } from '../../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../../theme/metrics';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';
import type { DetailProps } from '../DetailProps';
import { AllotmentActions } from './AllotmentActions';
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
  const isNarrowScreen = useIsNarrowScreen();
  const countdown = getCountdown(ipo, getIndiaTime(useNowMs()));
  const listingGain = status === 'LISTED' ? getListingGain(ipo) : null;
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Monogram name={ipo.name} size={isNarrowScreen ? 'regular' : 'large'} />
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {ipo.name}
          </Text>
          <View style={styles.attributes}>
            <Tag label={BOARD_LABELS[ipo.board]} />
            {countdown !== null && <Tag label={IPO_STATUS_LABELS[status]} />}
            <StageBadge ipo={ipo} status={status} countdown={countdown} />
          </View>
        </View>
      </View>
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
  identity: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  terms: { paddingBottom: SPACING.md },
});
