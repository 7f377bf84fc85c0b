export { i18n, translatorFor } from './instance';
export {
  createWording,
  minuteMark,
  minuteMark as minuteText,
  penaltiesText,
  provisionalTeamId,
  showsScore,
  unbroken,
  wentToExtraTime,
} from './wording';
export { scoreText } from '../../contract';
