import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A page with large controls, which fits a cashier's phone. */
export function NarrowPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="narrow-page stack">
      <title>{`${title} · ${t('common.brand')}`}</title>
      <h1>{title}</h1>
      {children}
    </div>
  );
}
