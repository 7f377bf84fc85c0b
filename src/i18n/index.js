export { i18n, translatorFor } from './instance';
export { createWording, minuteText, penaltiesText, scoreText, showsScore, wentToExtraTime } from './wording';
