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

// Hermes has no Intl.PluralRules, and i18next would throw and catch at every count. Both languages count alike.
const ONE_OR_OTHER = { select: (count) => (count === 1 ? 'one' : 'other') };
i18n.services.pluralResolver.getRule = () => ONE_OR_OTHER;
