import type { ReactNode } from 'react';

import { Section } from '../../components/Section';

export function NotificationSection(): ReactNode {
  return <Section title="Notifications" />;
}
