import { formatDate, formatNumber, type IsoDate } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/metrics';
import type { ChoiceItem } from './previewItems';

interface ChoiceRowProps {
  item: ChoiceItem;
  onPress: (item: ChoiceItem) => void;
}

interface RowContent {
  symbol: string;
  qty: number;
  leftOutQty: number;
  action: 'sold' | 'bought';
  date: IsoDate;
}

function getRowContent(item: ChoiceItem): RowContent {
  if (item.type === 'sale') return { ...item.sale, action: 'sold', date: item.sale.sellDate };
  const { symbol, qty, buyDate, sellDate, taxOverride } = item.etfTrade;
  return {
    symbol,
    qty,
    leftOutQty: taxOverride === null ? qty : 0,
    action: sellDate === null ? 'bought' : 'sold',
    date: sellDate ?? buyDate,
  };
}

export function ChoiceRow({ item, onPress }: ChoiceRowProps): ReactNode {
  const { symbol, qty, leftOutQty, action, date } = getRowContent(item);
  const leftOutLabel = leftOutQty === qty ? 'Left out' : `${formatNumber(leftOutQty)} left out`;
  return (
    <Touchable onPress={() => onPress(item)} style={styles.row}>
      <View style={styles.titles}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {symbol}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatNumber(qty)} {action} · {formatDate(date, 'dayMonthYear')}
        </Text>
      </View>
      {leftOutQty === 0 ? (
        <Badge label="Included" tone="primary" />
      ) : (
        <Badge label={leftOutLabel} tone="warning" />
      )}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  titles: { flex: 1 },
});
