import { useEffect, useEffectEvent } from 'react';
import type { EventOf, ServerEvent } from '../../../contract/socket';
import { onServerEvent } from '../../services/socket.service';

/** Hears one kind of socket event while the component is mounted. */
export const useServerEvent = <Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: EventOf<Type>) => void,
): void => {
  const hear = useEffectEvent(listener);
  useEffect(
    () =>
      onServerEvent(
        event => event.type === type && hear(event as EventOf<Type>),
      ),
    [type],
  );
};
