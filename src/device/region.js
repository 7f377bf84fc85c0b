import { getCalendars, getLocales } from 'expo-localization';

export const readRegion = () => ({
  locale: getLocales()[0].languageTag,
  timeZone: getCalendars()[0].timeZone,
});
