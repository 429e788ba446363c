import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Logo } from '../Logo';

export function Greeting({ userName, householdName }: { userName: string; householdName: string }): ReactElement {
  const { t } = useTranslation();
  // Very large text needs the whole width, or a long name would fill the screen.
  const isTight = useScreenHeight() === 'tight';
  return (
    <View style={styles.greeting}>
      {!isTight && (
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="hint" numberOfLines={1}>
          {t('home.greeting', { name: userName })}
        </AppText>
        <AppText variant={isTight ? 'label' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
          {householdName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: space.gap, marginBottom: space.tiny },
  logo: { padding: space.small, borderRadius: radius.icon, backgroundColor: palette.green },
  words: { flex: 1 },
});
