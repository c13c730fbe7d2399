import type { IsoDate } from '@lotbook/core';
import { use, useImperativeHandle, useRef, type ComponentProps, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { DateField } from '../dates/DateField';
import { ScrollToViewContext } from '../ScrollToViewContext';

type UnboundProps = Omit<ComponentProps<typeof DateField>, 'value' | 'onChange' | 'errorMessage'>;

interface FormDateFieldProps<Values extends FieldValues, Output> extends UnboundProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, IsoDate | null>;
  /** Called when the user picks or clears the date. */
  onEdit?: () => void;
}

/** A `DateField` bound to a react-hook-form form. It scrolls into view as the first invalid field. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  onEdit,
  ...props
}: FormDateFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current !== null) scrollToView?.(viewRef.current);
    },
  }));

  function editDate(date: IsoDate | null): void {
    onEdit?.();
    onChange(date);
  }

  return (
    <View ref={viewRef}>
      <DateField
        value={value}
        onChange={editDate}
        errorMessage={fieldState.error?.message}
        {...props}
      />
    </View>
  );
}
