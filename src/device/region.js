import { getCalendars, getLocales } from 'expo-localization';
import { plainLocale } from './plainLocale';

export function readRegion() {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { locale: plainLocale(getLocales()[0].languageTag), timeZone, uses24HourClock: uses24hourClock };
}
