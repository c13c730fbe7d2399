import type { ChargeSettings, ChargeSettingsFormValues } from '@lotbook/core';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/themeHooks';
import { useFontScale } from '../../theme/useFontScale';
import { useHasLargeText } from '../../theme/useHasLargeText';
import type { SettingField } from './settingSections';

/** Fits a rate with 6 decimals and its unit at the default text scale. */
const COLUMN_WIDTH = 108;

interface SettingRowProps extends SettingField {
  control: Control<ChargeSettingsFormValues, unknown, ChargeSettings>;
}

export function SettingRow({ control, name, label, hint, unit }: SettingRowProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const columnWidth = COLUMN_WIDTH * useFontScale();
  const hasLargeText = useHasLargeText();
  const unitText = (
    <Text variant="figure" color="textMuted">
      {unit}
    </Text>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.titles, { flexBasis: columnWidth }]}>
          <Text variant="bodyMedium">{label}</Text>
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        </View>
        <View
          style={[
            styles.input,
            { width: hasLargeText ? '100%' : columnWidth },
            isFocused && styles.focused,
            error && styles.invalid,
          ]}
        >
          {unit === '₹' && unitText}
          <TextInput
            ref={ref}
            aria-label={label}
            variant="figure"
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
          {unit === '%' && unitText}
        </View>
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="negative" align="right">
          {error.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titles: { flexGrow: 1 },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceInset,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: RADIUS.md,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
}));
