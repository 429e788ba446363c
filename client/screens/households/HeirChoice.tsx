import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/Chips';
import { Notice } from '@/components/Notice';

interface Props {
  options: { value: string; label: string }[];
  /** Nothing is chosen until the owner chooses. */
  chosen: string | undefined;
  onChoose: (value: string) => void;
}

/** Who gets the household. It says so when the one who was chosen has left. */
export function HeirChoice({ options, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLeft = chosen !== undefined && !options.some(({ value }) => value === chosen);
  return (
    <>
      <Chips label={t('household.newOwner')} options={options} value={chosen ?? ''} onChange={onChoose} />
      {hasLeft && <Notice tone="warning" text={t('household.heirLeft')} />}
    </>
  );
}
