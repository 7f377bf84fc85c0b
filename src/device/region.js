import { getCalendars, getLocales } from 'expo-localization';

// Language, script and region only: Intl throws on the likes of `en-US@posix`, which systems do report.
const PLAIN_TAG = /^[a-z]{2,3}(-[a-z]{4}\b)?(-([a-z]{2}|\d{3})\b)?/i;

export const readRegion = () => ({
  locale: PLAIN_TAG.exec(getLocales()[0].languageTag)?.[0] ?? 'en',
  timeZone: getCalendars()[0].timeZone,
});
