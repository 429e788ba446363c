import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { MdAdd } from 'react-icons/md';

import { Fault, useFault } from '../../components/form/Labelled';

interface Props {
  name: string;
  noun: string;
  blank: object;
  most: number;
  onRemove?: (index: number) => void;
  /** The part at `upper` has changed places with the next. */
  onSwap?: (upper: number) => void;
  children: (name: string, index: number) => ReactNode;
}

/** Slides, questions or answers, which can be added, moved and removed. */
export function PartList({ name, noun, blank, most, onRemove, onSwap, children }: Props): ReactElement {
  const { fields, append, remove, swap } = useFieldArray({ name });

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
          <legend>{`${noun} ${index + 1}`}</legend>
          <div className="row-actions">
            {index > 0 && (
              <button type="button" aria-label={`Move up ${noun} ${index + 1}`} onClick={() => moveUp(index)}>
                Move up
              </button>
            )}
            <button type="button" aria-label={`Remove ${noun} ${index + 1}`} onClick={() => drop(index)}>
              Remove
            </button>
          </div>
          {children(`${name}.${index}`, index)}
        </fieldset>
      ))}
      <Fault message={useFault(name)} />
      <button type="button" className="more" disabled={fields.length >= most} onClick={() => append(blank)}>
        <MdAdd aria-hidden /> Add {noun}
      </button>
    </>
  );
}
