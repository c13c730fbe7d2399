import { BOARD_LABELS, formatCrore, TO_BE_ANNOUNCED, type IpoListItem } from '@lotbook/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Card } from '../../components/Card';
import { IpoCardHeader } from '../../components/ipo/IpoCardHeader';
import { IpoTerms } from '../../components/ipo/IpoTerms';
import { StageBadge } from '../../components/ipo/StageBadge';
import { StarButton } from '../../components/ipo/StarButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { BiddingWindow } from './BiddingWindow';
import { DemandPanel } from './DemandPanel';

/** `groupIpos` builds a new `countdown` every minute, so it is compared by value. */
function areItemsEqual(previous: IpoListItem, next: IpoListItem): boolean {
  return (
    previous.ipo === next.ipo &&
    previous.status === next.status &&
    shallow(previous.countdown, next.countdown)
  );
}

export const IpoCard = memo(function IpoCard({ ipo, status, countdown }: IpoListItem): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();

  // The star is a sibling of the card's button, because screen readers skip a nested control.
  return (
    <View style={styles.container}>
      <Touchable onPress={() => navigation.navigate('IpoDetail', { ipoId: ipo.id })}>
        <Card>
          <IpoCardHeader name={ipo.name}>
            <View style={styles.attributes}>
              <Tag label={BOARD_LABELS[ipo.board]} />
              <Text variant="caption" color="textMuted">
                Issue{' '}
                <Text variant="figureCaption" color="textMuted">
                  {ipo.issueSizeCr === null ? TO_BE_ANNOUNCED : formatCrore(ipo.issueSizeCr)}
                </Text>
              </Text>
            </View>
          </IpoCardHeader>
          <IpoTerms ipo={ipo} />
          <DemandPanel ipo={ipo} status={status} />
          <View style={hasLargeText ? styles.stackedFooter : styles.footer}>
            <StageBadge ipo={ipo} status={status} countdown={countdown} />
            <BiddingWindow ipo={ipo} status={status} />
          </View>
        </Card>
      </Touchable>
      <View style={styles.star}>
        <StarButton ipo={ipo} variant="plain" />
      </View>
    </View>
  );
}, areItemsEqual);

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
  attributes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stackedFooter: { alignItems: 'flex-start', gap: SPACING.sm },
  star: { position: 'absolute', top: SPACING.md, right: SPACING.xs },
});
