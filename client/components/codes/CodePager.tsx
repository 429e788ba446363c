import { categoryTones, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Code } from '@/rules/codes';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

function BagSign({ code }: { code: Code }): ReactElement {
  if (code.receipt) return <Icon name="checkmark-circle" color={palette.green} size={20} />;
  if (code.isWaiting) return <Icon name="time" color={palette.hint} size={20} />;
  if (code.status !== 'active') return <Icon name="close-circle" color={palette.hint} size={20} />;
  if (code.printed) return <Icon name="print-outline" color={palette.hint} size={20} />;
  return <CategoryGlyph category={code.category} size={20} />;
}

interface Props {
  codes: Code[];
  shown: Code;
  /** Left out when no other code is ready. */
  onStep: ((step: 1 | -1) => void) | undefined;
}

/** Shows which bag's code is on screen and which bags are in, with buttons as an alternative to swiping. */
export function CodePager({ codes, shown, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const position = t('trip.position', { position: codes.indexOf(shown) + 1, total: codes.length });
  const { ink, tint } = categoryTones[shown.category];
  // The next code may have come up by itself.
  useAnnouncement(`${position}. ${t(`categories.${shown.category}.name`)}`);
  return (
    <View style={styles.pager}>
      {onStep && <IconButton icon="chevron-back" label={t('codes.previous')} onPress={() => onStep(-1)} />}
      <View style={styles.middle}>
        <AppText variant="label" aria-live="polite" centered>
          {position}
        </AppText>
        <View style={styles.bags}>
          {codes.map((code) => (
            <View key={code.id} style={[styles.bag, code === shown && { borderColor: ink, backgroundColor: tint }]}>
              <BagSign code={code} />
            </View>
          ))}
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
