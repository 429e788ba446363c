import { tones } from '@recycling/contract';
import { adminCalls, type ManagedReward } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ask } from '../api/http';
import { NumberField, SelectField, TextField } from '../components/form/fields';
import { FormDialog } from '../components/form/FormDialog';
import { RecordForm } from '../components/form/RecordForm';
import { Loaded } from '../components/Loaded';
import { Pill, RetiredPill } from '../components/Pill';
import { type EditorProps, RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useRead } from '../hooks/useCalls';

function RewardEditor({ record, onClose }: EditorProps<ManagedReward>): ReactElement {
  return (
    <Loaded read={useRead(adminCalls.listPartners, {})}>
      {({ items }) => {
        const partners = items.filter(({ id, retired }) => !retired || id === record?.partnerId);
        return partners.length === 0 ? (
          <FormDialog title="Add reward" onClose={onClose}>
            <p>
              A reward comes from a partner. <Link to="/partners">Add a partner</Link> first.
            </p>
          </FormDialog>
        ) : (
          <RecordForm
            noun="reward"
            record={record}
            blank={{ partnerId: partners[0]?.id, title: '', validDays: 30 }}
            add={adminCalls.addReward}
            change={(shown, fields) =>
              ask(adminCalls.changeReward, { params: shown, body: { ...fields, stockShown: shown.stock } })
            }
            onClose={onClose}
          >
            <TextField name="title" label="Title" />
            <SelectField
              name="partnerId"
              label="Partner"
              names={Object.fromEntries(partners.map(({ id, name }) => [id, name]))}
            />
            <div className="pair">
              <NumberField name="cost" label="Cost in points" />
              <NumberField name="stock" label="Stock" hint={record && 'Less what is redeemed meanwhile.'} />
              <NumberField name="validDays" label="Days a voucher is valid" />
            </div>
          </RecordForm>
        );
      }}
    </Loaded>
  );
}

function statusOf({ retired, partnerRetired, stock }: ManagedReward): ReactElement {
  if (retired) return <RetiredPill />;
  if (partnerRetired) return <Pill tone={tones.neutral}>Partner retired</Pill>;
  return stock > 0 ? <Pill tone={tones.good}>On offer</Pill> : <Pill tone={tones.warning}>Out of stock</Pill>;
}

export function RewardsPage(): ReactElement {
  return (
    <RecordsPage<ManagedReward>
      title="Rewards"
      hint="What points buy. A voucher keeps the terms that it was bought at."
      noun="reward"
      read={useRead(adminCalls.listAllRewards, {})}
      nameOf={({ title }) => title}
      detailsOf={({ partner }) => [partner]}
      columns={{
        Reward: ({ title, partner }) => <NameAndDetail name={title} detail={partner} />,
        Points: ({ cost }) => cost,
        Stock: ({ stock }) => stock,
        'Days valid': ({ validDays }) => validDays,
        Status: statusOf,
      }}
      Editor={RewardEditor}
      removal={{
        verb: 'Retire',
        effect: 'It leaves the app. Vouchers already sold stay good.',
        run: (row) => ask(adminCalls.retireReward, { params: row, body: { retired: !row.retired } }),
      }}
      importKind="rewards"
    />
  );
}
