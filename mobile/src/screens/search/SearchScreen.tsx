import { addRecentSearch } from '@lotbook/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FeedGuard } from '../../components/ipo/FeedGuard';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StackHeader } from '../../components/StackHeader';
import { usePrefsStore } from '../../stores/storeHooks';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

const DEBOUNCE_DELAY_MS = 150;

export function SearchScreen(): ReactNode {
  const updatePrefs = usePrefsStore((state) => state.updateValue);
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  function saveRecentSearch(): void {
    void updatePrefs((prefs) => addRecentSearch(prefs, text));
  }

  function restartSearch(): void {
    setText('');
    inputRef.current?.focus();
  }

  return (
    <Screen>
      <StackHeader
        title={
          <SearchField
            ref={inputRef}
            label="Company or symbol"
            value={text}
            onChangeText={setText}
            onSubmitEditing={saveRecentSearch}
            autoFocus
          />
        }
      />
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <FeedGuard>
          {({ ipos }) =>
            query === '' ? (
              <RecentSearches onSelect={setText} />
            ) : (
              <SearchResults
                ipos={ipos}
                query={query}
                onOpenResult={saveRecentSearch}
                onClear={restartSearch}
              />
            )
          }
        </FeedGuard>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
