import athletes from './athletes';
import common from './common';
import football from './football';
import history from './history';
import home from './home';
import premium from './premium';
import review from './review';
import session from './session';
import settings from './settings';

export default {
  ...athletes,
  ...common,
  ...football,
  ...history,
  ...home,
  ...premium,
  ...review,
  ...session,
  ...settings,
};
