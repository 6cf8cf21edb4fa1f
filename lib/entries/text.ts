// SQLite's text functions stop at U+0000, and UTF-8 cannot encode an unpaired surrogate.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Accepts a string of at most `maxLength` code points that SQLite returns unchanged. */
export function isStorableText(value: unknown, maxLength: number): value is string {
  return (
    typeof value === 'string' &&
    // A code point is one or two UTF-16 units, so most strings need no counting.
    (value.length <= maxLength ||
      (value.length <= 2 * maxLength && countCodePoints(value) <= maxLength)) &&
    !UNSTORABLE_PATTERN.test(value)
  );
}

/** Removes case and accents, so that `agua` matches `Água`. SQLite folds ASCII only. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
