import type { Band } from '@recycling/contract';

import { bandQuery } from '@/services/progressService';

import { type Read, useRead } from './useRead';

export const useBand = (): Read<{ band: Band }> => useRead(bandQuery);
