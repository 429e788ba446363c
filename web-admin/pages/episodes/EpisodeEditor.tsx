import { episodeLimits, type Language, type Translated } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ask } from '../../api/http';
import { NumberField, TextField } from '../../components/form/fields';
import { Fault, useFault } from '../../components/form/Labelled';
import { RecordForm } from '../../components/form/RecordForm';
import type { EditorProps } from '../../components/RecordsPage';
import { PartList } from './PartList';
import { PictureField } from './PictureField';

/** A text for everybody becomes the English one, which the app shows where the local one is empty. */
const asPair = (text: Translated): Record<Language, string> =>
  typeof text === 'string' ? { en: text, sr: '' } : { en: text.en ?? '', sr: text.sr ?? '' };

function inPairs({ title, slides, quiz, ...rest }: ManagedEpisode): ManagedEpisode {
  const questions = quiz.questions.map(({ prompt, options, correctIndex }) => {
    return { prompt: asPair(prompt), options: options.map(asPair), correctIndex };
  });
  const pairedSlides = slides.map(({ text, imageUrl }) => ({ text: asPair(text), imageUrl: asPair(imageUrl) }));
  return { ...rest, title: asPair(title), slides: pairedSlides, quiz: { questions } };
}

const blankSlide = { text: asPair(''), imageUrl: asPair('') };
const blankQuestion = { prompt: asPair(''), options: [asPair(''), asPair('')], correctIndex: 0 };

function TextPair({ name, label, rows }: { name: string; label: string; rows?: number }): ReactElement {
  return (
    <div>
      <div className="pair">
        <TextField name={`${name}.en`} label={`${label} in English`} rows={rows} />
        <TextField name={`${name}.sr`} label={`${label} in the local language`} rows={rows} />
      </div>
      <Fault message={useFault(name)} />
    </div>
  );
}

function Question({ name }: { name: string }): ReactElement {
  const { field: right } = useController({ name: `${name}.correctIndex` });
  // The mark follows its answer. If that is removed, the form asks for a new one.
  const followRemoval = (index: number): void =>
    right.onChange(index === right.value ? -1 : right.value - Number(index < right.value));
  const followSwap = (upper: number): void =>
    right.onChange({ [upper]: upper + 1, [upper + 1]: upper }[right.value as number] ?? right.value);

  return (
    <>
      <TextPair name={`${name}.prompt`} label="Question" />
      <PartList
        name={`${name}.options`}
        noun="answer"
        blank={asPair('')}
        most={episodeLimits.options}
        onRemove={followRemoval}
        onSwap={followSwap}
      >
        {(option, index) => (
          <>
            <TextPair name={option} label="Answer" />
            <label className="choice">
              <input type="radio" name={name} checked={right.value === index} onChange={() => right.onChange(index)} />
              This one is right
            </label>
          </>
        )}
      </PartList>
      <Fault message={useFault(right.name) && 'Mark the right answer.'} />
    </>
  );
}

export function EpisodeEditor({ record, onClose }: EditorProps<ManagedEpisode>): ReactElement {
  return (
    <RecordForm
      noun="episode"
      record={record && inPairs(record)}
      blank={{ title: asPair(''), durationMin: 2, slides: [blankSlide], quiz: { questions: [blankQuestion] } }}
      add={adminCalls.addEpisode}
      change={(params, body) => ask(adminCalls.changeEpisode, { params, body })}
      isWide
      onClose={onClose}
    >
      <p className="hint">Where one language is left empty, the app shows the other.</p>
      <TextPair name="title" label="Title" />
      <NumberField name="durationMin" label="Minutes" />
      <h3>Slides</h3>
      <PartList name="slides" noun="slide" blank={blankSlide} most={episodeLimits.slides}>
        {(slide) => (
          <>
            <TextPair name={`${slide}.text`} label="Text" rows={3} />
            <div className="pair">
              <PictureField name={`${slide}.imageUrl.en`} label="Picture" />
              <PictureField name={`${slide}.imageUrl.sr`} label="Local picture, if it differs" />
            </div>
          </>
        )}
      </PartList>
      <h3>Quiz</h3>
      <PartList name="quiz.questions" noun="question" blank={blankQuestion} most={episodeLimits.questions}>
        {(question) => <Question name={question} />}
      </PartList>
    </RecordForm>
  );
}
