import { groupIpos, searchIpos, type Ipo } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EmptyState } from '../../components/EmptyState';
import { FeedGuard } from '../../components/ipo/FeedGuard';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { useNowMs, useWatchlistStore } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';
import { IpoPickerRow } from './IpoPickerRow';

const MAX_SECTION_ROW_COUNT = 20;
/** Keeps the sheet at full height, so that fewer results never drop the field under the keyboard. */
const MIN_WINDOW_HEIGHT_FRACTION = 0.9;

interface IpoPickerProps {
  selectedIpoId: string | null;
  onSelect: (ipo: Ipo) => void;
}

interface IpoOptionsProps extends IpoPickerProps {
  ipos: readonly Ipo[];
  query: string;
}

/** Returns the active `ipos`, with those most likely to be a fresh allotment first. */
function listRecentIpos(ipos: readonly Ipo[], nowMs: number): Ipo[] {
  const activeIpos = ipos.filter(({ issueState }) => issueState === 'ACTIVE');
  const { ALLOTTED, CLOSED, ONGOING, UPCOMING } = groupIpos(activeIpos, nowMs);
  return [...ALLOTTED, ...CLOSED, ...ONGOING, ...UPCOMING].map(({ ipo }) => ipo);
}

function IpoOptions({ ipos, query, selectedIpoId, onSelect }: IpoOptionsProps): ReactNode {
  const nowMs = useNowMs();
  const watchlist = useWatchlistStore((state) => state.value);
  const watchedIds = new Set(watchlist.map(({ ipoId }) => ipoId));
  const hasQuery = query.trim() !== '';
  const matches = hasQuery
    ? searchIpos(ipos, query).map(({ ipo }) => ipo)
    : listRecentIpos(ipos, nowMs);
  const sections = [
    { title: 'Watchlist', ipos: matches.filter(({ id }) => watchedIds.has(id)) },
    {
      title: hasQuery ? 'Results' : 'Recent IPOs',
      ipos: matches.filter(({ id }) => !watchedIds.has(id)),
    },
  ].filter((section) => section.ipos.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="No IPOs found"
        hint="Try fewer letters. You can also log the allotment without a link."
      />
    );
  }
  return sections.map((section) => (
    <Section key={section.title} title={section.title}>
      <View>
        {section.ipos.slice(0, MAX_SECTION_ROW_COUNT).map((ipo) => (
          <IpoPickerRow
            key={ipo.id}
            ipo={ipo}
            isSelected={ipo.id === selectedIpoId}
            onPress={() => onSelect(ipo)}
          />
        ))}
      </View>
    </Section>
  ));
}

export function IpoPicker(props: IpoPickerProps): ReactNode {
  const [query, setQuery] = useState('');
  const minHeight = useWindowDimensions().height * MIN_WINDOW_HEIGHT_FRACTION;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={[styles.stack, { minHeight, paddingBottom: keyboardHeight }]}>
      <SearchField label="Search IPOs" value={query} onChangeText={setQuery} />
      <View style={styles.stack}>
        <FeedGuard>{({ ipos }) => <IpoOptions ipos={ipos} query={query} {...props} />}</FeedGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
});
