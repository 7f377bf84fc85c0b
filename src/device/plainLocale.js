const PLAIN_TAG = /^[a-z]{2,3}(-[a-z]{4}\b)?(-([a-z]{2}|\d{3})\b)?/i;

/** Language, script and region only: Intl throws on the likes of `en-US@posix`, which systems do report. */
export const plainLocale = (languageTag) => PLAIN_TAG.exec(languageTag)?.[0] ?? 'en';
