import { adminCalls } from '@recycling/contract/admin';
import { lazy, type ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';

import { useSession } from './api/session';
import { QueryBoundary } from './components/QueryBoundary';
import { PhoneFrame } from './components/PhoneFrame';
import { useApiQuery } from './hooks/useApi';
import { StaffContext } from './hooks/useStaff';
import { DeskPage } from './pages/DeskPage';
import { SignInPage } from './pages/SignInPage';

// A cashier's phone never loads the operators' pages.
const OperatorPages = lazy(async () => ({ default: (await import('./OperatorPages')).OperatorPages }));

function SignedIn(): ReactElement {
  const desk = (
    <PhoneFrame>
      <DeskPage />
    </PhoneFrame>
  );
  return (
    <QueryBoundary query={useApiQuery(adminCalls.readStaff, {})}>
      {(staff) => (
        <StaffContext value={staff}>
          {staff.isOperator ? (
            <OperatorPages />
          ) : (
            <Routes>
              <Route path="desk" element={desk} />
              <Route path="*" element={<Navigate to="/desk" replace />} />
            </Routes>
          )}
        </StaffContext>
      )}
    </QueryBoundary>
  );
}

export function App(): ReactElement {
  return useSession(({ token }) => token) ? <SignedIn /> : <SignInPage />;
}
