import {
  formatNullable,
  formatNumber,
  listAnchorsBySize,
  type Anchor,
  type Ipo,
} from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import { useHasLargeText } from '../../../theme/useHasLargeText';

const PREVIEW_ROW_COUNT = 5;

function AnchorRow({ name, shares }: Anchor): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={[styles.row, !hasLargeText && styles.inlineRow]}>
      <Text variant="label" color="textSecondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="figureLabel">{formatNullable(shares, formatNumber)}</Text>
    </View>
  );
}

function renderAnchor(anchor: Anchor, index: number): ReactNode {
  return <AnchorRow key={index} {...anchor} />;
}

export function AnchorsSection({ ipo }: { ipo: Ipo }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const anchors = listAnchorsBySize(ipo);
  return (
    <Section
      title="Anchor investors"
      accessory={
        <Text variant="caption" color="textMuted">
          Shares allotted
        </Text>
      }
    >
      <RowGroup>
        {anchors.slice(0, PREVIEW_ROW_COUNT).map(renderAnchor)}
        {anchors.length > PREVIEW_ROW_COUNT && (
          <Button
            label={`Show all ${anchors.length}`}
            variant="plain"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`${anchors.length} anchor investors`}
        subtitle="Shares allotted, largest first"
      >
        <RowGroup>{anchors.map(renderAnchor)}</RowGroup>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  inlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  name: { flexShrink: 1 },
});
