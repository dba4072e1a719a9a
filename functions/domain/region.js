/** Mumbai. The Firestore database belongs in the same region. */
export const FUNCTIONS_REGION = 'asia-south1';
