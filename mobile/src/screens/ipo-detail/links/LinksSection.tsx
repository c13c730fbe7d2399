import { listOfficialLinks, type Ipo, type OfficialLinkType } from '@lotbook/core';
import type { ReactNode } from 'react';

import { EmptyCard } from '../../../components/EmptyCard';
import type { IconName } from '../../../components/Icon';
import { LinkRow } from '../../../components/LinkRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useOpenLink } from './useOpenLink';

const LINK_ROWS: Record<OfficialLinkType, { icon: IconName; title: string }> = {
  rhp: { icon: 'document-text-outline', title: 'Prospectus (RHP)' },
  nse: { icon: 'business-outline', title: 'NSE issue page' },
  bse: { icon: 'business-outline', title: 'BSE issue page' },
  registrar: { icon: 'checkmark-done-outline', title: 'Registrar’s allotment page' },
};

export function LinksSection({ ipo }: { ipo: Ipo }): ReactNode {
  const openLink = useOpenLink();
  const links = listOfficialLinks(ipo);
  return (
    <Section title="Official links">
      {links.length === 0 ? (
        <EmptyCard
          icon="link-outline"
          title="No official links"
          hint="Look for the prospectus on the SEBI, NSE or BSE website."
        />
      ) : (
        <RowGroup>
          {links.map(({ linkType, url }) => (
            <LinkRow
              key={linkType}
              {...LINK_ROWS[linkType]}
              isExternal
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      )}
      {ipo.registrarName !== null && (
        <Text variant="caption" color="textMuted">
          Registrar: {ipo.registrarName}
        </Text>
      )}
    </Section>
  );
}
