import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Note } from '../../../contract/support/agent-schemas';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import Row from '../../components/Row';

interface NoteBubbleProps {
  note: Note;
}

const NoteBubble: React.FC<NoteBubbleProps> = ({ note }) => {
  const { t } = useTranslation();
  return (
    <Card look="outline" style={styles.note}>
      <Row gap="xs">
        <Icon name="lock-outline" size={15} tone="muted" />
        <Label variant="badge" weight="regular" tone="muted">
          {[t('agent.internalNote'), note.agentName]
            .filter(Boolean)
            .join(' · ')}
        </Label>
      </Row>
      <Label selectable ownDirection>
        {note.body}
      </Label>
    </Card>
  );
};

const styles = StyleSheet.create({
  note: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    gap: 2,
    paddingVertical: 10,
    borderStyle: 'dashed',
  },
});

export default NoteBubble;
