import { badges } from './badges';
import { band } from './band';
import { binProblem } from './binProblem';
import { categories } from './categories';
import { codes } from './codes';
import { common } from './common';
import { errors } from './errors';
import { guide } from './guide';
import { home } from './home';
import { household } from './households';
import { learning } from './learning';
import { map } from './map';
import { paper } from './paper';
import { progress } from './progress';
import { receipt } from './receipt';
import { rewards } from './rewards';
import { settings } from './settings';
import { signIn } from './signIn';
import { trip } from './trip';
import { system } from './system';
import { vouchers } from './vouchers';

export const en = {
  badges,
  band,
  binProblem,
  categories,
  codes,
  common,
  errors,
  guide,
  home,
  household,
  learning,
  map,
  paper,
  progress,
  receipt,
  rewards,
  settings,
  signIn,
  trip,
  system,
  vouchers,
};
