import type { Settings } from '../config/settings';
import { type PendingImport, prepareImport } from './engine';
import type { ImportRequest } from './kind';
import { binsKind } from './kinds/bins';
import { episodesKind } from './kinds/episodes';
import { guideKind } from './kinds/guide';
import { rewardsKind } from './kinds/rewards';

/** Used by both the command line and the web admin. */
export const importers = {
  bins: (request, { cityCenter }) => prepareImport(binsKind(request.options, cityCenter), request),
  rewards: (request) => prepareImport(rewardsKind(request.options), request),
  episodes: (request) => prepareImport(episodesKind(request.options), request),
  guide: (request) => prepareImport(guideKind(request.options), request),
} satisfies Record<string, (request: ImportRequest, settings: Pick<Settings, 'cityCenter'>) => Promise<PendingImport>>;

export type ImporterName = keyof typeof importers;
