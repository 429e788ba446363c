import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  hint: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, actions, children }: Props): ReactElement {
  return (
    <div className="stack">
      <title>{`${title} · Recycling Rewards`}</title>
      <div className="heading">
        <div>
          <h1>{title}</h1>
          <p className="hint">{hint}</p>
        </div>
        <div className="actions">{actions}</div>
      </div>
      {children}
    </div>
  );
}
