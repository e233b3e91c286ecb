import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import { signOut } from '../../services/session.service';

interface SignOutDialogProps {
  onClose(): void;
}

const SignOutDialog: React.FC<SignOutDialogProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const label = t('accounts.settings.signOut');
  return (
    <Dialog
      title={label}
      message={t('accounts.settings.signOutDetail')}
      actions={[{ label, onPress: signOut }]}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
