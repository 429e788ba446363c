import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ButtonPair } from './ButtonPair';

interface Props {
  /** The active code to show next, if there is one. */
  next: DisposalCode | undefined;
  onNext: (codeId: string) => void;
  onNew: () => void;
  onDone: () => void;
}

/** Where to go from a code that has ended: to the next bag, or home. */
export function NextStepButtons({ next, onNext, onNew, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonPair
      minor={<Button look="secondary" label={t('codes.done')} onPress={onDone} />}
      major={
        next ? (
          <Button
            label={t('codes.nextIs', { category: t(`categories.${next.category}.name`) })}
            onPress={() => onNext(next.id)}
          />
        ) : (
          <Button icon="add" label={t('codes.new')} onPress={onNew} />
        )
      }
    />
  );
}
