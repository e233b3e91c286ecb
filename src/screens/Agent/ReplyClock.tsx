import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import { minutesSince, roughDuration } from './elapsed-time';

interface ReplyClockProps {
  dueAt: string;
}

const TICK_MS = 30_000;
const SOON_MINUTES = 4 * 60;

const ReplyClock: React.FC<ReplyClockProps> = ({ dueAt }) => {
  const { t } = useTranslation();
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const over = minutesSince(dueAt);
  const duration = roughDuration(Math.abs(over), t);
  return over > 0 ? (
    <Badge look="bad" label={t('agent.clock.over', { duration })} />
  ) : (
    <Badge
      look={-over < SOON_MINUTES ? 'tint' : 'outline'}
      label={t('agent.clock.left', { duration })}
    />
  );
};

export default ReplyClock;
