import {
  formatGmp,
  formatMultiple,
  formatNullable,
  formatPercent,
  formatPrice,
  getGmpPercent,
  getListingGain,
  type Ipo,
  type IpoListItem,
  type ListingGain,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { GmpLabel } from '../../components/ipo/GmpLabel';
import { Text } from '../../components/Text';
import { useIsGmpIncluded } from '../../stores/storeHooks';
import { getSignColor, type ColorToken } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';

const SPARKLINE_POINT_COUNT = 12;

type DemandPanelProps = Pick<IpoListItem, 'ipo' | 'status'>;

interface PanelFigureProps {
  label: ReactNode;
  value: string;
  detail?: string;
  color?: ColorToken;
}

function PanelFigure({ label, value, detail, color }: PanelFigureProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <View style={styles.label}>
        {typeof label === 'string' ? (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        ) : (
          label
        )}
      </View>
      <View style={styles.values}>
        <Text variant="figure" color={color}>
          {value}
        </Text>
        {detail !== undefined && (
          <Text variant="figureCaption" color={color}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

function GmpFigure({ ipo }: { ipo: Ipo }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const percent = ipo.gmp === null ? null : getGmpPercent(ipo, ipo.gmp);
  const color = getSignColor(ipo.gmp ?? 0);
  const recentValues = ipo.gmpHistory.slice(-SPARKLINE_POINT_COUNT).map(({ gmp }) => gmp);
  return (
    <>
      <PanelFigure
        label={<GmpLabel />}
        value={formatNullable(ipo.gmp, formatGmp)}
        detail={percent === null ? undefined : `(${formatPercent(percent)})`}
        color={color}
      />
      {!isNarrowScreen && <Sparkline values={recentValues} color={color} />}
    </>
  );
}

function ListingGainRow({ listingPrice, gainPaise, gainPercent }: ListingGain): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.listingRow}>
      <Text variant="caption" color="textMuted">
        Listed at <Text variant="figureLabel">{formatPrice(listingPrice)}</Text>
      </Text>
      <Text variant="caption" color="textMuted">
        {gainPaise < 0 ? 'Loss' : 'Gain'}{' '}
        <Text variant="figure" color={getSignColor(gainPaise)}>
          {formatPercent(gainPercent, { hasPlusSign: true })}
        </Text>
      </Text>
    </View>
  );
}

/** Subscription beside GMP, or beside retail demand if the feed has no GMP, then the listing gain. */
export function DemandPanel({ ipo, status }: DemandPanelProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isGmpIncluded = useIsGmpIncluded();
  const listingGain = status === 'LISTED' ? getListingGain(ipo) : null;
  const { total, retail } = ipo.subscription;
  return (
    <Card variant="inset" style={styles.panel}>
      <View style={hasLargeText ? styles.stackedFigures : styles.figures}>
        <PanelFigure label="Subscribed" value={formatNullable(total, formatMultiple)} />
        <View style={!hasLargeText && styles.secondColumn}>
          {isGmpIncluded ? (
            <GmpFigure ipo={ipo} />
          ) : (
            <PanelFigure label="Retail demand" value={formatNullable(retail, formatMultiple)} />
          )}
        </View>
      </View>
      {listingGain && <ListingGainRow {...listingGain} />}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: SPACING.sm, paddingVertical: 10 },
  figures: { flexDirection: 'row', gap: SPACING.md },
  stackedFigures: { gap: SPACING.sm },
  secondColumn: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    borderLeftWidth: 1,
    borderColor: colors.borderStrong,
  },
  figure: { flexShrink: 1, minWidth: 80, gap: SPACING.xxs },
  label: { minHeight: 18, justifyContent: 'center' },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  listingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
