import { useTranslation } from 'react-i18next';
import { agentRoutes } from '../../../contract/support/agent-routes';
import { withBlanks } from '../../../contract/support/rules';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Loaded from '../../components/Loaded';
import Sheet from '../../components/Sheet';
import { useApi } from '../../libs/hooks/useApi';

interface SavedRepliesSheetProps {
  ticketId: string;
  onChoose(body: string): void;
  onClose(): void;
}

const SavedRepliesSheet: React.FC<SavedRepliesSheetProps> = ({
  ticketId,
  onChoose,
  onClose,
}) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('agent.saved.title')} onClose={onClose}>
      <Loaded
        query={useApi(agentRoutes.savedReplies, { params: { id: ticketId } })}
        rows={3}
      >
        {({ items }) =>
          items.map(({ id, title, body }) => (
            <Card
              key={id}
              onPress={() => {
                onChoose(body);
                onClose();
              }}
            >
              <Label variant="control">{title}</Label>
              <Label variant="note" tone="muted" numberOfLines={3} ownDirection>
                {withBlanks(body)}
              </Label>
            </Card>
          ))
        }
      </Loaded>
    </Sheet>
  );
};

export default SavedRepliesSheet;
