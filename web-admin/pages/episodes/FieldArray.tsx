import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MdAdd } from 'react-icons/md';

import { FieldErrorText } from '../../components/form/FormField';
import { useFieldError } from '../../components/form/fields';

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
  function renderButton(action: string, index: number, run: (index: number) => void): ReactElement {
    const label = t('records.actionOn', { action, name: partName(index) });
    return (
      <button type="button" aria-label={label} onClick={() => run(index)}>
        {action}
      </button>
    );
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <fieldset key={id} className="part stack">
          <legend>{partName(index)}</legend>
          <div className="row-actions">
            {index > 0 && renderButton(t('episodes.moveUp'), index, moveUp)}
            {renderButton(t('episodes.remove'), index, drop)}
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
