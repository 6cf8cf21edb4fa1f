declare const setProcessTimeZone: (timeZone?: string) => void;

/** Sets the IANA time zone for the current test. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}

export function restoreTimeZone() {
  setProcessTimeZone();
}
