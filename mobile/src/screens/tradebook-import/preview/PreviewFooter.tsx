import { formatCount, type ImportPlan, type ImportSummary } from '@lotbook/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useBottomInset } from '../../../components/useBottomInset';
import { SCREEN_PADDING, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';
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
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const leftOutText = describeLeftOut(summary);
  const confirmLabel = getConfirmLabel(plan);
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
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
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    backgroundColor: colors.surfaceBase,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
  },
}));
