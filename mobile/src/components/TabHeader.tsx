import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends the one-line subtitle to a 44-point touch target. */
const SUBTITLE_HIT_SLOP = { top: 28 };

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  subtitleAction?: { label: string; onPress: () => void };
}

/** The large title of a tab's screen. `children` are its action buttons. */
export function TabHeader({
  title,
  subtitle,
  subtitleAction,
  children,
}: TabHeaderProps): ReactNode {
  const subtitleText = (
    <Text variant="caption" color="textMuted" isCompact>
      {subtitle}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="display" isCompact>
          {title}
        </Text>
        {subtitleAction ? (
          <Touchable
            aria-label={`${subtitle}. ${subtitleAction.label}`}
            hitSlop={SUBTITLE_HIT_SLOP}
            onPress={subtitleAction.onPress}
          >
            {subtitleText}
          </Touchable>
        ) : (
          subtitleText
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
