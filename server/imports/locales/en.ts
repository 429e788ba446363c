import { importLabels } from '@recycling/contract/admin';

const withReason = '{{column}} {{reason}}';

/** For the web admin. `commandLine.ts` has the texts that differ on the command line. */
export const en = {
  /** Translations of the `column` and `words` values. One that is not here is shown as it is. */
  labels: importLabels.en as Record<string, string>,

  tooManyBytes: 'The file is larger than the limit of {{limit, number}} MB. Split it.',
  tooManyRows: 'The file has more than the limit of {{limit, number}} rows. Split it.',
  tooManyCells:
    'The file has more cells than can be read. Copy the table alone to a new one, or save it as "CSV UTF-8".',
  unpacksTooLarge:
    'The workbook unpacks to more than the limit of {{limit, number}} MB. Copy the table alone to a new one, or save it as "CSV UTF-8".',
  tooSlow:
    'The file takes more than {{limit, number}} seconds to read. Copy the table alone to a new one, or save it as "CSV UTF-8".',
  empty: 'The file is empty.',
  noRecords: 'The file holds no records.',
  oldWorkbook: 'This is an old XLS workbook, or one with a password. Save it as plain XLSX.',
  damagedWorkbook: 'The file is damaged, or is no XLSX workbook. Save it again as XLSX or CSV.',
  damagedGeoJson: 'The file begins like GeoJSON, but is no FeatureCollection that can be read.',
  jsonList: 'The file is a JSON list, not a table. Save it as XLSX or CSV, or for bins as a GeoJSON FeatureCollection.',
  notUnicode:
    'The file is not saved as UTF-8, so its letters can be read in several ways. Choose how under "Letters", and check the names in the preview.',
  notText: 'The file holds NUL characters, so it is no plain text. Save it again as "CSV UTF-8" or XLSX.',
  wrongEncoding: 'The file cannot be read as {{encoding}}. Choose something else under "Letters".',
  unknownEncoding: 'The encoding {{encoding}} is unknown.',
  unreadableFrom: 'The file cannot be read from line {{line}} on: {{cause}}.',
  openQuote: 'a quotation mark is not closed',
  longRow: 'it is over 64 KB long, or a quotation mark is not closed',
  notJsonList: 'it must be a JSON list such as [{…}, {…}]',
  deepJson: 'it nests more than {{limit, number}} deep',
  notJson: 'it is not JSON ({{error}} at column {{at}})',

  badColumnOption: 'A column is named as FIELD=HEADING, not as {{text}}.',
  unknownField: 'There is no column called {{text}}. There are {{known}}.',
  badOption: '{{error}}.',
  noSuchSheet: 'There is no such sheet. The workbook has {{sheets}}.',
  severalSheets: 'Several sheets hold such a table: {{sheets}}. Type one under "Sheet".',
  withHeaders: '{{error}} The headers found, on line {{line}}, are {{headers}}.',
  noSuchHeader: 'No column is headed {{text}}.',
  twoColumns: 'Columns {{first}} and {{last}} both mean {{column}}. Rename one.',
  noColumn: 'The file has no column for {{column}}: add one, or say under "Columns" how it is headed.',
  noPosition: 'The file has no position: it needs a latitude and a longitude. Say under "Columns" how they are headed.',
  noCategories: 'The file has no categories: add a column, or tick those that every bin takes.',
  noLanguage: 'The file has no language column: add one, or choose the language of all its rows.',
  sharedQuiz: 'Episodes {{first}} and {{second}} both have the quizId {{id}}. Give each quiz its own.',

  errors: '{{errors}}',
  missing: '{{column}} is missing',
  blank: withReason,
  tooLong: withReason,
  tooSmall: withReason,
  tooBig: withReason,
  invalid: withReason,
  noneOf: '{{column}} {{text}} is none of {{words}}',
  unknownStatus: '{{error}}. If that column is about something else, leave it out under "Columns"',
  notWhole: '{{column}} {{text}} is not a whole number, such as 20',
  ambiguousNumber: '{{column}} {{text}} could be {{few}} or {{few}}000. Write it with digits alone',
  notDegrees: '{{column}} {{text}} is not a number of degrees, such as 44.9808',
  notPair: '{{column}} {{text}} is not a pair such as "44.9808, 16.7133"',
  notPoint: 'its geometry is not a point',
  farAway: 'position {{lat}}, {{lon}} is {{km}} km from the centre of the city, and the limit is {{limit, number}} km',
  swapped: '{{error}}. Swapping latitude and longitude would mend it',
  severalCategories: '{{column}} {{text}} must be one category, or empty',
  repeated: '{{column}} {{text}} is already on line {{line}}',
  repeatedWithoutId: '{{column}} {{text}} is already on line {{line}}. To keep both, give each an id',
  otherAddress: 'this partner has another address on line {{line}}',
  failedFormula: '{{column}} holds the spreadsheet error {{text}}',
  extraCells: 'it has more cells than the header. Put quotation marks around a value that holds the delimiter',
  badEpisode: 'episode {{number}}{{title}}: {{errors}}',
  otherQuizId: 'quizId must be the id of its quiz, {{id}}',
  slideNumber: 'slide {{number}}',
  questionNumber: 'question {{number}}',
  optionNumber: 'option {{number}}',

  readText: 'Read {{encoding}} text with {{delimiter}}, with the header on line {{line}}.',
  readSheet: 'Read the sheet {{sheet}}, with the header on line {{line}}.',
  readFeatures: 'Read GeoJSON. A line is the number of a feature, counting from 1.',
  commas: 'commas',
  semicolons: 'semicolons',
  tabs: 'tabs',
  bars: 'bars',
  unusedColumns: 'Columns not used: {{headers}}.',
  hiddenRows: 'Hidden rows, passed over: {{count}}, from line {{line}} on.',
  blankRows: 'Rows empty in every used column, and passed over: {{count}}, from line {{line}} on.',
  keptIds: 'Records that keep the id they were stored with, such as {{stored}} for {{given}}: {{count}}.',
  reordered: 'The order changes to that of the file.',
  editedSince: 'Changed or deleted since the last import, and left so: {{count}}.',
  likelyDuplicates:
    'Line {{line}} adds {{added}} beside {{stored}}, which looks the same. Lines like it: {{count}}. To change a record, use its stored id.',
  newPartners: 'New partners: {{names}}.',
  retiredPartners: 'Retired partners, whose rewards the app hides: {{names}}.',
  andMore: '{{names}} and {{count}} more',

  binLabel: '{{place}} · {{words}}',
  rewardLabel: '{{partner}} · {{title}} · cost {{cost}} · stock {{stock}} · days {{validDays}}',
  episodeLabel: '{{title}} · slides {{slides}} · questions {{questions}}',
  guideLabel: '{{item}} · {{language}} · {{words}}',
  notForBinsLabel: '{{item}} · {{language}} · not for these bins',
};

export type Texts = typeof en;
