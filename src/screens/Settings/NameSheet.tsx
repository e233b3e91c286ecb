import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '../../../contract/accounts/routes';
import { NAME_LENGTH } from '../../../contract/accounts/schemas';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import Sheet from '../../components/Sheet';
import { useSavePreferences } from './useSavePreferences';

interface NameSheetProps {
  name: string;
  open: boolean;
  onClose(): void;
}

/** Stays mounted while closed, so a stray tap outside the sheet keeps what was typed. */
const NameSheet: React.FC<NameSheetProps> = ({ name, open, onClose }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountRoutes.updateMe.body),
    values: { displayName: name },
  });
  const saving = useSavePreferences(onClose);
  const submit = handleSubmit(body => saving.run({ body }));
  return (
    open && (
      <Sheet
        title={t('accounts.more.editName')}
        onClose={onClose}
        footer={
          <Button
            label={t('common.save')}
            busy={saving.busy}
            onPress={submit}
          />
        }
      >
        <FormField
          control={control}
          name="displayName"
          label={t('accounts.settings.name')}
          hint={t('accounts.settings.nameHint')}
          describeError={() => t('accounts.settings.nameInvalid', NAME_LENGTH)}
          autoFocus
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
      </Sheet>
    )
  );
};

export default NameSheet;
