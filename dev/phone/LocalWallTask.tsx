import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionRow from '../../src/components/ActionRow';
import Badge from '../../src/components/Badge';
import Button from '../../src/components/Button';
import IconTile from '../../src/components/IconTile';
import Label from '../../src/components/Label';
import { iconOfOffer } from '../../src/screens/Offers/offer-icons';
import { callApi } from '../../src/services/api.service';
import { toastError } from '../../src/services/toast.service';
import {
  WALL_PARTNER,
  offerDevRoutes,
  type WallTask,
} from '../partners/offers/routes.contract';

interface LocalWallTaskProps {
  task: WallTask;
  alias: string;
}

const LocalWallTask: React.FC<LocalWallTaskProps> = ({ task, alias }) => {
  const { t } = useTranslation();
  const [done, setDone] = useState(false);
  const doTask = (): Promise<void> =>
    callApi(offerDevRoutes.doWallTask, {
      params: { taskId: task.id },
      body: { alias },
    }).then(() => setDone(true), toastError);
  return (
    <ActionRow
      title={task.title}
      leading={
        <IconTile
          icon={iconOfOffer({ ...task, topic: null })}
          color={WALL_PARTNER.brandColor}
        />
      }
      action={
        done ? (
          <Badge look="good" label={t('offers.completed')} />
        ) : (
          <Button
            small
            needsNetwork
            label={t('offers.start')}
            onPress={doTask}
          />
        )
      }
    >
      <Label tone="muted">{t('common.coins', { count: task.coins })}</Label>
    </ActionRow>
  );
};

export default LocalWallTask;
