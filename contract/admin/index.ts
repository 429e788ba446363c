import { correctionCalls } from './corrections';
import { dashboardCalls } from './dashboard';
import { deskCalls } from './desk';
import { fileCalls } from './files';
import { oversightCalls } from './oversight';
import { recordCalls } from './records';
import { reportCalls } from './report';
import { staffLogCalls } from './staffLog';

export * from './corrections';
export * from './dashboard';
export * from './desk';
export * from './files';
export * from './flags';
export * from './oversight';
export * from './records';
export * from './report';
export * from './staffLog';

/** Every call of the web admin. */
export const adminCalls = {
  ...deskCalls,
  ...dashboardCalls,
  ...reportCalls,
  ...correctionCalls,
  ...oversightCalls,
  ...staffLogCalls,
  ...recordCalls,
  ...fileCalls,
} as const;
