import { formatCount, type ImportPlan, type ImportSummary } from '@lotbook/core';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { Text } from '../../../components/Text';
import { describeLeftOut } from '../describeLeftOut';

export interface PreviewActions {
  isBusy: boolean;
  onConfirm: () => void;
  onRestart: () => void;
}

interface PreviewFooterProps extends PreviewActions {
  plan: ImportPlan;
  summary: ImportSummary;
}

function getConfirmLabel({ trades, linkedTradeCount }: ImportPlan): string | null {
  if (trades.length > 0) return `Import ${formatCount(trades.length, 'trade')}`;
  return linkedTradeCount > 0
    ? `Link ${formatCount(linkedTradeCount, 'trade')} to this file`
    : null;
}

export function PreviewFooter({
  plan,
  summary,
  isBusy,
  onConfirm,
  onRestart,
}: PreviewFooterProps): ReactNode {
  const leftOutText = describeLeftOut(summary);
  const confirmLabel = getConfirmLabel(plan);
  return (
    <ScreenFooter>
      {leftOutText !== null && (
        <Text aria-live="polite" variant="caption" color="warning" align="center">
          Leaves out {leftOutText}
        </Text>
      )}
      {confirmLabel === null ? (
        <Button
          label="Choose another file"
          variant="secondary"
          isBusy={isBusy}
          onPress={onRestart}
        />
      ) : (
        <Button label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      )}
    </ScreenFooter>
  );
}
