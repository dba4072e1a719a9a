import { once } from 'node:events';
import { connect } from 'node:net';

import { HOST } from './environment.js';

/** Returns whether a server accepts connections on a loopback port. */
export async function isPortInUse(port) {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
