import { tones } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGuideSearch } from '@/hooks/useGuideSearch';
import type { GuideMatch } from '@/rules/guide/guideSearch';

import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { QueryBoundary } from '../QueryBoundary';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { type Choosing, GuideAnswer, GuideSign } from './GuideAnswer';

const toKey = ({ entry }: GuideMatch): string => `${entry.language} ${entry.item}`;

/** The name that matched, unless only the entry's own title tells it from another match. */
function chooseHeading({ entry, alias }: GuideMatch, matches: GuideMatch[]): string {
  const isShared = matches.filter((match) => match.alias === alias).length > 1;
  return alias && !isShared ? alias.charAt(0).toUpperCase() + alias.slice(1) : entry.item;
}

function Matches({ matches, ...choosing }: Choosing & { matches: GuideMatch[] }): ReactElement {
  const { t } = useTranslation();
  const [accepted, setAccepted] = useState<string>();
  const isAnswer = (match: GuideMatch): boolean => (accepted ? toKey(match) === accepted : match.standing === 'answer');
  const answers = matches.filter(isAnswer);
  const others = matches.filter((match) => !isAnswer(match));
  const isGuessing = answers.length === 0 && others.length > 0;
  useAnnouncement(isGuessing ? t('guide.guesses') : t('guide.found', { count: answers.length }));

  const differ = new Set(answers.map(({ entry }) => entry.category)).size > 1;
  const cards = answers.map((match) => (
    <GuideAnswer
      key={toKey(match)}
      entry={match.entry}
      heading={differ ? match.entry.item : chooseHeading(match, matches)}
      {...choosing}
    />
  ));
  return (
    <>
      {matches.every(({ standing }) => standing === 'guess') && (
        <AppText variant="label" color={tones.warning.ink}>
          {t('guide.hazardSign')}
        </AppText>
      )}
      {matches.length === 0 && (
        <EmptyState icon="search-outline" title={t('guide.nothing')} hint={t('guide.nothingHint')} />
      )}
      {differ ? <Section title={t('guide.choice')}>{cards}</Section> : cards}
      {others.length > 0 && (
        <Section title={t(isGuessing ? 'guide.guesses' : 'guide.related')}>
          <RowGroup>
            {others.map((match) => {
              const { category } = match.entry;
              return (
                <Row
                  key={toKey(match)}
                  leading={<GuideSign category={category} />}
                  title={chooseHeading(match, matches)}
                  hint={category ? t(`categories.${category}.name`) : t('guide.notForBins')}
                  onPress={() => setAccepted(toKey(match))}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

/** The guide's results for a query. A guess offers no code until the user taps it to confirm it. */
export function GuideResults({ query, ...choosing }: Choosing & { query: string }): ReactElement {
  return (
    <View aria-live="polite" style={styles.list}>
      <QueryBoundary read={useGuideSearch(query)}>
        {(matches) => <Matches key={query} matches={matches} {...choosing} />}
      </QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.gap } });
