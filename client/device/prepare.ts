// Hermes has no plural rules of its own.
import 'intl-pluralrules';

import { startCrashReports } from '@/device/crashReports';

startCrashReports();
