import { alerts } from './alerts';
import { common } from './common';
import { feed } from './feed';
import { news } from './news';
import { pool } from './pool';
import { privacy } from './privacy';
import { scores } from './scores';

export const english = {
  ...common,
  ...feed,
  ...scores,
  ...news,
  ...pool,
  ...alerts,
  ...privacy,
};
