import { useTranslation } from 'react-i18next';
import { supportRoutes } from '../../../contract/support/routes';
import Banner from '../../components/Banner';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';

const WaitBanner: React.FC = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const wait = useApi(supportRoutes.wait, {}, { keepOffline: true }).data;
  return (
    <Banner
      icon="face-agent"
      title={t('support.byPeople')}
      detail={
        wait &&
        t(
          wait.typicalMinutes === null
            ? 'support.promisedWait'
            : 'support.typicalWait',
          {
            duration: format.duration(
              Math.max(1, wait.typicalMinutes ?? wait.promisedHours * 60),
            ),
          },
        )
      }
    />
  );
};

export default WaitBanner;
