import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '../FormTextField';

export function FormRupeeField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactNode {
  return <FormTextField prefix="₹" inputMode="decimal" {...props} />;
}
