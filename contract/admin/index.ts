import { deskCalls } from './desk';
import { fileCalls } from './files';
import { oversightCalls } from './oversight';
import { recordCalls } from './records';
import { staffLogCalls } from './staffLog';

export * from './desk';
export * from './files';
export * from './flags';
export * from './oversight';
export * from './records';
export * from './staffLog';

/** Every call of the web admin. */
export const adminCalls = { ...deskCalls, ...oversightCalls, ...staffLogCalls, ...recordCalls, ...fileCalls } as const;
