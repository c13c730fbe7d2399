import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { Divider } from './Divider';

interface CardRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card, so that the rows of a virtualised list read as a single card. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceBase,
    borderColor: colors.borderSubtle,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
