import { formatDate, formatInstant } from '@lotbook/core';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { useAppNavigation } from '../../navigation/routes';
import { useFeedStore, useToday } from '../../stores/storeHooks';

export function IpoListHeader(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { lastFetchedAtMs, isRefreshing, refreshFeed } = useFeedStore((state) => state);

  function getSubtitle(): string {
    const dateText = formatDate(today, 'weekdayDayMonth');
    if (isRefreshing) return `${dateText} · Updating…`;
    if (lastFetchedAtMs === null) return dateText;
    return `${dateText} · Updated ${formatInstant(lastFetchedAtMs, today)}`;
  }

  return (
    <TabHeader
      title="IPOs"
      subtitle={getSubtitle()}
      subtitleAction={{ label: 'Refresh', onPress: () => void refreshFeed() }}
    >
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
    </TabHeader>
  );
}
