import { categories, type Category, categoryTones, palette, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, textRoom } from '@/constants/theme';
import { useScreenHeight } from '@/hooks/useScreenHeight';

import { AppText } from '../AppText';
import { CategoryGlyph } from '../CategoryGlyph';
import { Icon } from '../Icon';
import { TapGuard } from '../TapGuard';
import { Tappable } from '../Tappable';

interface Props {
  /** Empty before the household's first bag. */
  lastBags: Category[];
  busyWith: Category[] | undefined;
  hasCodeFor: (category: Category) => boolean;
  onChoose: (bags: Category[]) => void;
  onNew: () => void;
  /** Why no code was issued, shown next to the buttons. */
  notice: ReactNode;
}

/** Home's buttons for getting a code, on the balance card. */
export function CodeButtons({ lastBags, busyWith, hasCodeFor, onChoose, onNew, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const isRepeating = busyWith !== undefined && busyWith.length > 1;
  // With very large text, the four buttons fill the screen.
  const isNoticeFirst = useScreenHeight() === 'tight';
  const noticeRow = notice && <View style={styles.notice}>{notice}</View>;
  return (
    <TapGuard startsOpen style={styles.buttons}>
      {isNoticeFirst && noticeRow}
      {categories.map((category) => {
        const { ink, tint } = categoryTones[category];
        const isBusy = busyWith?.join() === category;
        return (
          <Tappable
            key={category}
            aria-label={t('home.codeFor', { object: t(`categories.${category}.object`) })}
            aria-busy={isBusy}
            onPress={() => onChoose([category])}
            style={[styles.category, { backgroundColor: tint }]}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden color={ink} style={styles.spinner} />
            ) : (
              <CategoryGlyph category={category} size={36} />
            )}
            <AppText variant="strong" color={ink} style={styles.name}>
              {t(`categories.${category}.name`)}
            </AppText>
            {hasCodeFor(category) && (
              <View style={styles.ready}>
                <Icon name="qr-code" color={ink} size={14} />
              </View>
            )}
          </Tappable>
        );
      })}
      {!isNoticeFirst && noticeRow}
      {lastBags.length > 0 && (
        <Tappable
          aria-label={[t('trip.sameAsLast'), ...lastBags.map((bag) => t(`categories.${bag}.name`))].join(', ')}
          aria-busy={isRepeating}
          onPress={() => onChoose(lastBags)}
          style={[styles.bar, styles.repeat]}
        >
          <AppText variant="strong">{t('trip.sameAsLast')}</AppText>
          <View style={styles.bags}>
            {isRepeating ? (
              <ActivityIndicator aria-hidden color={palette.green} />
            ) : (
              lastBags.map((category, index) => <CategoryGlyph key={index} category={category} size={26} />)
            )}
          </View>
        </Tappable>
      )}
      <Tappable onPress={onNew} style={[styles.bar, styles.new]}>
        <Icon name="add" color={palette.onGreen} />
        <AppText variant="strong" color={palette.onGreen}>
          {t('codes.new')}
        </AppText>
      </Tappable>
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  category: {
    flexGrow: 1,
    flexBasis: textRoom(124),
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
  },
  notice: { width: '100%' },
  ready: { position: 'absolute', top: 6, right: space.small },
  spinner: { width: 36 },
  name: { flexShrink: 1 },
  bar: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.tiny,
    paddingHorizontal: space.inset,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
  repeat: { minHeight: 56, justifyContent: 'space-between', backgroundColor: palette.card },
  new: { justifyContent: 'center', backgroundColor: tones.good.ink },
  bags: { flexDirection: 'row' },
});
