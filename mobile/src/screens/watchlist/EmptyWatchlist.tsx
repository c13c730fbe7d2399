import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/routes';

export function EmptyWatchlist({ isCorrupt }: { isCorrupt: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      {isCorrupt && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message="Your saved watchlist could not be read. Star your IPOs again, or restore a backup."
        />
      )}
      <EmptyState
        icon="star-outline"
        title="Star an IPO to follow it"
        hint="Get reminders for its opening, closing, allotment and listing."
      >
        <Button
          label="Browse IPOs"
          onPress={() => navigation.navigate('Tabs', { screen: 'IPOs' })}
        />
        {isCorrupt && (
          <Button
            label="Restore a backup"
            variant="plain"
            onPress={() => navigation.navigate('Backup')}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}
