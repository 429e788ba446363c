import type { DisposalCode } from '@recycling/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/constants/theme';
import { splitIntoGroups } from '@/locales/formats';

import { AppText } from '../AppText';
import { QrSymbol } from './QrSymbol';

const maxSide = 400;

/** The QR over its digits. */
export const ScanCode = memo(function ScanCode({ code: { token, category } }: { code: DisposalCode }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  // The white border may reach into the gutters of the white page.
  const room = Math.min(width - 2 * space.small, Math.max(height * 0.48, 200), maxSide);
  const groups = splitIntoGroups(token);

  return (
    <View style={styles.code}>
      <View accessible role="img" aria-label={t('codes.qr', { object: t(`categories.${category}.object`) })}>
        <QrSymbol text={token} room={room} />
      </View>
      <AppText
        variant="section"
        centered
        // A phone's screen reader would say each group as a number in the thousands.
        aria-label={
          Platform.OS === 'web'
            ? undefined
            : t('codes.digits', { digits: groups.map((group) => [...group].join(' ')).join(', ') })
        }
        style={styles.digits}
      >
        {`${groups.slice(0, 4).join(' ')}\n${groups.slice(4).join(' ')}`}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
  digits: { paddingHorizontal: space.gutter, fontVariant: ['tabular-nums'], fontWeight: '600', letterSpacing: 1.5 },
});
