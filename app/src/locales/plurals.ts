/**
 * Hermes has no `Intl.PluralRules`, so there i18next asks every language for a `_one` form, and
 * falls back to English. This gives a language with a single form that key too.
 */
export function withSingulars(strings: object): object {
  return Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]) => {
      const kept = typeof value === 'string' || Array.isArray(value) ? value : withSingulars(value);
      return [key, key.replace(/_other$/, '_one')].map((name) => [name, kept]);
    }),
  );
}
