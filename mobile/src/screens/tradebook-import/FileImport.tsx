import { EMPTY_IMPORT_CHOICES, getIndiaDate, parseTradebook, type ImportPlan } from '@lotbook/core';
import { useCallback, useState, type ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { FailureState } from './FailureState';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { ProgressState } from './ProgressState';
import { useIncrementalTask } from './useIncrementalTask';

interface FileImportProps {
  fileText: string;
  onRestart: () => void;
}

/** Takes one file from parsing through review to the result. */
export function FileImport({ fileText, onRestart }: FileImportProps): ReactNode {
  const { clock } = useServices();
  const [choices, setChoices] = useState(EMPTY_IMPORT_CHOICES);
  const [savedPlan, setSavedPlan] = useState<ImportPlan | null>(null);
  const { progress, result: tradebook } = useIncrementalTask(
    useCallback(() => parseTradebook(fileText, getIndiaDate(clock.getNowMs())), [fileText, clock]),
  );

  if (tradebook === null) {
    return <ProgressState phase="reading" progress={progress} onCancel={onRestart} />;
  }
  if (tradebook.status === 'failed') {
    return <FailureState failure={tradebook} onRestart={onRestart} />;
  }
  if (savedPlan === null) {
    return (
      <ImportReview
        tradebook={tradebook}
        choices={choices}
        onChoicesChange={setChoices}
        onSaved={setSavedPlan}
        onRestart={onRestart}
      />
    );
  }
  return (
    <ImportResult
      tradebook={tradebook}
      plan={savedPlan}
      onUndone={() => setSavedPlan(null)}
      onRestart={onRestart}
    />
  );
}
