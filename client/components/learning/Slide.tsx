import { type Episode, palette } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';

/** The text carries the lesson, so a picture that fails to load is left out. */
export function Slide({ slide: { text, imageUrl } }: { slide: Episode['slides'][number] }): ReactElement {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  return (
    <Card>
      {imageUrl !== '' && imageUrl !== brokenUrl && (
        <View aria-hidden style={styles.frame}>
          <Image
            source={{ uri: imageUrl }}
            resizeMode="contain"
            onError={() => setBrokenUrl(imageUrl)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <AppText variant="section" style={styles.text}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: radius.icon, backgroundColor: palette.well },
  text: { fontWeight: '400', paddingVertical: space.tiny },
});
