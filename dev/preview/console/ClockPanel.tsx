import { useMutation } from '@tanstack/react-query';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { format } from 'date-fns/format';
import { devRoutes } from '../../routes.contract';
import Panel from './Panel';
import { call, readServerTime, useServerTime } from './server';

const JUMPS: Record<string, Duration> = {
  '+10 min': { minutes: 10 },
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
  '+1 week': { weeks: 1 },
  '+30 days': { days: 30 },
};

const SERVER_DOWN = new Error('The server is not answering. Run npm start.');

const ClockPanel: React.FC = () => {
  const time = useServerTime();
  const jump = useMutation({
    mutationFn: async (duration: Duration) =>
      call(devRoutes.moveClock, {
        body: { now: add(await readServerTime(), duration) },
      }),
    // The app catches up as it does on coming back from the background.
    onSuccess: () =>
      window.frames[0]?.document.dispatchEvent(new Event('visibilitychange')),
  });
  return (
    <Panel
      icon="clock-fast"
      title="Clock"
      note={time.data && format(time.data, 'EEEE d MMMM, HH:mm:ss')}
      error={time.isError ? SERVER_DOWN : jump.error}
    >
      <div className="actions">
        {Object.entries(JUMPS).map(([label, duration]) => (
          <button
            key={label}
            disabled={jump.isPending}
            onClick={() => jump.mutate(duration)}
          >
            {label}
          </button>
        ))}
      </div>
    </Panel>
  );
};

export default ClockPanel;
