import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { accountRoutes } from '../../../contract/accounts/routes';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { useAction } from '../../libs/hooks/useAction';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { space } from '../../libs/theme';
import BirthDateField from './BirthDateField';
import ConsentField from './ConsentField';
import CountryField from './CountryField';
import { finishSignIn } from './finish-sign-in';
import type { NewcomerForm } from './sign-in-forms';

interface SignUpStepProps {
  form: NewcomerForm;
  signUpPass: string;
  onRestart(): void;
}

const SignUpStep: React.FC<SignUpStepProps> = ({
  form: { control, handleSubmit, setError },
  signUpPass,
  onRestart,
}) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const scroller = useRef<ScrollView>(null);
  // On a small phone the first two fields are out of sight from the button.
  const showTopFields = (): void => scroller.current?.scrollTo({ y: 0 });

  const signUp = useAction(accountRoutes.signUp, {
    onDone: ({ token }) => finishSignIn(token, { isNewcomer: true }),
    onError: ({ code, details: { field } }) => {
      if (field === 'birthDate' || field === 'country') {
        setError(field, { type: code });
        showTopFields();
        return true;
      }
      if (code === 'sign_up_expired') {
        onRestart();
      }
    },
  });

  const submit = handleSubmit(
    answers =>
      signUp.run({
        body: { ...answers, signUpPass, language, timeZone: getTimeZone() },
      }),
    ({ country, birthDate }) => (country ?? birthDate) && showTopFields(),
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}
    >
      <CountryField control={control} />
      <BirthDateField control={control} />
      <ConsentField control={control} />
      <Column gap="xs">
        <Button
          label={t('accounts.signUp.create')}
          busy={signUp.busy}
          onPress={submit}
        />
        <Button
          small
          look="quiet"
          label={t('accounts.code.otherEmail')}
          onPress={onRestart}
        />
      </Column>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ form: { gap: space.l } });

export default SignUpStep;
