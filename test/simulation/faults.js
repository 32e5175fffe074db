import { noSignal } from '../support/phone.js';

const SERVER_FAULT = { success: false, code: 'server_fault', message: 'Something went wrong' };

/** Gives a phone a bad connection and unreliable storage, for as long as `world.isFaulty`. */
export function injectFaults(world, phone) {
  const { dice } = world;
  const strikes = (name, share) => world.isFaulty && dice.chance(share) && world.note(name);

  phone.disk.beforeWrite = () => {
    if (strikes('apps killed between writes', 0.02)) phone.kill();
    else if (strikes('failed writes', 0.03) || (world.isFaulty && phone.isFull))
      throw new Error('Disk error');
  };

  phone.network = async (url, init) => {
    // Nothing waits for this call, so it must not roll the dice at some unrepeatable moment.
    if (url.endsWith('/sign-out')) return noSignal();
    if ((world.isFaulty && phone.isOffline) || strikes('dropped requests', 0.04)) return noSignal();
    if (strikes('Wi-Fi sign-in pages', 0.02))
      return new Response('<html>', { status: dice.pick([200, 401, 403]) });
    if (init.method !== 'GET' && strikes('requests that arrived late', 0.05)) {
      world.lateRequests.push(() =>
        fetch(url, { ...init, signal: undefined }).then((reply) => reply.text()),
      );
      return noSignal();
    }

    const response = await fetch(url, init);
    if (url.includes('/stock?')) phone.views.push(await world.recordedIds());
    await phone.meanwhile?.();
    if (strikes('lost replies', init.method === 'GET' ? 0.03 : 0.15)) return noSignal();
    return strikes('5xx answers', 0.03) ? Response.json(SERVER_FAULT, { status: 500 }) : response;
  };
}
