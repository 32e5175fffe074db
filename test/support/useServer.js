import { after, afterEach } from 'node:test';
import { startServer } from './server.js';

/** One server for a whole node:test file. Its clock goes back to real time after each test. */
export async function useServer(options) {
  const server = await startServer(options);
  afterEach(() => server.clock.release());
  after(server.stop);
  return server;
}
