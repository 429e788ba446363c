import { palette } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: Props): ReactElement {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} color={palette.hint} size={34} />
      </View>
      <AppText variant="strong" centered>
        {title}
      </AppText>
      <AppText variant="hint" centered>
        {hint}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.tiny, paddingVertical: space.inset, paddingHorizontal: space.tiny },
  disc: { padding: space.inset, marginBottom: space.small, borderRadius: radius.round, backgroundColor: palette.well },
  action: { marginTop: space.gap, maxWidth: '100%' },
});
