import athletes from './athletes';
import backup from './backup';
import common from './common';
import football from './football';
import history from './history';
import home from './home';
import premium from './premium';
import review from './review';
import session from './session';
import settings from './settings';
import sharing from './sharing';
import video from './video';

export default {
  ...athletes,
  ...backup,
  ...common,
  ...football,
  ...history,
  ...home,
  ...premium,
  ...review,
  ...session,
  ...settings,
  ...sharing,
  ...video,
};
