import {
  formatDate,
  formatGmp,
  formatInstant,
  formatNullable,
  formatPercent,
  formatPrice,
  getGmpPercent,
  getIndiaDate,
  listGmpQuotes,
  type Ipo,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { Section } from '../../../components/Section';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useToday } from '../../../stores/storeHooks';
import { getSignColor } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { ArticleLink } from '../ArticleLink';

function formatAxisDate(instantMs: number): string {
  return formatDate(getIndiaDate(instantMs), 'dayMonth');
}

export function GmpSection({ ipo }: { ipo: Ipo }): ReactNode {
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const quotes = listGmpQuotes(ipo);
  const selectedQuote = selectedIndex === null ? undefined : quotes[selectedIndex];
  const gmp = selectedQuote?.gmp ?? ipo.gmp;
  const percent = gmp === null ? null : getGmpPercent(ipo, gmp);
  const color = getSignColor(gmp ?? 0);

  function getCaption(): string {
    if (gmp === null) return 'No current quote';
    const quote = selectedQuote ?? quotes.at(-1);
    return quote?.gmp === gmp ? `Per share · ${formatInstant(quote.atMs, today)}` : 'Per share';
  }

  function describeQuote(index: number): string {
    const quote = quotes.at(index);
    return quote ? `${formatGmp(quote.gmp)} at ${formatInstant(quote.atMs, today)}` : '';
  }

  return (
    <Section title="Grey market premium" accessory={<ArticleLink articleId="gmp" />}>
      <Card>
        <View accessible>
          <View style={styles.headline}>
            <View style={styles.figures}>
              <Text variant="figureLarge" color={color}>
                {formatNullable(gmp, formatGmp)}
              </Text>
              {percent !== null && (
                <Text variant="figureLabel" color={color}>
                  {formatPercent(percent)}
                </Text>
              )}
            </View>
            <Tag label="Unofficial" />
          </View>
          <Text variant="caption" color="textMuted">
            {getCaption()}
          </Text>
        </View>
        {quotes.length > 0 && (
          <LineChart
            points={quotes.map((quote) => ({ x: quote.atMs, y: quote.gmp }))}
            color={getSignColor(ipo.gmp ?? 0)}
            summary={`Unofficial GMP, from ${describeQuote(0)} to ${describeQuote(-1)}`}
            formatX={formatAxisDate}
            formatY={formatPrice}
            minYStep={1}
            describePoint={describeQuote}
            selectedIndex={selectedIndex}
            onSelectIndex={setSelectedIndex}
          />
        )}
        <Text variant="caption" color="textMuted">
          GMP is an unofficial, unregulated quote. It does not predict the listing price.
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
