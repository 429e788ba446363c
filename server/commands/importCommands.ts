import { languages } from '@recycling/contract';
import type { Command } from 'commander';

import type { ImporterName } from '../imports/importers';
import type { ImportFlags } from './importFile';

export function addImportCommands(program: Command): void {
  const imports = program.command('import').description('preview a file of the city’s records, or write it');

  const fileImport = (kind: ImporterName, description: string, format: string): Command =>
    imports
      .command(kind)
      .description(description)
      .argument('<file>', format)
      .option('--apply', 'write all of it or nothing; without this it is a preview')
      .option('--json', 'print the records as read')
      .option('--skip-bad-rows', 'import the other rows when some cannot be used')
      .option('--encoding <name>', 'the encoding of a text file that is not UTF-8, such as windows-1250')
      .action(async (file: string, flags: ImportFlags) => (await import('./importFile')).importFile(kind, file, flags));

  const tableImport = (kind: ImporterName, description: string, format = 'CSV or XLSX'): Command =>
    fileImport(kind, description, format)
      .option(
        '--column <field=header>',
        'name a column, or pass one over with field= (repeatable)',
        (pair, pairs: string[] = []) => [...pairs, pair],
      )
      .option('--sheet <name>', 'the sheet of a workbook');

  tableImport('bins', 'bins: id, name, address, lat, lon, categories, status', 'CSV, XLSX or GeoJSON').option(
    '--categories <list>',
    'for rows that name none, such as glass,paper',
  );
  tableImport('rewards', 'rewards: id, partner, title, cost, stock, validDays, perHousehold, address');
  fileImport('episodes', 'episodes, each with its slides and quiz', 'JSON');
  tableImport('guide', 'the sorting guide: item, aliases, category, note, language, key').option(
    `--language <${languages.join('|')}>`,
    'for rows that name none',
  );
}
