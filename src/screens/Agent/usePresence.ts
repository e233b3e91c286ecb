import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { EventOf } from '../../../contract/socket';
import { agentRoutes } from '../../../contract/support/agent-routes';
import type { Presence } from '../../../contract/support/events';
import { useMe } from '../../libs/hooks/useMe';
import { useServerEvent } from '../../libs/hooks/useServerEvent';
import { callApi } from '../../services/api.service';

type Viewer = EventOf<'presence'> & { heardAt: number };

const BEAT_MS = 15_000;

// A lost beat is made good by the next one.
const announce = (id: string, presence: Presence): void => {
  callApi(agentRoutes.presence, { params: { id }, body: { presence } }).catch(
    () => {},
  );
};

/** Tells other agents that this one has the ticket open, and returns those who have too. */
export const usePresence = (id: string, typing: boolean): Viewer[] => {
  const myId = useMe(me => me.id);
  const focused = useIsFocused();
  const presence = typing ? 'typing' : 'viewing';
  const [viewers, setViewers] = useState<Viewer[]>([]);

  useEffect(() => {
    if (!focused) {
      return;
    }
    const beat = (): void => {
      announce(id, presence);
      setViewers(known =>
        known.filter(({ heardAt }) => Date.now() - heardAt < 2 * BEAT_MS),
      );
    };
    beat();
    const timer = setInterval(beat, BEAT_MS);
    return () => clearInterval(timer);
  }, [id, presence, focused]);
  useEffect(
    () => (focused ? () => announce(id, 'left') : undefined),
    [id, focused],
  );

  useServerEvent('presence', event => {
    if (event.id !== id || event.agentId === myId) {
      return;
    }
    const isOther = ({ agentId }: Viewer): boolean => agentId !== event.agentId;
    const stays = event.presence !== 'left';
    // A newcomer should not have to wait a beat to learn who is here.
    if (stays && focused && viewers.every(isOther)) {
      announce(id, presence);
    }
    setViewers(known => [
      ...known.filter(isOther),
      ...(stays ? [{ ...event, heardAt: Date.now() }] : []),
    ]);
  });
  return viewers;
};
