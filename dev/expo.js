import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const APP_DIR = fileURLToPath(new URL('../app/', import.meta.url));
const CLI = createRequire(APP_DIR).resolve('expo/bin/cli');
const OFF_THE_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function runExpo(args, apiUrl, output = 'inherit') {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, ...OFF_THE_NETWORK, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', output, 'inherit'],
  });
}

/** Builds release bundles. Metro's cache is cleared, since it holds the last build's API address. */
export async function exportApp({ platforms, outputDir, apiUrl, sourceMaps = false }) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  const args = ['export', '--clear', '--no-bytecode', '--output-dir', outputDir, ...targets];
  if (sourceMaps) args.push('--source-maps');
  const [code] = await once(runExpo(args, apiUrl, 'ignore'), 'exit');
  if (code !== 0) throw new Error(`expo export failed with code ${code}`);
}
