import {
  deleteHousehold,
  handOverHousehold,
  leaveHousehold,
  type Membership,
  regenerateJoinCode,
  removeMember,
} from '@/services/householdService';

import { useWrite, type Write } from './useWrite';

export const useCodeRegeneration = (): Write<string, void> => useWrite(regenerateJoinCode);
export const useHandOver = (): Write<Membership, void> => useWrite(handOverHousehold);
export const useMemberRemoval = (): Write<Membership, void> => useWrite(removeMember);
export const useLeaving = (): Write<Membership, void> => useWrite(leaveHousehold);
export const useHouseholdDeletion = (): Write<string, void> => useWrite(deleteHousehold);
