import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { radius, sizes, space } from '@/constants/theme';

export function tabOptions(title: string, chosenIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => <Icon name={focused ? chosenIcon : icon} color={color} size={size} />,
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const color = focused ? tones.good.ink : palette.hint;
          const options = descriptors[key]?.options;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.icon, focused && styles.chosen]}>
                {options?.tabBarIcon?.({ focused, color, size: 22 })}
              </View>
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {options?.title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.widestPage,
    alignSelf: 'center',
    paddingHorizontal: space.small,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: space.small },
  icon: { paddingHorizontal: space.inset, paddingVertical: space.tiny, borderRadius: radius.round },
  chosen: { backgroundColor: tones.good.tint },
  // Five words must fit a narrow phone, so these grow little, as in the platforms' own tab bars.
  label: { fontSize: 12, lineHeight: 16 },
});
