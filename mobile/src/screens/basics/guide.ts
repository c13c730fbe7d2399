import type { ArticleId } from '../../navigation/routes';
import type { Article } from './Article';
import { allotment } from './articles/allotment';
import { gmp } from './articles/gmp';
import { investorCategories } from './articles/investorCategories';
import { listingDay } from './articles/listingDay';
import { lots } from './articles/lots';
import { priceBands } from './articles/priceBands';
import { refunds } from './articles/refunds';
import { upiMandate } from './articles/upiMandate';

/** Every example uses the same fictional issue: a band of ₹475–500 and a lot of 30 shares. */
export const ARTICLES: Record<ArticleId, Article> = {
  priceBands,
  lots,
  investorCategories,
  upiMandate,
  allotment,
  refunds,
  listingDay,
  gmp,
};

export const CHAPTERS: { title: string; articleIds: ArticleId[] }[] = [
  { title: 'Before you bid', articleIds: ['priceBands', 'lots', 'investorCategories'] },
  { title: 'After you bid', articleIds: ['upiMandate', 'allotment', 'refunds'] },
  { title: 'In the market', articleIds: ['listingDay', 'gmp'] },
];

/** The articles in reading order. */
export const ARTICLE_IDS = CHAPTERS.flatMap((chapter) => chapter.articleIds);
