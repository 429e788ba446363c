import { limits } from '@recycling/contract';
import { adminCalls, type FoundHousehold } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';

import { Input } from '../../components/form/FormField';
import { HouseholdLink } from '../../components/Links';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { usePageState } from '../../hooks/usePageState';
import { useApiPages } from '../../hooks/useApiPages';
import { useCityTime } from '../../hooks/useStaff';
import { formatNumber } from '../../locales/formats';
import { Members } from './Members';
import { StaffLog } from './StaffLog';

function SearchResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const query = useApiPages(adminCalls.searchHouseholds, { body: { text } });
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
        [t('helpdesk.household')]: HouseholdLink,
        [t('households.ownerRole')]: ({ ownerEmail }) => ownerEmail,
        [t('households.points')]: ({ points }) => formatNumber(points),
        [t('households.search.created')]: ({ createdAt }) => cityTime(createdAt),
      }}
      empty={t('households.search.none')}
    />
  );
}

function Search(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = usePageState('typed', '');
  const [search, setSearch] = usePageState('search', { text: '', at: 0 });

  return (
    <>
      <form
        className="card filters"
        role="search"
        onSubmit={(event) => {
          event.preventDefault();
          setSearch({ text: typed.trim(), at: event.timeStamp });
        }}
      >
        <Input
          label={t('households.search.label')}
          hint={t('households.search.hint', { digits: limits.referenceDigits })}
          autoFocus
          maxLength={254}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <button className="primary">{t('households.search.find')}</button>
      </form>
      {search.text ? (
        <SearchResults key={search.at} text={search.text} />
      ) : (
        <Section title={t('households.tabs.log')}>
          <StaffLog />
        </Section>
      )}
    </>
  );
}

export function HouseholdsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('common.nav.households')} hint={t('households.hint')}>
      <Search key={useLocation().key} />
    </Page>
  );
}
