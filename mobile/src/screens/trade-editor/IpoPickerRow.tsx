import { BOARD_LABELS, formatIpoStage, getIpoStatus, type Ipo } from '@lotbook/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Monogram } from '../../components/ipo/Monogram';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNowMs, useToday } from '../../stores/storeHooks';
import { SPACING } from '../../theme/metrics';

interface IpoPickerRowProps {
  ipo: Ipo;
  isSelected: boolean;
  onPress: () => void;
}

export function IpoPickerRow({ ipo, isSelected, onPress }: IpoPickerRowProps): ReactNode {
  const stage = formatIpoStage(ipo, getIpoStatus(ipo, useNowMs()), useToday());
  return (
    <Touchable
      aria-label={`${isSelected ? 'Keep' : 'Link'} ${ipo.name}`}
      onPress={onPress}
      style={styles.row}
    >
      <Monogram name={ipo.name} />
      <View style={styles.titles}>
        <Text variant="bodyStrong" color={isSelected ? 'primary' : 'textPrimary'}>
          {ipo.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {BOARD_LABELS[ipo.board]} · {stage}
        </Text>
      </View>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
});
