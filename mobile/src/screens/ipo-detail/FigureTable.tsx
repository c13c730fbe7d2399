import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { getFigureWidth, useFontScale } from './textMetrics';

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

/** A card of right-aligned figures. It scrolls sideways if they do not fit, and never cuts one off. */
export function FigureTable({ header, rows }: FigureTableProps): ReactNode {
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

const useStyles = createStylesHook((colors) => ({
  table: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  headerRow: { backgroundColor: colors.surfaceInset },
  bodyRow: { minHeight: TOUCH_TARGET_SIZE, borderTopWidth: 1, borderColor: colors.borderSubtle },
  label: { flexGrow: 3 },
  cell: { flexGrow: 1, textAlign: 'right' },
}));
