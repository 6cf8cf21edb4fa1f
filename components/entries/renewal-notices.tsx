export function RenewalNotices(): null {
  return null;
}
