import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MdAdd } from 'react-icons/md';

import { FieldErrorText } from '../../components/form/FormField';
import { useFieldError } from '../../components/form/useFieldError';

interface Props {
  name: string;
  part: 'slide' | 'question' | 'answer';
  blank: object;
  most: number;
  onRemove?: (index: number) => void;
  /** The part at `upper` has changed places with the next. */
  onSwap?: (upper: number) => void;
  children: (name: string, index: number) => ReactNode;
}

/** Slides, questions or answers, which can be added, moved and removed. */
export function FieldArray({ name, part, blank, most, onRemove, onSwap, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, swap } = useFieldArray({ name });
  const partName = (index: number): string => t(`episodes.parts.${part}.name`, { number: index + 1 });

  function moveUp(index: number): void {
    swap(index - 1, index);
    onSwap?.(index - 1);
  }
  function drop(index: number): void {
    remove(index);
    onRemove?.(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <fieldset key={id} className="part stack">
          <legend>{partName(index)}</legend>
          <div className="row-actions">
            {index > 0 && (
              <button
                type="button"
                aria-label={t('records.actionOn', { action: t('episodes.moveUp'), name: partName(index) })}
                onClick={() => moveUp(index)}
              >
                {t('episodes.moveUp')}
              </button>
            )}
            <button
              type="button"
              aria-label={t('records.actionOn', { action: t('episodes.remove'), name: partName(index) })}
              onClick={() => drop(index)}
            >
              {t('episodes.remove')}
            </button>
          </div>
          {children(`${name}.${index}`, index)}
        </fieldset>
      ))}
      <FieldErrorText message={useFieldError(name)} />
      <button type="button" className="more" disabled={fields.length >= most} onClick={() => append(blank)}>
        <MdAdd aria-hidden /> {t(`episodes.parts.${part}.add`)}
      </button>
    </>
  );
}
