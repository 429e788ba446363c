import type { adminCalls } from '@recycling/contract/admin';

import * as bins from '../controllers/admin/bins';
import * as dashboard from '../controllers/admin/dashboard';
import * as desk from '../controllers/admin/desk';
import * as episodes from '../controllers/admin/episodes';
import * as csvExports from '../controllers/admin/exports';
import * as guide from '../controllers/admin/guide';
import * as householdActions from '../controllers/admin/householdActions';
import * as households from '../controllers/admin/households';
import { searchHouseholds } from '../controllers/admin/householdSearch';
import { importFile } from '../controllers/admin/imports';
import * as partners from '../controllers/admin/partners';
import * as pictures from '../controllers/admin/pictures';
import { readReport } from '../controllers/admin/report';
import * as residents from '../controllers/admin/residents';
import * as rewards from '../controllers/admin/rewards';
import * as scanLog from '../controllers/admin/scanLog';
import * as staff from '../controllers/admin/staff';
import { listStaffActions } from '../controllers/admin/staffLog';
import * as takeBacks from '../controllers/admin/takeBacks';
import * as uncountedBags from '../controllers/admin/uncountedBags';
import { makeServiceCodes } from '../controllers/serviceCodes';
import type { Routes } from './mount';

export const adminRoutes: Routes<typeof adminCalls> = {
  ...pictures,
  ...desk,
  ...staff,
  ...dashboard,
  readReport,
  ...uncountedBags,
  ...takeBacks,
  ...scanLog,
  searchHouseholds,
  ...households,
  ...householdActions,
  ...residents,
  listStaffActions,
  ...bins,
  makeServiceCodes,
  ...partners,
  ...rewards,
  ...episodes,
  ...guide,
  importFile,
  ...csvExports,
};
