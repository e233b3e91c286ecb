import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import Button from '../../components/Button';
import ChoiceTiles from '../../components/ChoiceTiles';
import Label from '../../components/Label';
import Sheet from '../../components/Sheet';
import { useFormat } from '../../libs/hooks/useFormat';
import { serverNow } from '../../libs/utils/server-time.utils';
import { suggestReply } from './suggest-reply';
import type { TaskProps } from './task.types';
import { useTicketAction } from './useTicketAction';

const WAITS_IN_DAYS = [1, 3, 7, 14];

const WaitSheet: React.FC<TaskProps> = ({ ticket: { id }, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [days, setDays] = useState(3);
  const wait = useTicketAction(agentRoutes.wait, () => {
    onClose();
    suggestReply(id, 'wait');
  });
  return (
    <Sheet
      title={t('agent.wait.title')}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          label={t('agent.wait.confirm')}
          busy={wait.busy}
          onPress={() => wait.run({ params: { id }, body: { days } })}
        />
      }
    >
      <Label tone="muted" center>
        {t('agent.wait.detail')}
      </Label>
      <ChoiceTiles
        chosen={[days]}
        onPress={setDays}
        options={WAITS_IN_DAYS.map(count => ({
          value: count,
          label: t('common.days', { count }),
          detail: format.date(addDays(serverNow(), count)),
        }))}
      />
    </Sheet>
  );
};

export default WaitSheet;
