import { deskCalls } from './desk';
import { fileCalls } from './files';
import { oversightCalls } from './oversight';
import { recordCalls } from './records';

export * from './desk';
export * from './files';
export * from './oversight';
export * from './records';

/** Every call of the web admin. */
export const adminCalls = { ...deskCalls, ...oversightCalls, ...recordCalls, ...fileCalls } as const;
