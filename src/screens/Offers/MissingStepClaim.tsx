import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OfferClick, OfferStep } from '../../../contract/offers/schemas';
import Banner from '../../components/Banner';
import Label from '../../components/Label';
import MenuRow from '../../components/MenuRow';
import Sheet from '../../components/Sheet';
import { useFormat } from '../../libs/hooks/useFormat';
import { serverNow } from '../../libs/utils/server-time.utils';

interface MissingStepClaimProps {
  steps: OfferStep[];
  click: OfferClick;
}

/** Only the member knows which steps they have done, so they choose the one to claim. */
const MissingStepClaim: React.FC<MissingStepClaimProps> = ({
  steps,
  click,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const unsettled = steps.flatMap((step, index) => {
    const claimFrom = click.progress[index]?.claimFrom;
    return claimFrom ? { ...step, claimFrom } : [];
  });
  if (unsettled.length === 0) {
    return null;
  }

  const claim = (step: string): void => {
    setChoosing(false);
    navigation.navigate('NewTicket', {
      about: { kind: 'offerStep', id: click.id, step },
    });
  };

  return (
    <>
      <Banner
        icon="lifebuoy"
        title={t('offers.missing')}
        detail={t('offers.missingDetail')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('offers.whichStep')} onClose={() => setChoosing(false)}>
          <Label tone="muted" center>
            {t('offers.claimWait')}
          </Label>
          <View>
            {unsettled.map(({ id, title, claimFrom }) =>
              new Date(claimFrom) <= serverNow() ? (
                <MenuRow
                  key={id}
                  label={title}
                  icon="lifebuoy"
                  onPress={() => claim(id)}
                />
              ) : (
                <MenuRow
                  key={id}
                  label={title}
                  icon="clock-outline"
                  detail={t('offers.claimFrom', {
                    moment: format.moment(claimFrom),
                  })}
                />
              ),
            )}
          </View>
        </Sheet>
      )}
    </>
  );
};

export default MissingStepClaim;
