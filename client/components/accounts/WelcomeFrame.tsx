import { palette } from '@recycling/contract';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pageColumn, space } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { Logo } from '../Logo';

/** The logo on green, over a sheet that holds a form. */
export function WelcomeFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isTall = useScreenHeight() === 'tall';
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <StatusBar style="light" />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Logo size={isTall ? 80 : 48} />
          <AppText variant="title" role="heading" aria-level={1} color={palette.onGreen} centered>
            {t('common.appName')}
          </AppText>
          {isTall && (
            <AppText color={palette.onGreen} centered>
              {t('signIn.tagline')}
            </AppText>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom: bottom + space.gutter }]}>
          <View style={styles.form}>{children}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: palette.green },
  content: { flexGrow: 1 },
  header: {
    ...pageColumn,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingVertical: space.section,
  },
  sheet: {
    flexGrow: 2,
    paddingTop: 32,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: palette.page,
  },
  form: { ...pageColumn, flexGrow: 1, gap: space.inset },
});
