import { palette, type Receipt, type Tone, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenHeight } from '@/hooks/useScreenHeight';
import { badgeName, formatMoment, formatWeight } from '@/locales/formats';
import { totalPoints } from '@/rules/codes';

import { AppText } from '../AppText';
import { BadgeMedal } from '../BadgeMedal';
import { Entrance } from '../Entrance';
import { Icon, type IconName } from '../Icon';
import { IconSquare } from '../IconSquare';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

interface OutcomeProps {
  title: string;
  hint: string;
  /** Left out for points, which get a green tick and a large figure. */
  icon?: IconName;
  tone?: Tone;
  /** If set, the outcome is announced and its tick is animated. The text is there from the first frame. */
  isNews: boolean;
}

const pointsTone = { ink: palette.green, tint: tones.good.tint };

/** How a bag, or a whole trip, has turned out. */
export function Outcome({ title, hint, icon, tone = pointsTone, isNews }: OutcomeProps): ReactElement {
  const height = useScreenHeight();
  useAnnouncement(isNews ? `${title}. ${hint}` : undefined);
  return (
    <View style={styles.outcome}>
      <Entrance motion={isNews && !icon ? 'spring' : undefined} style={[styles.halo, { backgroundColor: tone.tint }]}>
        <View style={[styles.disc, { backgroundColor: tone.ink }]}>
          <Icon name={icon ?? 'checkmark'} color={palette.card} size={height === 'tall' ? 56 : 28} />
        </View>
      </Entrance>
      <View role="alert" style={styles.words}>
        <AppText
          variant={icon || height === 'tight' ? 'title' : 'figure'}
          color={icon ? palette.text : palette.green}
          centered
        >
          {title}
        </AppText>
        <AppText color={palette.hint} centered>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

function Gain({ points }: { points: number }): ReactElement {
  return (
    <AppText variant="section" color={palette.green}>
      {`+${points}`}
    </AppText>
  );
}

/** The total points for one or more confirmed bags, with a breakdown below. */
export function Receipts({
  receipts,
  hint,
  isNews,
}: {
  receipts: Receipt[];
  hint: string;
  isNews: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const total = receipts.reduce((sum, receipt) => sum + totalPoints(receipt), 0);
  const bonus = receipts.reduce((sum, { streakBonus }) => sum + streakBonus, 0);
  return (
    <>
      <Outcome title={t('common.pointsGained', { count: total })} hint={hint} isNews={isNews} />
      <Entrance motion={isNews ? 'rise' : undefined}>
        <RowGroup>
          {receipts.map(({ codeId, category, binName, usedAt, weightGrams, pointsAwarded }) => (
            <Row
              key={codeId}
              title={receipts.length > 1 ? t(`categories.${category}.name`) : binName}
              hint={[receipts.length > 1 ? binName : formatMoment(usedAt), weightGrams && formatWeight(weightGrams)]
                .filter(Boolean)
                .join(' · ')}
              leading={<IconSquare category={category} size={36} />}
              trailing={<Gain points={pointsAwarded} />}
            />
          ))}
          {bonus > 0 && (
            <Row
              title={t('receipt.streakBonus')}
              leading={<IconSquare icon="flame" tone={tones.good} size={36} />}
              trailing={<Gain points={bonus} />}
            />
          )}
          {receipts
            .flatMap(({ badges }) => badges)
            .map((badge) => (
              <Row
                key={badge.id}
                title={badgeName(badge)}
                hint={t('receipt.newBadge')}
                leading={<BadgeMedal badge={badge} />}
              />
            ))}
        </RowGroup>
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.inset, marginBottom: space.small },
  halo: { alignSelf: 'center', padding: space.gap, borderRadius: radius.round },
  disc: { padding: space.gutter, borderRadius: radius.round },
  words: { gap: space.small },
});
