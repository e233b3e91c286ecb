import { useTranslation } from 'react-i18next';
import { bonusRoutes } from '../../../contract/bonuses/routes';
import ActionRow from '../../components/ActionRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Countdown from '../../components/Countdown';
import Icon from '../../components/Icon';
import { usePorts } from '../../libs/hooks/usePorts';
import { useNotificationsStore } from '../../libs/stores/notifications.store';
import { enableNotifications } from '../../services/notifications.service';
import { toast } from '../../services/toast.service';

interface NextDropProps {
  startsAt: string;
}

const NextDrop: React.FC<NextDropProps> = ({ startsAt }) => {
  const { t } = useTranslation();
  const { push } = usePorts();
  const notifies = useNotificationsStore(state => state.enabled);
  const askToNotify = async (): Promise<void> =>
    toast(
      (await enableNotifications())
        ? { kind: 'success', title: t('bonuses.drop.notifyOn') }
        : { kind: 'info', title: t('bonuses.drop.notifyDenied') },
    );

  return (
    <Card>
      <ActionRow
        leading={<Icon name="parachute-outline" size={32} tone="accent" />}
        title={t('bonuses.drop.name')}
        action={
          push &&
          !notifies && (
            <Button
              small
              look="outline"
              label={t('bonuses.drop.notify')}
              onPress={askToNotify}
            />
          )
        }
      >
        <Countdown
          until={startsAt}
          outdates={bonusRoutes.drops}
          word={time => t('bonuses.drop.next', { time })}
        />
      </ActionRow>
    </Card>
  );
};

export default NextDrop;
