import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Label from '../../components/Label';
import type { EmailForm } from './sign-in-forms';

interface EmailStepProps {
  form: EmailForm;
  sending: boolean;
  onSend(email: string): void;
}

const EmailStep: React.FC<EmailStepProps> = ({ form, sending, onSend }) => {
  const { t } = useTranslation();
  // A second code would replace the one already on its way.
  const submit = form.handleSubmit(({ email }) => sending || onSend(email));
  return (
    <>
      <Label tone="muted" center>
        {t('accounts.email.intro')}
      </Label>
      <FormField
        control={form.control}
        name="email"
        label={t('accounts.email.label')}
        describeError={() => t('accounts.email.invalid')}
        autoFocus
        leftToRight
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('accounts.email.send')}
        busy={sending}
        onPress={submit}
      />
    </>
  );
};

export default EmailStep;
