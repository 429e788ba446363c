import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.green} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.section },
});
