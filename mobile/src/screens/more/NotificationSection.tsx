import type { ReactNode } from 'react';

import { NotificationNotice } from '../../components/reminders/NotificationNotice';
import { NotificationSwitchRow } from '../../components/reminders/NotificationSwitchRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { usePermissionStore, usePrefsStore, useWatchlistStore } from '../../stores/storeHooks';

export function NotificationSection(): ReactNode {
  const { alertWatchlist, alertNewIpo } = usePrefsStore((state) => state.value);
  const updatePrefs = usePrefsStore((state) => state.updateValue);
  const permissionStatus = usePermissionStore((state) => state.status);
  const hasStarredIpos = useWatchlistStore((state) => state.value.length > 0);
  const isAlertExpected = alertNewIpo || (alertWatchlist && hasStarredIpos);

  return (
    <Section title="Notifications">
      {permissionStatus === 'denied' && <NotificationNotice blocker="permissionDenied" />}
      {permissionStatus === 'requestable' && isAlertExpected && (
        <NotificationNotice blocker="permissionRequestable" />
      )}
      <RowGroup>
        <NotificationSwitchRow
          title="Watchlist alerts"
          subtitle="Reminders and changes for starred IPOs"
          isOn={alertWatchlist}
          onSave={(isOn) => updatePrefs((prefs) => ({ ...prefs, alertWatchlist: isOn }))}
        />
        <NotificationSwitchRow
          title="New IPO alerts"
          subtitle="When a refresh finds a new issue"
          isOn={alertNewIpo}
          onSave={(isOn) => updatePrefs((prefs) => ({ ...prefs, alertNewIpo: isOn }))}
        />
      </RowGroup>
    </Section>
  );
}
