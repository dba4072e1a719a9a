import { FUNCTIONS_REGION } from '@pathchitra/functions/domain';

/** Returns the Firebase settings in `variables`, or throws an error that names each missing one. */
export function parseSettings(variables) {
  const missingNames = Object.keys(variables).filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing setting ${missingNames.join(', ')}. See docs/deployment.md.`);
  }

  const projectId = variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: { projectId, apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY },
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
  };
}
