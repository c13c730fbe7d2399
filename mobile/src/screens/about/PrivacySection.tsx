import type { ReactNode } from 'react';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TopicRow } from '../../components/TopicRow';

export function PrivacySection(): ReactNode {
  return (
    <Section title="Your data">
      <RowGroup>
        <TopicRow
          icon="lock-closed-outline"
          title="What stays on this phone"
          text="Your trades, notes, watchlist, searches and settings. Nothing leaves unless you export a file and share it."
        />
        <TopicRow
          icon="cloud-download-outline"
          title="What goes online"
          text="One request, for the IPO list. It is the same for everyone and says nothing about what you follow or trade."
        />
        <TopicRow
          icon="eye-off-outline"
          title="No account, ads or analytics"
          text="Lotbook never asks for your name, phone number, PAN, demat account or UPI ID."
        />
        <TopicRow
          icon="archive-outline"
          tone="warning"
          title="Keep your own backup"
          text="iCloud and Google backups leave your journal out. Save a backup file before you change phones or remove the app."
        />
      </RowGroup>
    </Section>
  );
}
