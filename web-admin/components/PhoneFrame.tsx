import type { ReactElement, ReactNode } from 'react';

import { useDeskWords } from '../locales/deskWords';
import { Brand } from './Brand';
import { SignOut } from './SignOut';

export function PhoneFrame({ children }: { children: ReactNode }): ReactElement {
  const { words } = useDeskWords();
  return (
    <div className="phone-frame">
      <header>
        <Brand />
      </header>
      <main>
        {children}
        <SignOut label={words.signOut} />
      </main>
    </div>
  );
}
