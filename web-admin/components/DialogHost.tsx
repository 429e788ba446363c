import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';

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
  dialog: (close: () => void) => ReactNode;
}

export function DialogButton({ label, ariaLabel, className, dialog }: ButtonProps): ReactElement {
  const show = use(DialogContext);
  return (
    <button
      type="button"
      className={className}
      aria-label={ariaLabel}
      onClick={() => show(dialog(() => show(undefined)))}
    >
      {label}
    </button>
  );
}
