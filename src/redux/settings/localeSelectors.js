import { createSelector } from '@reduxjs/toolkit';
import { createWording, translatorFor } from '../../i18n';
import { createCalendar } from '../../time';
import { selectNow } from '../clock';
import { createStableSelector } from '../createStableSelector';
import { selectTeamsById } from '../feed';

const languageOf = (locale) => locale.split('-')[0];

export function selectLanguage({ settings, device }) {
  if (settings.language !== 'SYSTEM') return settings.language;
  return languageOf(device.locale) === 'es' ? 'es' : 'en';
}

// Dates follow the phone's locale, unless the fan has chosen another language for the app.
function selectDateLocale({ settings: { language }, device: { locale } }) {
  return language === 'SYSTEM' || language === languageOf(locale) ? locale : language;
}

export const selectCalendar = createSelector(
  [({ device }) => device.timeZone, ({ device }) => device.uses24HourClock, selectDateLocale, selectLanguage],
  (timeZone, uses24HourClock, locale, language) => {
    const t = translatorFor(language);
    return createCalendar(timeZone, locale, uses24HourClock ? null : [t('common.am'), t('common.pm')]);
  },
);

export const selectToday = createStableSelector([selectCalendar, selectNow], (calendar, now) =>
  calendar.day(now),
);

export const selectWording = createSelector([selectLanguage, selectTeamsById], (language, teamsById) =>
  createWording(translatorFor(language), language, teamsById),
);
