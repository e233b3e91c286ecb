import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shownStatusOf } from '../../../contract/payouts/rules';
import Banner from '../../components/Banner';
import { useFormat } from '../../libs/hooks/useFormat';
import { useOpenRequest } from './useOpenRequest';

interface OpenRequestProps {
  /** Replaces the request's status under the title. */
  detail?: string;
}

/** Leads to the member's open request, if there is one. */
const OpenRequest: React.FC<OpenRequestProps> = ({ detail }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const request = useOpenRequest();
  if (!request) {
    return null;
  }
  const { id, title, fiatAmount, currency } = request;
  return (
    <Banner
      icon="progress-clock"
      title={t('payouts.openRequest', {
        amount: format.money(fiatAmount, currency),
      })}
      detail={
        detail ?? `${t(`payouts.status.${shownStatusOf(request)}`)} · ${title}`
      }
      onPress={() => navigation.navigate('RequestStatus', { id })}
    />
  );
};

export default OpenRequest;
