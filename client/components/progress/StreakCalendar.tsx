import { type Achievements, palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space, textRoom } from '@/constants/theme';
import { useCityWeek } from '@/hooks/useStreak';
import { formatWeekStart } from '@/locales/formats';
import { weekNumber } from '@/rules/streak';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** `weeks` come newest first, and are drawn as a calendar reads: the present week last. */
export function StreakCalendar({ weeks }: { weeks: Achievements['weeks'] }): ReactElement {
  const { t } = useTranslation();
  const thisWeek = useCityWeek();
  const cells = weeks.map(({ week, disposals }) => {
    // Offline, the newest cached week may already be over.
    const isNow = weekNumber(week) === thisWeek;
    const day = formatWeekStart(week);
    const name = isNow ? t('progress.thisWeek') : t('progress.weekOf', { day });
    const counts = disposals > 0;
    const ink = counts ? palette.onGreen : palette.hintOnWell;
    return (
      <View
        key={week}
        accessible
        role="img"
        aria-label={`${name}: ${t('progress.disposals', { count: disposals })}`}
        style={styles.cell}
      >
        <View style={[styles.week, counts && styles.counted, isNow && styles.present]}>
          {counts && <Icon name="flame" color={ink} size={16} />}
          <AppText variant="strong" color={ink}>
            {counts ? disposals : '–'}
          </AppText>
        </View>
        <AppText variant="caption" color={isNow ? palette.text : palette.hint} centered>
          {isNow ? t('progress.now') : day}
        </AppText>
      </View>
    );
  });
  return <View style={styles.calendar}>{cells.reverse()}</View>;
}

const styles = StyleSheet.create({
  calendar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.small, rowGap: space.gap },
  cell: { flexGrow: 1, flexBasis: textRoom(50), minWidth: '21%', gap: space.tiny },
  week: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tiny,
    paddingVertical: space.small,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.icon,
    backgroundColor: palette.well,
  },
  counted: { backgroundColor: palette.green },
  present: { borderColor: palette.brightGreen },
});
