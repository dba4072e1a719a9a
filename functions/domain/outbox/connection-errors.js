/** Whether an error code means that the server was not reached. */
export function isConnectionError(code) {
  return code === 'network_unavailable' || code === 'timeout';
}
