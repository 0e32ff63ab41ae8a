/** Where the functions run. */
export const REGION = 'us-central1';
