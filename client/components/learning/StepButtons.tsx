import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { TapGuard } from '../TapGuard';
import { TileGrid } from '../TileGrid';

interface Props {
  /** Left out where there is no way back. */
  onPrevious?: () => void;
  /** The button for the next step. */
  children: ReactNode;
}

/** Mounted afresh for each step, so that a double tap skips none. */
export function StepButtons({ onPrevious, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TapGuard>
      <TileGrid>
        <Button look="secondary" label={t('learning.previous')} disabled={!onPrevious} onPress={() => onPrevious?.()} />
        {children}
      </TileGrid>
    </TapGuard>
  );
}
