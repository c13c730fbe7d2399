import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The parent of controls with the `tab` role. iOS announces them as tabs only inside a `tabbar`. */
export function TabList(props: ViewProps): ReactNode {
  return (
    <View
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      {...props}
    />
  );
}
