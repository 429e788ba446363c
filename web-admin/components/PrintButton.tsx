import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdPrint } from 'react-icons/md';

export function PrintButton({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <button type="button" className="primary" disabled={disabled} onClick={() => print()}>
      <MdPrint aria-hidden /> {t('helpdesk.print')}
    </button>
  );
}
