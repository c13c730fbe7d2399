import {
  formatInstant,
  formatMultiple,
  formatNullable,
  isBeforeClose,
  listCategorySubscriptions,
  listSubscriptionDays,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyCard } from '../../../components/EmptyCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useToday } from '../../../stores/storeHooks';
import { SPACING } from '../../../theme/metrics';
import { ArticleLink } from '../ArticleLink';
import type { DetailProps } from '../DetailProps';
import { AllotmentChancePanel } from './AllotmentChancePanel';
import { CategoryBars } from './CategoryBars';
import { DayBars } from './DayBars';

function SubscriptionCard({ ipo, status }: DetailProps): ReactNode {
  const today = useToday();
  const subscriptions = listCategorySubscriptions(ipo);
  const days = listSubscriptionDays(ipo);
  const { total } = ipo.subscription;

  if (total === null && subscriptions.length === 0 && days.length === 0) {
    const isAwaited = isBeforeClose(status);
    return (
      <EmptyCard
        icon="bar-chart-outline"
        title={isAwaited ? 'Awaiting the first figures' : 'No subscription figures'}
        hint={
          isAwaited
            ? 'They update twice each weekday while bidding is open.'
            : 'The exchange’s website has the final bid details.'
        }
      />
    );
  }
  return (
    <Card>
      <View style={styles.headline}>
        <Text variant="figureLarge">{formatNullable(total, formatMultiple)}</Text>
        <Text variant="caption" color="textMuted" style={styles.totalLabel}>
          overall
        </Text>
        {ipo.updatedAt !== null && (
          <Text variant="caption" color="textMuted">
            As of {formatInstant(Date.parse(ipo.updatedAt), today)}
          </Text>
        )}
      </View>
      {subscriptions.length > 0 && <CategoryBars ipo={ipo} subscriptions={subscriptions} />}
      <AllotmentChancePanel ipo={ipo} status={status} />
      {days.length > 0 && <DayBars days={days} />}
    </Card>
  );
}

export function SubscriptionSection(props: DetailProps): ReactNode {
  return (
    <Section title="Subscription" accessory={<ArticleLink articleId="allotment" />}>
      <SubscriptionCard {...props} />
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  totalLabel: { flexGrow: 1 },
});
