import { tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '@/components/home/BalanceCard';
import { BandCard } from '@/components/home/BandCard';
import { Greeting } from '@/components/home/Greeting';
import { NewCodeButton } from '@/components/home/NewCodeButton';
import { IconSquare } from '@/components/IconSquare';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useActiveCodes } from '@/hooks/useCodes';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useStreak } from '@/hooks/useWeek';
import type { TabProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';
import { bandQuery } from '@/services/progress';

import { HomeCodes } from './HomeCodes';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const account = useApiQuery(accountQuery);
  const codes = useActiveCodes();
  const band = useApiQuery(bandQuery);
  const streak = useStreak(account.data?.household);
  if (!account.data?.household) return null;

  const { user, household } = account.data;
  const openProgress = (): void => navigation.navigate('Progress');

  return (
    <Screen reads={[account, codes, band]}>
      <Greeting userName={user.displayName} householdName={household.name} />
      <BalanceCard
        points={household.points}
        streakWeeks={streak.weeks}
        needsBag={streak.needsBag}
        onPress={openProgress}
      >
        <NewCodeButton onPress={() => navigation.navigate('NewCode')} />
      </BalanceCard>
      <HomeCodes
        active={codes}
        hasDisposals={household.lastActiveWeek !== null}
        onOpen={(codeId) => navigation.navigate('CodeView', { codeId })}
        onPrint={() => navigation.navigate('PaperCodes')}
      />
      <RowGroup>
        {household.members.length === 1 && (
          <Row
            title={t('home.invite')}
            hint={t('home.inviteHint')}
            leading={<IconSquare icon="people" tone={tones.good} />}
            onPress={() => navigation.navigate('Household')}
          />
        )}
        <Row
          title={t('map.title')}
          leading={<IconSquare icon="map" tone={tones.info} />}
          onPress={() => navigation.navigate('BinMap')}
        />
        <Row
          title={t('codes.history')}
          leading={<IconSquare icon="time" tone={tones.neutral} />}
          onPress={() => navigation.navigate('CodesHistory')}
        />
      </RowGroup>
      <Section title={t('band.title')}>
        <QueryBoundary read={band}>{(data) => <BandCard band={data.band} onPress={openProgress} />}</QueryBoundary>
      </Section>
    </Screen>
  );
}
