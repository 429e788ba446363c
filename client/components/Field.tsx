import { palette, tones } from '@recycling/contract';
import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { cardSurface, radius, sizes, space, type } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon: IconName;
  error?: string;
  /** Offers a button that empties it, as a search does. */
  isClearable?: boolean;
}

export function Field({ label, icon, error, isClearable, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  const errorId = useId();
  useAnnouncement(error);
  const accent = error ? tones.danger.ink : hasFocus ? palette.green : undefined;

  return (
    <View style={styles.field}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.frame, accent !== undefined && { borderColor: accent, boxShadow: `0 0 0 1px ${accent}` }]}>
        <Icon name={icon} color={accent ?? palette.hint} size={20} />
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={error && errorId}
          placeholderTextColor={palette.hint}
          autoCorrect={false}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={styles.input}
          {...input}
        />
        {isClearable && Boolean(input.value) && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            color={palette.hint}
            onPress={() => input.onChangeText?.('')}
          />
        )}
      </View>
      {error !== undefined && (
        <AppText id={errorId} role="alert" variant="label" color={tones.danger.ink}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  frame: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.inset,
    paddingRight: space.tiny,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: space.gap,
    fontSize: type.body.fontSize,
    color: palette.text,
  },
});
