import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { TileGrid } from '../TileGrid';

interface Props {
  /** Left out where there is no way back. */
  onPrevious?: () => void;
  /** The button that leads on. */
  children: ReactNode;
}

export function StepButtons({ onPrevious, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TileGrid>
      <Button look="secondary" label={t('learning.previous')} disabled={!onPrevious} onPress={() => onPrevious?.()} />
      {children}
    </TileGrid>
  );
}
