import {
  formatDateRange,
  formatPnl,
  formatRupeesAndPaise,
  type ImportPlan,
  type Tradebook,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { FigureRow } from '../../components/journal/FigureRow';
import { NetHeadline } from '../../components/journal/NetHeadline';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface PnlCardProps {
  tradebook: Tradebook;
  plan: ImportPlan;
}

export function PnlCard({ tradebook, plan }: PnlCardProps): ReactNode {
  const { grossPaise, chargesPaise, netPaise } = plan.pnlChange;
  return (
    <Card>
      <View style={styles.source}>
        <IconTile icon="document-text-outline" />
        <View style={styles.sourceText}>
          <Text variant="heading">{tradebook.broker}</Text>
          <Text variant="caption" color="textMuted">
            {formatDateRange(tradebook.period)}
          </Text>
        </View>
      </View>
      {(grossPaise !== 0 || chargesPaise !== 0) && (
        <>
          <Divider />
          <NetHeadline label="Net P&L of this import" netPaise={netPaise} />
          <Card variant="inset" style={styles.figures}>
            <FigureRow label="Gross" value={formatPnl(grossPaise)} />
            <FigureRow label="Est. charges" value={formatRupeesAndPaise(chargesPaise)} />
          </Card>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sourceText: { flex: 1 },
  figures: { gap: SPACING.xs },
});
