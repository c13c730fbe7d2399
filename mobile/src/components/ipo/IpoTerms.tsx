import {
  formatCount,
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
import { StatGroup } from '../StatGroup';

function getMinInvestmentLabel(minLots: number, isNarrowScreen: boolean): string {
  if (isNarrowScreen) return `Min. ${formatCount(minLots, 'lot')}`;
  return minLots === 1 ? 'Min. investment' : `Min. investment · ${minLots} lots`;
}

/** The price band, lot size and minimum investment. */
export function IpoTerms({ ipo }: { ipo: Ipo }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const minInvestmentPaise = getMinInvestmentPaise(ipo);
  return (
    <StatGroup
      stats={[
        {
          label: isFixedPrice(ipo) ? 'Fixed price' : 'Price band',
          value: formatPriceBand(ipo),
          style: styles.price,
        },
        {
          label: 'Lot size',
          value: ipo.lotSize === null ? TO_BE_ANNOUNCED : formatNumber(ipo.lotSize),
        },
        {
          label: getMinInvestmentLabel(getMinLots(ipo), isNarrowScreen),
          value: minInvestmentPaise === null ? TO_BE_ANNOUNCED : formatRupees(minInvestmentPaise),
          align: 'right',
          style: styles.minInvestment,
        },
      ]}
    />
  );
}

// These widths align the columns from one card to the next.
const styles = StyleSheet.create({
  price: { minWidth: '31%', paddingRight: SPACING.md },
  minInvestment: { flexGrow: 1 },
});
