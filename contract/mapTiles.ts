import * as z from 'zod';

/** The city's own tile server, for streets under the web map. `url` holds {z}, {x} and {y}. */
export const mapTilesSchema = z.object({ url: z.string(), attribution: z.string() });
export type MapTiles = z.infer<typeof mapTilesSchema>;
