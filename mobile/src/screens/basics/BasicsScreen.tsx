import type { ReactNode } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import type { RootScreenProps } from '../../navigation/routes';
import { ArticleRow } from './ArticleRow';
import { ARTICLES, CHAPTERS } from './guide';

export function BasicsScreen({ navigation }: RootScreenProps<'Basics'>): ReactNode {
  return (
    <Screen>
      <StackHeader title="IPO basics" />
      <ScrollContent>
        {CHAPTERS.map(({ title, articleIds }) => (
          <Section key={title} title={title}>
            <RowGroup>
              {articleIds.map((articleId) => (
                <ArticleRow
                  key={articleId}
                  article={ARTICLES[articleId]}
                  onPress={() => navigation.navigate('Article', { articleId })}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        <Text variant="caption" color="textMuted" align="center">
          Rules change. The prospectus has the final word.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
