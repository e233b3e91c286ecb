import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accountRoutes } from '../../../contract/accounts/routes';
import { CODE_LENGTH } from '../../../contract/accounts/rules';
import Button from '../../components/Button';
import CodeBoxes from '../../components/CodeBoxes';
import Label from '../../components/Label';
import { useAction } from '../../libs/hooks/useAction';
import { useCountries } from '../../libs/hooks/useCountries';
import { useFormat } from '../../libs/hooks/useFormat';
import { useSecondsUntil } from '../../libs/hooks/useSecondsUntil';
import { TOUCH_TARGET } from '../../libs/theme';
import { describeError, type ApiError } from '../../libs/utils/api-error.utils';
import { finishSignIn } from './finish-sign-in';

interface ResendButtonProps {
  resendAt: string;
  sending: boolean;
  onResend(): void;
}

interface CodeStepProps extends ResendButtonProps {
  email: string;
  onNewcomer(signUpPass: string): void;
  onRestart(): void;
}

const ResendButton: React.FC<ResendButtonProps> = ({
  resendAt,
  sending,
  onResend,
}) => {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(resendAt);
  const time = useFormat().countdown(seconds);
  return seconds > 0 ? (
    <View style={styles.wait}>
      <Label tone="muted" tabular center>
        {t('accounts.code.resendIn', { time })}
      </Label>
    </View>
  ) : (
    <Button
      small
      look="quiet"
      label={t('accounts.code.resend')}
      busy={sending}
      onPress={onResend}
    />
  );
};

const CodeStep: React.FC<CodeStepProps> = ({
  email,
  onNewcomer,
  onRestart,
  ...resend
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  // A newcomer's next step opens with their country named.
  useCountries();
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<ApiError>();

  const signIn = useAction(accountRoutes.signIn, {
    onDone: admission =>
      'token' in admission
        ? finishSignIn(admission.token)
        : onNewcomer(admission.signUpPass),
    onError: error => {
      if (error.isRefusal) {
        setRefusal(error);
        setCode('');
      }
      return error.isRefusal;
    },
  });
  const submit = (digits: string): void =>
    signIn.run({ body: { email, code: digits } });

  return (
    <>
      <Label tone="muted" center>
        {t('accounts.code.intro', { email: format.leftToRight(email) })}
      </Label>
      <CodeBoxes
        label={t('accounts.code.label')}
        value={code}
        error={refusal && describeError(refusal)}
        onChange={digits => {
          setCode(digits);
          setRefusal(undefined);
        }}
        onComplete={submit}
      />
      <Button
        label={t('common.continue')}
        disabled={code.length < CODE_LENGTH}
        busy={signIn.busy}
        onPress={() => submit(code)}
      />
      <View>
        <ResendButton {...resend} />
        <Button
          small
          look="quiet"
          label={t('accounts.code.otherEmail')}
          onPress={onRestart}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  wait: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});

export default CodeStep;
