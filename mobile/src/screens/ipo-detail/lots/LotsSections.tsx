import { formatNumber, formatRupees, hasAllotment, listCategoryLimits } from '@lotbook/core';
import type { ReactNode } from 'react';

import { EmptyCard } from '../../../components/EmptyCard';
import { Section } from '../../../components/Section';
import { ArticleLink } from '../ArticleLink';
import type { DetailProps } from '../DetailProps';
import { FigureTable } from '../FigureTable';
import { LogTradeButton } from '../LogTradeButton';
import { BidCalculator } from './BidCalculator';

const TABLE_HEADER = { label: 'Category', cells: ['Lots', 'Shares', 'Amount'] };

export function LotsSections({ ipo, status }: DetailProps): ReactNode {
  const limits = listCategoryLimits(ipo);
  const rows = limits.map(({ label, lotCount, shareCount, amountPaise }) => ({
    label,
    cells: [formatNumber(lotCount), formatNumber(shareCount), formatRupees(amountPaise)],
  }));
  const hasTerms = limits.length > 0;
  // From the allotment date the button is at the top of the page.
  const hasLogTradeButton = !hasAllotment(status) && ipo.issueState !== 'WITHDRAWN';

  return (
    <>
      {hasTerms && (
        <Section title="Investment by category" accessory={<ArticleLink articleId="lots" />}>
          <FigureTable header={TABLE_HEADER} rows={rows} />
        </Section>
      )}
      <Section title="Calculator" accessory={<ArticleLink articleId="priceBands" />}>
        {hasTerms ? (
          <BidCalculator ipo={ipo} limits={limits} />
        ) : (
          <EmptyCard
            icon="calculator-outline"
            title="Price band or lot size TBA"
            hint="The category limits and the calculator appear once both are known."
          />
        )}
        {hasLogTradeButton && <LogTradeButton ipoId={ipo.id} />}
      </Section>
    </>
  );
}
