import { inLanguage, languages, tones } from '@recycling/contract';
import { adminCalls, type ManagedReward } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { NumberField, SelectField } from '../components/form/fields';
import { FormDialog } from '../components/form/FormDialog';
import { type EditorProps, RecordForm } from '../components/form/RecordForm';
import { perLanguage, TranslatedField } from '../components/form/TranslatedField';
import { QueryBoundary } from '../components/QueryBoundary';
import { Pill, RetiredPill } from '../components/Pill';
import { RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useApiQuery } from '../hooks/useApi';
import { formatNumber, inShownLanguage } from '../locales/formats';

function RewardEditor(props: EditorProps<ManagedReward>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary query={useApiQuery(adminCalls.listPartners, {})}>
      {({ items }) => {
        const partners = items.filter(({ id, retired }) => !retired || id === props.record?.partnerId);
        return partners.length === 0 ? (
          <FormDialog title={t('rewards.add')} onClose={props.onClose}>
            <p>{t('rewards.needsPartner')}</p>
            <Link to="/partners">{t('rewards.addPartner')}</Link>
          </FormDialog>
        ) : (
          <RecordForm
            {...props}
            schema={adminCalls.addReward.body}
            blank={{ title: perLanguage(''), validDays: 30 }}
            toValues={(reward) => ({ ...reward, title: perLanguage(reward.titles) })}
            toBody={(fields, seen) => ({ ...fields, stockShown: seen?.stock })}
            add={adminCalls.addReward}
            change={adminCalls.changeReward}
          >
            <p className="hint">{t('forms.emptyLanguage')}</p>
            <TranslatedField name="title" label={t('rewards.title')} />
            <SelectField
              name="partnerId"
              label={t('rewards.partner')}
              names={Object.fromEntries(partners.map(({ id, name }) => [id, name]))}
            />
            <div className="pair">
              <NumberField name="cost" label={t('rewards.cost')} />
              <NumberField name="stock" label={t('rewards.stock')} hint={props.record && t('rewards.stockHint')} />
              <NumberField name="validDays" label={t('rewards.validDays')} />
              <NumberField
                name="perHousehold"
                label={t('rewards.perHousehold')}
                hint={t('rewards.perHouseholdHint')}
                isOptional
              />
            </div>
          </RecordForm>
        );
      }}
    </QueryBoundary>
  );
}

function RewardStatus({ reward: { retired, partnerRetired, stock } }: { reward: ManagedReward }): ReactElement {
  const { t } = useTranslation();
  if (retired) return <RetiredPill />;
  if (partnerRetired) return <Pill tone={tones.neutral}>{t('rewards.partnerRetired')}</Pill>;
  return (
    <Pill tone={stock > 0 ? tones.good : tones.warning}>{t(stock > 0 ? 'rewards.onOffer' : 'rewards.outOfStock')}</Pill>
  );
}

export function RewardsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsPage<ManagedReward>
      area="rewards"
      query={useApiQuery(adminCalls.listAllRewards, {})}
      getName={({ titles }) => inShownLanguage(titles)}
      getSearchTerms={({ partner, titles }) => [partner, ...languages.map((language) => inLanguage(titles, language))]}
      columns={{
        [t('rewards.reward')]: ({ titles, partner }) => (
          <NameAndDetail name={inShownLanguage(titles)} detail={partner} />
        ),
        [t('rewards.points')]: ({ cost }) => formatNumber(cost),
        [t('rewards.stock')]: ({ stock }) => formatNumber(stock),
        [t('rewards.days')]: ({ validDays }) => formatNumber(validDays),
        [t('common.status')]: (reward) => <RewardStatus reward={reward} />,
      }}
      Editor={RewardEditor}
      removal={adminCalls.retireReward}
      describeRestore={({ partnerRetired }) => t(partnerRetired ? 'rewards.returnWithoutPartner' : 'rewards.restore')}
      importKind="rewards"
    />
  );
}
