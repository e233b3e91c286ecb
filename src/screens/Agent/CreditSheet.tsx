import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseCoins } from '../../../contract/payouts/amount';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { Evidence } from '../../../contract/support/evidence';
import { creditFault } from '../../../contract/support/rules';
import Button from '../../components/Button';
import FigureRow from '../../components/FigureRow';
import FormField from '../../components/FormField';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import { useApi } from '../../libs/hooks/useApi';
import { useFormat } from '../../libs/hooks/useFormat';
import { useLanguage } from '../../libs/hooks/useLanguage';
import { suggestReply } from './suggest-reply';
import type { TaskProps } from './task.types';
import { useTicketAction } from './useTicketAction';

const CreditForm: React.FC<TaskProps & { evidence: Evidence }> = ({
  ticket: { id },
  evidence: { reward, creditRoom },
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const suggested = reward && Math.min(creditRoom.ticket, creditRoom.today);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { coins: String(suggested || '') },
  });
  const credit = useTicketAction(agentRoutes.credit, () => {
    onClose();
    suggestReply(id, 'credit');
  });

  const submit = handleSubmit(typed => {
    const amount = parseCoins(typed.coins, language);
    const body = agentRoutes.credit.body.safeParse(amount).data;
    const fault = body && creditFault(body.coins, creditRoom);
    if (body && !fault) {
      credit.run({ params: { id }, body });
    } else {
      setError('coins', {
        message: fault
          ? t(`support.refusals.${fault.code}`, { max: fault.max })
          : t('agent.credit.needed'),
      });
    }
  });

  return (
    <>
      <FigureRow
        figures={[
          {
            label: t('agent.credit.leftOnTicket'),
            value: format.number(creditRoom.ticket),
          },
          {
            label: t('agent.credit.leftToday'),
            value: format.number(creditRoom.today),
          },
        ]}
      />
      <FormField
        leftToRight
        control={control}
        name="coins"
        inputMode="numeric"
        label={t('payouts.amount.label')}
        hint={t('agent.credit.hint')}
        describeError={error => error.message ?? ''}
      />
      <Button
        needsNetwork
        label={t('agent.credit.confirm')}
        busy={credit.busy}
        onPress={submit}
      />
    </>
  );
};

const CreditSheet: React.FC<TaskProps> = props => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('agent.credit.title')} onClose={props.onClose}>
      <Loaded
        query={useApi(agentRoutes.evidence, {
          params: { id: props.ticket.id },
        })}
        rows={2}
      >
        {evidence => <CreditForm {...props} evidence={evidence} />}
      </Loaded>
    </Sheet>
  );
};

export default CreditSheet;
