import { formatNumber, MAX_LOT_COUNT } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/themeHooks';

interface LotCountFieldProps {
  text: string;
  /** The value of `text`, or null if it is invalid. */
  lotCount: number | null;
  /** The value that a step from invalid `text` sets. */
  minLots: number;
  onChangeText: (text: string) => void;
}

/** A lot count that can be typed or stepped. */
export function LotCountField({
  text,
  lotCount,
  minLots,
  onChangeText,
}: LotCountFieldProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isFocused, setIsFocused] = useState(false);

  function stepLotCount(step: number): void {
    haptics.playSelection();
    onChangeText(String(lotCount === null ? minLots : lotCount + step));
  }

  return (
    <View style={styles.field}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Decrease lots"
          isDisabled={lotCount === 1}
          onPress={() => stepLotCount(-1)}
        />
        <View
          style={[
            styles.underline,
            isFocused && styles.focused,
            lotCount === null && styles.invalid,
          ]}
        >
          <TextInput
            aria-label="Number of lots"
            variant="figureDisplay"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="add"
          label="Increase lots"
          isDisabled={lotCount === MAX_LOT_COUNT}
          onPress={() => stepLotCount(1)}
        />
      </View>
      {lotCount === null ? (
        <Text role="alert" aria-live="polite" variant="caption" color="negative" align="center">
          Enter 1 to {formatNumber(MAX_LOT_COUNT)} whole lots
        </Text>
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {lotCount === 1 ? 'lot' : 'lots'}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  underline: {
    width: 128,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  input: { textAlign: 'center' },
}));
