import { i18n } from '../../i18n';
import { observe } from '../observe';
import { shapedBy } from '../storage';
import { selectLanguage } from './localeSelectors';
import { settingsSchema, settingsSlice } from './settingsSlice';

const followLanguage = (store) =>
  observe(store, [selectLanguage], (language) => i18n.changeLanguage(language));

export const settingsSubject = {
  stored: [
    {
      slice: settingsSlice,
      key: 'settings',
      version: 1,
      ...shapedBy(settingsSchema),
      unsavedNotice: 'settings.unsaved',
    },
  ],
  watchers: [followLanguage],
};
