import { type Achievements, palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { badgeName } from '@/locales/formats';

import { AppText } from '../AppText';
import { BadgeMedal } from '../BadgeMedal';
import { Card } from '../Card';
import { IconSquare } from '../IconSquare';

export function BadgeTile({ badge }: { badge: Achievements['badges'][number] }): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = badge.earnedAt !== null;
  return (
    <Card accessible style={styles.tile}>
      {isUnlocked ? <BadgeMedal badge={badge} /> : <IconSquare icon="lock-closed" tone={tones.neutral} />}
      <AppText variant="label" centered style={styles.name}>
        {badgeName(badge)}
      </AppText>
      <AppText variant="hint" color={isUnlocked ? palette.green : undefined} centered>
        {t(isUnlocked ? 'progress.unlocked' : 'progress.locked')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: space.small },
  name: { marginTop: space.small },
});
