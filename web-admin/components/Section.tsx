import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  hint?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, actions, children }: Props): ReactElement {
  return (
    <section className="stack section">
      <div className="heading">
        <div>
          <h2>{title}</h2>
          {hint && <small>{hint}</small>}
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}
