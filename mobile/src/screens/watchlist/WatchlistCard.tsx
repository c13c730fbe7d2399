import {
  BOARD_LABELS,
  formatPriceBand,
  getCountdown,
  getIndiaTime,
  getIpoStatus,
  TO_BE_ANNOUNCED,
  type Ipo,
  type WatchItem,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IpoCardHeader } from '../../components/ipo/IpoCardHeader';
import { StageBadge } from '../../components/ipo/StageBadge';
import { ReminderButton } from '../../components/reminders/ReminderButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { useTimeSelector } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { HeadlineFigure } from './HeadlineFigure';
import { WatchlistCardFooter } from './WatchlistCardFooter';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from watchlist' }];

interface WatchlistCardProps {
  item: WatchItem;
  ipo: Ipo;
  onRemove: () => void;
}

export function WatchlistCard({ item, ipo, onRemove }: WatchlistCardProps): ReactNode {
  const navigation = useAppNavigation();
  const status = useTimeSelector((nowMs) => getIpoStatus(ipo, nowMs));
  const countdown = useTimeSelector((nowMs) => getCountdown(ipo, getIndiaTime(nowMs)));
  const priceBand = formatPriceBand(ipo);

  // The other buttons are siblings of the card's, because screen readers skip a nested control.
  return (
    <Card variant="unpadded">
      <Touchable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onRemove}
        onPress={() => navigation.navigate('IpoDetail', { ipoId: ipo.id })}
        style={styles.summary}
      >
        <IpoCardHeader name={ipo.name}>
          <Text variant="caption" color="textMuted">
            {BOARD_LABELS[ipo.board]} ·{' '}
            {priceBand === TO_BE_ANNOUNCED ? (
              'Price TBA'
            ) : (
              <Text variant="figureCaption" color="textMuted">
                {priceBand}
              </Text>
            )}
          </Text>
        </IpoCardHeader>
        <View style={styles.stage}>
          <StageBadge ipo={ipo} status={status} countdown={countdown} />
          <HeadlineFigure ipo={ipo} status={status} />
        </View>
      </Touchable>
      <View style={styles.bell}>
        <ReminderButton ipo={ipo} variant="plain" />
      </View>
      <WatchlistCardFooter item={item} ipo={ipo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.md },
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  bell: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
});
