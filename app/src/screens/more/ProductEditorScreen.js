import { productTitle } from '@corktally/rules/products';
import ActionButton from '../../components/ActionButton.js';
import MainAction from '../../components/MainAction.js';
import Notice from '../../components/Notice.js';
import Page from '../../components/Page.js';
import { usePrompts } from '../../context/PromptContext.js';
import { useShop, useTill, useTillValue } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useCreateOnce } from '../../hooks/useCreateOnce.js';
import { useForm } from '../../hooks/useForm.js';
import { useHeader } from '../../hooks/useHeader.js';
import { useLeave } from '../../hooks/useLeave.js';
import { changedFields, readProductForm, textsOf } from '../../services/catalogue/productForm.js';
import { isoTime } from '../../services/clock.js';
import { stockFailure } from '../../utils/words.js';
import ProductFields from './ProductFields.js';

const ARCHIVE = {
  title: 'Archive this product?',
  message: 'It leaves Sell and Stock but stays in reports. You can bring it back from Archived.',
  confirm: 'Archive',
  cancel: 'Keep it',
  danger: true,
};

export default function ProductEditorScreen({ route }) {
  const { productId, forDelivery } = route.params ?? {};
  useHeader(productId ? 'Edit product' : 'New product');
  return productId ? (
    <ExistingProduct productId={productId} />
  ) : (
    <NewProduct forDelivery={forDelivery} />
  );
}

/** In the middle of a delivery, the quantity goes to the delivery's draft, not straight to stock. */
function NewProduct({ forDelivery }) {
  const till = useTill();
  const shop = useShop();
  const { tell } = usePrompts();
  const leave = useLeave();
  const createOnce = useCreateOnce();

  const form = useForm({
    draftName: 'newProduct',
    initial: textsOf(undefined, shop),
    check: (texts) => readProductForm(texts, shop),
    async save({ openingStock, ...fields }, addsAnother) {
      const product = { ...fields, shopId: shop.id, openingStock: forDelivery ? 0 : openingStock };
      const productId = await createOnce(form, (backend, id) =>
        backend.addProduct({ ...product, id }),
      );
      if (forDelivery && openingStock > 0)
        till.batchDraft('receive').type(productId, String(openingStock));
      tell(`${productTitle(fields)} added${forDelivery ? ' to this delivery' : ''}`);
      if (!addsAnother) return leave();
      form.keep({ brand: fields.brand, category: fields.category });
      form.focus('name');
    },
  });

  return (
    <Page footer={<MainAction label="Save product" action={form.submit} explain={stockFailure} />}>
      <LeftOverNotice form={form} />
      <ProductFields form={form} stockLabel={forDelivery ? 'Delivered' : 'Opening stock'} />
      <ActionButton
        kind="tonal"
        label="Save and add another"
        onPress={() => form.submit.run(true)}
      />
    </Page>
  );
}

function ExistingProduct({ productId }) {
  const till = useTill();
  const shop = useShop();
  const { ask, tell } = usePrompts();
  const leave = useLeave();
  const product = useTillValue(({ catalogue }) => catalogue.product(productId));

  async function send(changes, news) {
    const updatedAt = isoTime(till.clock.createTimestamp());
    const stored = await till.change((backend) =>
      backend.changeProduct(productId, { ...changes, updatedAt }),
    );
    if (Object.keys(changedFields(changes, stored)).length > 0) {
      throw new Error('Someone changed this product a moment ago. Check it and save again');
    }
    form.reset();
    tell(`${productTitle(stored)} ${news}`);
    leave();
  }

  const form = useForm({
    draftName: productId,
    initial: textsOf(product, shop),
    check: (texts) => readProductForm(texts, shop),
    save: ({ openingStock, ...fields }) => send(changedFields(fields, product), 'saved'),
  });
  const archive = useAction(async () => {
    if (product.archived) await send({ archived: false }, 'can be sold again');
    else if (await ask(ARCHIVE)) await send({ archived: true }, 'archived');
  });

  return (
    <Page footer={<MainAction label="Save changes" action={form.submit} explain={stockFailure} />}>
      <LeftOverNotice form={form} />
      <ProductFields form={form} />
      <MainAction
        kind={product?.archived ? 'tonal' : 'caution'}
        label={product?.archived ? 'Sell this again' : 'Archive product'}
        action={archive}
        explain={stockFailure}
      />
    </Page>
  );
}

function LeftOverNotice({ form }) {
  return (
    <Notice
      tone="pending"
      text={form.isLeftOver && 'What you typed earlier is not saved yet.'}
      action={{ label: 'Discard', onPress: form.reset }}
    />
  );
}
