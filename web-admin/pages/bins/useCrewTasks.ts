import { listCrewTasks, type ManagedBin } from '@recycling/contract/admin';
import { useTranslation } from 'react-i18next';

import { useCityTime } from '../../hooks/useStaff';

/** Describes what the crew must do at a bin. The text is empty if it needs no visit. */
export function useCrewTasks(): (bin: ManagedBin) => string {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  return (bin) => {
    const categories = bin.fullCategories.map((category) => t(`common.categories.${category}`)).join(', ');
    const time = bin.lastSeenAt && cityTime(bin.lastSeenAt);
    const percent = Math.floor(bin.batteryPercent ?? 0);
    const tasks = listCrewTasks(bin).map((task) => t(`crew.tasks.${task}`, { ...bin, categories, time, percent }));
    return tasks.join(' · ');
  };
}
