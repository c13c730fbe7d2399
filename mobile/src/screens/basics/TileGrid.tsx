import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';

const TILE_RADIUS = 4;

interface TileGridProps {
  rowCount: number;
  columnCount: number;
  /** `tileIndex` counts along each row from the top left. */
  isHighlighted: (tileIndex: number) => boolean;
  caption: string;
}

export function TileGrid({
  rowCount,
  columnCount,
  isHighlighted,
  caption,
}: TileGridProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.tile,
                isHighlighted(rowIndex * columnCount + columnIndex) && styles.highlightedTile,
              ]}
            />
          ))}
        </View>
      ))}
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { gap: SPACING.xs, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  tile: {
    flex: 1,
    aspectRatio: 1,
    backgroundColor: colors.surfaceRaised,
    borderRadius: TILE_RADIUS,
  },
  highlightedTile: { backgroundColor: colors.primary },
  caption: { paddingTop: SPACING.xs },
}));
