import { inLanguage, tones } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';

import { ask } from '../api/http';
import { Pill, RetiredPill } from '../components/Pill';
import { RecordsPage } from '../components/RecordsPage';
import { Named } from '../components/Table';
import { useRead } from '../hooks/useCalls';
import { EpisodeEditor } from './episodes/EpisodeEditor';

export function EpisodesPage(): ReactElement {
  return (
    <RecordsPage<ManagedEpisode>
      title="Episodes"
      hint="Short lessons in the app, each with its pictures and its quiz."
      noun="episode"
      read={useRead(adminCalls.listAllEpisodes, {})}
      nameOf={({ title }) => inLanguage(title, 'en')}
      detailsOf={({ title }) => [inLanguage(title, 'sr')]}
      columns={{
        Episode: ({ title }) => <Named name={inLanguage(title, 'en')} detail={inLanguage(title, 'sr')} />,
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
