import { useTranslation } from 'react-i18next';
import type { Attempt } from '../../../contract/surveys/attempts';
import Banner from '../../components/Banner';
import { useUnit } from '../../libs/hooks/useUnit';
import { useResume } from './Attempts/useResume';
import { useSurveyText } from './useSurveyText';

interface ResumeBannerProps {
  attempt: Attempt;
}

const ResumeBanner: React.FC<ResumeBannerProps> = ({ attempt }) => {
  const { t } = useTranslation();
  return (
    <Banner
      look="ink"
      icon="play-circle-outline"
      title={t('surveys.attempt.resume')}
      detail={`${useSurveyText().title(attempt)} · ${useUnit().worded(attempt.coins)}`}
      onPress={useResume(attempt.id).onPress}
    />
  );
};

export default ResumeBanner;
