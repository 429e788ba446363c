import { type CrewTask, listCrewTasks, type ManagedBin } from '@recycling/contract/admin';
import { useTranslation } from 'react-i18next';

import { useCityTime } from '../../hooks/useStaff';

/** Words for what the crew must do at a bin. */
export function useCrewTasks(): (bin: ManagedBin) => string[] {
  const { t } = useTranslation();
  const cityTime = useCityTime();

  function describeTask(task: CrewTask, { fullCategories, lastSeenAt }: ManagedBin): string {
    const categories = fullCategories.map((category) => t(`common.categories.${category}`)).join(', ');
    return t(`crew.tasks.${task}`, { categories, time: lastSeenAt ? cityTime(lastSeenAt) : '' });
  }
  return (bin) => listCrewTasks(bin).map((task) => describeTask(task, bin));
}
