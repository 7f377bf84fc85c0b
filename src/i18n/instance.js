import { createInstance } from 'i18next';
import { english } from './english';
import { spanish } from './spanish';

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: english }, es: { translation: spanish } },
  // Most readers' language, which shows only if the store cannot open to give the fan's.
  lng: 'es',
  fallbackLng: 'en',
  initAsync: false,
  // React draws every string as text.
  interpolation: { escapeValue: false },
});

/**
 * As i18next's `t`, for keys, placeholders and counts, which is all that the catalogues use. On Hermes its own
 * is several times slower, and throws and catches at every count for want of Intl.PluralRules.
 */
export function translatorFor(language) {
  const find = (key) => i18n.getResource(language, 'translation', key);
  return (key, values) => {
    const plural = values?.count !== undefined && find(`${key}_${values.count === 1 ? 'one' : 'other'}`);
    const text = plural || (find(key) ?? key);
    return values ? i18n.services.interpolator.interpolate(text, values, language, {}) : text;
  };
}
