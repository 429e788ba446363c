import { categories, type Category } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '../Chips';

interface Props {
  /** Undefined for all bins. */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = [undefined, ...categories].map((category) => ({
    value: category,
    label: category ? t(`categories.${category}.name`) : t('common.all'),
  }));
  return <Chips label={t('map.filter')} options={options} value={value} onChange={onChange} />;
}
