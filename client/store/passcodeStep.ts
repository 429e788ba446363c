import { limits } from '@recycling/contract';
import * as z from 'zod';
import { create } from 'zustand';

import { cacheStorage } from '@/device/cacheStorage';
import { readStored, writeStored } from '@/device/storedJson';

const key = 'passcodeStep';
const stepSchema = z.object({ email: z.string(), wasMailed: z.boolean(), since: z.number() });
type PasscodeStep = z.infer<typeof stepSchema>;

function storedStep(): PasscodeStep | undefined {
  const step = readStored(cacheStorage, key, stepSchema);
  if (!step || Math.abs(Date.now() - step.since) < limits.passcodeMinutes * 60_000) return step;
  cacheStorage.removeByPrefix(key);
  return undefined;
}

/**
 * The address whose passcode is awaited. It is stored, since a phone may kill the app while the user reads the mail.
 */
export const usePasscodeStep = create<{ step: PasscodeStep | undefined }>(() => ({ step: storedStep() }));

export function setPasscodeStep(email: string, wasMailed: boolean): void {
  const step = { email, wasMailed, since: Date.now() };
  writeStored(cacheStorage, key, step);
  usePasscodeStep.setState({ step });
}

export function clearPasscodeStep(): void {
  cacheStorage.removeByPrefix(key);
  usePasscodeStep.setState({ step: undefined });
}
