import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import SignOutDialog from './SignOutDialog';

const SignOutButton: React.FC = () => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="outline"
        icon="logout"
        label={t('accounts.settings.signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && <SignOutDialog onClose={() => setAsking(false)} />}
    </>
  );
};

export default SignOutButton;
