/** A copy of a value with every string in it changed, however deep. */
export function mapTexts<Value>(value: Value, change: (text: string) => string): Value {
  if (typeof value === 'string') return change(value) as Value;
  if (Array.isArray(value)) return value.map((item) => mapTexts(item, change)) as Value;
  if (typeof value !== 'object' || value === null) return value;
  const changed = { ...value };
  for (const key in changed) changed[key] = mapTexts(changed[key], change);
  return changed;
}
