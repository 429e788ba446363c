import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  title: string;
  hint: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="stack">
      <title>{`${title} · ${t('common.brand')}`}</title>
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
