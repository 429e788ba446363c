import { accountCalls } from './accounts';
import { binCalls } from './bins';
import { cityCalls } from './city';
import { codeCalls } from './codes';
import { householdCalls } from './households';
import { learningCalls } from './learning';
import { progressCalls } from './progress';
import { rewardCalls } from './rewards';

/** Every call of the phone app and the bins. */
export const calls = {
  ...accountCalls,
  ...householdCalls,
  ...codeCalls,
  ...binCalls,
  ...progressCalls,
  ...cityCalls,
  ...learningCalls,
  ...rewardCalls,
} as const;
