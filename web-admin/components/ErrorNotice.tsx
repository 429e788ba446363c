import type { ReactElement } from 'react';
import { MdErrorOutline } from 'react-icons/md';

export function ErrorNotice({ message, onRetry }: { message?: string; onRetry?: () => void }): ReactElement | null {
  if (!message) return null;
  return (
    <div className="trouble" role="alert">
      <MdErrorOutline aria-hidden />
      <p>{message}</p>
      {onRetry && (
        <button type="button" onClick={onRetry}>
          Try again
        </button>
      )}
    </div>
  );
}
