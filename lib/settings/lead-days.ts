/** Adds or removes `dayCount`. The result is in ascending order. */
export function toggleLeadDay(leadDays: readonly number[], dayCount: number): number[] {
  return leadDays.includes(dayCount)
    ? leadDays.filter((leadDay) => leadDay !== dayCount)
    : [...leadDays, dayCount].sort((first, second) => first - second);
}
