import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { offerRoutes } from '../../../contract/offers/routes';
import { hasEnded } from '../../../contract/offers/rules';
import type { OfferDetail } from '../../../contract/offers/schemas';
import Button from '../../components/Button';
import { useAction } from '../../libs/hooks/useAction';
import { serverNow } from '../../libs/utils/server-time.utils';
import { openLink } from '../../services/link.service';

interface StartOfferButtonProps {
  offer: OfferDetail;
}

const StartOfferButton: React.FC<StartOfferButtonProps> = ({ offer }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, version, click } = offer;
  const start = useAction(offerRoutes.click, {
    refreshes: [offerRoutes.detail, offerRoutes.list, offerRoutes.started],
    // Outside the app, because most links lead on to an app store.
    onDone: ({ url }) => navigation.isFocused() && openLink(url),
  });

  const nothingLeft = click?.progress.every(step => step.status !== 'todo');
  return nothingLeft || hasEnded(offer, serverNow()) ? null : (
    <Button
      needsNetwork
      icon="open-in-new"
      label={t(click ? 'common.continue' : 'offers.start')}
      busy={start.busy}
      onPress={() => start.run({ params: { id }, body: { version } })}
    />
  );
};

export default StartOfferButton;
