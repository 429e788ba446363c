import { deleteAccount, type Parting, renameUser } from '@/services/profileService';

import { useWrite, type Write } from './useWrite';

export const useRenaming = (): Write<string, void> => useWrite(renameUser);
export const useAccountDeletion = (): Write<Parting, void> => useWrite(deleteAccount);
