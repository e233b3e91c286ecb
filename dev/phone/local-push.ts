import { noticesOf } from '../../src/libs/live';
import { onServerEvent } from '../../src/services/socket.service';
import type { PushGateway } from '../../src/types/ports.types';

/** Raises notifications from the socket, so only while the app is open. */
export const localPush: PushGateway = {
  // The socket is already this member's own.
  register: async () => {},
  onMessage: listener =>
    onServerEvent(event => noticesOf(event).forEach(listener)),
};
