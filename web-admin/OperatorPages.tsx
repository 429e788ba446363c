import { lazy, type ReactElement, Suspense, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MdAssessment,
  MdCardGiftcard,
  MdConfirmationNumber,
  MdDashboard,
  MdDelete,
  MdHome,
  MdMenuBook,
  MdPendingActions,
  MdQrCodeScanner,
  MdSchool,
  MdStorefront,
} from 'react-icons/md';
import { Navigate, NavLink, Route, Routes, useLocation, useNavigationType } from 'react-router';

import { Brand } from './components/Brand';
import { DialogHost } from './components/DialogHost';
import { LanguageSwitch } from './components/LanguageSwitch';
import { SignOut } from './components/SignOut';
import { BinsPage } from './pages/bins/BinsPage';
import { CrewSheetPage } from './pages/bins/CrewSheetPage';
import { DeskPage } from './pages/DeskPage';
import { EpisodesPage } from './pages/episodes/EpisodesPage';
import { GuidePage } from './pages/GuidePage';
import { HouseholdPage } from './pages/households/HouseholdPage';
import { HouseholdsPage } from './pages/households/HouseholdsPage';
import { PartnersPage } from './pages/PartnersPage';
import { ReportPage } from './pages/report/ReportPage';
import { RewardsPage } from './pages/RewardsPage';
import { ScanLogPage } from './pages/scans/ScanLogPage';
import { UncountedBagsPage } from './pages/bags/UncountedBagsPage';

// These alone need the chart library.
const BinPage = lazy(async () => ({ default: (await import('./pages/bins/BinPage')).BinPage }));
const DashboardPage = lazy(async () => ({ default: (await import('./pages/dashboard/DashboardPage')).DashboardPage }));

const pages = [
  { path: '/', label: 'dashboard', Icon: MdDashboard, Page: DashboardPage },
  { path: '/households', label: 'households', Icon: MdHome, Page: HouseholdsPage },
  { path: '/uncounted-bags', label: 'bags', Icon: MdPendingActions, Page: UncountedBagsPage },
  { path: '/bins', label: 'bins', Icon: MdDelete, Page: BinsPage },
  { path: '/scans', label: 'scans', Icon: MdQrCodeScanner, Page: ScanLogPage },
  { path: '/partners', label: 'partners', Icon: MdStorefront, Page: PartnersPage },
  { path: '/rewards', label: 'rewards', Icon: MdCardGiftcard, Page: RewardsPage },
  { path: '/desk', label: 'desk', Icon: MdConfirmationNumber, Page: DeskPage },
  { path: '/episodes', label: 'episodes', Icon: MdSchool, Page: EpisodesPage },
  { path: '/guide', label: 'guide', Icon: MdMenuBook, Page: GuidePage },
  { path: '/report', label: 'report', Icon: MdAssessment, Page: ReportPage },
] as const;

/** On Back and Forward, the browser restores the old position. */
function useScrollToTop(): void {
  const { pathname } = useLocation();
  const isNewPage = useNavigationType() === 'PUSH';
  useEffect(() => void (isNewPage && scrollTo(0, 0)), [pathname, isNewPage]);
}

export function OperatorPages(): ReactElement {
  const { t } = useTranslation();
  useScrollToTop();
  return (
    <div className="shell">
      <header className="sidebar">
        <Brand />
        <nav aria-label={t('common.pages')}>
          {pages.map(({ path, label, Icon }) => (
            <NavLink key={path} to={path} end={path === '/'}>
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
        <DialogHost>
          <Suspense>
            <Routes>
              {pages.map(({ path, Page }) => (
                <Route key={path} path={path} element={<Page />} />
              ))}
              <Route path="/households/:id" element={<HouseholdPage />} />
              <Route path="/bins/one" element={<BinPage />} />
              <Route path="/bins/crew-sheet" element={<CrewSheetPage />} />
              <Route path="*" element={<Navigate to="/" replace />} />
            </Routes>
          </Suspense>
        </DialogHost>
      </main>
    </div>
  );
}
