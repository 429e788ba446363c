import { limits, palette, tones } from '@recycling/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { space } from '@/constants/theme';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import type { StackProps } from '@/navigation/routes';
import { accountQuery } from '@/services/accounts';
import { copyInvitation, shareJoinCode } from '@/services/sharing';

import { ExitDialog, HandOverDialog, type Member, RegenerateDialog, RemoveDialog } from './HouseholdDialogs';

export function HouseholdScreen({ navigation }: StackProps<'Household'>): ReactNode {
  const { t } = useTranslation();
  const account = useApiQuery(accountQuery);
  const isTight = useScreenHeight() === 'tight';
  const [asking, setAsking] = useState<'regenerate' | 'handOver' | 'leave' | 'delete' | Member>();
  if (!account.data?.household) return null;

  const { user, household } = account.data;
  const isOwner = household.ownerId === user.id;
  const others = household.members.filter(({ id }) => id !== user.id);
  const wayOut = isOwner ? 'delete' : 'leave';
  const dialog = { household, onClose: () => setAsking(undefined) };
  const count = t('common.outOf', { used: household.members.length, most: limits.members });
  return (
    <Screen title={t('household.title')} onBack={navigation.goBack} reads={[account]}>
      <Card style={styles.invitation}>
        <AppText variant="section" role="heading" aria-level={2} centered style={styles.name}>
          {household.name}
        </AppText>
        <AppText variant="label">{t('household.code')}</AppText>
        <AppText variant={isTight ? 'section' : 'title'} color={palette.green} selectable style={styles.code}>
          {household.joinCode}
        </AppText>
        <AppText variant="hint" centered>
          {t('household.codeHint')}
        </AppText>
        <View style={styles.actions}>
          <Button icon="share-social" label={t('household.share')} onPress={() => shareJoinCode(household)} />
          <Button
            look="secondary"
            icon="link"
            label={t('household.copyInvitation')}
            onPress={() => copyInvitation(household)}
          />
          {isOwner && <Button look="link" label={t('household.regenerate')} onPress={() => setAsking('regenerate')} />}
        </View>
      </Card>
      <Section title={t('household.members')} aside={<AppText variant="hint">{count}</AppText>}>
        <RowGroup>
          {household.members.map((member) => (
            <Row
              key={member.id}
              title={member.displayName}
              hint={member.id === user.id ? t('household.you') : undefined}
              leading={<IconSquare icon="person" tone={tones.neutral} />}
              trailing={member.role === 'owner' && <Pill label={t('household.owner')} tone={tones.good} />}
              action={
                isOwner &&
                member.id !== user.id && (
                  <IconButton
                    icon="person-remove-outline"
                    color={tones.danger.ink}
                    label={t('household.removeNamed', { name: member.displayName })}
                    onPress={() => setAsking(member)}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        {isOwner && others.length > 0 && (
          <Row
            title={t('household.handOver')}
            hint={t('household.handOverHint')}
            leading={<IconSquare icon="swap-horizontal" tone={tones.info} />}
            onPress={() => setAsking('handOver')}
          />
        )}
        <Row
          title={t(`household.${wayOut}`)}
          titleColor={tones.danger.ink}
          leading={<IconSquare icon={isOwner ? 'trash' : 'exit'} tone={tones.danger} />}
          onPress={() => setAsking(wayOut)}
        />
      </RowGroup>
      {asking === 'regenerate' && <RegenerateDialog {...dialog} />}
      {asking === 'handOver' && <HandOverDialog {...dialog} others={others} />}
      {(asking === 'leave' || asking === 'delete') && <ExitDialog {...dialog} exit={asking} userId={user.id} />}
      {typeof asking === 'object' && <RemoveDialog {...dialog} member={asking} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  invitation: { alignItems: 'center', gap: space.small, paddingTop: space.section },
  name: { marginBottom: space.small },
  actions: { alignSelf: 'stretch', gap: space.small, marginTop: space.small },
  code: { letterSpacing: 3 },
});
