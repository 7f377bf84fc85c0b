export { i18n, translatorFor } from './instance';
export {
  createWording,
  minuteMark,
  minuteMark as minuteText,
  penaltiesText,
  provisionalTeamId,
  showsScore,
  wentToExtraTime,
} from './wording';
export { scoreText } from '../../contract';
