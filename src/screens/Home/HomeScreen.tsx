import { useTranslation } from 'react-i18next';
import Body from '../../components/Body';
import Screen from '../../components/Screen';
import { usePorts } from '../../libs/hooks/usePorts';
import { queryClient } from '../../services/query.service';
import BestSurvey from '../Surveys/BestSurvey';
import BalanceHeader from './BalanceHeader';
import CurrentMission from './CurrentMission';
import DailyBonusCard from './DailyBonusCard';
import Drops from './Drops';
import LoadFailure from './LoadFailure';

const refetchShown = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active' });

/** Each card reads for itself, so the requests go out together and a change renders only its card. */
const HomeScreen: React.FC = () => {
  const { t } = useTranslation();
  const { Ad } = usePorts();
  return (
    <Screen tab title={t('common.tabs.Home')}>
      <Body onRefresh={refetchShown}>
        <BalanceHeader />
        <LoadFailure />
        <DailyBonusCard />
        <Drops />
        <BestSurvey />
        <CurrentMission />
        {Ad && <Ad />}
      </Body>
    </Screen>
  );
};

export default HomeScreen;
