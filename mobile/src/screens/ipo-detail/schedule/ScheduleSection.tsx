import {
  formatBiddingDates,
  formatBiddingHours,
  formatLastDayNote,
  getIndiaTime,
  listScheduleSteps,
  type Ipo,
  type IpoStatus,
  type IsoDate,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { EmptyCard } from '../../../components/EmptyCard';
import { Section } from '../../../components/Section';
import { StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import type { ArticleId } from '../../../navigation/routes';
import { useNowMs } from '../../../stores/storeHooks';
import { SPACING } from '../../../theme/metrics';
import { ArticleLink } from '../ArticleLink';
import type { DetailProps } from '../DetailProps';
import { ScheduleRow } from './ScheduleRow';

/** The article on what happens next. */
const ARTICLE_IDS: Record<IpoStatus, ArticleId> = {
  UPCOMING: 'upiMandate',
  ONGOING: 'upiMandate',
  CLOSED: 'refunds',
  ALLOTTED: 'refunds',
  LISTED: 'listingDay',
};

function MissingSchedule({ ipo, today }: { ipo: Ipo; today: IsoDate }): ReactNode {
  switch (ipo.issueState) {
    case 'WITHDRAWN': {
      const dates = formatBiddingDates(ipo, today);
      const subject = dates === null ? 'The offer' : `The offer of ${dates}`;
      return (
        <EmptyCard
          icon="close-circle-outline"
          tone="negative"
          title="This issue was withdrawn"
          hint={`${subject} will not be allotted or listed. Your bank releases any money blocked for a bid.`}
        />
      );
    }
    case 'POSTPONED':
      return (
        <EmptyCard
          icon="pause-circle-outline"
          tone="warning"
          title="This issue is postponed"
          hint="Dates TBA. The price band and lot size may change before it opens."
        />
      );
    case 'ACTIVE':
      return (
        <EmptyCard
          icon="calendar-outline"
          title="Dates TBA"
          hint="The schedule appears here once the company announces it."
        />
      );
  }
}

export function ScheduleSection({ ipo, status }: DetailProps): ReactNode {
  const now = getIndiaTime(useNowMs());
  const steps = listScheduleSteps(ipo, now);
  const lastDayNote = formatLastDayNote(ipo);
  const articleLink = <ArticleLink articleId={ARTICLE_IDS[status]} />;

  if (steps.length === 0) {
    return (
      <Section title="Schedule" accessory={ipo.issueState === 'WITHDRAWN' && articleLink}>
        <MissingSchedule ipo={ipo} today={now.date} />
      </Section>
    );
  }
  return (
    <Section title="Schedule · India time" accessory={articleLink}>
      <Card style={styles.card}>
        <View role="list" style={styles.steps}>
          {steps.map((step, index) => (
            <ScheduleRow
              key={step.label}
              step={step}
              followingStep={steps[index + 1]}
              isFirst={index === 0}
              today={now.date}
            />
          ))}
        </View>
        <Divider />
        <StatRow>
          <Text variant="caption" color="textMuted">
            Bids {formatBiddingHours(ipo)}
          </Text>
          {lastDayNote !== null && (
            <Text variant="caption" color={status === 'ONGOING' ? 'warning' : 'textMuted'}>
              {lastDayNote}
            </Text>
          )}
        </StatRow>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  steps: { marginBottom: -SPACING.xs },
});
