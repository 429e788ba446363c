import type { Settings } from '../config/settings';
import { type ReadFile, readImport } from './engine';
import type { ImportRequest } from './kind';
import { binsKind } from './kinds/bins';
import { episodesKind } from './kinds/episodes';
import { guideKind } from './kinds/guide';
import { rewardsKind } from './kinds/rewards';

/** The way in for the command line and the web admin alike. */
export const importers = {
  bins: (request, { cityCenter }) => readImport(binsKind(request.options, cityCenter), request),
  rewards: (request) => readImport(rewardsKind(request.options), request),
  episodes: (request) => readImport(episodesKind(request.options), request),
  guide: (request) => readImport(guideKind(request.options), request),
} satisfies Record<string, (request: ImportRequest, settings: Pick<Settings, 'cityCenter'>) => Promise<ReadFile>>;

export type ImporterName = keyof typeof importers;
