import { TZDate } from '@date-fns/tz';
import { adminCalls, type BinSpan, type ManagedBin } from '@recycling/contract/admin';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Labelled } from '../../components/form/Labelled';
import { NoteDialog } from '../../components/NoteDialog';
import { useStaff } from '../../hooks/useStaff';
import { explain } from '../../locales/explain';

/** The start of a minute such as 2027-01-31T14:30 on the city's clocks, whatever zone this computer is in. */
function timeOf(minute: string, timeZone: string): number {
  const [year = NaN, month = NaN, day = NaN, hours = NaN, minutes = NaN] = minute.split(/[-T:]/).map(Number);
  return new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime();
}

const restOfMinuteMs = 59_999;

interface Props {
  bin: ManagedBin;
  /** The span starts as this whole day. */
  day: string;
  onClose: () => void;
}

export function TakeBackDialog({ bin, day, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const timeZone = useStaff()?.timeZone ?? 'UTC';
  const [typed, setTyped] = useState({ from: `${day}T00:00`, to: `${day}T23:59` });
  const times = { from: timeOf(typed.from, timeZone), to: timeOf(typed.to, timeZone) + restOfMinuteMs };
  const span: BinSpan | undefined =
    times.from < times.to
      ? { binId: bin.id, from: new Date(times.from).toISOString(), to: new Date(times.to).toISOString() }
      : undefined;
  const preview = useQuery({
    queryKey: [adminCalls.previewTakeBack.path, span],
    queryFn: span ? () => callApi(adminCalls.previewTakeBack, { body: span }) : skipToken,
    gcTime: 0,
  });

  async function run({ note }: { note: string }, idempotencyKey: string): Promise<string> {
    return t('bags.takenBack', await callApi(adminCalls.takeBack, { body: { ...span, note }, idempotencyKey }));
  }
  function faultOf(end: keyof typeof typed): string | undefined {
    if (Number.isNaN(times[end])) return t('binPage.takeBack.noSuchTime');
    return end === 'to' && times.to < times.from ? t('binPage.takeBack.backwards') : undefined;
  }
  return (
    <NoteDialog
      label={t('bags.takeBack.label')}
      title={t('binPage.takeBack.title', { name: bin.name })}
      effect={t('binPage.takeBack.effect')}
      disabled={!preview.data}
      isFinal
      run={run}
      onClose={onClose}
    >
      <div className="pair">
        {(['from', 'to'] as const).map((end) => (
          <Labelled key={end} label={t(`binPage.takeBack.${end}`)} fault={faultOf(end)}>
            {(control) => (
              <input
                type="datetime-local"
                max="9999-12-31T23:59"
                defaultValue={typed[end]}
                {...control}
                onChange={({ target }) => setTyped({ ...typed, [end]: target.value })}
              />
            )}
          </Labelled>
        ))}
      </div>
      <ErrorNotice message={explain(preview.error)} onRetry={() => preview.refetch()} />
      <strong role="status">{preview.data && t('binPage.takeBack.preview', preview.data)}</strong>
    </NoteDialog>
  );
}
