import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';

interface CashOutScreenProps {
  title: string;
  children: React.ReactNode;
}

/** A screen whose top bar leads to past requests. */
const CashOutScreen: React.FC<CashOutScreenProps> = screen => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      {...screen}
      action={{
        icon: 'history',
        label: t('payouts.requests'),
        onPress: () => navigation.navigate('Requests'),
      }}
    />
  );
};

export default CashOutScreen;
