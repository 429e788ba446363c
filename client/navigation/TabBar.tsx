import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { palette, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { radius, sizes, space } from '@/constants/theme';
import { useTextScale } from '@/hooks/useScreenHeight';

export function tabOptions(title: string, chosenIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => <Icon name={focused ? chosenIcon : icon} color={color} size={size} />,
  };
}

// VoiceOver has no trait for a tab, and would not say that it can be tapped.
const tabRole = Platform.OS === 'ios' ? 'button' : 'tab';

/** What five labels need, side by side, at the usual text size. */
const oneRowWidth = 300;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  // Large labels take two rows, which leaves no room for icons.
  const hasIcons = useWindowDimensions().width >= oneRowWidth * useTextScale();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[styles.tabs, !hasIcons && styles.wrapping]}>
        {state.routes.map(({ key, name }, index) => {
          const focused = index === state.index;
          const color = focused ? tones.good.ink : palette.hint;
          const options = descriptors[key]?.options;
          return (
            <Tappable
              key={key}
              role={tabRole}
              aria-selected={focused}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !hasIcons && focused && styles.chosen]}
            >
              {hasIcons && (
                <View style={[styles.icon, focused && styles.chosen]}>
                  {options?.tabBarIcon?.({ focused, color, size: 22 })}
                </View>
              )}
              <AppText variant="caption" color={color}>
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
  wrapping: { flexWrap: 'wrap', columnGap: space.small, paddingVertical: space.tiny },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: space.small },
  icon: { paddingHorizontal: space.gap, paddingVertical: space.tiny },
  chosen: { borderRadius: radius.round, backgroundColor: tones.good.tint },
});
