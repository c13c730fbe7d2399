import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface StackHeaderProps extends PropsWithChildren {
  /** A string is set as the heading. Any other node, such as a search field, replaces it. */
  title: ReactNode;
  dismissButton?: keyof typeof DISMISS_BUTTONS;
}

/** The header of a pushed screen. `children` are its action buttons. */
export function StackHeader({
  title,
  dismissButton = 'back',
  children,
}: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...DISMISS_BUTTONS[dismissButton]} onPress={() => navigation.goBack()} />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1} isCompact>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { flex: 1 },
});
