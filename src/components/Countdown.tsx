import { useEffect } from 'react';
import type { Route } from '../../contract/route';
import { useFormat } from '../libs/hooks/useFormat';
import { useSecondsUntil } from '../libs/hooks/useSecondsUntil';
import { refresh } from '../services/query.service';
import Label, { type LabelProps } from './Label';

interface CountdownProps extends Omit<LabelProps, 'children'> {
  until: string;
  /** The read that is out of date once the time is up. */
  outdates: Route;
  /** Puts the time left into a sentence. */
  word(time: string): string;
}

/** A note that counts down on server time. Its ticks render nothing else. */
const Countdown: React.FC<CountdownProps> = ({
  until,
  outdates,
  word,
  ...label
}) => {
  const format = useFormat();
  const seconds = useSecondsUntil(until);
  const isUp = seconds === 0;
  useEffect(() => {
    if (isUp) {
      refresh(outdates);
    }
  }, [isUp, outdates]);

  return (
    <Label variant="note" tone="muted" tabular={seconds < 3600} {...label}>
      {word(format.countdown(seconds))}
    </Label>
  );
};

export default Countdown;
