import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { hasContent, useDraft } from '../../libs/stores/drafts.store';
import { usePresence } from './usePresence';

interface ViewersProps {
  ticketId: string;
}

const Viewers: React.FC<ViewersProps> = ({ ticketId }) => {
  const typing = hasContent(useDraft(`reply:${ticketId}`));
  const { t } = useTranslation();
  return usePresence(ticketId, typing).map(
    ({ agentId, agentName, presence }) => (
      <Row key={agentId} gap="xs" aria-live="polite">
        <Icon
          name={presence === 'typing' ? 'pencil-outline' : 'eye-outline'}
          size={16}
          tone="accent"
        />
        <Label variant="note" weight="semibold" tone="accent">
          {t(presence === 'typing' ? 'agent.typing' : 'agent.viewing', {
            name: agentName,
          })}
        </Label>
      </Row>
    ),
  );
};

export default Viewers;
