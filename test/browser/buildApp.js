import { fileURLToPath } from 'node:url';
import { exportApp } from '../../dev/expo.js';

export const APP_DIR = fileURLToPath(new URL('../../.cache/web', import.meta.url));

/** The release build, calling whichever test server it is served from. */
export default async function buildApp() {
  await exportApp({ platforms: ['web'], outputDir: APP_DIR, apiUrl: '/api' });
}
