import { tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space, textRoom } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const icons: Record<keyof typeof tones, IconName> = {
  good: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

interface Props {
  text: string;
  tone: keyof typeof tones;
  icon?: IconName;
  onRetry?: () => void;
}

/** A message that stays in place, and that a screen reader says as it appears. */
export function Notice({ text, tone, icon = icons[tone], onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink, tint } = tones[tone];
  useAnnouncement(text);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View style={styles.message}>
        <Icon name={icon} color={ink} size={20} />
        <AppText role="alert" variant="hint" color={ink} style={styles.text}>
          {text}
        </AppText>
      </View>
      {onRetry && (
        <Tappable onPress={onRetry} style={styles.retry}>
          <AppText variant="label" color={ink} style={styles.retryLabel}>
            {t('common.retry')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gap,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: textRoom(190),
    flexDirection: 'row',
    gap: 10,
    paddingVertical: space.gap,
  },
  text: { flex: 1, fontWeight: '500' },
  retry: { justifyContent: 'center', marginLeft: 'auto' },
  retryLabel: { textDecorationLine: 'underline' },
});
