import {
  formatNumber,
  formatPriceBand,
  formatRupees,
  getMinInvestmentPaise,
  getMinLots,
  isFixedPrice,
  TO_BE_ANNOUNCED,
  type Ipo,
} from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { Stat, StatRow } from '../Stat';

function getMinInvestmentLabel(minLots: number, isNarrowScreen: boolean): string {
  if (minLots === 1) return 'Min. investment';
  return isNarrowScreen ? `Min. ${minLots} lots` : `Min. investment · ${minLots} lots`;
}

/** The price band, lot size and minimum investment. */
export function IpoTerms({ ipo }: { ipo: Ipo }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const minInvestmentPaise = getMinInvestmentPaise(ipo);
  return (
    <StatRow>
      <Stat
        label={isFixedPrice(ipo) ? 'Fixed price' : 'Price band'}
        value={formatPriceBand(ipo)}
        style={[styles.price, !isNarrowScreen && styles.priceGutter]}
      />
      <Stat
        label="Lot size"
        value={ipo.lotSize === null ? TO_BE_ANNOUNCED : formatNumber(ipo.lotSize)}
      />
      <Stat
        label={getMinInvestmentLabel(getMinLots(ipo), isNarrowScreen)}
        value={minInvestmentPaise === null ? TO_BE_ANNOUNCED : formatRupees(minInvestmentPaise)}
        align="right"
        style={styles.minInvestment}
      />
    </StatRow>
  );
}

// These widths align the columns from one card to the next.
const styles = StyleSheet.create({
  price: { minWidth: '31%' },
  priceGutter: { paddingRight: SPACING.md },
  minInvestment: { flexGrow: 1 },
});
