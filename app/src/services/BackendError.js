/** A call that failed. Status 0 means that no answer of ours arrived. */
export class BackendError extends Error {
  constructor({ status, code, message, errors = [], data }, options) {
    super(message, options);
    this.name = 'BackendError';
    Object.assign(this, { status, code, errors, data });
  }

  static offline(cause) {
    return new BackendError({ status: 0, code: 'offline', message: 'Needs connection' }, { cause });
  }
}

export const isOffline = (error) => error?.code === 'offline';
