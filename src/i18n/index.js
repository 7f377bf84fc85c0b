export { i18n, translatorFor } from './instance';
export {
  createWording,
  minuteMark,
  penaltiesText,
  provisionalTeamId,
  showsScore,
  unbroken,
  wentToExtraTime,
} from './wording';
