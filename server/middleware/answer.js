/** Sends what the handler returns as the `data` of a success. */
export function answer(handler, status = 200) {
  return async (req, res) => {
    const data = (await handler(req)) ?? {};
    res.status(status).json({ success: true, data });
  };
}
