export function EntryFormScreen(): null {
  return null;
}
