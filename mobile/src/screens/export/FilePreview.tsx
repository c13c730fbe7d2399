import {
  formatCount,
  formatNumber,
  formatPnl,
  formatRupeesAndPaise,
  type RangeSummary,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { FigureRow } from '../../components/journal/FigureRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

interface FilePreviewProps {
  /** Closed trades and open positions together. */
  rowCount: number;
  summary: RangeSummary;
}

export function FilePreview({ rowCount, summary }: FilePreviewProps): ReactNode {
  return (
    <Section title="In this file">
      <Card>
        <View style={styles.header}>
          <IconTile icon="document-text-outline" />
          <View style={styles.titles}>
            <Text variant="bodyStrong">{formatCount(rowCount, 'trade')}</Text>
            <Text variant="caption" color="textMuted">
              CSV for Excel or Google Sheets
            </Text>
          </View>
        </View>
        <Divider />
        <FigureRow label="Closed trades" value={formatNumber(summary.tradeCount)} />
        <FigureRow label="Open positions" value={formatNumber(rowCount - summary.tradeCount)} />
        <Divider />
        <FigureRow label="Gross" value={formatPnl(summary.grossPaise)} />
        <FigureRow label="Estimated charges" value={formatRupeesAndPaise(summary.chargesPaise)} />
        <FigureRow
          label="Net P&L"
          value={formatPnl(summary.netPaise)}
          color={getSignColor(summary.netPaise)}
        />
      </Card>
      <Text variant="caption" color="textMuted">
        A closed trade is dated by its sale, and an open position by its purchase. To move your
        journal to another phone, make a backup in More instead.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
