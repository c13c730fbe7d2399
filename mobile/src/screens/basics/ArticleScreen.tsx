import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { ArticleRow } from './ArticleRow';
import { ExampleCard } from './ExampleCard';
import { ARTICLE_IDS, ARTICLES } from './guide';

export function ArticleScreen({ navigation, route }: RootScreenProps<'Article'>): ReactNode {
  const { articleId } = route.params;
  const { title, introduction, example, passages, smeNote } = ARTICLES[articleId];
  const articleIndex = ARTICLE_IDS.indexOf(articleId);
  const nextArticleId = ARTICLE_IDS[articleIndex + 1];

  return (
    <Screen>
      <StackHeader title="IPO basics">
        <Text variant="label" color="textMuted" isCompact>
          {articleIndex + 1} of {ARTICLE_IDS.length}
        </Text>
      </StackHeader>
      <ScrollContent>
        <View style={styles.passage}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="bodyLarge" color="textSecondary">
            {introduction}
          </Text>
        </View>
        <ExampleCard example={example} />
        {passages.map(({ heading, text }) => (
          <View key={heading} style={styles.passage}>
            <Text role="heading" variant="title">
              {heading}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {text}
            </Text>
          </View>
        ))}
        {smeNote !== undefined && (
          <Card variant="inset" style={styles.note}>
            <Text role="heading" variant="overline" color="primary">
              In an SME issue
            </Text>
            <Text color="textSecondary">{smeNote}</Text>
          </Card>
        )}
        {nextArticleId && (
          <Section title="Read next">
            <RowGroup>
              <ArticleRow
                article={ARTICLES[nextArticleId]}
                onPress={() => navigation.replace('Article', { articleId: nextArticleId })}
              />
            </RowGroup>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  passage: { gap: SPACING.sm },
  note: { gap: SPACING.xs, padding: SPACING.lg },
});
