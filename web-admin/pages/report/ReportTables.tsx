import { tones } from '@recycling/contract';
import type { Report } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdCardGiftcard, MdRecycling, MdScale, MdStorefront } from 'react-icons/md';

import { StatCard } from '../../components/StatCard';
import { BinLink } from '../../components/Links';
import { type Columns, TableSection } from '../../components/Table';
import { useDayFormat } from '../../hooks/useDayFormat';
import { formatNumber } from '../../locales/formats';

export function ReportTables({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const monthName = useDayFormat({ month: 'long', year: 'numeric' });
  const { deleted } = report;
  const kilograms = (grams: number): string => t('report.inKilograms', { kilograms: grams / 1000 });
  const bagColumns: Columns<Pick<Report, 'bags' | 'weightGrams'>> = {
    [t('report.bags')]: ({ bags }) => formatNumber(bags),
    [t('report.kilograms')]: ({ weightGrams }) => kilograms(weightGrams),
  };
  const stats = [
    { label: t('report.bags'), value: formatNumber(report.bags), tone: tones.good, Icon: MdRecycling },
    { label: t('report.kilograms'), value: kilograms(report.weightGrams), tone: tones.good, Icon: MdScale },
    { label: t('report.issued'), value: formatNumber(report.vouchersIssued), tone: tones.info, Icon: MdCardGiftcard },
    { label: t('report.used'), value: formatNumber(report.vouchersUsed), tone: tones.info, Icon: MdStorefront },
  ];

  return (
    <div className="stack report">
      <div className="stats">
        {stats.map((stat) => (
          <StatCard key={stat.label} {...stat} />
        ))}
      </div>
      <small>
        {t('report.method')}{' '}
        {Object.values(deleted).some(Boolean)
          ? t('report.deleted', { ...deleted, kilograms: kilograms(deleted.weightGrams) })
          : t('report.noneDeleted')}
      </small>
      <TableSection
        label={t('report.byMonth')}
        hint={t('report.monthsHint')}
        rows={report.months.map((row) => ({ ...row, id: row.month }))}
        pageSize={Infinity}
        columns={{
          [t('report.month')]: ({ month }) => monthName(`${month}-01`),
          [t('dashboard.active')]: ({ activeHouseholds }) => formatNumber(activeHouseholds),
          [t('report.newHouseholds')]: ({ newHouseholds }) => formatNumber(newHouseholds),
          ...bagColumns,
        }}
        empty={t('report.noBags')}
      />
      <TableSection
        label={t('report.byCategory')}
        rows={report.byCategory.map((row) => ({ ...row, id: row.category }))}
        columns={{ [t('helpdesk.category')]: ({ id }) => t(`common.categories.${id}`), ...bagColumns }}
        empty={t('report.noBags')}
      />
      <TableSection
        label={t('report.byPartner')}
        rows={report.byPartner.map((row) => ({ ...row, id: row.partnerId }))}
        pageSize={Infinity}
        columns={{
          [t('report.partner')]: ({ name }) => name,
          [t('report.issued')]: ({ vouchersIssued }) => formatNumber(vouchersIssued),
          [t('report.used')]: ({ vouchersUsed }) => formatNumber(vouchersUsed),
        }}
        empty={t('report.noVouchers')}
      />
      <TableSection
        label={t('report.byBin')}
        rows={report.byBin.map((row) => ({ ...row, id: row.binId }))}
        pageSize={Infinity}
        columns={{
          [t('bins.bin')]: (bin) => (
            <>
              <BinLink {...bin} /> <span className="hint">{bin.id}</span>
            </>
          ),
          ...bagColumns,
        }}
        empty={t('report.noBags')}
      />
    </div>
  );
}
