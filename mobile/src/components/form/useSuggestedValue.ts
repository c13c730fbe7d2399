import { useEffect, useState } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormSetValue } from 'react-hook-form';

interface SuggestedValue {
  isSuggesting: boolean;
  stopSuggesting: () => void;
}

/** Keeps the field `name` equal to `suggestion` until `stopSuggesting` is called. */
export function useSuggestedValue<Values extends FieldValues, Name extends FieldPath<Values>>(
  setValue: UseFormSetValue<Values>,
  name: Name,
  suggestion: FieldPathValue<Values, Name>,
): SuggestedValue {
  const [isSuggesting, setIsSuggesting] = useState(true);

  useEffect(() => {
    if (isSuggesting) setValue(name, suggestion, { shouldDirty: true });
  }, [isSuggesting, setValue, name, suggestion]);

  return { isSuggesting, stopSuggesting: () => setIsSuggesting(false) };
}
