import { i18n } from '../../i18n';
import { observe } from '../observe';
import { selectLanguage } from './localeSelectors';
import { storedSettings } from './settingsSlice';

const followLanguage = (store) =>
  observe(store, [selectLanguage], (language) => i18n.changeLanguage(language));

export const settingsFeature = { stored: [storedSettings], watchers: [followLanguage] };
