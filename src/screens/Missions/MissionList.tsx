import { useTranslation } from 'react-i18next';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import Label from '../../components/Label';
import ShortList from '../../components/ShortList';
import { useApi } from '../../libs/hooks/useApi';
import MissionCard from './MissionCard';

const MissionList: React.FC = () => {
  const { t } = useTranslation();
  return (
    <ShortList
      query={useApi(bonusRoutes.missions, {}, { keepOffline: true })}
      empty={{
        icon: 'flag-checkered',
        title: t('bonuses.mission.empty'),
        detail: t('bonuses.mission.emptyDetail'),
      }}
    >
      {missions => (
        <>
          {missions.map(mission => (
            <MissionCard key={mission.id} mission={mission} />
          ))}
          <Label variant="note" tone="muted" center>
            {t('bonuses.mission.rules')}
          </Label>
        </>
      )}
    </ShortList>
  );
};

export default MissionList;
