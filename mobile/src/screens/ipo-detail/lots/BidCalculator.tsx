import {
  calculateBid,
  formatPrice,
  formatPriceBand,
  formatRupees,
  getMinLots,
  isFixedPrice,
  parseLotCount,
  UPI_LIMIT_PAISE,
  type CategoryLimit,
  type Ipo,
  type PriceBandEnd,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { SelectionOption } from '../../../components/SelectionProps';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';
import { BidResult } from './BidResult';
import { LimitShortcuts } from './LimitShortcuts';
import { LotCountField } from './LotCountField';

interface BidCalculatorProps {
  ipo: Ipo;
  limits: readonly CategoryLimit[];
}

/** Returns no options for an issue with a single price. */
function listBandOptions(ipo: Ipo, isNarrowScreen: boolean): SelectionOption<PriceBandEnd>[] {
  if (ipo.priceHigh === null || ipo.priceLow === null || isFixedPrice(ipo)) return [];
  const suffix = isNarrowScreen ? '' : ' band';
  return [
    { value: 'priceHigh', label: `Upper${suffix} ${formatPrice(ipo.priceHigh)}` },
    { value: 'priceLow', label: `Lower${suffix} ${formatPrice(ipo.priceLow)}` },
  ];
}

export function BidCalculator({ ipo, limits }: BidCalculatorProps): ReactNode {
  const minLots = getMinLots(ipo);
  const [lotCountText, setLotCountText] = useState(String(minLots));
  const [bandEnd, setBandEnd] = useState<PriceBandEnd>('priceHigh');
  const bandOptions = listBandOptions(ipo, useIsNarrowScreen());
  const hasBand = bandOptions.length > 0;
  const lotCount = parseLotCount(lotCountText);
  const bid =
    lotCount === null ? null : calculateBid(ipo, lotCount, hasBand ? bandEnd : 'priceHigh');

  return (
    <Card>
      {hasBand ? (
        <SegmentedControl
          label="Bid price"
          options={bandOptions}
          value={bandEnd}
          onChange={setBandEnd}
        />
      ) : (
        <Text variant="label" color="textSecondary" align="center">
          {formatPriceBand(ipo)} per share
        </Text>
      )}
      <LotCountField
        text={lotCountText}
        lotCount={lotCount}
        minLots={minLots}
        onChangeText={setLotCountText}
      />
      <BidResult ipo={ipo} bid={bid} />
      <LimitShortcuts limits={limits} onSelect={(count) => setLotCountText(String(count))} />
      {bid?.category === null && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={`The minimum bid for this issue is ${minLots} lots.`}
        />
      )}
      {bid?.isAboveUpiLimit && (
        <Banner
          icon="information-circle-outline"
          tone="warning"
          message={`UPI cannot be used above ${formatRupees(UPI_LIMIT_PAISE)}. A bid of this size goes through your bank (ASBA).`}
        />
      )}
    </Card>
  );
}
