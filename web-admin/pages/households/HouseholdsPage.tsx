import { tones, limits } from '@recycling/contract';
import { adminCalls, type FoundHousehold } from '@recycling/contract/admin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';

import { FormField } from '../../components/form/FormField';
import { HouseholdLink } from '../../components/Links';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { usePages } from '../../hooks/usePages';
import { useCityTime } from '../../hooks/useStaff';
import { formatNumber } from '../../locales/formats';
import { Members } from './Members';
import { StaffLog } from './StaffLog';

function Found({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const query = usePages(adminCalls.searchHouseholds, { body: { text } });
  const resident = query.data?.pages[0]?.resident;
  if (resident) {
    return (
      <Section title={t('households.search.alone')}>
        <Members members={[resident]} />
      </Section>
    );
  }
  return (
    <PagedTable<FoundHousehold>
      label={t('common.nav.households')}
      query={query}
      columns={{
        [t('helpdesk.household')]: (household) => (
          <>
            <HouseholdLink {...household} />{' '}
            {household.pausedAt && <Pill tone={tones.warning}>{t('households.paused')}</Pill>}
          </>
        ),
        [t('households.ownerRole')]: ({ ownerEmail }) => ownerEmail,
        [t('households.points')]: ({ points }) => formatNumber(points),
        [t('households.search.created')]: ({ createdAt }) => cityTime(createdAt),
      }}
      empty={t('households.search.none')}
    />
  );
}

export function HouseholdsPage(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  // In the history's state, so that Back returns to it and no address or code lands in a URL.
  const { state, key } = useLocation();
  const text = String(state ?? '');
  const [typed, setTyped] = useState({ key, text });
  const shown = typed.key === key ? typed.text : text;

  return (
    <Page title={t('common.nav.households')} hint={t('households.hint')}>
      <form
        className="card filters"
        role="search"
        onSubmit={(event) => {
          event.preventDefault();
          void navigate('.', { state: shown.trim(), replace: true });
        }}
      >
        <FormField
          label={t('households.search.label')}
          hint={t('households.search.hint', { digits: limits.referenceDigits })}
        >
          {(control) => (
            <input
              autoFocus
              autoComplete="off"
              maxLength={254}
              value={shown}
              {...control}
              onChange={({ target }) => setTyped({ key, text: target.value })}
            />
          )}
        </FormField>
        <button className="primary">{t('households.search.find')}</button>
      </form>
      {text ? (
        <Found key={key} text={text} />
      ) : (
        <Section title={t('households.tabs.log')}>
          <StaffLog />
        </Section>
      )}
    </Page>
  );
}
