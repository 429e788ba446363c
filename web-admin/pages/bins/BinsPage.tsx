import { categoryTones, tones } from '@recycling/contract';
import { adminCalls, type ManagedBin } from '@recycling/contract/admin';
import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { DialogButton } from '../../components/DialogHost';
import { BinLink } from '../../components/Links';
import { BinStatusPill, CategoryPill, Pill } from '../../components/Pill';
import { RecordsPage } from '../../components/RecordsPage';
import { Warning } from '../../components/Warning';
import { useApiQuery } from '../../hooks/useApi';
import { useCityTime } from '../../hooks/useStaff';
import { BinEditor } from './BinEditor';
import { KeyDialog, MissingKeysDialog } from './KeyDialogs';
import { ServiceCardDialog } from './ServiceCardDialog';

function FillLevels({ bin: { categories, fill, fullCategories } }: { bin: ManagedBin }): ReactElement[] {
  const { t } = useTranslation();
  return categories.map((category) => {
    const percent = fill[category];
    if (percent === undefined) return <CategoryPill key={category} category={category} />;
    const isFull = fullCategories.includes(category);
    const facts = { category: t(`common.categories.${category}`), percent: Math.floor(percent) };
    return (
      <Pill key={category} tone={isFull ? tones.danger : categoryTones[category]}>
        {t(isFull ? 'bins.fullAt' : 'bins.fill', facts)}
      </Pill>
    );
  });
}

function KeyStatus({ bin: { hasKey, keyRefusedAt } }: { bin: ManagedBin }): ReactNode {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  if (!hasKey) return <Pill tone={tones.warning}>{t('bins.keys.none')}</Pill>;
  if (!keyRefusedAt) return null;
  return (
    <>
      <Pill tone={tones.danger}>{t('bins.keys.refused')}</Pill>
      <small>{cityTime(keyRefusedAt)}</small>
    </>
  );
}

export function BinsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(adminCalls.listAllBins, {});
  const keyless = query.data?.items.filter(({ hasKey, retired }) => !hasKey && !retired) ?? [];
  const cityTime = useCityTime();

  return (
    <RecordsPage<ManagedBin>
      area="bins"
      query={query}
      getName={({ name }) => name}
      getSearchTerms={({ id, address, testedAt }) => [id, address, testedAt ? '' : t('bins.neverTested')]}
      columns={{
        [t('bins.bin')]: (bin) => (
          <>
            <BinLink {...bin} />
            <small>{[bin.address, bin.id].filter(Boolean).join(' · ')}</small>
          </>
        ),
        [t('bins.takes')]: (bin) => <FillLevels bin={bin} />,
        [t('common.status')]: (bin) => (
          <>
            <BinStatusPill bin={bin} />
            {!bin.retired && <KeyStatus bin={bin} />}
          </>
        ),
        [t('bins.tested')]: ({ testedAt }) =>
          testedAt ? <small>{cityTime(testedAt)}</small> : <Pill tone={tones.neutral}>{t('bins.neverTested')}</Pill>,
      }}
      moreActions={(bin) =>
        !bin.retired && (
          <DialogButton
            label={t('bins.keys.new')}
            ariaLabel={t('bins.keys.newFor', { name: bin.name })}
            dialog={(close) => <KeyDialog bin={bin} onClose={close} />}
          />
        )
      }
      Editor={BinEditor}
      removal={adminCalls.retireBin}
      describeRestore={() => t('bins.restore')}
      importKind="bins"
      links={
        <>
          <Link className="quiet" to="/bins/crew-sheet">
            {t('crew.title')}
          </Link>
          <DialogButton label={t('bins.serviceCard.title')} dialog={(close) => <ServiceCardDialog onClose={close} />} />
        </>
      }
    >
      {keyless.length > 0 && (
        <Warning text={t('bins.keys.keyless', { count: keyless.length })}>
          <DialogButton
            label={t('bins.keys.makeAll')}
            dialog={(close) => <MissingKeysDialog keyless={keyless} onClose={close} />}
          />
        </Warning>
      )}
    </RecordsPage>
  );
}
