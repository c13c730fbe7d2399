import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/themeHooks';
import { MAX_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus' | 'onSubmitEditing' | 'ref'
> {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, onFocus, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = inputProps.value === '';
  return (
    <View style={[styles.field, isEmpty && styles.empty, isFocused && styles.focused]}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        variant="bodyMedium"
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textMuted"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: colors.surfaceBase,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.pill,
  },
  empty: { paddingRight: SPACING.md },
  focused: { borderColor: colors.primary },
}));
