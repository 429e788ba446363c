import { TZDate } from '@date-fns/tz';
import {
  adminCalls,
  type BinSpan,
  isBackwards,
  type ManagedBin,
  maxHouseholdsPerTakeBack,
} from '@recycling/contract/admin';
import { skipToken, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Input } from '../../components/form/FormField';
import { NoteDialog } from '../../components/NoteDialog';
import { useStaff } from '../../hooks/useStaff';
import { describeError } from '../../locales/errorMessages';
import { deletedId, TakeBackChoices } from './TakeBackChoices';

/** The start of a minute such as 2027-01-31T14:30 on the city's clocks, whatever zone this computer is in. */
function parseCityTime(minute: string, timeZone: string): number {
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
  const times = { from: parseCityTime(typed.from, timeZone), to: parseCityTime(typed.to, timeZone) + restOfMinuteMs };
  const span: BinSpan | undefined =
    times.from < times.to
      ? { binId: bin.id, from: new Date(times.from).toISOString(), to: new Date(times.to).toISOString() }
      : undefined;
  const preview = useQuery({
    queryKey: [adminCalls.previewTakeBack.path, span],
    queryFn: span ? () => callApi(adminCalls.previewTakeBack, { body: span }) : skipToken,
    gcTime: 0,
    // The list must not change while the operator ticks boxes, and a retry must send the same body.
    staleTime: 'static',
  });
  const [ticked, setTicked] = useState<{ id: string; bags: number }[]>([]);
  const householdIds = ticked.map(({ id }) => id).filter((id) => id !== deletedId);
  const isTooMany = householdIds.length > maxHouseholdsPerTakeBack;

  async function run({ note }: { note: string }, idempotencyKey: string): Promise<string> {
    const body = {
      ...span,
      asOf: preview.data?.asOf,
      householdIds: householdIds.length > 0 ? householdIds : undefined,
      deletedBags: ticked.find(({ id }) => id === deletedId)?.bags,
      note,
    };
    return t('bags.takenBack', await callApi(adminCalls.takeBack, { body, idempotencyKey }));
  }
  function validate(end: keyof typeof typed): string | undefined {
    if (Number.isNaN(times[end])) return t('binPage.takeBack.noSuchTime');
    return end === 'to' && isBackwards(times.from, times.to) ? t('binPage.takeBack.backwards') : undefined;
  }
  return (
    <NoteDialog
      label={t('bags.takeBack.label')}
      title={t('binPage.takeBack.title', { name: bin.name })}
      effect={t('binPage.takeBack.effect')}
      disabled={ticked.length === 0 || isTooMany}
      isDestructive
      run={run}
      onClose={onClose}
    >
      <div className="pair">
        {(['from', 'to'] as const).map((end) => (
          <Input
            key={end}
            label={t(`binPage.takeBack.${end}`)}
            error={validate(end)}
            type="datetime-local"
            max="9999-12-31T23:59"
            defaultValue={typed[end]}
            onChange={({ target }) => {
              setTyped({ ...typed, [end]: target.value });
              setTicked([]);
            }}
          />
        ))}
      </div>
      <ErrorNotice message={describeError(preview.error)} onRetry={() => preview.refetch()} />
      {preview.data && <TakeBackChoices preview={preview.data} ticked={ticked} onChange={setTicked} />}
      <strong role="status">
        {isTooMany
          ? t('binPage.takeBack.tooMany', { max: maxHouseholdsPerTakeBack })
          : t('binPage.takeBack.ticked', { bags: ticked.reduce((sum, { bags }) => sum + bags, 0) })}
      </strong>
    </NoteDialog>
  );
}
