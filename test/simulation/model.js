/**
 * The oracle: what really happened to the shelf and the drawer, in order. It imports nothing and
 * knows no clocks, queues or versions. An event is `{ id, product, change }`, a movement of goods
 * with any `money` and `method`, or `{ id, product, counted }`.
 */
export function createModel() {
  const events = [];

  /** What the books should say of a product, given which events they know of. */
  function books(product, isKnown) {
    let stock = 0;
    for (const event of events) {
      if (event.product === product && isKnown(event))
        stock = event.counted ?? stock + event.change;
    }
    return stock;
  }

  function drawer(isKnown) {
    const totals = { cash: 0, card: 0, other: 0 };
    for (const event of events) {
      if (event.method && isKnown(event)) totals[event.method] += event.money;
    }
    return totals;
  }

  return { events, books, drawer, shelf: (product) => books(product, () => true) };
}
