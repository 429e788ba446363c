import type { Settings } from '../config/settings';
import { type ReadFile, readImport } from './engine';
import type { ImportRequest } from './kind';
import { binsKind } from './kinds/bins';
import { guideKind } from './kinds/guide';

/** The way in for the command line and the web admin alike. */
export const importers = {
  bins: (request, { cityCenter }) => readImport(binsKind(request.options, cityCenter), request),
  guide: (request) => readImport(guideKind(request.options), request),
} satisfies Record<string, (request: ImportRequest, settings: Pick<Settings, 'cityCenter'>) => Promise<ReadFile>>;

export type ImporterName = keyof typeof importers;
