import type { ReactNode } from 'react';

import type { LoadFailure } from '../storage/envelope';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

interface LoadFailureStateProps {
  failure: LoadFailure;
  /** Completes "Could not open your …". */
  subject: string;
  onRetry: () => void;
}

export function LoadFailureState({ failure, subject, onRetry }: LoadFailureStateProps): ReactNode {
  if (failure === 'newerVersion') {
    return (
      <ScrollContent>
        <EmptyState
          icon="arrow-up-circle-outline"
          tone="warning"
          title={`Update Lotbook to open your ${subject}`}
          hint="This data was saved by a newer version of the app. Nothing has been changed."
        />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={`Could not open your ${subject}`}
        hint="Your phone’s storage did not respond. Nothing has been changed or deleted."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
