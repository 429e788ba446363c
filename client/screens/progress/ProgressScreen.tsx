import { tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BandCard } from '@/components/home/BandCard';
import { IconSquare } from '@/components/IconSquare';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Pill } from '@/components/Pill';
import { BadgeTile } from '@/components/progress/BadgeTile';
import { StreakCalendar } from '@/components/progress/StreakCalendar';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TileGrid } from '@/components/TileGrid';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useStreak } from '@/hooks/useStreak';
import type { StackProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';
import { achievementsQuery, bandQuery } from '@/services/progress';

export function ProgressScreen({ navigation }: StackProps<'Progress'>): ReactNode {
  const { t } = useTranslation();
  const account = useApiQuery(accountQuery);
  const achievements = useApiQuery(achievementsQuery);
  const band = useApiQuery(bandQuery);
  const streak = useStreak();
  if (!account.data?.household) return null;

  const { points, bestStreakWeeks } = account.data.household;
  return (
    <Screen title={t('progress.title')} onBack={navigation.goBack} reads={[account, achievements, band]}>
      <Row
        isCard
        title={t('progress.history')}
        hint={t('rewards.points', { count: points })}
        leading={<IconSquare icon="receipt" tone={tones.good} />}
        onPress={() => navigation.navigate('PointsHistory')}
      />
      <Section title={t('band.title')}>
        <QueryBoundary read={band}>{(data) => <BandCard band={data.band} />}</QueryBoundary>
        <AppText variant="hint">{t('progress.bandExplained')}</AppText>
      </Section>
      <QueryBoundary read={achievements}>
        {({ weeks, badges }) => (
          <>
            <Section
              title={t('progress.streak')}
              aside={
                <Pill
                  icon="flame"
                  tone={tones.warning}
                  label={
                    streak.state === 'waiting' ? t('home.streakWaiting') : t('progress.weeks', { count: streak.weeks })
                  }
                />
              }
            >
              <Card>
                <StreakCalendar weeks={weeks} />
                <AppText variant="label">
                  {bestStreakWeeks > 0 ? t('progress.best', { count: bestStreakWeeks }) : t('progress.noStreak')}
                </AppText>
                <AppText variant="hint">{t('progress.streakExplained')}</AppText>
              </Card>
            </Section>
            <Section
              title={t('progress.badges')}
              aside={
                <AppText variant="hint">
                  {t('common.outOf', { used: badges.filter(({ earnedAt }) => earnedAt).length, most: badges.length })}
                </AppText>
              }
            >
              <TileGrid>
                {badges.map((badge) => (
                  <BadgeTile key={badge.id} badge={badge} />
                ))}
              </TileGrid>
            </Section>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
