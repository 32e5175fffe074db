import { useTill } from '../../context/TillContext.js';
import ShopForm from '../account/ShopForm.js';

export default function AddShopScreen({ navigation }) {
  const { account, sync } = useTill();

  function openShop(shopId) {
    account.openShop(shopId);
    sync.request();
    navigation.popTo('Tabs', { screen: 'Sell' });
  }

  return <ShopForm onCreated={openShop} />;
}
