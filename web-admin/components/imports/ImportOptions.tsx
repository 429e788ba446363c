import { byLanguage, categories, type Category, languageInfo } from '@recycling/contract';
import type { ImportQuery } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Options } from '../form/fields';
import { Input, Select } from '../form/FormField';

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

const fields = {
  bins: ['id', 'name', 'address', 'lat', 'lon', 'position', 'categories', 'status'],
  rewards: ['id', 'partner', 'address', 'title', 'cost', 'stock', 'validDays', 'perHousehold'],
  guide: ['item', 'aliases', 'category', 'note', 'language', 'key'],
  episodes: [],
} as const;
const required: string[] = ['partner', 'title', 'cost', 'stock', 'validDays', 'item', 'category'];

function Headings({ kind, choices: { headings = {} }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const update = (field: string, heading: string | null): void =>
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
                <Input
                  label={column}
                  maxLength={100}
                  value={headings[field] ?? ''}
                  disabled={headings[field] === null}
                  onChange={({ target }) => update(field, target.value)}
                />
                {!required.includes(field) && (
                  <label className="choice">
                    <input
                      type="checkbox"
                      aria-label={t('imports.leaveOutNamed', { column })}
                      onChange={({ target }) => update(field, target.checked ? null : '')}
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
  const tick = (ticked: Category, isOn: boolean): void =>
    onChange({
      categories: categories.filter((each) => (each === ticked ? isOn : choices.categories?.includes(each))),
    });

  return (
    <>
      <div className="pair">
        <Select
          label={t('imports.encoding')}
          hint={t('imports.encodingHint')}
          onChange={({ target }) => onChange({ encoding: target.value || undefined })}
        >
          <Options names={{ '': t('imports.unicode'), ...t('imports.encodings', { returnObjects: true }) }} />
        </Select>
        {isTable && (
          <Input
            label={t('imports.sheet')}
            hint={t('imports.sheetHint')}
            maxLength={100}
            onChange={({ target }) => onChange({ sheet: target.value })}
          />
        )}
        {kind === 'guide' && (
          <Select
            label={t('imports.language')}
            onChange={({ target }) => onChange({ language: target.value || undefined })}
          >
            <Options names={{ '': t('imports.noLanguage'), ...byLanguage((each) => languageInfo[each].name) }} />
          </Select>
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
