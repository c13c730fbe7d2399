import { isIpoFields, type IpoFields } from '../IpoFields';

/** False for an absent or empty value. Null is a value: it erases the stored one. */
export function hasValue(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined;
}

/** `issueState` is never null in storage, because the schema reads null as ACTIVE. */
function isUnset(key: string, storedValue: unknown): boolean {
  return storedValue === null || (key === 'issueState' && storedValue === 'ACTIVE');
}

/** Applies `fields` to the keys of `storedFields`. Objects merge by key, and arrays are replaced. */
export function mergeFields(
  storedFields: IpoFields,
  fields: IpoFields,
  isFillOnly: boolean,
): IpoFields {
  const mergedFields = { ...storedFields };
  for (const [key, storedValue] of Object.entries(storedFields)) {
    const value = fields[key];
    if (isIpoFields(storedValue) && isIpoFields(value)) {
      mergedFields[key] = mergeFields(storedValue, value, isFillOnly);
    } else if (hasValue(value) && (!isFillOnly || isUnset(key, storedValue))) {
      mergedFields[key] = value;
    }
  }
  return mergedFields;
}
