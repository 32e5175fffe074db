/** A request that is turned down on purpose. The message is fit to show to a shop worker. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

export const badInputs = (errors) => new Refusal(400, 'bad_input', errors[0].message, { errors });

export const badInput = (field, message) => badInputs([{ field, message }]);

export const signedOut = (message = 'You were signed out. Sign in again') =>
  new Refusal(401, 'signed_out', message);

export const notAllowed = (message = 'You are not allowed to do that in this shop', data) =>
  new Refusal(403, 'not_allowed', message, { data });

export const unknown = (thing) => new Refusal(404, 'unknown', `That ${thing} was not found`);

export const againstRule = (code, message, details) => new Refusal(409, code, message, details);
