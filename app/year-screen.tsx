export function YearScreen(): null {
  return null;
}
