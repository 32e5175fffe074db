/** The signed-in user's cart in the open shop. A line keeps the price it was added at. */
import { LIMITS } from '@corktally/rules/limits';
import { parseQuantity, parseWholeNumber } from '@corktally/rules/typedNumbers';

const EMPTY = { id: '', lines: [], paymentMethod: 'cash' };
const QTY_RANGE = { min: 1, max: LIMITS.saleQty };

export function createCart({ drafts, queue, account, catalogue, stock, clock, newId }, sync) {
  let completing = null;

  const key = () => `cart:${account.scope()}`;
  const current = () => drafts.get(key()) ?? EMPTY;
  const lineOf = (productId) => current().lines.find((line) => line.productId === productId);

  function change(fields) {
    if (completing) return;
    // Each state of a cart has its own id, which its sale records.
    const cart = { ...current(), ...fields, id: newId().slice(0, 8) };
    drafts.set(key(), cart.lines.length > 0 || cart.paymentMethod !== 'cash' ? cart : undefined);
  }

  function changeLine(productId, fields) {
    change({
      lines: current().lines.map((line) =>
        line.productId === productId ? { ...line, ...fields } : line,
      ),
    });
  }

  function setQty(productId, text) {
    const qty = parseWholeNumber(text) ?? 0;
    changeLine(productId, { text, qty: qty > LIMITS.saleQty ? 0 : qty });
  }

  /** Why a line cannot be sold as it stands, if it cannot. */
  function problemWith({ productId, text }) {
    const onHand = Math.max(0, stock.onHand(productId));
    return parseWholeNumber(text) > onHand
      ? `Only ${onHand} in stock`
      : parseQuantity(text, QTY_RANGE).error;
  }

  const hasProblem = () => current().lines.some(problemWith);

  async function saveSale() {
    const cartKey = key();
    const { id: cartId, lines, paymentMethod } = current();
    if (lines.length === 0 || hasProblem())
      throw new Error(lines.map(problemWith).find(Boolean) ?? 'The cart is empty');
    const { id: shopId, name: shopName, currency, currencyDecimals } = account.shop();
    const { id: userId, displayName: sellerName } = account.user();

    const details = {
      id: newId(),
      userId,
      shopId,
      cartId,
      at: clock.createTimestamp(),
      paymentMethod,
      sellerName,
      shopName,
      currency,
      currencyDecimals,
      lines: lines.map(({ productId, qty, unitPrice }) => {
        const { title, sizeMl } = catalogue.product(productId);
        return { productId, qty, unitPrice, title, sizeMl };
      }),
    };
    const sale = await queue.add(details);
    drafts.set(cartKey, undefined);
    sync.request();
    return sale;
  }

  return {
    current,
    setQty,
    problemWith,
    hasProblem,
    qtyOf: (productId) => lineOf(productId)?.qty ?? 0,
    setPayment: (paymentMethod) => change({ paymentMethod }),
    clear: () => change(EMPTY),
    reprice: (productId) =>
      changeLine(productId, { unitPrice: catalogue.product(productId).salePrice }),

    /** The product's price, if it has changed since the line was added. */
    newPriceOf({ productId, unitPrice }) {
      const price = catalogue.product(productId)?.salePrice;
      return price === unitPrice ? undefined : price;
    },

    remove(productId) {
      const lines = current().lines.filter((line) => line.productId !== productId);
      change(lines.length > 0 ? { lines } : EMPTY);
    },

    /** Adds one, or returns the reason why not. */
    addOne(productId) {
      const { lines } = current();
      const line = lineOf(productId);
      const text = String((line?.qty ?? 0) + 1);
      const problem = problemWith({ productId, text });
      if (problem) return problem;
      if (line) return setQty(productId, text);
      if (lines.length === LIMITS.linesPerSale)
        return `A sale can have at most ${LIMITS.linesPerSale} products`;
      return change({
        lines: [
          ...lines,
          { productId, text, qty: 1, unitPrice: catalogue.product(productId).salePrice },
        ],
      });
    },

    /** Saves the sale and empties the cart. A concurrent call resolves to the same sale. */
    complete: () => (completing ??= saveSale().finally(() => (completing = null))),

    /** The app may have stopped between saving a sale and emptying its cart. */
    dropSoldCarts() {
      const sold = new Set(queue.all().map((sale) => sale.cartId));
      for (const cartKey of drafts.keys('cart:')) {
        if (sold.has(drafts.get(cartKey).id)) drafts.set(cartKey, undefined);
      }
    },
  };
}
