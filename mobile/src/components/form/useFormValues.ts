import { useWatch, type Control, type FieldValues } from 'react-hook-form';

/** Returns every current value. Without `compute`, `useWatch` types each one as optional. */
export function useFormValues<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): Values {
  return useWatch({ control, compute: (values: Values) => values });
}
