import { categories, type Category, limits } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chips } from '@/components/Chips';
import { CategoryTile } from '@/components/codes/CategoryTile';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { TileGrid } from '@/components/TileGrid';

interface Props {
  /** The bags chosen so far. Undefined while a tile makes its code at once. */
  bags: Category[] | undefined;
  onChange: (bags: Category[] | undefined) => void;
  onChoose: (category: Category) => void;
  /** How many more codes the household may have. */
  room: number;
  busyCategory: Category | undefined;
  disabled: boolean;
}

export function BagPicker({ bags, onChange, onChoose, room, busyCategory, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const isFull = bags !== undefined && bags.length >= room;
  const remove = (category: Category): void =>
    onChange(bags?.filter((_bag, index) => disabled || index !== bags.lastIndexOf(category)));

  return (
    <Section title={t(bags ? 'trip.choose' : 'codes.choose')}>
      <Chips
        label={t('trip.howMany')}
        options={[
          { value: false, label: t('trip.oneBag') },
          { value: true, label: t('trip.severalBags') },
        ]}
        value={bags !== undefined}
        onChange={(isSeveral) => onChange(isSeveral ? (bags ?? []) : undefined)}
      />
      <TileGrid>
        {categories.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            count={bags?.filter((bag) => bag === category).length}
            isBusy={busyCategory === category}
            disabled={disabled || isFull}
            onPress={() => onChoose(category)}
            onRemove={() => remove(category)}
          />
        ))}
      </TileGrid>
      {isFull && !disabled ? (
        <Notice tone="neutral" text={t('trip.full', { ...limits })} />
      ) : (
        <AppText variant="hint" centered>
          {t('codes.chooseHint', { ...limits })}
        </AppText>
      )}
    </Section>
  );
}
