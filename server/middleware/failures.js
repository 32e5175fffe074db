import { badInput, Refusal, unknown } from '../services/Refusal.js';

const LOCK_TIMEOUT = '55P03';

export function refuseUnknownPath() {
  throw unknown('address');
}

export function answerFailure(log) {
  function asRefusal(error) {
    if (error instanceof Refusal) return error;
    if (error instanceof URIError) return badInput('path', 'The address could not be read');
    if (error.code === LOCK_TIMEOUT) {
      return new Refusal(503, 'busy', 'The shop is busy saving. Try again in a minute');
    }
    // Only the stack: a database error's other fields can quote the row it refused.
    log.error(error.stack);
    return new Refusal(500, 'server_fault', 'Something went wrong on the server. Try again');
  }

  return (error, _req, res, _next) => {
    const { status, code, message, details } = asRefusal(error);
    res.status(status).json({ success: false, code, message, ...details });
  };
}
