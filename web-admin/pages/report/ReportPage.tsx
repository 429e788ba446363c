import { adminCalls, isBackwards } from '@recycling/contract/admin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField, type TypedDay } from '../../components/form/DayField';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Page } from '../../components/Page';
import { PrintButton } from '../../components/PrintButton';
import { useApiQuery } from '../../hooks/useApi';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useStaff } from '../../hooks/useStaff';
import { Exports } from './Exports';
import { ReportTables } from './ReportTables';

interface Days {
  from: string;
  to: string;
}

function monthRange(today: string, monthsBack: number, count = 1): Days {
  const now = new Date(today);
  const dayAt = (months: number, day: number): string =>
    new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + months, day)).toISOString().slice(0, 10);
  // The day before the first of the next month.
  return { from: dayAt(-monthsBack, 1), to: dayAt(count - monthsBack, 0) };
}

function ReportFor({ days }: { days: Days }): ReactElement {
  const dayName = useDayFormat({ dateStyle: 'long' });
  const query = useApiQuery(adminCalls.readReport, { query: days });
  return (
    <>
      <div className="heading section">
        <h2>{`${dayName(days.from)} – ${dayName(days.to)}`}</h2>
        <PrintButton disabled={!query.data} />
      </div>
      <Exports days={days} />
      <QueryBoundary query={query}>{(report) => <ReportTables report={report} />}</QueryBoundary>
    </>
  );
}

export function ReportPage(): ReactElement {
  const { t } = useTranslation();
  const today = useStaff()?.today ?? '';
  const months = {
    thisMonth: monthRange(today, 0),
    lastMonth: monthRange(today, 1),
    twelveMonths: monthRange(today, 11, 12),
  };
  const [{ from, to }, setTyped] = useState<Record<keyof Days, TypedDay>>(months.thisMonth);
  // A date field keeps what was typed in it, so choosing a month remounts the fields.
  const [choices, setChoices] = useState(0);
  const missing = (day: TypedDay): string | undefined => (day ? undefined : t('forms.validation.required'));
  const backwards = isBackwards(from, to) ? t('errors.to') : undefined;

  return (
    <Page title={t('common.nav.report')} hint={t('report.hint')}>
      <div className="card filters">
        <DayField
          key={`from ${choices}`}
          label={t('report.from')}
          day={from}
          error={missing(from)}
          onChange={(day) => setTyped({ from: day, to })}
        />
        <DayField
          key={`to ${choices}`}
          label={t('report.to')}
          day={to}
          error={missing(to) ?? backwards}
          onChange={(day) => setTyped({ from, to: day })}
        />
        {(['thisMonth', 'lastMonth', 'twelveMonths'] as const).map((name) => (
          <button
            key={name}
            type="button"
            aria-pressed={from === months[name].from && to === months[name].to}
            onClick={() => {
              setTyped(months[name]);
              setChoices(choices + 1);
            }}
          >
            {t(`report.${name}`)}
          </button>
        ))}
      </div>
      {from && to && !backwards && <ReportFor days={{ from, to }} />}
    </Page>
  );
}
