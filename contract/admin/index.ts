import { correctionCalls } from './corrections';
import { dashboardCalls } from './dashboard';
import { deskCalls } from './desk';
import { fileCalls } from './files';
import { managedHouseholdCalls } from './households';
import { recordCalls } from './records';
import { reportCalls } from './report';
import { scanLogCalls } from './scanLog';
import { staffLogCalls } from './staffLog';

export * from './corrections';
export * from './crewTasks';
export * from './dashboard';
export * from './desk';
export * from './files';
export * from './flags';
export * from './households';
export * from './importLabels';
export * from './records';
export * from './report';
export * from './scanLog';
export * from './staffLog';

/** Every call of the web admin. */
export const adminCalls = {
  ...deskCalls,
  ...dashboardCalls,
  ...reportCalls,
  ...correctionCalls,
  ...managedHouseholdCalls,
  ...scanLogCalls,
  ...staffLogCalls,
  ...recordCalls,
  ...fileCalls,
} as const;
