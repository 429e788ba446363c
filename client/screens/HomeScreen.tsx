import { limits, palette, pointsPerDisposal, tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CodeRow } from '@/components/codes/CodeRow';
import { EmptyState } from '@/components/EmptyState';
import { BalanceCard } from '@/components/home/BalanceCard';
import { BandCard } from '@/components/home/BandCard';
import { Greeting } from '@/components/home/Greeting';
import { ReceiptRow } from '@/components/home/ReceiptRow';
import { IconSquare } from '@/components/IconSquare';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TileGrid } from '@/components/TileGrid';
import { useActiveCodes, useUnseenReceipts } from '@/hooks/useCodes';
import { useRead } from '@/hooks/useRead';
import type { TabProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accountService';
import { bandQuery } from '@/services/progressService';

const solidGreen = { ink: palette.onGreen, tint: palette.green };

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const account = useRead(accountQuery);
  const codes = useActiveCodes();
  const receipts = useUnseenReceipts();
  const band = useRead(bandQuery);
  if (!account.data?.household) return null;

  const { user, household } = account.data;
  const openCode = (codeId: string): void => navigation.navigate('CodeView', { codeId });
  const openProgress = (): void => navigation.navigate('Progress');
  const count = codes.data?.length ?? 0;
  const empty =
    household.lastActiveWeek === null ? (
      <EmptyState
        icon="qr-code-outline"
        title={t('home.firstCode')}
        hint={t('home.firstCodeHint', { points: pointsPerDisposal })}
      />
    ) : (
      <EmptyState icon="qr-code-outline" title={t('home.noCodes')} hint={t('home.noCodesHint')} />
    );

  return (
    <Screen reads={[account, codes, band]}>
      <Greeting userName={user.displayName} householdName={household.name} />
      <BalanceCard points={household.points} streakWeeks={household.currentStreakWeeks} onPress={openProgress} />
      <TileGrid>
        <ActionTile
          label={t('codes.new')}
          icon="add"
          tone={solidGreen}
          onPress={() => navigation.navigate('NewCode')}
        />
        <ActionTile label={t('map.title')} icon="map" tone={tones.info} onPress={() => navigation.navigate('BinMap')} />
      </TileGrid>
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.codeId} receipt={receipt} onPress={() => openCode(receipt.codeId)} />
      ))}
      <Section
        title={t('home.activeCodes')}
        aside={
          count > 0 && <AppText variant="hint">{t('common.outOf', { used: count, most: limits.activeCodes })}</AppText>
        }
      >
        <Loaded read={codes}>
          {(active) =>
            active.length === 0 ? (
              <Card>{empty}</Card>
            ) : (
              active.map((code) => <CodeRow key={code.id} code={code} onOpen={openCode} />)
            )
          }
        </Loaded>
        <Row
          isCard
          title={t('codes.history')}
          leading={<IconSquare icon="time" tone={tones.neutral} />}
          onPress={() => navigation.navigate('CodesHistory')}
        />
      </Section>
      <Section title={t('band.title')}>
        <Loaded read={band}>{(data) => <BandCard band={data.band} onPress={openProgress} />}</Loaded>
      </Section>
    </Screen>
  );
}
