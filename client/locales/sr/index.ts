import { badges } from './badges';
import { band } from './band';
import { categories } from './categories';
import { codes } from './codes';
import { common } from './common';
import { errors } from './errors';
import { guide } from './guide';
import { home } from './home';
import { household } from './household';
import { receipt } from './receipt';
import { settings } from './settings';
import { signIn } from './signIn';

export const sr = {
  badges,
  band,
  categories,
  codes,
  common,
  errors,
  guide,
  home,
  household,
  receipt,
  settings,
  signIn,
};
