/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-pathchitra';

export const DEFAULT_BASE_PORT = 9100;

/** Returns the ten consecutive ports of one development environment. */
export function getPorts(basePort) {
  return {
    auth: basePort,
    firestore: basePort + 1,
    functions: basePort + 2,
    hub: basePort + 3,
    logging: basePort + 4,
    firestoreWebSocket: basePort + 5,
    eventarc: basePort + 6,
    tasks: basePort + 7,
    expo: basePort + 8,
    unused: basePort + 9,
  };
}
