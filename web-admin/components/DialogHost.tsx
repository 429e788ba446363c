import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import type { IconType } from 'react-icons';

const DialogContext = createContext<(dialog: ReactNode) => void>(() => undefined);

/** Renders a dialog outside the row that opened it, since a refetch may remove that row while the user types. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<ReactNode>();
  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog}
    </DialogContext>
  );
}

interface ButtonProps {
  label: string;
  /** Tells one row's button from the next for a screen reader. */
  ariaLabel?: string;
  className?: string;
  Icon?: IconType;
  dialog: (close: () => void) => ReactNode;
}

export function DialogButton({ label, ariaLabel, className, Icon, dialog }: ButtonProps): ReactElement {
  const show = use(DialogContext);
  const open = (): void => show(dialog(() => show(undefined)));
  return (
    <button type="button" className={className} aria-label={ariaLabel} onClick={open}>
      {Icon && <Icon aria-hidden />}
      {label}
    </button>
  );
}
