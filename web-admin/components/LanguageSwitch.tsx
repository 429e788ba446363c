import { localeInfo, locales } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../api/session';

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const shown = useSession(({ language }) => language);
  return (
    <div className="languages" role="group" aria-label={t('common.language')}>
      {locales
        .filter((language) => language !== shown)
        .map((language) => (
          <button
            key={language}
            type="button"
            className="quiet"
            lang={localeInfo[language].tag}
            onClick={() => useSession.setState({ language })}
          >
            {localeInfo[language].shortName}
          </button>
        ))}
    </div>
  );
}
