import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useAnnouncement } from '../../libs/hooks/useAnnouncement';
import { hasContent, useDraft } from '../../libs/stores/drafts.store';
import { usePresence } from './usePresence';

interface ViewersProps {
  ticketId: string;
}

const Viewers: React.FC<ViewersProps> = ({ ticketId }) => {
  const typing = hasContent(useDraft(`reply:${ticketId}`));
  const { t } = useTranslation();
  const viewers = usePresence(ticketId, typing);
  const typist = viewers.find(({ presence }) => presence === 'typing');
  useAnnouncement(typist && t('agent.typing', { name: typist.agentName }));
  return viewers.map(({ agentId, agentName, presence }) => (
    <Row key={agentId} gap="xs">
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
  ));
};

export default Viewers;
