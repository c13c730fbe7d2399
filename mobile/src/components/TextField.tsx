import { useState, type ReactNode } from 'react';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldFrameProps, TextInputProps {
  /** A unit before the value, such as "₹". */
  prefix?: string;
  /** A unit after the value, such as "%". */
  suffix?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = inputProps.inputMode === 'decimal' || inputProps.inputMode === 'numeric';
  return (
    <FieldFrame label={label} errorMessage={errorMessage} hint={hint} isFocused={isFocused}>
      {prefix !== undefined && (
        <Text variant="figure" color="textMuted">
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        variant={isNumeric ? 'figure' : 'body'}
        // On iOS this adds a Done button above a number pad, which has no return key.
        returnKeyType={isNumeric ? 'done' : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix !== undefined && (
        <Text variant="figure" color="textMuted">
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}
