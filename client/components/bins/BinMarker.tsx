import { type Bin, type Category, categoryTones, palette, tones } from '@recycling/contract';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radius, sizes } from '@/constants/theme';
import { blockedAt, isOnePlace, takenBy } from '@/rules/binMap';

import { CategoryGlyph } from '../CategoryGlyph';
import { Icon } from '../Icon';

const cell = 19;
const edge = 2;
export const markerSize = sizes.target + 8;

const nameOf = (category: Category): string => t(`categories.${category}.name`);

/** A category of a working bin, with a note if its compartment is full. */
export const describeCategory = (bin: Bin, category: Category): string =>
  bin.status === 'online' && bin.fullCategories.includes(category)
    ? t('map.fullCategory', { category: nameOf(category) })
    : nameOf(category);

/** What a screen reader calls a marker. */
export function describeMarker(bins: Bin[]): string {
  const [bin] = bins;
  if (bin && bins.length === 1) {
    const taken = bin.categories.map((category) => describeCategory(bin, category));
    return [bin.name, ...taken, t(`map.status.${bin.status}`)].join(', ');
  }
  if (!isOnePlace(bins)) return t('map.cluster', { count: bins.length });
  const blocked = blockedAt(bins).map((category) => `${nameOf(category)}: ${t('map.trouble')}`);
  return [t('map.binsHere', { count: bins.length }), ...blocked].join(', ');
}

interface CellProps {
  category: Category;
  isAlone?: boolean;
  isBlocked?: boolean;
}

export function CategoryCell({ category, isAlone, isBlocked }: CellProps): ReactElement {
  return (
    <View style={[styles.cell, { backgroundColor: categoryTones[category].ink }, isBlocked && styles.blocked]}>
      <CategoryGlyph category={category} size={isAlone ? 28 : cell - 2} />
    </View>
  );
}

export function TroubleSign(): ReactElement {
  return (
    <View style={[styles.sign, { backgroundColor: tones.danger.ink }]}>
      <Icon name="close" color={palette.card} size={14} />
    </View>
  );
}

const Count = ({ count, size }: { count: number; size: number }): ReactElement => (
  <Text allowFontScaling={false} style={[styles.count, { fontSize: size }]}>
    {count}
  </Text>
);

/** One place shows a picture of each category that it takes. Bins that are spread out show only their number. */
export function BinMarker({ bins }: { bins: Bin[] }): ReactElement {
  if (!isOnePlace(bins)) {
    return (
      <View collapsable={false} style={styles.room}>
        <View style={styles.cluster}>
          <Count count={bins.length} size={14} />
        </View>
      </View>
    );
  }
  const taken = takenBy(bins);
  const blocked = blockedAt(bins);
  return (
    <View collapsable={false} style={styles.room}>
      <View style={styles.tile}>
        {taken.map((category) => (
          <CategoryCell
            key={category}
            category={category}
            isAlone={taken.length === 1}
            isBlocked={blocked.includes(category)}
          />
        ))}
      </View>
      {bins.length > 1 && (
        <View style={[styles.sign, styles.topCorner]}>
          <Count count={bins.length} size={11} />
        </View>
      )}
      {blocked.length > 0 && (
        <View style={styles.bottomCorner}>
          <TroubleSign />
        </View>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const outlined = { borderWidth: edge, borderColor: palette.card, boxShadow: `0 1px 4px ${palette.text}55` };

const styles = StyleSheet.create({
  // A phone draws the marker from this view. It must not be collapsable, or the marker is cropped.
  room: { ...centred, width: markerSize, height: markerSize },
  tile: {
    ...outlined,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    // One more than it needs, or a phone's rounding could wrap the cells too soon.
    width: 2 * (cell + edge) + 1,
    height: 2 * (cell + edge) + 1,
    borderRadius: radius.icon,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  cell: { ...centred, flexGrow: 1, minWidth: cell, minHeight: cell },
  blocked: { opacity: 0.4 },
  cluster: { ...centred, ...outlined, width: 44, height: 44, borderRadius: 22, backgroundColor: palette.green },
  count: { color: palette.card, fontWeight: '800' },
  sign: {
    ...centred,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: palette.card,
    borderRadius: radius.round,
  },
  topCorner: { position: 'absolute', top: 0, right: 0, backgroundColor: palette.text },
  bottomCorner: { position: 'absolute', bottom: 0, right: 0 },
});
