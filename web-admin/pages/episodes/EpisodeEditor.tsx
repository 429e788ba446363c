import { episodeLimits, languages } from '@recycling/contract';
import { adminCalls, type ManagedEpisode } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, useFieldError } from '../../components/form/fields';
import { FieldErrorText } from '../../components/form/FormField';
import { type EditorProps, RecordForm } from '../../components/form/RecordForm';
import { perLanguage, TranslatedField } from '../../components/form/TranslatedField';
import { FieldArray } from './FieldArray';
import { PictureField } from './PictureField';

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

const unmarked = -1;
const blankSlide = { text: perLanguage(''), imageUrl: perLanguage('') };
const blankQuestion = { prompt: perLanguage(''), options: [perLanguage(''), perLanguage('')], correctIndex: unmarked };

function Question({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { field: right } = useController({ name: `${name}.correctIndex` });
  // Keeps the same answer marked as correct. If that one is removed, the form asks for a new one.
  const followRemoval = (index: number): void =>
    right.onChange(index === right.value ? unmarked : right.value - Number(index < right.value));
  const followSwap = (upper: number): void =>
    right.onChange({ [upper]: upper + 1, [upper + 1]: upper }[right.value as number] ?? right.value);

  return (
    <>
      <TranslatedField name={`${name}.prompt`} label={t('episodes.question')} />
      <FieldArray
        name={`${name}.options`}
        part="answer"
        blank={perLanguage('')}
        most={episodeLimits.options}
        onRemove={followRemoval}
        onSwap={followSwap}
      >
        {(option, index) => (
          <>
            <TranslatedField name={option} label={t('episodes.answer')} />
            <label className="choice">
              <input type="radio" name={name} checked={right.value === index} onChange={() => right.onChange(index)} />
              {t('episodes.isRight')}
            </label>
          </>
        )}
      </FieldArray>
      <FieldErrorText message={useFieldError(right.name) && t('episodes.markRight')} />
    </>
  );
}

export function EpisodeEditor(props: EditorProps<ManagedEpisode>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordForm
      {...props}
      schema={adminCalls.addEpisode.body}
      toValues={withEachLanguage}
      blank={{ title: perLanguage(''), durationMin: 2, slides: [blankSlide], quiz: { questions: [blankQuestion] } }}
      add={adminCalls.addEpisode}
      change={adminCalls.changeEpisode}
      isWide
    >
      <p className="hint">{t('forms.emptyLanguage')}</p>
      <TranslatedField name="title" label={t('episodes.title')} />
      <NumberField name="durationMin" label={t('episodes.minutes')} />
      <h3>{t('episodes.slides')}</h3>
      <FieldArray name="slides" part="slide" blank={blankSlide} most={episodeLimits.slides}>
        {(slide) => (
          <>
            <TranslatedField name={`${slide}.text`} label={t('episodes.text')} rows={3} />
            <div className="pair">
              {languages.map((language) => (
                <PictureField
                  key={language}
                  name={`${slide}.imageUrl.${language}`}
                  label={t(`episodes.pictures.${language}`)}
                />
              ))}
            </div>
          </>
        )}
      </FieldArray>
      <h3>{t('episodes.quiz')}</h3>
      <FieldArray name="quiz.questions" part="question" blank={blankQuestion} most={episodeLimits.questions}>
        {(question) => <Question name={question} />}
      </FieldArray>
    </RecordForm>
  );
}
