import { useTranslation } from 'react-i18next';
import { chatRoutes } from '../../../contract/chat/routes';
import { useAction } from '../../libs/hooks/useAction';
import { MODERATION_READS } from '../../libs/live/chat.live';
import { toastSuccess } from '../../services/toast.service';
import ConfirmedChoice from './ConfirmedChoice';

interface MuteChoiceProps {
  memberId: string;
  onDone(): void;
}

const SPANS = [
  ['minutes', 10],
  ['hour', 60],
  ['day', 24 * 60],
  ['week', 7 * 24 * 60],
] as const;

const MuteChoice: React.FC<MuteChoiceProps> = ({ memberId, onDone }) => {
  const { t } = useTranslation();
  const mute = useAction(chatRoutes.mute, {
    refreshes: MODERATION_READS,
    onDone: ({ name }) => {
      onDone();
      toastSuccess(t('chat.nowMuted', { name }));
    },
  });
  return (
    <ConfirmedChoice
      question={t('chat.howLong')}
      options={SPANS.map(([span, value]) => ({
        value,
        label: t(`chat.spans.${span}`),
      }))}
      confirmLabel={t('chat.mute')}
      busy={mute.busy}
      onConfirm={minutes =>
        mute.run({ params: { id: memberId }, body: { minutes } })
      }
    />
  );
};

export default MuteChoice;
