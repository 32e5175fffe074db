/** What managers and the shelf do. A typed row is an event under its batch's id. */
import assert from 'node:assert/strict';

const canMoveStock = ({ till }) => till.account.may('moveStock') && till.catalogue.isLoaded();
const unconfirmed = (world, mode, product) =>
  world.model.events.filter((event) => event.draft?.mode === mode && event.product === product);

/** Goods that leave the shelf unrecorded, for counts to find. */
export function breakBottle({ dice, model, products }) {
  const product = dice.pick(products);
  if (model.shelf(product) > 0) model.events.push({ id: 'breakage', product, change: -1 });
}

function rowsOn(world, phone, mode) {
  const userId = phone.till.account.user().id;
  return world.model.events.filter(
    ({ draft }) => draft?.phone === phone && draft.userId === userId && draft.mode === mode,
  );
}

async function typeRow(world, phone, mode) {
  const product = world.dice.pick(world.products);
  if (!canMoveStock(phone)) return;
  if (rowsOn(world, phone, mode).some((row) => row.draft.wasSent || row.product === product))
    return;
  // While a delivery's Confirm is in doubt, nobody could say whether a count includes it.
  if (mode === 'count' && unconfirmed(world, 'receive', product).some((row) => row.draft.wasSent))
    return;

  const qty = mode === 'count' ? world.model.shelf(product) : world.dice.between(1, 24);
  const userId = phone.till.account.user().id;
  phone.type(mode, { id: product }, qty);
  await world.settle(phone);
  await world.calmly(async () => {
    if (!canMoveStock(phone) || phone.till.account.user().id !== userId)
      await world.signIn(
        phone,
        world.people.find(({ id }) => id === userId),
      );
  });

  const draft = phone.till.batchDraft(mode);
  if (!draft.row(product)) return;
  world.note(mode === 'count' ? 'counted rows' : 'delivered rows');
  world.model.events.push({
    id: draft.id(),
    product,
    [mode === 'count' ? 'counted' : 'change']: qty,
    draft: { phone, userId, mode },
  });
}

export async function confirm(world, phone, mode) {
  const rows = canMoveStock(phone) ? rowsOn(world, phone, mode) : [];
  // Review can ask only about counts that have been confirmed.
  if (
    rows.length === 0 ||
    (mode === 'receive' && rows.some((row) => unconfirmed(world, 'count', row.product).length > 0))
  )
    return;

  const draft = phone.till.batchDraft(mode);
  for (const row of draft.reviewRows()) {
    // Deliveries here go on the shelf as they are typed, so any later count includes them.
    if (row.unanswered) draft.answer(row.productId, row.countedAt, true);
  }
  for (const row of rows) row.draft.wasSent = true;
  const { outcome } = await draft.confirm().catch(() => ({}));
  assert.notEqual(outcome, 'edited');
  await world.settle(phone);
  if (!phone.disk.keysWith(`rows:${rows[0].id}`).length) rows.forEach((row) => delete row.draft);
}

export const count = (world, phone) => typeRow(world, phone, 'count');
export const receive = (world, phone) => typeRow(world, phone, 'receive');
export const confirmCount = (world, phone) => confirm(world, phone, 'count');
export const confirmDelivery = (world, phone) => confirm(world, phone, 'receive');

export async function changePrice(world, phone) {
  const [product, salePrice] = [world.dice.pick(world.products), world.dice.between(100, 5000)];
  if (!canMoveStock(phone)) return;
  await phone.till
    .change((backend) => backend.changeProduct(product, { salePrice }))
    .then(
      () => world.note('price changes'),
      () => {},
    );
}
