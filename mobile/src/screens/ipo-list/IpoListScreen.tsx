import {
  BOARD_LABELS,
  groupIpos,
  IPO_STATUS_LABELS,
  type Board,
  type IpoGroup,
} from '@lotbook/core';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { FeedGuard } from '../../components/ipo/FeedGuard';
import { OfflineBanner } from '../../components/ipo/OfflineBanner';
import { Screen } from '../../components/Screen';
import type { SelectionOption } from '../../components/SelectionProps';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useFeedStore, useNowMs } from '../../stores/storeHooks';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { EmptyGroupState } from './EmptyGroupState';
import { IpoCardList } from './IpoCardList';
import { IpoListHeader } from './IpoListHeader';

type BoardFilter = Board | 'ALL';

const GROUPS: IpoGroup[] = ['ONGOING', 'UPCOMING', 'ALLOTTED', 'CLOSED'];
const GROUP_OPTIONS = GROUPS.map((group) => ({ value: group, label: IPO_STATUS_LABELS[group] }));
const BOARD_OPTIONS: SelectionOption<BoardFilter>[] = [
  { value: 'ALL', label: 'All' },
  { value: 'MAINBOARD', label: BOARD_LABELS.MAINBOARD },
  { value: 'SME', label: BOARD_LABELS.SME },
];

export function IpoListScreen(): ReactNode {
  const [group, setGroup] = useState<IpoGroup>('ONGOING');
  const [board, setBoard] = useState<BoardFilter>('ALL');
  const ipos = useFeedStore((state) => state.feed?.ipos);
  const nowMs = useNowMs();
  const groups = useMemo(() => {
    const boardIpos = (ipos ?? []).filter((ipo) => board === 'ALL' || ipo.board === board);
    return groupIpos(boardIpos, nowMs);
  }, [ipos, board, nowMs]);

  return (
    <Screen>
      <IpoListHeader />
      <UnderlineTabs<IpoGroup>
        label="IPO groups"
        options={GROUP_OPTIONS}
        value={group}
        onChange={setGroup}
        getCount={ipos && ((value) => groups[value].length)}
      />
      <OfflineBanner />
      <FeedGuard>
        {() => (
          <>
            <View style={styles.filters}>
              <ChipGroup label="Board" options={BOARD_OPTIONS} value={board} onChange={setBoard} />
            </View>
            <IpoCardList
              // A new key resets the scroll position.
              key={`${group}:${board}`}
              items={groups[group]}
              emptyState={
                <EmptyGroupState
                  group={group}
                  onClearFilter={board === 'ALL' ? undefined : () => setBoard('ALL')}
                />
              }
            />
          </>
        )}
      </FeedGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.sm },
});
