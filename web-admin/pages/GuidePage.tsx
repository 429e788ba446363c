import { byLanguage, languageInfo, tones } from '@recycling/contract';
import { adminCalls, type ManagedGuideEntry } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinesField, SelectField, TextField } from '../components/form/fields';
import { type EditorProps, RecordForm } from '../components/form/RecordForm';
import { CategoryPill, Pill } from '../components/Pill';
import { RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useApiQuery } from '../hooks/useApi';
import { categoryNames } from '../locales/formats';

const languageNames = byLanguage((language) => languageInfo[language].shortName);

const firstFew = (aliases: string[]): string => aliases.slice(0, 5).join(', ') + (aliases.length > 5 ? ', …' : '');

function GuideEditor(props: EditorProps<ManagedGuideEntry>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordForm
      {...props}
      schema={adminCalls.addGuideEntry.body}
      blank={{ item: '', aliases: [], note: '', key: '' }}
      add={adminCalls.addGuideEntry}
      change={adminCalls.changeGuideEntry}
    >
      <TextField name="item" label={t('guide.item')} />
      <LinesField name="aliases" label={t('guide.aliases')} hint={t('guide.aliasesHint')} />
      <div className="pair">
        <SelectField name="category" label={t('guide.goesIn')} names={{ ...categoryNames(), '': t('guide.nowhere') }} />
        <SelectField name="language" label={t('common.language')} names={languageNames} />
      </div>
      <TextField name="note" label={t('guide.note')} />
      <TextField name="key" label={t('guide.key')} hint={t('guide.keyHint')} />
    </RecordForm>
  );
}

export function GuidePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsPage<ManagedGuideEntry>
      area="guide"
      query={useApiQuery(adminCalls.listGuideEntries, {})}
      getName={({ item }) => item}
      getSearchTerms={({ aliases }) => aliases}
      columns={{
        [t('guide.item')]: ({ item, aliases }) => <NameAndDetail name={item} detail={firstFew(aliases)} />,
        [t('guide.goesIn')]: ({ category }) =>
          category ? <CategoryPill category={category} /> : <Pill tone={tones.neutral}>{t('guide.nowhere')}</Pill>,
        [t('guide.note')]: ({ note }) => note,
        [t('common.language')]: ({ language }) => languageNames[language],
      }}
      Editor={GuideEditor}
      removal={adminCalls.deleteGuideEntry}
      importKind="guide"
    />
  );
}
