import { palette } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';

import { Row } from './Row';

interface Props {
  title: string;
  hint?: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platforms' own are smaller than a thumb. */
export function SwitchRow({ isOn, onChange, ...row }: Props): ReactElement {
  const track = (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <Row {...row} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: palette.hint },
  on: { alignItems: 'flex-end', backgroundColor: palette.green },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: palette.card },
});
