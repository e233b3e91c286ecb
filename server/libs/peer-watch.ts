export interface Pulse {
  origin: string;
  leaving: boolean;
}

interface PeerWatch {
  hear(pulse: Pulse): void;
  stop(): void;
}

const PULSE_MS = 2000;
const SILENCE_MS = 4 * PULSE_MS;

/**
 * Notices another server process dying. It may have committed something that it
 * never announced, so `onLoss` must treat messages as missed.
 */
export const watchPeers = (
  self: string,
  send: (pulse: Pulse) => void,
  onLoss: () => void,
): PeerWatch => {
  const deadlines = new Map<string, NodeJS.Timeout>();
  const beat = (): void => send({ origin: self, leaving: false });
  const beating = setInterval(beat, PULSE_MS).unref();
  beat();

  const lose = (origin: string): void => {
    deadlines.delete(origin);
    onLoss();
  };

  return {
    hear: ({ origin, leaving }) => {
      clearTimeout(deadlines.get(origin));
      const isNewcomer = !deadlines.delete(origin);
      if (origin !== self && !leaving) {
        deadlines.set(origin, setTimeout(lose, SILENCE_MS, origin).unref());
        if (isNewcomer) {
          beat();
        }
      }
    },
    stop: () => {
      clearInterval(beating);
      deadlines.forEach(deadline => clearTimeout(deadline));
      send({ origin: self, leaving: true });
    },
  };
};
