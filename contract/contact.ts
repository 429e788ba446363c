import * as z from 'zod';

/** Who runs the service, and how residents reach them. What the city has not set is null. */
export const cityContactSchema = z
  .object({ name: z.string().nullable(), email: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'CityContact' });
export type CityContact = z.infer<typeof cityContactSchema>;

/** For a number as people write it, such as `052 123-456`. */
export const telephoneUrl = (phone: string): string => `tel:${phone.replace(/[^\d+]/g, '')}`;
