import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { chatRoutes } from '../../../contract/chat/routes';
import type { ReportedMessage } from '../../../contract/chat/schemas';
import { LANGUAGE_NAMES } from '../../../contract/languages';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useAction } from '../../libs/hooks/useAction';
import { useFormat } from '../../libs/hooks/useFormat';
import { MODERATION_READS } from '../../libs/live/chat.live';
import MessageSheet from './MessageSheet';
import MuteChoice from './MuteChoice';

interface ReportCardProps {
  message: ReportedMessage;
}

const ReportCard: React.FC<ReportCardProps> = ({ message }) => {
  const { t } = useTranslation();
  const [muting, setMuting] = useState(false);
  const stopMuting = (): void => setMuting(false);
  const keep = useAction(chatRoutes.dismissReports, {
    refreshes: MODERATION_READS,
  });
  const remove = useAction(chatRoutes.deleteMessage, {
    refreshes: MODERATION_READS,
  });
  const input = { params: { id: message.id } };
  const button = { small: true, needsNetwork: true, style: styles.button };

  return (
    <Card look="outline">
      <Row gap="m">
        <Disc name={message.authorName} />
        <Column fill>
          <Label variant="control">{message.authorName}</Label>
          <Label variant="note" tone="muted">
            {useFormat().moment(message.at)} · {LANGUAGE_NAMES[message.room]}
          </Label>
        </Column>
      </Row>
      <Card>
        <Label ownDirection selectable>
          {message.body}
        </Label>
      </Card>
      <Row wrap gap="xs">
        <Badge
          look="bad"
          label={t('chat.reportCount', { count: message.reportCount })}
        />
        {message.reasons.map(reason => (
          <Badge
            key={reason}
            look="outline"
            label={t(`chat.reasons.${reason}`)}
          />
        ))}
        {message.authorMuted && <Badge label={t('chat.alreadyMuted')} />}
      </Row>
      <Row wrap>
        <Button
          {...button}
          look="outline"
          label={t('chat.keep')}
          busy={keep.busy}
          disabled={remove.busy}
          onPress={() => keep.run(input)}
        />
        {!message.fromModerator && (
          <Button
            {...button}
            look="outline"
            label={t('chat.mute')}
            onPress={() => setMuting(true)}
          />
        )}
        <Button
          {...button}
          look="danger"
          label={t('chat.delete')}
          busy={remove.busy}
          disabled={keep.busy}
          onPress={() => remove.run(input)}
        />
      </Row>
      {muting && (
        <MessageSheet message={message} onClose={stopMuting}>
          <MuteChoice memberId={message.authorId} onDone={stopMuting} />
        </MessageSheet>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ReportCard;
