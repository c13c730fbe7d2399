import {
  formatNumber,
  formatPercent,
  getCategoryLabel,
  getReservationSplit,
  type Ipo,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';
import { ArticleLink } from '../ArticleLink';

export function ReservationSection({ ipo }: { ipo: Ipo }): ReactNode {
  const styles = useStyles();
  const { portions, remainingPercent } = getReservationSplit(ipo);
  const employeeShares = ipo.reservation.employeeShares ?? 0;
  if (portions.length === 0 && employeeShares === 0) return null;

  return (
    <Section title="Shares reserved" accessory={<ArticleLink articleId="investorCategories" />}>
      <Card>
        {portions.length > 0 && (
          <>
            <View aria-hidden style={styles.bar}>
              {portions.map(({ category, percent }) => (
                <View key={category} style={[styles[category], { flex: percent }]} />
              ))}
              {remainingPercent > 0 && (
                <View style={[styles.remainder, { flex: remainingPercent }]} />
              )}
            </View>
            <StatRow>
              {portions.map(({ category, percent }) => (
                <View key={category} accessible style={styles.legendItem}>
                  <View style={[styles.swatch, styles[category]]} />
                  <Stat
                    label={getCategoryLabel(ipo, category)}
                    value={formatPercent(percent, { minDecimals: 0, maxDecimals: 2 })}
                  />
                </View>
              ))}
            </StatRow>
          </>
        )}
        {employeeShares > 0 && (
          <Card variant="inset">
            <Text variant="caption" color="textMuted">
              <Text variant="figureCaption">{formatNumber(employeeShares)}</Text> shares for
              employees
            </Text>
          </Card>
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: SPACING.xxs,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  qib: { backgroundColor: colors.primary },
  nii: { backgroundColor: colors.primary, opacity: 0.45 },
  retail: { backgroundColor: colors.textSecondary },
  remainder: { backgroundColor: colors.surfaceRaised },
  legendItem: { flexDirection: 'row', gap: 6 },
  swatch: { width: 8, height: 8, marginTop: SPACING.xs, borderRadius: RADIUS.pill },
}));
