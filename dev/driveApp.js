/** Works the app's browser build in a Playwright page, by what a user sees. */
export function driveApp(page) {
  // Screens behind the present one stay in the page, hidden from screen readers.
  const inFront = page.locator('*:visible:not([aria-hidden="true"] *)');

  const app = {
    page,
    taps: 0,
    button: (name) => page.getByRole('button', { name }).last(),
    field: (name) => page.getByRole('textbox', { name }).or(page.getByRole('searchbox', { name })),
    text: (text) => page.getByText(text).and(inFront).first(),
    group: (name) => page.getByRole('group', { name, exact: true }),

    async touch(locator) {
      app.taps += 1;
      await locator.click();
    },
    tap: (name) => app.touch(app.button(name)),
    choose: (name) => app.touch(page.getByRole('radio', { name }).last()),
    tab: (name) => app.touch(page.getByRole('tab', { name })),

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await app.field(name).first().fill(value);
    },

    async sell(productName) {
      await app.tap(productName);
      await app.tap('Complete sale');
    },

    async signIn(email, password) {
      await app.fill({ 'E-mail': email, Password: password });
      await app.tap('Sign in');
    },
  };
  return app;
}
