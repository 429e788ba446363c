import { byLanguage, categories, type Category, languageInfo } from '@recycling/contract';
import type { ImportQuery } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Options } from '../form/fields';
import { FormField } from '../form/FormField';

export interface ImportChoices extends Partial<Pick<ImportQuery, 'encoding' | 'sheet' | 'language' | 'skipBadRows'>> {
  categories?: Category[];
  /** For a field, its heading in the file, or null to leave its column out. */
  headings?: Record<string, string | null>;
}

interface Props {
  kind: ImportQuery['kind'];
  choices: ImportChoices;
  onChange: (change: ImportChoices) => void;
}

const encodings = {
  '': 'unicode',
  'windows-1250': 'latin',
  'windows-1251': 'cyrillic',
  cp852: 'dos',
  'iso-8859-2': 'iso',
  'windows-1252': 'western',
} as const;

const fields = {
  bins: ['id', 'name', 'address', 'lat', 'lon', 'position', 'categories', 'status'],
  rewards: ['id', 'partner', 'address', 'title', 'cost', 'stock', 'validDays', 'perHousehold'],
  guide: ['item', 'aliases', 'category', 'note', 'language', 'key'],
  episodes: [],
} as const;
const required: string[] = ['partner', 'title', 'cost', 'stock', 'validDays', 'item', 'category'];

function Headings({ kind, choices: { headings = {} }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const give = (field: string, heading: string | null): void =>
    onChange({ headings: { ...headings, [field]: heading } });
  return (
    <details>
      <summary>{t('imports.columns')}</summary>
      <div className="stack">
        <p className="hint">{t('imports.columnsHint')}</p>
        <div className="pair">
          {fields[kind].map((field) => {
            const column = t(`imports.fields.${field}`);
            return (
              <div key={field}>
                <FormField label={column}>
                  {(control) => (
                    <input
                      {...control}
                      maxLength={100}
                      value={headings[field] ?? ''}
                      disabled={headings[field] === null}
                      onChange={({ target }) => give(field, target.value)}
                    />
                  )}
                </FormField>
                {!required.includes(field) && (
                  <label className="choice">
                    <input
                      type="checkbox"
                      aria-label={t('imports.leaveOutNamed', { column })}
                      onChange={({ target }) => give(field, target.checked ? null : '')}
                    />
                    {t('imports.leaveOut')}
                  </label>
                )}
              </div>
            );
          })}
        </div>
      </div>
    </details>
  );
}

export function ImportOptions(props: Props): ReactElement {
  const { kind, choices, onChange } = props;
  const { t } = useTranslation();
  const isTable = fields[kind].length > 0;
  const encodingNames = Object.entries(encodings).map(([name, key]) => [name, t(`imports.encodings.${key}`)]);
  const tick = (ticked: Category, isOn: boolean): void =>
    onChange({
      categories: categories.filter((each) => (each === ticked ? isOn : choices.categories?.includes(each))),
    });

  return (
    <>
      <div className="pair">
        <FormField label={t('imports.encoding')} hint={t('imports.encodingHint')}>
          {(control) => (
            <select {...control} onChange={({ target }) => onChange({ encoding: target.value || undefined })}>
              <Options names={Object.fromEntries(encodingNames)} />
            </select>
          )}
        </FormField>
        {isTable && (
          <FormField label={t('imports.sheet')} hint={t('imports.sheetHint')}>
            {(control) => (
              <input {...control} maxLength={100} onChange={({ target }) => onChange({ sheet: target.value })} />
            )}
          </FormField>
        )}
        {kind === 'guide' && (
          <FormField label={t('imports.language')}>
            {(control) => (
              <select {...control} onChange={({ target }) => onChange({ language: target.value || undefined })}>
                <Options names={{ '': t('imports.noLanguage'), ...byLanguage((each) => languageInfo[each].name) }} />
              </select>
            )}
          </FormField>
        )}
      </div>
      {kind === 'bins' && (
        <fieldset>
          <legend>{t('imports.categories')}</legend>
          <div className="actions">
            {categories.map((category) => (
              <label key={category} className="choice">
                <input type="checkbox" onChange={({ target }) => tick(category, target.checked)} />
                {t(`common.categories.${category}`)}
              </label>
            ))}
          </div>
        </fieldset>
      )}
      {isTable && <Headings {...props} />}
      <label className="choice">
        <input type="checkbox" onChange={({ target }) => onChange({ skipBadRows: target.checked })} />
        {t('imports.skipBadRows')}
      </label>
    </>
  );
}
