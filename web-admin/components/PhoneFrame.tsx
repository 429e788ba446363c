import type { ReactElement, ReactNode } from 'react';

import { Brand } from './Brand';
import { LanguageSwitch } from './LanguageSwitch';
import { SignOut } from './SignOut';

export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="phone-frame">
      <header>
        <Brand />
      </header>
      <main>
        <LanguageSwitch />
        {children}
        <SignOut />
      </main>
    </div>
  );
}
