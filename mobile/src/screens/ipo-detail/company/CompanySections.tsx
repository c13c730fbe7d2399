import { buildFinancialsTable } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import type { DetailProps } from '../DetailProps';
import { FigureTable } from '../FigureTable';
import { AboutSection } from './AboutSection';
import { AnchorsSection } from './AnchorsSection';
import { BulletList } from './BulletList';
import { RatiosSection } from './RatiosSection';
import { ReservationSection } from './ReservationSection';

/** The sections drawn from the prospectus. All but About are omitted when they have no data. */
export function CompanySections({ ipo, status }: DetailProps): ReactNode {
  const financials = buildFinancialsTable(ipo);
  return (
    <>
      <AboutSection ipo={ipo} status={status} />
      {financials.rows.length > 0 && (
        <Section title="Financials">
          <FigureTable header={{ label: '₹ Cr', cells: financials.years }} rows={financials.rows} />
        </Section>
      )}
      <RatiosSection ratios={ipo.ratios} />
      {ipo.promoters.length > 0 && (
        <Section title="Promoters">
          <Card>
            <BulletList items={ipo.promoters} icon="person-outline" iconColor="textMuted" />
          </Card>
        </Section>
      )}
      {ipo.objects.length > 0 && (
        <Section title="Objects of the issue">
          <Card>
            <BulletList items={ipo.objects} icon="flag-outline" iconColor="textMuted" />
          </Card>
        </Section>
      )}
      <ReservationSection ipo={ipo} />
      {ipo.anchors.length > 0 && <AnchorsSection ipo={ipo} />}
    </>
  );
}
