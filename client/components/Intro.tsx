import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';

/** A heading and the line that explains it, above a form. */
export function Intro({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="title" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText color={palette.hint}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.tiny, marginBottom: space.tiny },
});
