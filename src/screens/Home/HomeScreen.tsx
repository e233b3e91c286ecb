import { useTranslation } from 'react-i18next';
import Balance from '../../components/Balance';
import Body from '../../components/Body';
import Screen from '../../components/Screen';

const HomeScreen: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.Home')}>
      <Body>
        <Balance />
      </Body>
    </Screen>
  );
};

export default HomeScreen;
