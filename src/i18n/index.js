export { i18n } from './instance';
export { createWording, minuteText, penaltiesText, scoreText, showsScore, wentToExtraTime } from './wording';
