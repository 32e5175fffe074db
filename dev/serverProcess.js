import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { localEnvironment } from './localSettings.js';

const ENTRY_POINT = fileURLToPath(new URL('../server/server.js', import.meta.url));

/** Runs the release entry point as a process of its own, and resolves once it listens. */
export async function spawnServer(
  env,
  { command = process.execPath, args = [ENTRY_POINT], cwd } = {},
) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...localEnvironment(env) },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  let stderr = '';
  child.stderr.on('data', (text) => (stderr += text));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on(
      'line',
      (line) => line.includes('listening') && resolve(line.split(' ').at(-1)),
    );
    exited.then(() => reject(new Error(stderr)));
  });

  return {
    apiUrl: `http://127.0.0.1:${port}/api`,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
