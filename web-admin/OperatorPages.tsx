import { lazy, type ReactElement, Suspense } from 'react';
import {
  MdCardGiftcard,
  MdConfirmationNumber,
  MdDashboard,
  MdDelete,
  MdDownload,
  MdMenuBook,
  MdQrCodeScanner,
  MdSchool,
  MdStorefront,
} from 'react-icons/md';
import { Navigate, NavLink, Route, Routes } from 'react-router';

import { Brand } from './components/Brand';
import { SignOut } from './components/SignOut';
import { BinsPage } from './pages/BinsPage';
import { DeskPage } from './pages/DeskPage';
import { EpisodesPage } from './pages/EpisodesPage';
import { ExportsPage } from './pages/ExportsPage';
import { GuidePage } from './pages/GuidePage';
import { PartnersPage } from './pages/PartnersPage';
import { RewardsPage } from './pages/RewardsPage';
import { ScanLogPage } from './pages/ScanLogPage';

// It alone needs the chart library.
const DashboardPage = lazy(async () => ({ default: (await import('./pages/DashboardPage')).DashboardPage }));

const pages = [
  { path: '/', label: 'Dashboard', Icon: MdDashboard, Page: DashboardPage },
  { path: '/bins', label: 'Bins', Icon: MdDelete, Page: BinsPage },
  { path: '/scans', label: 'Scan log', Icon: MdQrCodeScanner, Page: ScanLogPage },
  { path: '/partners', label: 'Partners', Icon: MdStorefront, Page: PartnersPage },
  { path: '/rewards', label: 'Rewards', Icon: MdCardGiftcard, Page: RewardsPage },
  { path: '/desk', label: 'Voucher desk', Icon: MdConfirmationNumber, Page: DeskPage },
  { path: '/episodes', label: 'Episodes', Icon: MdSchool, Page: EpisodesPage },
  { path: '/guide', label: 'Sorting guide', Icon: MdMenuBook, Page: GuidePage },
  { path: '/exports', label: 'Exports', Icon: MdDownload, Page: ExportsPage },
];

export function OperatorPages(): ReactElement {
  return (
    <div className="shell">
      <header className="sidebar">
        <Brand />
        <nav aria-label="Pages">
          {pages.map(({ path, label, Icon }) => (
            <NavLink key={path} to={path} end>
              <Icon aria-hidden /> {label}
            </NavLink>
          ))}
        </nav>
        <SignOut label="Sign out" />
      </header>
      <main>
        <Suspense>
          <Routes>
            {pages.map(({ path, Page }) => (
              <Route key={path} path={path} element={<Page />} />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Suspense>
      </main>
    </div>
  );
}
