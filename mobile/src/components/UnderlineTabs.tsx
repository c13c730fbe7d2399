import { formatNumber } from '@lotbook/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SCREEN_PADDING, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { useIsNarrowScreen } from '../theme/useIsNarrowScreen';
import type { SelectionProps } from './SelectionProps';
import { TabList } from './TabList';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> extends SelectionProps<Value> {
  getCount?: (value: Value) => number;
}

/** A full-width tab strip. It scrolls sideways when large text makes it wider than the screen. */
export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  getCount,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <TabList aria-label={label} style={styles.tabList}>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Text
                  variant={isNarrowScreen ? 'captionStrong' : 'bodyStrong'}
                  color={isSelected ? 'textPrimary' : 'textMuted'}
                  isCompact
                >
                  {option.label}
                </Text>
                {getCount && (
                  <Text variant="micro" color="textMuted" isCompact>
                    {formatNumber(getCount(option.value))}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </TabList>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
  tabList: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.xs },
  tab: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));
