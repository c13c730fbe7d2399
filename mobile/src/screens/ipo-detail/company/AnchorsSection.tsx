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

const PREVIEW_ROW_COUNT = 5;

function renderAnchor({ name, shares }: Anchor, index: number): ReactNode {
  return (
    <View key={index} accessible style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="figureLabel">{formatNullable(shares, formatNumber)}</Text>
    </View>
  );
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.md },
  name: { flex: 1 },
});
