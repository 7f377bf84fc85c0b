import { plainLocale } from './plainLocale';

// A browser does not tell the system's choice of clock, so that follows the language.
export function readRegion() {
  const locale = plainLocale(navigator.language);
  const { timeZone, hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return { locale, timeZone, uses24HourClock: !hour12 };
}
