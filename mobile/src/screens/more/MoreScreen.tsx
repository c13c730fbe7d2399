import type { ReactNode } from 'react';

import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../navigation/routes';
import { ARTICLE_IDS } from '../basics/guide';
import { NotificationSection } from './NotificationSection';
import { ThemeSection } from './ThemeSection';

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title="More" subtitle="No account. No ads. No tracking." />
      <ScrollContent>
        <ThemeSection />
        <NotificationSection />
        <Section title="Journal">
          <RowGroup>
            <LinkRow
              icon="receipt-outline"
              title="Charge settings"
              onPress={() => navigation.navigate('ChargeSettings')}
            />
            <LinkRow
              icon="archive-outline"
              title="Backup and restore"
              onPress={() => navigation.navigate('Backup')}
            />
          </RowGroup>
        </Section>
        <Section title="Learn">
          <RowGroup>
            <LinkRow
              icon="book-outline"
              title="IPO basics"
              detail={`${ARTICLE_IDS.length} short reads`}
              onPress={() => navigation.navigate('Basics')}
            />
            <LinkRow
              icon="shield-checkmark-outline"
              title="Disclaimer"
              onPress={() => navigation.navigate('Disclaimer')}
            />
            <LinkRow
              icon="information-circle-outline"
              title="About Lotbook"
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
