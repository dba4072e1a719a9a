import { onLog } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

/** EX_TEMPFAIL. test/run.js runs a file again only when it exits with this code. */
export const CORRUPT_STREAM_EXIT_CODE = 75;

/**
 * Under load, the Firestore emulator can interleave two messages on a gRPC listen stream, which
 * only Node clients use. The SDK then reads an absurd length and stays offline for a minute.
 */
export function exitOnCorruptStream() {
  setLogLevel('error');
  onLog(({ message }) => {
    if (message.includes('Received message larger than max'))
      process.exit(CORRUPT_STREAM_EXIT_CODE);
  });
}
