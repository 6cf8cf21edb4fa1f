export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Removes case and accents, so that `agua` matches `Água`. SQLite folds ASCII only. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
