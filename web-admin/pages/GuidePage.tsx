import { byLanguage, languageFacts, tones } from '@recycling/contract';
import { adminCalls, type ManagedGuideEntry } from '@recycling/contract/admin';
import type { ReactElement } from 'react';

import { ask } from '../api/http';
import { LinesField, SelectField, TextField } from '../components/form/fields';
import { RecordForm } from '../components/form/RecordForm';
import { CategoryPill, Pill } from '../components/Pill';
import { type EditorProps, RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { categoryNames } from '../locales/names';

const languageNames = byLanguage((language) => languageFacts[language].shortName);
const nowhere = 'Not for these bins';

function GuideEditor(props: EditorProps<ManagedGuideEntry>): ReactElement {
  return (
    <RecordForm
      {...props}
      noun="item"
      blank={{ item: '', aliases: [], category: 'plastic', note: '', language: 'sr' }}
      add={adminCalls.addGuideEntry}
      change={(params, body) => ask(adminCalls.changeGuideEntry, { params, body })}
    >
      <TextField name="item" label="Item" />
      <LinesField name="aliases" label="Other names" hint="One to a line. A search finds these too." />
      <div className="pair">
        <SelectField name="category" label="Goes in" names={{ ...categoryNames, '': nowhere }} />
        <SelectField name="language" label="Language" names={languageNames} />
      </div>
      <TextField name="note" label="Note" />
    </RecordForm>
  );
}

export function GuidePage(): ReactElement {
  return (
    <RecordsPage<ManagedGuideEntry>
      title="Sorting guide"
      hint="What the app answers when someone asks where an item goes."
      noun="item"
      read={useRead(adminCalls.listGuideEntries, {})}
      nameOf={({ item }) => item}
      detailsOf={({ aliases }) => aliases}
      columns={{
        Item: ({ item, aliases }) => <NameAndDetail name={item} detail={aliases.join(', ')} />,
        'Goes in': ({ category }) =>
          category ? <CategoryPill category={category} /> : <Pill tone={tones.neutral}>{nowhere}</Pill>,
        Note: ({ note }) => note,
        Language: ({ language }) => languageNames[language],
      }}
      Editor={GuideEditor}
      removal={{
        verb: 'Delete',
        effect: 'The app no longer finds it. Importing the same file again does not bring it back.',
        run: (params) => ask(adminCalls.deleteGuideEntry, { params }),
      }}
      importKind="guide"
    />
  );
}
