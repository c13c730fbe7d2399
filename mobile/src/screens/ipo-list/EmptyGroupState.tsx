import type { IpoGroup } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/routes';

const HINTS: Record<IpoGroup, string> = {
  ONGOING: 'Issues appear here while bidding is open.',
  UPCOMING: 'Issues appear here as soon as they are announced.',
  ALLOTTED: 'Issues appear here from allotment until they list.',
  CLOSED: 'Issues appear here once bidding has ended.',
};

interface EmptyGroupStateProps {
  group: IpoGroup;
  /** Given while a board filter is active. */
  onClearFilter?: () => void;
}

export function EmptyGroupState({ group, onClearFilter }: EmptyGroupStateProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="layers-outline" title="No IPOs in this group" hint={HINTS[group]}>
      {onClearFilter ? (
        <Button label="Show both boards" onPress={onClearFilter} />
      ) : (
        <Button
          label="Open the calendar"
          onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
        />
      )}
    </EmptyState>
  );
}
