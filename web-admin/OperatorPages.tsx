import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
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
import { LanguageSwitch } from './components/LanguageSwitch';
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
  { path: '/', label: 'dashboard', Icon: MdDashboard, Page: DashboardPage },
  { path: '/bins', label: 'bins', Icon: MdDelete, Page: BinsPage },
  { path: '/scans', label: 'scans', Icon: MdQrCodeScanner, Page: ScanLogPage },
  { path: '/partners', label: 'partners', Icon: MdStorefront, Page: PartnersPage },
  { path: '/rewards', label: 'rewards', Icon: MdCardGiftcard, Page: RewardsPage },
  { path: '/desk', label: 'desk', Icon: MdConfirmationNumber, Page: DeskPage },
  { path: '/episodes', label: 'episodes', Icon: MdSchool, Page: EpisodesPage },
  { path: '/guide', label: 'guide', Icon: MdMenuBook, Page: GuidePage },
  { path: '/exports', label: 'exports', Icon: MdDownload, Page: ExportsPage },
] as const;

export function OperatorPages(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className="shell">
      <header className="sidebar">
        <Brand />
        <nav aria-label={t('common.pages')}>
          {pages.map(({ path, label, Icon }) => (
            <NavLink key={path} to={path} end>
              <Icon aria-hidden /> {t(`common.nav.${label}`)}
            </NavLink>
          ))}
        </nav>
        <div>
          <LanguageSwitch />
          <SignOut />
        </div>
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
