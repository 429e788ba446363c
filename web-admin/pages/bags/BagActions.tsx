import { adminCalls } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { NoteButton } from '../../components/NoteDialog';
import { useCityTime } from '../../hooks/useStaff';

interface Props {
  codeId: string;
  /** Says which bag. */
  subject: string;
}

export function CountableAt({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  return <small>{t('bags.countableAt', { time: useCityTime()(time) })}</small>;
}

export function SettleBag({ codeId: id, subject, how }: Props & { how: 'countBag' | 'dismissBag' }): ReactElement {
  const { t } = useTranslation();
  return (
    <NoteButton
      {...t(`bags.${how}`, { returnObjects: true, subject })}
      subject={subject}
      run={(body, idempotencyKey) => callApi(adminCalls[how], { params: { id }, body, idempotencyKey })}
    />
  );
}

export function TakeBagBack({ codeId, subject }: Props): ReactElement {
  const { t } = useTranslation();
  async function run({ note }: { note: string }, idempotencyKey: string): Promise<string> {
    return t('bags.takenBack', await callApi(adminCalls.takeBack, { body: { codeId, note }, idempotencyKey }));
  }
  return (
    <NoteButton {...t('bags.takeBack', { returnObjects: true, subject })} subject={subject} isDestructive run={run} />
  );
}

export function CountBinBags({ bin }: { bin: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation();
  async function run(body: { note: string }, idempotencyKey: string): Promise<string> {
    const { bags, left } = await callApi(adminCalls.countBinBags, { params: bin, body, idempotencyKey });
    return t(left > 0 ? 'bags.countBin.doneBut' : 'bags.countBin.done', { bags, left });
  }
  return <NoteButton className="primary" {...t('bags.countBin', { returnObjects: true, name: bin.name })} run={run} />;
}
