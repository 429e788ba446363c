import { type CrewTask, listCrewTasks, type ManagedBin } from '@recycling/contract/admin';
import { useTranslation } from 'react-i18next';

import { useCityTime } from '../../hooks/useStaff';

/** Describes what the crew must do at a bin. */
export function useCrewTasks(): (bin: ManagedBin) => string[] {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function describeTask(task: CrewTask, bin: ManagedBin): string {
    const { fullCategories, lastSeenAt, fault, batteryPercent, problemReports } = bin;
    const categories = fullCategories.map((category) => t(`common.categories.${category}`)).join(', ');
    const time = lastSeenAt ? cityTime(lastSeenAt) : '';
    return t(`crew.tasks.${task}`, {
      categories,
      time,
      fault,
      percent: Math.floor(batteryPercent ?? 0),
      problemReports,
    });
  }
  return (bin) => listCrewTasks(bin).map((task) => describeTask(task, bin));
}
