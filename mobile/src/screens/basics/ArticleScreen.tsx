import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';

export function ArticleScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="IPO basics" />
    </Screen>
  );
}
