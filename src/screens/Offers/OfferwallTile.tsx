import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getUniqueId } from 'react-native-device-info';
import { offerRoutes } from '../../../contract/offers/routes';
import Banner from '../../components/Banner';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { useMe } from '../../libs/hooks/useMe';
import { callApi } from '../../services/api.service';
import { toastError } from '../../services/toast.service';
import type { OfferwallPort } from '../../types/ports.types';

interface OfferwallTileProps {
  offerwall: OfferwallPort;
}

const OfferwallTile: React.FC<OfferwallTileProps> = ({ offerwall }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const country = useMe(me => me.country) ?? '';
  const { mutate: open, isPending } = useMutation({
    mutationFn: async () => {
      const { alias } = await callApi(offerRoutes.offerwall, {
        params: { partnerId: offerwall.partnerId },
      });
      const deviceId = await getUniqueId();
      await offerwall.open({ alias, country, language, deviceId });
    },
    onError: (error): void => toastError(error, open),
  });
  return (
    <Banner
      look="ink"
      icon="view-grid-plus-outline"
      title={t('offers.offerwall')}
      detail={t(isPending ? 'common.loading' : 'offers.offerwallDetail')}
      onPress={() => isPending || open()}
    />
  );
};

export default OfferwallTile;
