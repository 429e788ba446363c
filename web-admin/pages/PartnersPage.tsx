import { tones } from '@recycling/contract';
import { adminCalls, type ManagedPartner } from '@recycling/contract/admin';
import type { ReactElement } from 'react';

import { ask } from '../api/http';
import { LinesField, TextField } from '../components/form/fields';
import { Pill, RetiredPill } from '../components/Pill';
import { RecordForm } from '../components/form/RecordForm';
import { type EditorProps, RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useRead } from '../hooks/useCalls';

function PartnerEditor(props: EditorProps<ManagedPartner>): ReactElement {
  return (
    <RecordForm
      {...props}
      noun="partner"
      blank={{ name: '', category: '', emails: [] }}
      add={adminCalls.addPartner}
      change={(params, body) => ask(adminCalls.changePartner, { params, body })}
    >
      <TextField name="name" label="Name" />
      <TextField name="category" label="Kind of business" hint="Such as bakery or cinema" />
      <LinesField
        name="emails"
        label="Voucher desk addresses"
        hint={`One to a line. Each can sign in at ${location.origin}/admin/ to take this partner’s vouchers.`}
      />
    </RecordForm>
  );
}

export function PartnersPage(): ReactElement {
  return (
    <RecordsPage<ManagedPartner>
      title="Partners"
      hint="The businesses that give rewards, and who takes vouchers for them."
      noun="partner"
      read={useRead(adminCalls.listPartners, {})}
      nameOf={({ name }) => name}
      detailsOf={({ category, emails }) => [category, ...emails]}
      columns={{
        Partner: ({ name, category }) => <NameAndDetail name={name} detail={category} />,
        'Voucher desk': ({ emails }) => emails.join(', ') || 'Nobody yet',
        Status: ({ retired }) => (retired ? <RetiredPill /> : <Pill tone={tones.good}>Active</Pill>),
      }}
      Editor={PartnerEditor}
      removal={{
        verb: 'Retire',
        effect: 'Its rewards leave the app. Vouchers already sold stay good, and its desk can still take them.',
        run: (row) => ask(adminCalls.retirePartner, { params: row, body: { retired: !row.retired } }),
      }}
    />
  );
}
