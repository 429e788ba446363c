import { type Category, categoryTones, type GuideEntry, palette, tones } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { cardSurface, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Tappable } from '../Tappable';

interface Choosing {
  /** Left out while no code can be made. */
  onChoose?: (category: Category) => void;
  busyCategory?: Category;
}

function GuideResult({
  entry: { item, category, note },
  onChoose,
  busyCategory,
}: Choosing & { entry: GuideEntry }): ReactElement {
  const { t } = useTranslation();
  const { ink } = category ? categoryTones[category] : tones.danger;
  const content = (footer?: ReactNode): ReactElement => (
    <>
      {category ? <IconSquare category={category} /> : <IconSquare icon="ban" tone={tones.danger} />}
      <View style={styles.words}>
        <AppText variant="label" color={ink}>
          {category ? t(`categories.${category}.name`) : t('guide.notForBins')}
        </AppText>
        <AppText variant="strong">{item}</AppText>
        {note !== '' && <AppText variant="hint">{note}</AppText>}
        {footer}
      </View>
    </>
  );
  if (!category || !onChoose) return <View style={styles.result}>{content()}</View>;
  return (
    <Tappable onPress={() => onChoose(category)} style={styles.result}>
      {content(
        <View style={styles.make}>
          {busyCategory === category ? (
            <ActivityIndicator aria-hidden color={palette.green} />
          ) : (
            <Icon name="qr-code" color={palette.green} size={16} />
          )}
          <AppText variant="label" color={palette.green} style={styles.words}>
            {t('guide.makeCode', { object: t(`categories.${category}.object`) })}
          </AppText>
        </View>,
      )}
    </Tappable>
  );
}

export function GuideResults({ entries, ...choosing }: Choosing & { entries: GuideEntry[] }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('guide.found', { count: entries.length }));
  return (
    <View aria-live="polite" style={styles.list}>
      {entries.length === 0 && (
        <EmptyState icon="search-outline" title={t('guide.nothing')} hint={t('guide.nothingHint')} />
      )}
      {entries.map((entry) => (
        <GuideResult key={`${entry.language} ${entry.item}`} entry={entry} {...choosing} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap },
  result: { ...cardSurface, flexDirection: 'row', gap: space.gap, padding: space.inset },
  words: { flex: 1 },
  make: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: space.small },
});
