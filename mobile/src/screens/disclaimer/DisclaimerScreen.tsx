import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { TopicRow } from '../../components/TopicRow';

export function DisclaimerScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Disclaimer" />
      <ScrollContent>
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message="Shares can lose value, even on listing day. Read the prospectus before you invest."
        />
        <Section title="The app">
          <RowGroup>
            <TopicRow
              icon="reader-outline"
              tone="neutral"
              title="Information only, not advice"
              text="Nothing in Lotbook is investment, legal or tax advice, or a recommendation to apply, buy or sell."
            />
            <TopicRow
              icon="hand-left-outline"
              tone="neutral"
              title="Not a broker"
              text="Lotbook cannot be used to apply for an IPO or to place a trade. It never handles your money."
            />
            <TopicRow
              icon="unlink-outline"
              tone="neutral"
              title="No affiliation"
              text="Lotbook is not affiliated with SEBI or any other regulator, or with any exchange, company or registrar."
            />
          </RowGroup>
        </Section>
        <Section title="The figures">
          <RowGroup>
            <TopicRow
              icon="time-outline"
              tone="neutral"
              title="Data may be delayed"
              text="It may also be incomplete or wrong. Confirm dates, prices and allotment with the exchange or the registrar."
            />
            <TopicRow
              icon="pulse-outline"
              tone="neutral"
              title="GMP is unofficial"
              text="Grey market quotes are unregulated and unverified. They do not predict the listing price."
            />
            <TopicRow
              icon="calculator-outline"
              tone="neutral"
              title="Charges are estimates"
              text="Net P&L is before income tax. Your broker’s contract note is the official record."
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
