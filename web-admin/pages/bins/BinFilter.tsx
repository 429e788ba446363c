import type { ManagedBin } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '../../components/form/FormField';

interface Props {
  bins: ManagedBin[];
  binId: string | null;
  onChange: (binId: string | null) => void;
}

export function BinFilter({ bins, binId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Select label={t('bins.bin')} value={binId ?? ''} onChange={({ target }) => onChange(target.value || null)}>
      <option value="">{t('helpdesk.anyBin')}</option>
      {bins.map(({ id, name }) => (
        <option key={id} value={id}>{`${name} (${id})`}</option>
      ))}
    </Select>
  );
}
