import { createInstance } from 'i18next';
import { english } from './english';
import { spanish } from './spanish';

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws every string as text.
  interpolation: { escapeValue: false },
});
