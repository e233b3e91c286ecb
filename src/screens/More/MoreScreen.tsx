import { useTranslation } from 'react-i18next';
import Balance from '../../components/Balance';
import Body from '../../components/Body';
import Screen from '../../components/Screen';

const MoreScreen: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Screen tab title={t('common.tabs.More')}>
      <Body>
        <Balance />
      </Body>
    </Screen>
  );
};

export default MoreScreen;
