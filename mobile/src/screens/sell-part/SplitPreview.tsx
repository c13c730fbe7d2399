import {
  calculateTradeResult,
  calculateValuePaise,
  formatCount,
  formatPnl,
  formatRupeesAndPaise,
  UNKNOWN_FIGURE,
  type SalePreview,
} from '@lotbook/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { getSignColor } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

interface PartRowProps extends PropsWithChildren {
  title: string;
  qty: number;
  markerStyle: ViewStyle;
}

function PartRow({ title, qty, markerStyle, children }: PartRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="group" style={styles.row}>
      <View style={[styles.marker, markerStyle]} />
      <View style={styles.titles}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {formatCount(qty, 'share')}
        </Text>
      </View>
      {children}
    </View>
  );
}

function SplitParts({ soldPart, openPart }: SalePreview): ReactNode {
  const styles = useStyles();
  const result = calculateTradeResult(soldPart);
  const openQty = openPart?.qty ?? 0;
  const investedPaise = openPart === null ? 0 : calculateValuePaise(openPart.buyPrice, openQty);
  return (
    <>
      <View style={styles.bar}>
        <View style={[styles.segment, styles.sold, { flex: soldPart.qty }]} />
        {openPart !== null && <View style={[styles.segment, styles.open, { flex: openQty }]} />}
      </View>
      <PartRow title="Sold" qty={soldPart.qty} markerStyle={styles.sold}>
        <Stat
          label="Net P&L"
          value={result === null ? UNKNOWN_FIGURE : formatPnl(result.netPaise)}
          color={getSignColor(result?.netPaise ?? 0)}
          align="right"
        />
      </PartRow>
      <Divider />
      <PartRow title="Still open" qty={openQty} markerStyle={styles.open}>
        <Stat label="Invested" value={formatRupeesAndPaise(investedPaise)} align="right" />
      </PartRow>
    </>
  );
}

export function SplitPreview({ preview }: { preview: SalePreview | null }): ReactNode {
  return (
    <Section title="After this sale">
      <Card>
        {preview === null ? (
          <Text color="textSecondary">
            The shares you sell become a closed trade, and the rest stay open. Enter a quantity to
            see both.
          </Text>
        ) : (
          <SplitParts {...preview} />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xxs },
  segment: { minWidth: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  sold: { backgroundColor: colors.primary },
  open: { backgroundColor: colors.borderStrong },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  titles: { flex: 1 },
}));
