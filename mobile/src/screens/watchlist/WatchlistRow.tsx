import type { WatchlistEntry } from '@lotbook/core';
import { memo, type ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/ServicesContext';
import { useWatchlistActions } from '../../stores/useWatchlistActions';
import { RADIUS, SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { MissingIpoCard } from './MissingIpoCard';
import { WatchlistCard } from './WatchlistCard';

const OVERSHOOT_FRICTION = 8;

/** A card that slides left to reveal Remove. */
export const WatchlistRow = memo(function WatchlistRow({ item, ipo }: WatchlistEntry): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { removeWatchItem } = useWatchlistActions();

  function removeItem(): void {
    haptics.playSelection();
    void removeWatchItem(item);
  }

  function renderRemoveAction(progress: SharedValue<number>): ReactNode {
    return (
      <Animated.View style={[styles.actionSlot, { opacity: progress }]}>
        <Touchable
          aria-label={`Remove ${ipo?.name ?? item.name}`}
          onPress={removeItem}
          style={styles.action}
        >
          <Icon name="trash-outline" color="negative" />
          <Text variant="captionStrong" color="negative" isCompact>
            Remove
          </Text>
        </Touchable>
      </Animated.View>
    );
  }

  return (
    <Swipeable
      // FlashList reuses this row for other issues, which must not inherit an open swipe.
      key={item.ipoId}
      overshootFriction={OVERSHOOT_FRICTION}
      renderRightActions={renderRemoveAction}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
    >
      {ipo === null ? (
        <MissingIpoCard name={item.name} onRemove={removeItem} />
      ) : (
        <WatchlistCard item={item} ipo={ipo} onRemove={removeItem} />
      )}
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  container: { marginBottom: SPACING.md },
  card: { marginHorizontal: SCREEN_PADDING },
  actionSlot: { marginLeft: SPACING.sm - SCREEN_PADDING, marginRight: SCREEN_PADDING },
  action: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.negativeTint,
    borderRadius: RADIUS.card,
  },
}));
