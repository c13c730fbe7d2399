import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { usePrefsStore, useToastStore } from '../../stores/storeHooks';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactNode {
  const recentSearches = usePrefsStore((state) => state.value.recentSearches);
  const updatePrefs = usePrefsStore((state) => state.updateValue);
  const showToast = useToastStore((state) => state.showToast);

  function saveSearches(searches: string[]): Promise<boolean> {
    return updatePrefs((prefs) => ({ ...prefs, recentSearches: searches }));
  }

  async function clearSearches(): Promise<void> {
    if (!(await saveSearches([]))) return;
    showToast({
      message: 'Searches cleared',
      action: { label: 'Undo', onPress: () => void saveSearches(recentSearches) },
    });
  }

  return (
    <ScrollContent>
      {recentSearches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="Find an IPO"
          hint="Type a company’s name or symbol. Recent searches appear here."
        />
      ) : (
        <Section title="Recent searches">
          <RowGroup>
            {recentSearches.map((query) => (
              <LinkRow
                key={query}
                icon="time-outline"
                title={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </RowGroup>
          <Button
            label="Clear recent searches"
            variant="plain"
            onPress={() => void clearSearches()}
          />
        </Section>
      )}
    </ScrollContent>
  );
}
