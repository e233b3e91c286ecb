import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '../../../contract/chat/schemas';
import Bubble from '../../components/Bubble';
import Column from '../../components/Column';
import Disc from '../../components/Disc';
import Label from '../../components/Label';
import Row from '../../components/Row';
import { useFormat } from '../../libs/hooks/useFormat';
import { useMe } from '../../libs/hooks/useMe';
import { space } from '../../libs/theme';

interface MessageRowProps {
  message: ChatMessage;
  earlier: ChatMessage | undefined;
  onHold(messageId: number): void;
}

const AVATAR_SIZE = 32;

// A name can claim anything, so a moderator also has a mark that nobody else can get.
const MODERATOR_MARK = {
  icon: 'shield-check',
  ground: 'brand',
  tone: 'onBrand',
} as const;

const MessageRow: React.FC<MessageRowProps> = ({
  message,
  earlier,
  onHold,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { authorId, authorName: name, fromModerator, deleted, at } = message;
  const mine = useMe(me => me.id) === authorId;
  const isModerator = useMe(me => me.role === 'moderator');
  const hasActions = isModerator ? !deleted || !fromModerator : !mine;
  const opensDay = !earlier || !isSameDay(earlier.at, at);
  const opensRun = opensDay || earlier.authorId !== authorId;
  const author = fromModerator ? t('chat.moderatorName', { name }) : name;

  return (
    <Column gap="m" style={opensRun ? styles.first : styles.next}>
      {opensDay && (
        <Label variant="note" tone="muted" center>
          {format.day(at)}
        </Label>
      )}
      <Row style={styles.line}>
        {!mine && (
          <View style={styles.avatar}>
            {opensRun && (
              <Disc
                name={name}
                size={AVATAR_SIZE}
                {...(fromModerator && MODERATOR_MARK)}
              />
            )}
          </View>
        )}
        <Column fill>
          <Bubble
            mine={mine}
            author={opensRun && !mine ? author : undefined}
            text={deleted ? t('chat.removed') : message.body}
            faded={deleted}
            footnote={format.time(at)}
            onLongPress={hasActions ? () => onHold(message.id) : undefined}
          />
        </Column>
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  first: { paddingTop: space.m },
  next: { paddingTop: space.xs },
  line: { alignItems: 'flex-start' },
  avatar: { width: AVATAR_SIZE },
});

export default memo(MessageRow);
