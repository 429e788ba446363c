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
  member: ManagedResident;
  /** None for an account that is in no household. */
  household?: ManagedHousehold;
}

function MemberActions({ member, household }: Props): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const params = { id: member.id };
  const isOwner = household?.ownerId === member.id;
  const withHousehold = household?.members.length === 1;
  const dialogTexts = (
    action: 'owner' | 'address' | 'signOut' | 'erase',
  ): Record<'label' | 'title' | 'effect' | 'subject', string> => ({
    label: t(`households.${action}.label`),
    title: t(`households.${action}.title`, { name: member.displayName }),
    effect: t(`households.${action}.effect`, { email: member.email }),
    subject: member.email,
  });

  async function erase({ note }: { note: string }, idempotencyKey: string): Promise<string> {
    await callApi(adminCalls.eraseResident, { params, body: { note, withHousehold }, idempotencyKey });
    if (withHousehold) await navigate('/households', { replace: true });
    return t('households.erase.done');
  }
  return (
    <div className="row-actions wrapping">
      {household && !isOwner && (
        <NoteButton
          {...dialogTexts('owner')}
          run={({ note }, idempotencyKey) =>
            callApi(adminCalls.changeOwner, { params: household, body: { userId: member.id, note }, idempotencyKey })
          }
        />
      )}
      <NoteButton
        {...dialogTexts('address')}
        fields={{ email: emailSchema }}
        run={(body) => callApi(adminCalls.changeAddress, { params, body })}
      >
        <TextField name="email" label={t('households.address.new')} />
      </NoteButton>
      <NoteButton
        {...dialogTexts('signOut')}
        run={(body, idempotencyKey) => callApi(adminCalls.endSignIns, { params, body, idempotencyKey })}
      />
      <NoteButton
        {...dialogTexts('erase')}
        noteHint={t('households.erase.noteHint')}
        disabled={isOwner && !withHousehold}
        isFinal
        run={erase}
      >
        {isOwner && <strong>{t(`households.erase.${withHousehold ? 'withHousehold' : 'ownerFirst'}`)}</strong>}
      </NoteButton>
    </div>
  );
}

export function Members({
  members,
  household,
}: {
  members: ManagedResident[];
  household?: ManagedHousehold;
}): ReactElement {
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
      empty=""
    />
  );
}
