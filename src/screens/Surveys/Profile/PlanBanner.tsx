import { useTranslation } from 'react-i18next';
import type { MatchSummary } from '../../../../contract/surveys/schemas';
import Banner from '../../../components/Banner';

interface PlanBannerProps {
  plan: MatchSummary['plan'];
  title?: string;
  onPress?(): void;
}

/** Says what a few answers would settle, if they would settle anything. */
const PlanBanner: React.FC<PlanBannerProps> = ({ plan, title, onPress }) => {
  const { t } = useTranslation();
  const gain = t('profile.better.settles', {
    count: plan.questions.length,
    surveys: t('profile.better.surveys', { count: plan.settles }),
  });
  return (
    plan.settles > 0 && (
      <Banner
        icon="target"
        title={title ?? gain}
        detail={title && gain}
        onPress={onPress}
      />
    )
  );
};

export default PlanBanner;
