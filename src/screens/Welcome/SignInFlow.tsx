import { addSeconds } from 'date-fns/addSeconds';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import Sheet from '../../components/Sheet';
import { useAction } from '../../libs/hooks/useAction';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { serverNow } from '../../libs/utils/server-time.utils';
import { toastSuccess } from '../../services/toast.service';
import CodeStep from './CodeStep';
import EmailStep from './EmailStep';
import { useEmailForm, useNewcomerForm } from './sign-in-forms';
import SignUpStep from './SignUpStep';

interface SignInFlowProps {
  open: boolean;
  onClose(): void;
}

type Step =
  | { name: 'email' }
  | { name: 'code'; email: string; resendAt: string }
  | { name: 'signUp'; signUpPass: string };

const RESEND_SECONDS = 30;

/** Stays mounted while closed, so a stray tap outside the sheet loses neither step nor answers. */
const SignInFlow: React.FC<SignInFlowProps> = ({ open, onClose }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const emailForm = useEmailForm();
  const newcomerForm = useNewcomerForm();
  const [step, setStep] = useState<Step>({ name: 'email' });
  const restart = (): void => setStep({ name: 'email' });

  const sending = useAction(accountRoutes.sendCode, {
    onDone: (_, { body: { email } }) => {
      if (step.name === 'code') {
        toastSuccess(t('accounts.code.resent'));
      }
      const resendAt = addSeconds(serverNow(), RESEND_SECONDS).toISOString();
      setStep({ name: 'code', email, resendAt });
    },
  });
  const send = (email: string): void =>
    sending.run({ body: { email, language } });

  return (
    open && (
      <Sheet
        title={t(`accounts.${step.name}.title`)}
        cornerRadius={36}
        ownScroll={step.name === 'signUp'}
        onClose={onClose}
      >
        {step.name === 'email' && (
          <EmailStep form={emailForm} sending={sending.busy} onSend={send} />
        )}
        {step.name === 'code' && (
          <CodeStep
            key={step.resendAt}
            email={step.email}
            resendAt={step.resendAt}
            sending={sending.busy}
            onResend={() => send(step.email)}
            onNewcomer={signUpPass => setStep({ name: 'signUp', signUpPass })}
            onRestart={restart}
          />
        )}
        {step.name === 'signUp' && (
          <SignUpStep
            form={newcomerForm}
            signUpPass={step.signUpPass}
            onRestart={restart}
          />
        )}
      </Sheet>
    )
  );
};

export default SignInFlow;
