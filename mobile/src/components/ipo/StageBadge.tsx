import { formatCountdown, formatIpoStage, type IpoListItem } from '@lotbook/core';
import type { ReactNode } from 'react';

import { useToday } from '../../stores/storeHooks';
import type { Tone } from '../../theme/colors';
import { Badge } from '../Badge';

const ISSUE_STATE_TONES = {
  ACTIVE: 'neutral',
  POSTPONED: 'warning',
  WITHDRAWN: 'negative',
} satisfies Record<string, Tone>;

/** The countdown chip, or the issue's stage when no event is within a week. */
export function StageBadge({ ipo, status, countdown }: IpoListItem): ReactNode {
  const today = useToday();
  if (countdown === null) {
    return (
      <Badge label={formatIpoStage(ipo, status, today)} tone={ISSUE_STATE_TONES[ipo.issueState]} />
    );
  }
  const isClosingToday = countdown.eventType === 'close' && countdown.dayCount === 0;
  return <Badge label={formatCountdown(countdown)} tone={isClosingToday ? 'warning' : 'primary'} />;
}
