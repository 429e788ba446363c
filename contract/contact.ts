import * as z from 'zod';

/** Who runs the service, and how residents reach them. What the city has not set is null. */
export const cityContactSchema = z
  .object({ name: z.string().nullable(), email: z.string().nullable(), phone: z.string().nullable() })
  .meta({ id: 'CityContact' });
export type CityContact = z.infer<typeof cityContactSchema>;
