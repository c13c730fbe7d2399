import { formatShortDate } from '@lotbook/core';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CardRow } from '../../components/CardRow';
import { ADD_BUTTON_CLEARANCE } from '../../components/journal/AddTradeButton';
import { TradeRow } from '../../components/journal/TradeRow';
import { VirtualList } from '../../components/VirtualList';
import { useToday } from '../../stores/storeHooks';
import { SCREEN_PADDING } from '../../theme/metrics';
import { DayNoteRow } from './DayNoteRow';
import { ListToolbar, type ListToolbarProps } from './ListToolbar';
import type { JournalEntry } from './useJournalEntries';

interface JournalListProps {
  overview: ReactNode;
  toolbarProps?: Omit<ListToolbarProps, 'onSearchFocus'>;
  entries: readonly JournalEntry[];
  emptyState?: ReactElement;
  /** When this changes, a list that is scrolled past its first row returns to it. */
  scrollResetKey?: string;
}

function getEntryKey(entry: JournalEntry): string {
  return 'symbol' in entry ? entry.id : entry.date;
}

/** The journal's one scroll view: `overview`, the toolbar, then the virtualised rows. */
export function JournalList({
  overview,
  toolbarProps,
  entries,
  emptyState,
  scrollResetKey,
}: JournalListProps): ReactNode {
  const today = useToday();
  const listRef = useRef<FlashListRef<JournalEntry>>(null);
  useScrollToTop(listRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);
  // A full viewport below the overview lets the search field stay at the top, clear of the keyboard,
  // however few rows match.
  const minHeight = toolbarProps ? overviewHeight + viewportHeight : 0;

  const resetScroll = useEffectEvent(() => {
    const list = listRef.current;
    if (list !== null && list.getAbsoluteLastScrollOffset() > overviewHeight) {
      list.scrollToOffset({ offset: overviewHeight, animated: false });
    }
  });
  useEffect(() => resetScroll(), [scrollResetKey]);

  function scrollToToolbar(): void {
    listRef.current?.scrollToOffset({ offset: overviewHeight, animated: true });
  }

  function renderEntry({ item, index }: ListRenderItemInfo<JournalEntry>): ReactElement {
    return (
      <View style={styles.row}>
        <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
          {'symbol' in item ? (
            <TradeRow trade={item} detail={formatShortDate(item.sellDate ?? item.buyDate, today)} />
          ) : (
            <DayNoteRow dayNote={item} />
          )}
        </CardRow>
      </View>
    );
  }

  return (
    <View
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.viewport}
    >
      <VirtualList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getEntryKey}
        ListHeaderComponent={
          <>
            <View onLayout={(event) => setOverviewHeight(event.nativeEvent.layout.height)}>
              {overview}
            </View>
            {toolbarProps && <ListToolbar {...toolbarProps} onSearchFocus={scrollToToolbar} />}
          </>
        }
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={{ minHeight, paddingBottom: ADD_BUTTON_CLEARANCE }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  row: { paddingHorizontal: SCREEN_PADDING },
});
