import { byLanguage, episodeLimits, type Language, languages, type Translated } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ask } from '../../api/http';
import { NumberField, TextField } from '../../components/form/fields';
import { Fault, useFault } from '../../components/form/Labelled';
import { RecordForm } from '../../components/form/RecordForm';
import type { EditorProps } from '../../components/RecordsPage';
import { languageLabels } from '../../locales/names';
import { PartList } from './PartList';
import { PictureField } from './PictureField';

/** A text for everybody becomes the first language's, which the app shows where another is empty. */
const perLanguage = (text: Translated): Record<Language, string> =>
  byLanguage((language) => (typeof text === 'string' ? { [languages[0]]: text } : text)[language] ?? '');

function withEachLanguage({ title, slides, quiz, ...rest }: ManagedEpisode): ManagedEpisode {
  const questions = quiz.questions.map(({ prompt, options, correctIndex }) => {
    return { prompt: perLanguage(prompt), options: options.map(perLanguage), correctIndex };
  });
  const editableSlides = slides.map(({ text, imageUrl }) => ({
    text: perLanguage(text),
    imageUrl: perLanguage(imageUrl),
  }));
  return { ...rest, title: perLanguage(title), slides: editableSlides, quiz: { questions } };
}

const blankSlide = { text: perLanguage(''), imageUrl: perLanguage('') };
const blankQuestion = { prompt: perLanguage(''), options: [perLanguage(''), perLanguage('')], correctIndex: 0 };

function TranslatedField({ name, label, rows }: { name: string; label: string; rows?: number }): ReactElement {
  return (
    <div>
      <div className="pair">
        {languages.map((language) => (
          <TextField
            key={language}
            name={`${name}.${language}`}
            label={`${label} ${languageLabels[language].text}`}
            rows={rows}
          />
        ))}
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
      <TranslatedField name={`${name}.prompt`} label="Question" />
      <PartList
        name={`${name}.options`}
        noun="answer"
        blank={perLanguage('')}
        most={episodeLimits.options}
        onRemove={followRemoval}
        onSwap={followSwap}
      >
        {(option, index) => (
          <>
            <TranslatedField name={option} label="Answer" />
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
      record={record && withEachLanguage(record)}
      blank={{ title: perLanguage(''), durationMin: 2, slides: [blankSlide], quiz: { questions: [blankQuestion] } }}
      add={adminCalls.addEpisode}
      change={(params, body) => ask(adminCalls.changeEpisode, { params, body })}
      isWide
      onClose={onClose}
    >
      <p className="hint">Where one language is left empty, the app shows the other.</p>
      <TranslatedField name="title" label="Title" />
      <NumberField name="durationMin" label="Minutes" />
      <h3>Slides</h3>
      <PartList name="slides" noun="slide" blank={blankSlide} most={episodeLimits.slides}>
        {(slide) => (
          <>
            <TranslatedField name={`${slide}.text`} label="Text" rows={3} />
            <div className="pair">
              {languages.map((language) => (
                <PictureField
                  key={language}
                  name={`${slide}.imageUrl.${language}`}
                  label={languageLabels[language].picture}
                />
              ))}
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
