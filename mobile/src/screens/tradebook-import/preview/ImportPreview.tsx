import { formatDate, summarizeImport, type ImportPlan, type Tradebook } from '@lotbook/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '../../../components/CardRow';
import { TradeRow } from '../../../components/journal/TradeRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { SCREEN_PADDING, SPACING } from '../../../theme/metrics';
import { ChoiceRow } from './ChoiceRow';
import { PreviewFooter, type PreviewActions } from './PreviewFooter';
import { PreviewHeader } from './PreviewHeader';
import { buildPreviewItems, type ChoiceItem, type PreviewItem } from './previewItems';

interface ImportPreviewProps extends PreviewActions {
  tradebook: Tradebook;
  plan: ImportPlan;
  onEditItem: (item: ChoiceItem) => void;
}

function getItemType(item: PreviewItem): string {
  return item.type === 'row' ? item.row.type : item.type;
}

export function ImportPreview({
  tradebook,
  plan,
  onEditItem,
  ...actions
}: ImportPreviewProps): ReactNode {
  const summary = useMemo(() => summarizeImport(plan), [plan]);
  const items = useMemo(() => buildPreviewItems(plan, summary), [plan, summary]);

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <Section title={item.title}>
            {item.hint !== undefined && (
              <Text variant="caption" color="textSecondary">
                {item.hint}
              </Text>
            )}
          </Section>
        </View>
      );
    }
    const { row, isFirst, isLast } = item;
    return (
      <CardRow isFirst={isFirst} isLast={isLast}>
        {row.type === 'trade' ? (
          <TradeRow
            trade={row.trade}
            detail={formatDate(row.trade.sellDate ?? row.trade.buyDate, 'dayMonthYear')}
            isReadOnly
          />
        ) : (
          <ChoiceRow item={row} onPress={onEditItem} />
        )}
      </CardRow>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={<PreviewHeader tradebook={tradebook} plan={plan} summary={summary} />}
        contentContainerStyle={styles.content}
      />
      <PreviewFooter plan={plan} summary={summary} {...actions} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  heading: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
