import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdRecycling } from 'react-icons/md';

export function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <p className="brand">
      <MdRecycling aria-hidden /> {t('common.brand')}
    </p>
  );
}
