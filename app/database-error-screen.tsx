export function DatabaseErrorScreen(): null {
  return null;
}
