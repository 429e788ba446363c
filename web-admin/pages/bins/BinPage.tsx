import { categoryTones, tones } from '@recycling/contract';
import { adminCalls, type BinDay, type ManagedBin } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';

import { StackedBarChart } from '../../components/StackedBarChart';
import { DialogButton } from '../../components/DialogHost';
import { DayField, type TypedDay } from '../../components/form/DayField';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Page } from '../../components/Page';
import { BinStatusPill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Warning } from '../../components/Warning';
import { useApiQuery } from '../../hooks/useApi';
import { usePageState } from '../../hooks/usePageState';
import { useCityTime } from '../../hooks/useStaff';
import { formatNumber } from '../../locales/formats';
import { KeyDialog } from './KeyDialogs';
import { TakeBackDialog } from './TakeBackDialog';
import { useCrewTasks } from './useCrewTasks';
import { ScanTable } from '../scans/ScanTable';

function FillLevels({ bin }: { bin: ManagedBin }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  return (
    <section className="card stack">
      <div className="heading">
        <div>
          <h2>{t('binPage.fullness')}</h2>
          <small>
            {bin.lastSeenAt ? t('binPage.heard', { time: cityTime(bin.lastSeenAt) }) : t('binPage.unheard')}
          </small>
        </div>
        <BinStatusPill bin={bin} />
      </div>
      {bin.categories.map((category) => {
        const percent = bin.fill[category];
        const isFull = bin.fullCategories.includes(category);
        const { ink } = isFull ? tones.danger : categoryTones[category];
        const reading = percent === undefined ? 'unknown' : isFull ? 'full' : 'percent';
        return (
          <p key={category} className="gauge">
            {t(`common.categories.${category}`)}{' '}
            <strong>{t(`binPage.readings.${reading}`, { percent: Math.floor(percent ?? 0) })}</strong>
            <span aria-hidden>
              <span style={{ width: `${percent ?? 0}%`, background: ink }} />
            </span>
          </p>
        );
      })}
    </section>
  );
}

function Health({ bin }: { bin: ManagedBin }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const { batteryPercent, firmware, fault, testedAt, problemReports } = bin;
  const unknown = t('binPage.readings.unknown');
  const facts = {
    [t('binPage.battery')]:
      batteryPercent === null ? unknown : t('binPage.readings.percent', { percent: Math.floor(batteryPercent) }),
    [t('binPage.firmware')]: firmware ?? unknown,
    [t('binPage.fault')]: fault ?? t('binPage.noFault'),
    [t('bins.tested')]: testedAt ? cityTime(testedAt) : t('bins.neverTested'),
    [t('binPage.problemReports')]: formatNumber(problemReports),
  };
  return (
    <dl className="card facts">
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

function BinDetails({ bin }: { bin: ManagedBin & { days: BinDay[] } }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const today = bin.days.at(-1)?.day ?? '';
  const [day, setDay] = usePageState<TypedDay>('day', today);
  const tasks = useCrewTasks()(bin);
  const hasUncounted = useApiQuery(adminCalls.listUncountedBags, { query: { binId: bin.id, limit: 1 } }).data?.items[0];
  const actions = (
    <>
      {hasUncounted && (
        <Link className="quiet" to={`/uncounted-bags?${new URLSearchParams({ bin: bin.id })}`}>
          {t('binPage.uncounted')}
        </Link>
      )}
      {!bin.retired && (
        <DialogButton label={t('bins.keys.new')} dialog={(close) => <KeyDialog bin={bin} onClose={close} />} />
      )}
      <DialogButton
        label={t('binPage.takeBack.label')}
        dialog={(close) => <TakeBackDialog bin={bin} day={day ?? today} onClose={close} />}
      />
    </>
  );

  return (
    <Page
      title={bin.name}
      hint={[bin.address, `${t('bins.id')} ${bin.id}`].filter(Boolean).join(' · ')}
      actions={actions}
    >
      {bin.keyRefusedAt && <Warning text={t('binPage.keyRefused', { time: cityTime(bin.keyRefusedAt) })} />}
      {!bin.hasKey && !bin.retired && <Warning text={t('binPage.keyless')} />}
      {tasks && <Warning text={`${t('crew.task')}: ${tasks}`} />}
      <Health bin={bin} />
      <div className="third-and-rest">
        <FillLevels bin={bin} />
        <StackedBarChart
          title={t('binPage.days', { days: bin.days.length })}
          rows={bin.days}
          series={[
            { key: 'bags', name: t('binPage.bags'), colour: tones.good.ink },
            { key: 'refused', name: t('binPage.refused'), colour: tones.danger.ink },
          ]}
          height={220}
        />
      </div>
      <Section title={t('bins.scans')} actions={<DayField label={t('helpdesk.day')} day={day} onChange={setDay} />}>
        {day !== null && <ScanTable search={{ binId: bin.id, result: null, digits: null, day }} />}
      </Section>
    </Page>
  );
}

export function BinPage(): ReactElement {
  const [parameters] = useSearchParams();
  const query = useApiQuery(adminCalls.readBin, { params: { id: parameters.get('id') || '-' } }, { isLive: true });
  return <QueryBoundary query={query}>{(bin) => <BinDetails key={bin.id} bin={bin} />}</QueryBoundary>;
}
