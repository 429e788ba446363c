import './zodWithoutEval';
import './locales/translator';
import './styles/base.css';
import './styles/layout.css';
import './styles/forms.css';
import './styles/pages.css';

import { palette, tones } from '@recycling/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { queryClient } from './api/session';
import { App } from './App';

for (const [name, colour] of Object.entries({ ...palette, danger: tones.danger.ink, dangerTint: tones.danger.tint })) {
  document.documentElement.style.setProperty(`--${name}`, colour);
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename="/admin">
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
