import type { TakeBackPreview } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shortReference } from '../../components/Links';
import { useCityTime } from '../../hooks/useStaff';

/** The id of the choice that stands for all deleted households. */
export const deletedId = 'deleted';

interface Choice {
  id: string;
  bags: number;
}

interface Props {
  preview: TakeBackPreview;
  ticked: Choice[];
  onChange: (ticked: Choice[]) => void;
}

export function TakeBackChoices({ preview: { items, deletedBags }, ticked, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const choices = items.map(({ id, name, bags, createdAt }) => ({
    id,
    bags,
    name,
    hint: t('households.since', { reference: shortReference(id), time: cityTime(createdAt) }),
  }));
  if (deletedBags > 0) {
    const hint = t('binPage.takeBack.deletedHint');
    choices.push({ id: deletedId, bags: deletedBags, name: t('binPage.takeBack.deleted'), hint });
  }
  if (choices.length === 0) return <p>{t('binPage.takeBack.none')}</p>;

  return (
    <fieldset>
      <legend>{t('binPage.takeBack.whose')}</legend>
      <div className="choice-list">
        {choices.map(({ id, bags, name, hint }) => {
          const others = ticked.filter((choice) => choice.id !== id);
          return (
            <label key={id} className="choice">
              <input
                type="checkbox"
                checked={others.length < ticked.length}
                onChange={({ target }) => onChange(target.checked ? [...others, { id, bags }] : others)}
              />
              <span>
                <strong>{name}</strong> <small>{hint}</small>
              </span>
              {t('binPage.takeBack.bags', { bags })}
            </label>
          );
        })}
      </div>
    </fieldset>
  );
}
