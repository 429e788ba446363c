import { type Household, limits, pointsPerDisposal, tones } from '@recycling/contract';
import { memo, type ReactElement, type ReactNode, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeRow } from '@/components/codes/CodeRow';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { BalanceCard } from '@/components/home/BalanceCard';
import { BandCard } from '@/components/home/BandCard';
import { CodeButtons } from '@/components/home/CodeButtons';
import { Greeting } from '@/components/home/Greeting';
import { IconSquare } from '@/components/IconSquare';
import { TakeBackNotice } from '@/components/progress/TakeBackNotice';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useCodes } from '@/hooks/useCodes';
import type { TabProps } from '@/navigation/routes';
import { type Code, isReady, isScannable, lastBags } from '@/rules/codes';
import { accountQuery } from '@/services/accounts';
import { codesQuery } from '@/services/codes';
import { bandQuery } from '@/services/progress';

import { RequestNotice } from '../codes/RequestNotice';
import { HomeNews } from './HomeNews';

type Navigation = Pick<TabProps<'Home'>, 'navigation'>;

function NoCodes({ hasDisposals }: { hasDisposals: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryBoundary read={useApiQuery(codesQuery)}>
      {() => (
        <Card>
          <EmptyState
            icon="qr-code-outline"
            title={t(hasDisposals ? 'home.noCodes' : 'home.firstCode')}
            hint={t(hasDisposals ? 'home.noCodesHint' : 'home.firstCodeHint', { points: pointsPerDisposal })}
          />
          <AppText variant="label" color={tones.info.ink} centered>
            {t('codes.makeAtHome', { ...limits })}
          </AppText>
        </Card>
      )}
    </QueryBoundary>
  );
}

/** Everything below the balance card. */
const Feed = memo(function Feed({
  navigation,
  household,
  codes,
}: Navigation & { household: Household; codes: Code[] }) {
  const { t } = useTranslation();
  const band = useApiQuery(bandQuery);
  const openCode = (codeId: string): void => navigation.navigate('CodeView', { codeId });
  const rows = (some: Code[]): ReactNode => some.map((code) => <CodeRow key={code.id} code={code} onOpen={openCode} />);
  const waiting = codes.filter(({ isWaiting }) => isWaiting);
  const scannable = codes.filter(isScannable);
  const used = codes.filter(({ status }) => status === 'active').length;

  return (
    <>
      <TakeBackNotice takenBackAt={household.takenBackAt} onlyRecent />
      <HomeNews
        codes={codes}
        onOpenCode={openCode}
        onOpenVoucher={(voucher) => navigation.navigate('Voucher', { voucher })}
      />
      {waiting.length > 0 && <Section title={t('codes.ended.waiting.title')}>{rows(waiting)}</Section>}
      {(scannable.length > 0 || waiting.length === 0) && (
        <Section
          title={t('home.activeCodes')}
          aside={used > 0 && <AppText variant="hint">{t('common.outOf', { used, most: limits.activeCodes })}</AppText>}
        >
          {scannable.length > 0 ? rows(scannable) : <NoCodes hasDisposals={household.lastActiveWeek !== null} />}
          {scannable.some(isReady) && (
            <Button
              look="link"
              icon="print-outline"
              label={t('paper.open')}
              onPress={() => navigation.navigate('PaperCodes')}
            />
          )}
        </Section>
      )}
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
          title={t('codes.history')}
          leading={<IconSquare icon="time" tone={tones.neutral} />}
          onPress={() => navigation.navigate('CodesHistory')}
        />
      </RowGroup>
      <Section title={t('band.title')}>
        <QueryBoundary read={band}>
          {(data) => <BandCard band={data.band} onPress={() => navigation.navigate('Progress')} />}
        </QueryBoundary>
      </Section>
    </>
  );
});

export function HomeScreen({ navigation }: Navigation): ReactNode {
  const account = useApiQuery(accountQuery);
  const band = useApiQuery(bandQuery);
  const { codes, read } = useCodes();
  // Deferred, so that a new code's QR is drawn before its row here.
  const listedCodes = useDeferredValue(codes);
  const request = useCodeRequest((codeId, chosenIds) => navigation.navigate('CodeView', { codeId, chosenIds }));
  // An error would be out of date when the user comes back.
  useEffect(() => navigation.addListener('blur', request.reset), [navigation, request.reset]);
  if (!account.data?.household) return null;

  const { user, household } = account.data;
  const header = (
    <>
      <Greeting user={user} householdName={household.name} />
      <BalanceCard points={household.points} onPress={() => navigation.navigate('Progress')}>
        <CodeButtons
          lastBags={lastBags(codes)}
          busyWith={request.busyWith}
          hasCodeFor={request.hasCodeFor}
          onChoose={request.takeOrMake}
          onNew={() => navigation.navigate('NewCode')}
          notice={request.failure && <RequestNotice failure={request.failure} onRetry={request.retry} />}
        />
      </BalanceCard>
    </>
  );
  return (
    <Screen reads={[account, read, band]} header={header}>
      <Deferred>
        <Feed navigation={navigation} household={household} codes={listedCodes} />
      </Deferred>
    </Screen>
  );
}
