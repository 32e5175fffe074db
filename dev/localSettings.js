/** The environment of a server on this computer. Nothing listens at its SMTP address. */
export function localEnvironment(overrides) {
  return {
    PORT: '0',
    LISTEN_HOST: '127.0.0.1',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: 'smtp://127.0.0.1:9',
    MAIL_FROM: 'Corktally <till@corktally.test>',
    ...overrides,
  };
}
