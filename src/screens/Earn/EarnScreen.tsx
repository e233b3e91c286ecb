import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Segments from '../../components/Segments';
import type { EarnSegment, TabProps } from '../../types/navigation.types';
import MissionList from '../Missions/MissionList';
import OfferGrid from '../Offers/OfferGrid';
import SurveyList from '../Surveys/SurveyList';

const SEGMENTS: EarnSegment[] = ['offers', 'surveys', 'missions'];

const EarnScreen: React.FC<TabProps<'Earn'>> = ({ route, navigation }) => {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'surveys';
  return (
    <Screen
      tab
      title={t('common.tabs.Earn')}
      action={
        segment === 'surveys'
          ? {
              icon: 'bell-outline',
              label: t('surveys.alerts.title'),
              onPress: () => navigation.navigate('SurveyAlerts'),
            }
          : undefined
      }
    >
      <Segments
        options={SEGMENTS.map(value => ({
          value,
          label: t(`common.earn.${value}`),
        }))}
        value={segment}
        onChange={chosen => navigation.setParams({ segment: chosen })}
      />
      {segment === 'offers' && <OfferGrid />}
      {segment === 'surveys' && <SurveyList />}
      {segment === 'missions' && <MissionList />}
    </Screen>
  );
};

export default EarnScreen;
