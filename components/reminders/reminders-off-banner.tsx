export function RemindersOffBanner(): null {
  return null;
}
