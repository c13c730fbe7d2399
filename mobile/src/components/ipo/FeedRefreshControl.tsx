import { useState, type ReactNode } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useFeedStore } from '../../stores/storeHooks';
import { useColors } from '../../theme/themeHooks';

/** Pull to refresh. On Android the scroll view passes itself in through `props`. */
export function FeedRefreshControl(props: ViewProps): ReactNode {
  const colors = useColors();
  const refreshFeed = useFeedStore((state) => state.refreshFeed);
  // Not the store's `isRefreshing`, because an automatic refresh must not move the list.
  const [isPulled, setIsPulled] = useState(false);

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await refreshFeed();
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      onRefresh={() => void refreshOnPull()}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surfaceRaised}
      tintColor={colors.textMuted}
    />
  );
}
