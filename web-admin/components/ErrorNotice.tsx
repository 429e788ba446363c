import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MdErrorOutline } from 'react-icons/md';

export function ErrorNotice({ message, onRetry }: { message?: string; onRetry?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  if (!message) return null;
  return (
    <div className="error-notice" role="alert">
      <MdErrorOutline aria-hidden />
      <p>{message}</p>
      {onRetry && (
        <button type="button" onClick={onRetry}>
          {t('common.tryAgain')}
        </button>
      )}
    </div>
  );
}
