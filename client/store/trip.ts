import { categorySchema, disposalCodeSchema } from '@recycling/contract';
import * as z from 'zod';
import { create } from 'zustand';

import { cacheStorage } from '@/device/cacheStorage';
import { readStored, writeStored } from '@/device/storedJson';

const tripSchema = z.object({
  /** The codes that were last made together, in the order of their bags, until the trip is over. */
  codes: z.array(disposalCodeSchema),
  /** For "Same as last time". */
  lastBags: z.array(categorySchema),
  /** When the resident said that a code's bag is in, by the code's id. */
  setAsideAt: z.record(z.string(), z.number()),
  /** Codes whose cancel got no answer, and which have not been read since. */
  inDoubt: z.array(z.string()),
});
type Trip = z.infer<typeof tripSchema>;

export const noTrip: Trip = { codes: [], lastBags: [], setAsideAt: {}, inDoubt: [] };

/** What this phone alone knows of the household's bags. It outlasts a restart, and ends with the household. */
export const useTrip = create<Trip>(() => readStored(cacheStorage, 'trip', tripSchema) ?? noTrip);
useTrip.subscribe((trip) => writeStored(cacheStorage, 'trip', trip));

export const isSetAside = (codeId: string): boolean => codeId in useTrip.getState().setAsideAt;
