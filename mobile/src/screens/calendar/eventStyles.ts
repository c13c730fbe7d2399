import type { IpoEventType } from '@lotbook/core';

import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

export const EVENT_STYLES = {
  open: { icon: 'play-outline', tone: 'primary' },
  close: { icon: 'time-outline', tone: 'warning' },
  allotment: { icon: 'ticket-outline', tone: 'primary' },
  listing: { icon: 'flag-outline', tone: 'primary' },
} satisfies Record<IpoEventType, { icon: IconName; tone: Tone }>;
