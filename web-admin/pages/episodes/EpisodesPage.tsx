import { inLanguage, languages, tones } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, RetiredPill } from '../../components/Pill';
import { RecordsPage } from '../../components/RecordsPage';
import { NameAndDetail } from '../../components/Table';
import { useApiQuery } from '../../hooks/useApi';
import { inShownLanguage } from '../../locales/formats';
import { EpisodeEditor } from './EpisodeEditor';

const getTitle = ({ title }: ManagedEpisode): string => inShownLanguage(title);
const otherTitles = (episode: ManagedEpisode): string[] =>
  languages.map((language) => inLanguage(episode.title, language)).filter((title) => title !== getTitle(episode));

export function EpisodesPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsPage<ManagedEpisode>
      area="episodes"
      query={useApiQuery(adminCalls.listAllEpisodes, {})}
      getName={getTitle}
      getSearchTerms={otherTitles}
      columns={{
        [t('episodes.episode')]: (episode) => (
          <NameAndDetail name={getTitle(episode)} detail={otherTitles(episode).join(', ')} />
        ),
        [t('episodes.minutes')]: ({ durationMin }) => durationMin,
        [t('episodes.slides')]: ({ slides }) => slides.length,
        [t('episodes.questions')]: ({ quiz }) => quiz.questions.length,
        [t('common.status')]: ({ retired }) =>
          retired ? <RetiredPill /> : <Pill tone={tones.good}>{t('episodes.inApp')}</Pill>,
      }}
      Editor={EpisodeEditor}
      removal={adminCalls.retireEpisode}
      describeRestore={() => t('episodes.restore')}
      importKind="episodes"
    />
  );
}
