import { emailSchema, tones } from '@recycling/contract';
import { adminCalls, type ManagedHousehold, type ManagedResident } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { callApi } from '../../api/http';
import { TextField } from '../../components/form/fields';
import { NoteButton } from '../../components/NoteDialog';
import { Pill } from '../../components/Pill';
import { Table } from '../../components/Table';

interface Props {
  members: ManagedResident[];
  /** None for an account that is in no household. */
  household?: ManagedHousehold;
}

function MemberActions({ member, household }: { member: ManagedResident; household?: ManagedHousehold }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = { id: member.id };
  const isOwner = household?.ownerId === member.id;
  const withHousehold = household?.members.length === 1;
  const subject = member.email;
  const textOptions = { returnObjects: true, name: member.displayName, email: member.email } as const;

  async function erase({ note }: { note: string }, idempotencyKey: string): Promise<string> {
    await callApi(adminCalls.eraseResident, { params, body: { note, withHousehold }, idempotencyKey });
    if (withHousehold) await navigate('/households', { replace: true });
    return t('households.erase.done');
  }
  return (
    <div className="row-actions wrapping">
      {household && !isOwner && (
        <NoteButton
          {...t('households.owner', textOptions)}
          subject={subject}
          run={({ note }, idempotencyKey) =>
            callApi(adminCalls.changeOwner, { params: household, body: { userId: member.id, note }, idempotencyKey })
          }
        />
      )}
      <NoteButton
        {...t('households.address', textOptions)}
        subject={subject}
        fields={{ email: emailSchema }}
        run={(body) => callApi(adminCalls.changeAddress, { params, body })}
      >
        <TextField name="email" label={t('households.address.new')} />
      </NoteButton>
      <NoteButton
        {...t('households.signOut', textOptions)}
        subject={subject}
        run={(body, idempotencyKey) => callApi(adminCalls.endSignIns, { params, body, idempotencyKey })}
      />
      <NoteButton
        {...t('households.erase', textOptions)}
        subject={subject}
        disabled={isOwner && !withHousehold}
        isDestructive
        run={erase}
      >
        {isOwner && <strong>{t(`households.erase.${withHousehold ? 'withHousehold' : 'ownerFirst'}`)}</strong>}
      </NoteButton>
    </div>
  );
}

export function Members({ members, household }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Table
      label={t('households.members')}
      rows={members}
      columns={{
        [t('households.member')]: ({ id, displayName, email }) => (
          <>
            <strong>{displayName}</strong>{' '}
            {id === household?.ownerId && <Pill tone={tones.good}>{t('households.ownerRole')}</Pill>}
            <small>{email}</small>
          </>
        ),
        [t('households.signIns')]: ({ signIns }) => signIns,
        [t('common.actions')]: (member) => <MemberActions member={member} household={household} />,
      }}
    />
  );
}
