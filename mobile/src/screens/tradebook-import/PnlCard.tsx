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
import { NetHeadline } from '../../components/journal/NetHeadline';
import { Stat, StatRow } from '../../components/Stat';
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
          <Card variant="inset">
            <StatRow>
              <Stat label="Gross" value={formatPnl(grossPaise)} />
              <Stat
                label="Estimated charges"
                value={formatRupeesAndPaise(chargesPaise)}
                align="right"
              />
            </StatRow>
          </Card>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sourceText: { flex: 1 },
});
