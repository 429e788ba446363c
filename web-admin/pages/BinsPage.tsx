import { binFieldsSchema, givenIdSchema } from '@recycling/contract';
import { adminCalls, type ManagedBin } from '@recycling/contract/admin';
import { type ReactElement, useState } from 'react';
import { Link } from 'react-router';
import * as z from 'zod';

import { ask } from '../api/http';
import { ChoicesField, NumberField, SelectField, TextField } from '../components/form/fields';
import { FormDialog } from '../components/form/FormDialog';
import { Labelled } from '../components/form/Labelled';
import { binStatusNames, BinStatusPill, CategoryPill } from '../components/Pill';
import { type EditorProps, RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { categoryNames } from '../locales/names';

const formSchema = binFieldsSchema.extend({ id: givenIdSchema.or(z.literal('')) });

function BinEditor({ record, onClose }: EditorProps<ManagedBin>): ReactElement {
  function run({ id, ...fields }: z.infer<typeof formSchema>): Promise<unknown> {
    if (!record) return ask(adminCalls.addBin, { body: { ...fields, id: id || undefined } });
    // Sent only if chosen here, since the bin may have reported another since the form opened.
    const status = fields.status === record.status ? undefined : fields.status;
    return ask(adminCalls.changeBin, { params: record, body: { ...fields, status } });
  }
  return (
    <FormDialog
      title={record ? 'Edit bin' : 'Add bin'}
      schema={formSchema}
      initial={record ?? { id: '', name: '', address: '', categories: [], status: 'online' }}
      action={{ label: 'Save', run }}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <TextField name="address" label="Address" />
      <div className="pair">
        <NumberField name="lat" label="Latitude" hint="Such as 44.9808" isDecimal />
        <NumberField name="lon" label="Longitude" hint="Such as 16.7133" isDecimal />
      </div>
      <ChoicesField name="categories" label="Takes" names={categoryNames} />
      <div className="pair">
        <SelectField name="status" label="Status" names={binStatusNames} />
        {!record && <TextField name="id" label="Bin id" hint="Left empty, one is made up." />}
      </div>
    </FormDialog>
  );
}

function KeyDialog({ bin, onClose }: { bin: ManagedBin; onClose: () => void }): ReactElement {
  const [key, setKey] = useState<string>();
  const run = async (): Promise<void> => setKey((await ask(adminCalls.makeBinKey, { params: bin })).key);
  return (
    <FormDialog
      title={`Key for “${bin.name}”`}
      action={key ? undefined : { label: 'Make key', run, staysOpen: true }}
      onClose={onClose}
    >
      {key ? (
        <Labelled label="Bin key" hint={`Copy it now: it is shown only once. It works with the bin id ${bin.id}.`}>
          {(control) => <input readOnly autoFocus value={key} {...control} onFocus={({ target }) => target.select()} />}
        </Labelled>
      ) : (
        <p>
          {bin.hasKey
            ? 'The present key ends at once, and the bin confirms nothing until it has the new one.'
            : 'A bin needs a key of its own to confirm disposals.'}
        </p>
      )}
    </FormDialog>
  );
}

export function BinsPage(): ReactElement {
  const [keyed, setKeyed] = useState<ManagedBin>();
  return (
    <>
      <RecordsPage<ManagedBin>
        title="Bins"
        hint="The bins on the app’s map. Each needs a key to confirm disposals."
        noun="bin"
        read={useRead(adminCalls.listAllBins, {})}
        nameOf={({ name }) => name}
        detailsOf={({ id, address }) => [id, address]}
        columns={{
          Bin: ({ name, address }) => <NameAndDetail name={name} detail={address} />,
          Id: ({ id }) => id,
          Takes: ({ categories }) => categories.map((category) => <CategoryPill key={category} category={category} />),
          Status: (bin) => <BinStatusPill bin={bin} />,
          Key: ({ hasKey }) => (hasKey ? 'Yes' : 'None'),
        }}
        moreActions={(bin) => (
          <>
            {!bin.retired && (
              <button type="button" aria-label={`New key for ${bin.name}`} onClick={() => setKeyed(bin)}>
                New key
              </button>
            )}
            <Link to={`/scans?${new URLSearchParams({ bin: bin.id })}`} aria-label={`Scans of ${bin.name}`}>
              Scans
            </Link>
          </>
        )}
        Editor={BinEditor}
        removal={{
          verb: 'Retire',
          effect: 'It leaves the map and its key ends. Its disposals and scans stay.',
          run: (bin) => ask(adminCalls.retireBin, { params: bin, body: { retired: !bin.retired } }),
        }}
        importKind="bins"
      />
      {keyed && <KeyDialog bin={keyed} onClose={() => setKeyed(undefined)} />}
    </>
  );
}
