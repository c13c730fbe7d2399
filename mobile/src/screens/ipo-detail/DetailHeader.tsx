import type { Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { StarButton } from '../../components/ipo/StarButton';
import { ReminderButton } from '../../components/reminders/ReminderButton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { DURATION_MS } from '../../theme/metrics';

const TITLE_ENTRANCE = FadeIn.duration(DURATION_MS.normal);

export function DetailHeader({ ipo, hasTitle }: { ipo: Ipo; hasTitle: boolean }): ReactNode {
  const title = (
    <Animated.View entering={TITLE_ENTRANCE}>
      <Text variant="heading" numberOfLines={1} isCompact>
        {ipo.name}
      </Text>
    </Animated.View>
  );
  return (
    <StackHeader title={hasTitle && title}>
      <ReminderButton ipo={ipo} />
      <StarButton ipo={ipo} />
    </StackHeader>
  );
}
