import { categoryTones, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CodeOrder } from '@/hooks/useCodeOrder';
import type { CodePhase } from '@/rules/codePhase';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';

const marks: Record<CodePhase, IconName | undefined> = {
  active: undefined,
  checked: undefined,
  used: 'checkmark-circle',
  counted: 'checkmark-circle',
  waiting: 'time',
  unknown: 'help-circle',
  expired: 'close-circle',
  cancelled: 'close-circle',
};

interface Props {
  order: CodeOrder;
  /** Left out on the last bag of a trip. */
  onStep: ((step: 1 | -1) => void) | undefined;
}

/** Says which bag shows and which are in, and does by button what a swipe does. */
export function CodePager({ order: { isTrip, codes, phases, index }, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const position = t(isTrip ? 'trip.position' : 'codes.position', { position: index + 1, total: codes.length });
  // The next code may have come up by itself.
  const shown = codes[index];
  useAnnouncement(shown && `${position}. ${t(`categories.${shown.category}.name`)}`);
  return (
    <View style={styles.pager}>
      {onStep && <IconButton icon="chevron-back" label={t('codes.previous')} onPress={() => onStep(-1)} />}
      <View style={styles.middle}>
        <AppText variant="label" aria-live="polite" centered>
          {position}
        </AppText>
        <View style={styles.bags}>
          {codes.map(({ id, category }, at) => {
            const mark = marks[phases[at] ?? 'active'];
            const { ink, tint } = categoryTones[category];
            return (
              <View key={id} style={[styles.bag, at === index && { borderColor: ink, backgroundColor: tint }]}>
                {mark ? (
                  <Icon name={mark} color={mark === marks.used ? palette.green : palette.hint} size={20} />
                ) : (
                  <CategoryGlyph category={category} size={20} />
                )}
              </View>
            );
          })}
        </View>
      </View>
      {onStep && <IconButton icon="chevron-forward" label={t('codes.next')} onPress={() => onStep(1)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: space.tiny,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.gap,
  },
  bags: { flexDirection: 'row' },
  bag: { padding: 2, borderWidth: 1.5, borderColor: 'transparent', borderRadius: space.small },
});
