import { useTranslation } from 'react-i18next';
import {
  NONE,
  type Answer,
  type Question,
  type QuestionId,
} from '../../../../contract/surveys/questions';
import ChoiceTiles from '../../../components/ChoiceTiles';
import Column from '../../../components/Column';
import Field from '../../../components/Field';
import FieldError from '../../../components/FieldError';
import Label from '../../../components/Label';
import { useAnswerText } from './useAnswerText';

interface AnswerInputProps {
  id: QuestionId;
  question: Question;
  value: Answer;
  invalid: boolean;
  onChange(value: Answer): void;
  onSubmit(): void;
}

const toggled = (chosen: string[], option: string): string[] => {
  if (chosen.includes(option)) {
    return chosen.filter(other => other !== option);
  }
  return option === NONE
    ? [NONE]
    : [...chosen.filter(other => other !== NONE), option];
};

const AnswerInput: React.FC<AnswerInputProps> = ({
  id,
  question,
  value,
  invalid,
  onChange,
  onSubmit,
}) => {
  const { t } = useTranslation();
  const text = useAnswerText();

  if (question.kind === 'number' || question.kind === 'postcode') {
    const error =
      question.kind === 'number'
        ? t('profile.form.badNumber', { min: question.min, max: question.max })
        : t('profile.form.badPostcode');
    return (
      <Field
        leftToRight
        label={t(`profile.questions.${id}.name`)}
        value={String(value)}
        error={invalid ? error : undefined}
        maxLength={16}
        autoCorrect={false}
        returnKeyType="done"
        {...(question.kind === 'number'
          ? { keyboardType: 'number-pad' }
          : { autoCapitalize: 'characters', autoComplete: 'postal-code' })}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit()}
      />
    );
  }

  const multiple = question.kind === 'multiple';
  const chosen = Array.isArray(value) ? value : [];
  return (
    <Column gap="s">
      {multiple && (
        <Label variant="note" tone="muted">
          {t('profile.form.chooseAll')}
        </Label>
      )}
      <ChoiceTiles
        multiple={multiple}
        options={question.options.map(option => ({
          value: option,
          label: text.option(id, option),
        }))}
        chosen={chosen}
        onPress={option =>
          onChange(multiple ? toggled(chosen, option) : [option])
        }
      />
      <FieldError error={invalid && t('profile.form.chooseOne')} />
    </Column>
  );
};

export default AnswerInput;
