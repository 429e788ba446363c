import { palette, type User } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Logo } from '../Logo';

export const Greeting = memo(function Greeting({
  user,
  householdName,
}: {
  user: User;
  householdName: string;
}): ReactElement {
  const { t } = useTranslation();
  // Very large text needs the whole width, or a long name would fill the screen.
  const isTight = useScreenHeight() === 'tight';
  // Until they give a name, a user goes by the start of their address.
  const hasName = !user.email.startsWith(`${user.displayName}@`);
  return (
    <View style={styles.greeting}>
      {!isTight && (
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="hint" numberOfLines={1}>
          {hasName ? t('home.greeting', { name: user.displayName }) : t('home.plainGreeting')}
        </AppText>
        <AppText variant={isTight ? 'label' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
          {householdName}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  greeting: { flexDirection: 'row', alignItems: 'center', gap: space.gap, marginBottom: space.tiny },
  logo: { padding: space.small, borderRadius: radius.icon, backgroundColor: palette.green },
  words: { flex: 1 },
});
