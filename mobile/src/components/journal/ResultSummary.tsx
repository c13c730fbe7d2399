import {
  formatPnl,
  formatRupeesAndPaise,
  type TradeFigures,
  type TradeResult,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Touchable } from '../Touchable';
import { ChargesSheet } from './ChargesSheet';
import { ResultStats } from './ResultStats';

interface ResultSummaryProps {
  trade: TradeFigures;
  result: TradeResult;
}

/** The gross, charges and net of `trade`, as one button that opens the itemised charges. */
export function ResultSummary({ trade, result }: ResultSummaryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const gross = formatPnl(result.grossPaise);
  const charges = formatRupeesAndPaise(result.chargesPaise);
  const net = formatPnl(result.netPaise);
  return (
    <View>
      <Touchable
        aria-label={`Gross ${gross}, estimated charges ${charges}, net ${net}. Show charges`}
        hitSlop={SPACING.sm}
        onPress={() => setIsSheetOpen(true)}
      >
        <ResultStats result={result} />
      </Touchable>
      <ChargesSheet
        trade={trade}
        result={result}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
