import { loadIconFont } from '@/components/Icon';
import { startCrashReports } from '@/device/crashReports';
import { registerServiceWorker } from '@/device/page';
import { watchReducedMotion } from '@/hooks/useReducedMotion';
import { startTranslations } from '@/locales/translator';
import { startCacheCleanup } from '@/services/cacheCleanup';
import { persistQueries } from '@/services/queryClient';

let hasStarted = false;

/** Starts what must run from before the first frame until the process ends. Android may mount `App` again in that time. */
export function startServices(): void {
  if (hasStarted) return;
  hasStarted = true;
  startCrashReports();
  startTranslations();
  // Or each icon would ask for the font, and be drawn twice.
  loadIconFont().catch(console.warn);
  persistQueries();
  startCacheCleanup();
  watchReducedMotion();
  registerServiceWorker().catch(console.warn);
}
