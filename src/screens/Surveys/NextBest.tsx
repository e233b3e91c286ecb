import { useTranslation } from 'react-i18next';
import { surveyRoutes } from '../../../contract/surveys/routes';
import Banner from '../../components/Banner';
import Column from '../../components/Column';
import Loaded from '../../components/Loaded';
import SectionTitle from '../../components/SectionTitle';
import type { TextLinkProps } from '../../components/TextLink';
import { useApi } from '../../libs/hooks/useApi';
import SurveyTile, { type Launcher } from './SurveyTile';

interface NextBestProps {
  launcher: Launcher;
  title?: string;
  link?: TextLinkProps;
  /** A survey that the cached list may still hold. */
  exceptId?: string;
}

const NextBest: React.FC<NextBestProps> = ({
  launcher,
  title,
  link,
  exceptId,
}) => {
  const { t } = useTranslation();
  return (
    <Column gap="m">
      <SectionTitle title={title ?? t('surveys.nextBest')} link={link} />
      <Loaded
        compact
        rowHeight={106}
        query={useApi(surveyRoutes.list, { query: {} })}
      >
        {({ items }) => {
          const survey = items.find(({ id }) => id !== exceptId);
          return survey ? (
            <SurveyTile survey={survey} launcher={launcher} />
          ) : (
            <Banner
              look="plain"
              icon="clipboard-text-search-outline"
              title={t('surveys.list.empty')}
              detail={t('surveys.list.emptyDetail')}
            />
          );
        }}
      </Loaded>
    </Column>
  );
};

export default NextBest;
