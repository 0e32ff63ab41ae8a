"use strict";
// Imported first, so that Google's auth library never looks for a metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
// This entry hands out sign-in codes and admin rights to anyone who asks.
if (!process.env.GCLOUD_PROJECT?.startsWith('demo-')) {
    throw new Error('The development functions run only on the emulators, in a "demo-" project.');
}
