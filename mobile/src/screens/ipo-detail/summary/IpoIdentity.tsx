import { BOARD_LABELS, getCountdown, getIndiaTime, IPO_STATUS_LABELS } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Monogram } from '../../../components/ipo/Monogram';
import { StageBadge } from '../../../components/ipo/StageBadge';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useNowMs } from '../../../stores/storeHooks';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';
import type { DetailProps } from '../DetailProps';

/** The name, board, status and countdown. On a narrow screen the last three take the full width. */
export function IpoIdentity({ ipo, status }: DetailProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const countdown = getCountdown(ipo, getIndiaTime(useNowMs()));
  const attributes = (
    <View style={styles.attributes}>
      <Tag label={BOARD_LABELS[ipo.board]} />
      {countdown !== null && <Tag label={IPO_STATUS_LABELS[status]} />}
      <StageBadge ipo={ipo} status={status} countdown={countdown} />
    </View>
  );

  return (
    <View style={styles.identity}>
      <View style={styles.nameRow}>
        {!hasLargeText && <Monogram name={ipo.name} size={isNarrowScreen ? 'regular' : 'large'} />}
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {ipo.name}
          </Text>
          {!isNarrowScreen && attributes}
        </View>
      </View>
      {isNarrowScreen && attributes}
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.sm },
  nameRow: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
  attributes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
