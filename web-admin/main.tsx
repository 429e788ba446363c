import './zodWithoutEval';
import './locales/translator';
import './styles/base.css';
import './styles/layout.css';
import './styles/forms.css';
import './styles/pages.css';

import { palette, tones } from '@recycling/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { queryClient } from './api/session';
import { revokeTokens } from './api/signOut';
import { App } from './App';
import { ErrorNotice } from './components/ErrorNotice';

for (const [name, colour] of Object.entries({ ...palette, danger: tones.danger.ink, dangerTint: tones.danger.tint })) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

addEventListener('online', revokeTokens);
void revokeTokens();

const root = createRoot(document.getElementById('root') as HTMLElement, {
  // A page's script fails to load when the connection drops, or when an upgrade has replaced it.
  onUncaughtError(error) {
    console.error(error);
    root.render(<ErrorNotice message={t('errors.other')} onRetry={() => location.reload()} />);
  },
});
root.render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/admin">
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
