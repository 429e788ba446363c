import { shareJoinCode, showDirections } from '@/services/handOff';

export const useJoinCodeSharing = (): typeof shareJoinCode => shareJoinCode;
export const useDirections = (): typeof showDirections => showDirections;
