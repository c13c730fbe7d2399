import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { StatGroup } from '../../components/StatGroup';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useFontScale } from '../../theme/useFontScale';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { getFigureWidth } from './getFigureWidth';

const DENSITIES = {
  regular: { variant: 'figureLabel', paddingHorizontal: SPACING.lg },
  narrow: { variant: 'figureCaption', paddingHorizontal: SPACING.md },
} as const;
const MIN_LABEL_WIDTH = 66;

interface TableRow {
  label: string;
  cells: readonly string[];
}

interface FigureTableProps {
  header: TableRow;
  rows: readonly TableRow[];
}

function StackedTable({ header, rows }: FigureTableProps): ReactNode {
  const styles = useStyles();
  return (
    <RowGroup>
      <Text variant="caption" color="textMuted" style={styles.stackedRow}>
        {header.label}
      </Text>
      {rows.map(({ label, cells }) => (
        <View key={label} accessible style={styles.stackedRow}>
          <Text variant="bodyStrong">{label}</Text>
          <StatGroup
            stats={cells.map((value, index) => ({ label: header.cells[index] ?? '', value }))}
          />
        </View>
      ))}
    </RowGroup>
  );
}

/** Scrolls sideways if the figures do not fit, and never truncates one. */
function ColumnTable({ header, rows }: FigureTableProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const { variant, paddingHorizontal } = DENSITIES[useIsNarrowScreen() ? 'narrow' : 'regular'];
  const labelStyle = [styles.label, { width: MIN_LABEL_WIDTH * fontScale }];
  const cellStyles = header.cells.map((heading, index) => {
    const column = [heading, ...rows.map(({ cells }) => cells[index] ?? '')];
    return [styles.cell, { width: getFigureWidth(column, variant) * fontScale + SPACING.sm }];
  });

  function describeRow({ label, cells }: TableRow): string {
    return `${label}: ${cells.map((cell, index) => [header.cells[index], cell].join(' ')).join(', ')}`;
  }

  return (
    <Card variant="unpadded">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        persistentScrollbar
        contentContainerStyle={styles.table}
      >
        <View accessible style={[styles.row, styles.headerRow, { paddingHorizontal }]}>
          <Text variant="caption" color="textMuted" style={labelStyle}>
            {header.label}
          </Text>
          {header.cells.map((heading, index) => (
            <Text key={index} variant="caption" color="textMuted" style={cellStyles[index]}>
              {heading}
            </Text>
          ))}
        </View>
        {rows.map((row) => (
          <View
            key={row.label}
            accessible
            role="group"
            aria-label={describeRow(row)}
            style={[styles.row, styles.bodyRow, { paddingHorizontal }]}
          >
            <Text variant="label" style={labelStyle}>
              {row.label}
            </Text>
            {row.cells.map((cell, index) => (
              <Text key={index} variant={variant} style={cellStyles[index]}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

/** A card of right-aligned figures. With large text, each row lists its figures one per line. */
export function FigureTable(props: FigureTableProps): ReactNode {
  return useHasLargeText() ? <StackedTable {...props} /> : <ColumnTable {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  stackedRow: { paddingVertical: SPACING.sm },
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  headerRow: { backgroundColor: colors.surfaceInset },
  bodyRow: { minHeight: TOUCH_TARGET_SIZE, borderTopWidth: 1, borderColor: colors.borderSubtle },
  label: { flexGrow: 3 },
  cell: { flexGrow: 1, textAlign: 'right' },
}));
