import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  answerSchemaFor,
  questionIn,
} from '../../../../contract/surveys/answers';
import {
  QUESTIONS,
  type Answer,
  type QuestionId,
} from '../../../../contract/surveys/questions';
import { surveyRoutes } from '../../../../contract/surveys/routes';
import Banner from '../../../components/Banner';
import Button, { type ButtonProps } from '../../../components/Button';
import Column from '../../../components/Column';
import Label from '../../../components/Label';
import Row from '../../../components/Row';
import { useAction } from '../../../libs/hooks/useAction';
import { useApi } from '../../../libs/hooks/useApi';
import { useMe } from '../../../libs/hooks/useMe';
import { MATCH_READS } from '../match-reads';
import AnswerInput from './AnswerInput';
import { useAnswerText } from './useAnswerText';

interface QuestionFormProps {
  id: QuestionId;
  /** A line above the question. */
  lead?: string;
  submitLabel: string;
  busy?: boolean;
  /** Another way out, beside declining. */
  aside?: ButtonProps | false;
  /** Called for an answer, and for declining to give one. */
  onSaved(): unknown;
}

/** Asks one profile question and saves the answer. Give it a new `key` for each question. */
const QuestionForm: React.FC<QuestionFormProps> = ({
  id,
  lead,
  submitLabel,
  busy,
  aside,
  onSaved,
}) => {
  const { t } = useTranslation();
  const text = useAnswerText();
  const country = useMe(me => me.country) ?? '';
  const question = questionIn(id, country) ?? QUESTIONS[id];
  // A stale answer is shown too, so that confirming it takes one tap.
  const previous = useApi(surveyRoutes.profile, {}).data?.items.find(
    item => item.question === id,
  )?.answer;
  const [hasAgreed, setAgreed] = useState(false);
  const consent = hasAgreed || Boolean(previous);
  const { control, handleSubmit } = useForm<{ answer: Answer }>({
    values: { answer: previous ?? '' },
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(
      z.object({ answer: answerSchemaFor(question, country) }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'answer' });
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);
  const saving = useAction(surveyRoutes.answer, {
    refreshes: MATCH_READS,
    // A slow save must not start a survey whose sheet was closed, or close the next question.
    onDone: () => isShown.current && onSaved(),
  });

  const save = (answer: Answer | null): void =>
    saving.run({ params: { question: id }, body: { answer, consent } });
  const submit = handleSubmit(({ answer }) => save(answer));
  const needsConsent = question.sensitive && !consent;

  return (
    <Column gap="l">
      <Column>
        {lead ? (
          <Label variant="note" tone="muted">
            {lead}
          </Label>
        ) : null}
        <Label role="heading" variant="control">
          {text.question(id)}
        </Label>
      </Column>
      {needsConsent ? (
        <Banner
          icon="shield-lock-outline"
          title={t('profile.form.sensitive')}
          detail={t('profile.form.sensitiveDetail')}
        />
      ) : (
        <AnswerInput
          id={id}
          question={question}
          value={field.value}
          invalid={fieldState.invalid}
          onChange={field.onChange}
          onSubmit={submit}
        />
      )}
      <Column>
        {needsConsent ? (
          <Button
            label={t('profile.form.agree')}
            onPress={() => setAgreed(true)}
          />
        ) : (
          <Button
            needsNetwork
            label={submitLabel}
            busy={busy || saving.busy}
            onPress={submit}
          />
        )}
        <Row wrap>
          <Button
            fill
            small
            needsNetwork
            look="quiet"
            label={t('profile.declined')}
            disabled={busy || saving.busy}
            onPress={() => save(null)}
          />
          {aside && <Button fill small look="quiet" {...aside} />}
        </Row>
      </Column>
    </Column>
  );
};

export default QuestionForm;
