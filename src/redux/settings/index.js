export { selectCalendar, selectLanguage, selectToday, selectWording } from './localeSelectors';
export {
  favouriteToggled,
  followToggled,
  LANGUAGES,
  selectSettings,
  settingsChanged,
  THEMES,
} from './settingsSlice';
export { settingsFeature } from './feature';
