import { createInstance } from 'i18next';
import { en, es } from 'make-plural/cardinals';
import { english } from './english';
import { spanish } from './spanish';

const MOST_CACHED_TEXTS = 5000;

// Hermes has no plural rules. i18next only calls `select`, and the full polyfills slow the launch.
Intl.PluralRules ??= class {
  constructor(language) {
    this.select = { en, es }[language];
  }
};

export const i18n = createInstance();

i18n.init({
  // Behind getters, so that a launch runs only the fan's catalogue.
  resources: {
    en: {
      get translation() {
        return english;
      },
    },
    es: {
      get translation() {
        return spanish;
      },
    },
  },
  // Most readers' language, which shows only if the store cannot open to give the fan's.
  lng: 'es',
  // A test holds the two catalogues to the same keys.
  fallbackLng: false,
  initAsync: false,
  // React draws every string as text.
  interpolation: { escapeValue: false },
});

/** i18next's `t` behind a cache: rows ask for the same few texts over and over, and `t` is slow on Hermes. */
function cachedTranslator(lng) {
  const cache = new Map();
  return (key, values) => {
    const request = values ? key + JSON.stringify(values) : key;
    if (cache.size > MOST_CACHED_TEXTS) cache.clear();
    if (!cache.has(request)) cache.set(request, i18n.t(key, { ...values, lng, skipInterpolation: !values }));
    return cache.get(request);
  };
}

const translators = { en: cachedTranslator('en'), es: cachedTranslator('es') };

export const translatorFor = (language) => translators[language];
