import { formatCrore, formatNullable, formatNumber, formatPercent, type Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { StatGroup } from '../../../components/StatGroup';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';

export function RatiosSection({ ratios }: Pick<Ipo, 'ratios'>): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  if (Object.values(ratios).every((ratio) => ratio === null)) return null;

  const { roe, debtEquity, peIssue, marketCapCr } = ratios;
  const style = isNarrowScreen && styles.halfWidth;
  return (
    <Section title="Key ratios">
      <Card>
        <StatGroup
          stats={[
            { label: 'ROE', value: formatNullable(roe, formatPercent), style },
            {
              label: 'Debt/equity',
              value: formatNullable(debtEquity, (ratio) => formatNumber(ratio, { minDecimals: 2 })),
              style,
            },
            {
              label: 'P/E',
              value: formatNullable(peIssue, (ratio) => formatNumber(ratio, { minDecimals: 1 })),
              style,
            },
            {
              label: 'Market cap',
              value: formatNullable(marketCapCr, formatCrore),
              align: isNarrowScreen ? 'left' : 'right',
              style,
            },
          ]}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  halfWidth: { minWidth: '47%' },
});
