import {
  formatGmp,
  formatMultiple,
  formatNullable,
  formatPercent,
  formatRupees,
  getListingGain,
  getMinInvestmentPaise,
  type IpoListItem,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GmpLabel } from '../../components/ipo/GmpLabel';
import { Text } from '../../components/Text';
import { useIsGmpIncluded } from '../../stores/storeHooks';
import { getSignColor, type ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

type HeadlineFigureProps = Pick<IpoListItem, 'ipo' | 'status'>;

interface Figure {
  label: ReactNode;
  value: string;
  color?: ColorToken;
}

function selectFigure({ ipo, status }: HeadlineFigureProps, isGmpIncluded: boolean): Figure | null {
  if (ipo.issueState === 'WITHDRAWN') return null;
  const listingGain = status === 'LISTED' ? getListingGain(ipo) : null;
  if (listingGain !== null) {
    return {
      label: listingGain.gainPaise < 0 ? 'Listing loss' : 'Listing gain',
      value: formatPercent(listingGain.gainPercent, { hasPlusSign: true }),
      color: getSignColor(listingGain.gainPaise),
    };
  }
  if (isGmpIncluded) {
    const value = formatNullable(ipo.gmp, formatGmp);
    return { label: <GmpLabel />, value, color: getSignColor(ipo.gmp ?? 0) };
  }
  const { total } = ipo.subscription;
  if (total !== null) return { label: 'Subscribed', value: formatMultiple(total) };
  const minInvestmentPaise = getMinInvestmentPaise(ipo);
  if (minInvestmentPaise === null) return null;
  return { label: 'Min. investment', value: formatRupees(minInvestmentPaise) };
}

/** The listing gain, otherwise GMP. A feed without GMP shows subscription or the minimum bid. */
export function HeadlineFigure(props: HeadlineFigureProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const figure = selectFigure(props, useIsGmpIncluded());
  if (figure === null) return null;
  // With large text the figure wraps below the badge, where it has the card's full width.
  const isStacked = isNarrowScreen && !hasLargeText;
  return (
    <View style={isStacked ? styles.stacked : styles.inline}>
      {typeof figure.label === 'string' ? (
        <Text variant="caption" color="textMuted">
          {figure.label}
        </Text>
      ) : (
        figure.label
      )}
      <Text variant="figure" color={figure.color}>
        {figure.value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  stacked: { alignItems: 'flex-end', marginLeft: 'auto' },
});
