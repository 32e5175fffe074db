import { ROLE_DISPLAY_NAMES } from '@corktally/rules/permissions';
import { ALL_SHOPS } from '@corktally/rules/reports';
import { useTill, useTillValue } from '../context/TillContext.js';
import Card from './Card.js';
import { ChoiceRow } from './ListRow.js';

export default function ShopChoices({ title, withAllShops, onChosen }) {
  const { account, sync } = useTill();
  const [shops, openShopId] = useTillValue(() => [account.shops(), account.openShopId()]);

  const choices = shops.map(({ id, name }) => ({
    id,
    icon: 'storefront-outline',
    title: name,
    detail: ROLE_DISPLAY_NAMES[account.roleIn(id)],
  }));
  if (withAllShops && account.shopsAllowing('viewAllShops').length > 0) {
    choices.push({
      id: ALL_SHOPS,
      icon: 'chart-box-outline',
      title: 'All shops',
      detail: 'Reports only',
    });
  }

  function choose(id) {
    account.openShop(id);
    sync.request();
    onChosen?.(id);
  }

  return (
    <Card title={title}>
      {choices.map(({ id, ...row }) => (
        <ChoiceRow key={id} {...row} picked={id === openShopId} onPress={() => choose(id)} />
      ))}
    </Card>
  );
}
