import { inLanguage, languages, tones } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';

import { ask } from '../api/http';
import { Pill, RetiredPill } from '../components/Pill';
import { RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { EpisodeEditor } from './episodes/EpisodeEditor';

const [firstLanguage, ...otherLanguages] = languages;
const otherTitles = ({ title }: ManagedEpisode): string[] =>
  otherLanguages.map((language) => inLanguage(title, language));

export function EpisodesPage(): ReactElement {
  return (
    <RecordsPage<ManagedEpisode>
      title="Episodes"
      hint="Short lessons in the app, each with its pictures and its quiz."
      noun="episode"
      read={useRead(adminCalls.listAllEpisodes, {})}
      nameOf={({ title }) => inLanguage(title, firstLanguage)}
      detailsOf={otherTitles}
      columns={{
        Episode: (episode) => (
          <NameAndDetail name={inLanguage(episode.title, firstLanguage)} detail={otherTitles(episode).join(', ')} />
        ),
        Minutes: ({ durationMin }) => durationMin,
        Slides: ({ slides }) => slides.length,
        Questions: ({ quiz }) => quiz.questions.length,
        Status: ({ retired }) => (retired ? <RetiredPill /> : <Pill tone={tones.good}>In the app</Pill>),
      }}
      Editor={EpisodeEditor}
      removal={{
        verb: 'Retire',
        effect: 'It leaves the app. The points that its quiz has paid stay.',
        run: (row) => ask(adminCalls.retireEpisode, { params: row, body: { retired: !row.retired } }),
      }}
      importKind="episodes"
    />
  );
}
