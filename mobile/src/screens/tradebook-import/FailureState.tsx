import type { ImportFailure } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

interface FailureStateProps {
  failure: ImportFailure;
  onRestart: () => void;
}

export function FailureState({ failure, onRestart }: FailureStateProps): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title="Nothing was imported"
        hint={failure.message}
      >
        <Button label="Try another file" onPress={onRestart} />
      </EmptyState>
    </ScrollContent>
  );
}
