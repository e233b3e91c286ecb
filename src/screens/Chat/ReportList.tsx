import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import PagedList from '../../components/PagedList';
import { usePagedApi } from '../../libs/hooks/useApi';
import ReportCard from './ReportCard';

const ReportList: React.FC = () => {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedApi(chatRoutes.reports, { query: {} })}
      renderItem={message => <ReportCard message={message} />}
      empty={{ icon: 'shield-check-outline', title: t('chat.noReports') }}
    />
  );
};

export default ReportList;
