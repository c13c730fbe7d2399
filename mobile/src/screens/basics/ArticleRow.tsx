import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { TopicRow } from '../../components/TopicRow';
import { Touchable } from '../../components/Touchable';
import type { Article } from './Article';

interface ArticleRowProps {
  article: Article;
  onPress: () => void;
}

export function ArticleRow({ article, onPress }: ArticleRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <TopicRow icon={article.icon} title={article.title} text={article.summary}>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </TopicRow>
    </Touchable>
  );
}
