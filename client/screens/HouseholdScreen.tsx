import { limits, palette, tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useRoom } from '@/hooks/useRoom';
import type { StackProps } from '@/navigation/routes';

export function HouseholdScreen({ navigation }: StackProps<'Household'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isTight = useRoom() === 'tight';
  if (!account.data?.household) return null;

  const { user, household } = account.data;
  const count = t('common.outOf', { used: household.members.length, most: limits.members });
  return (
    <Screen title={household.name} onBack={navigation.goBack} reads={[account]}>
      <Card style={styles.invitation}>
        <AppText variant="label">{t('household.code')}</AppText>
        <AppText variant={isTight ? 'section' : 'title'} color={palette.green} selectable style={styles.code}>
          {household.joinCode}
        </AppText>
        <AppText variant="hint" centered>
          {t('household.codeHint')}
        </AppText>
      </Card>
      <Section title={t('household.members')} aside={<AppText variant="hint">{count}</AppText>}>
        <RowGroup>
          {household.members.map(({ id, displayName, role }) => (
            <Row
              key={id}
              title={displayName}
              hint={id === user.id ? t('household.you') : undefined}
              leading={<IconSquare icon="person" tone={tones.neutral} />}
              trailing={role === 'owner' && <Pill label={t('household.owner')} tone={tones.good} />}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.small, paddingVertical: space.section },
  code: { letterSpacing: 3 },
});
