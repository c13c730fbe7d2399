import {
  formatNullable,
  formatNumber,
  formatPercent,
  formatPnl,
  formatShortDate,
  UNKNOWN_FIGURE,
  type DateRange,
  type JournalDay,
  type RangeSummary,
} from '@lotbook/core';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Stat } from '../../components/Stat';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { getSignColor } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';

const HALF_GAP = SPACING.md / 2;

interface TileProps extends ComponentProps<typeof Stat> {
  onPress?: () => void;
}

interface DayTileProps {
  label: string;
  day: JournalDay | null;
  range: DateRange;
}

interface SummaryTilesProps {
  summary: RangeSummary;
  range: DateRange;
}

function Tile({ onPress, ...statProps }: TileProps): ReactNode {
  const accessibleName = `${statProps.label}, ${statProps.value}`;
  const card = (
    <Card style={styles.card}>
      <Stat {...statProps} />
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.cell}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibleName} style={styles.cell}>
      {card}
    </View>
  );
}

function DayTile({ label, day, range }: DayTileProps): ReactNode {
  const navigation = useAppNavigation();
  if (day === null) return <Tile label={label} value={UNKNOWN_FIGURE} />;
  return (
    <Tile
      label={`${label} · ${formatShortDate(day.date, range.endDate)}`}
      value={formatPnl(day.netPaise)}
      color={getSignColor(day.netPaise)}
      onPress={() => navigation.navigate('Day', { date: day.date })}
    />
  );
}

function formatWinRate(percent: number): string {
  return formatPercent(percent, { minDecimals: 0, maxDecimals: 1 });
}

export function SummaryTiles({ summary, range }: SummaryTilesProps): ReactNode {
  return (
    <View style={styles.grid}>
      <Tile label="Win rate" value={formatNullable(summary.winRatePct, formatWinRate)} />
      <Tile label="Trades" value={formatNumber(summary.tradeCount)} />
      <DayTile label="Best day" day={summary.bestDay} range={range} />
      <DayTile label="Worst day" day={summary.worstDay} range={range} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  // A tile whose figure exceeds half the width takes a row of its own.
  cell: { flexGrow: 1, minWidth: '50%', padding: HALF_GAP },
  card: { paddingVertical: SPACING.md, paddingRight: SPACING.xs },
});
