import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import MainAction from '../../components/MainAction.js';
import Page from '../../components/Page.js';
import ShopChoices from '../../components/ShopChoices.js';
import Text from '../../components/Text.js';
import { useShop, useTillValue } from '../../context/TillContext.js';
import { useSignOut } from '../account/useSignOut.js';

const MY_SALES = {
  screen: 'MySales',
  icon: 'receipt-text-outline',
  title: 'My sales',
  detail: 'Totals for cashing up',
};

const SHOP_PAGES = [
  {
    screen: 'Join',
    icon: 'email-open-outline',
    title: 'Join a shop',
    detail: 'You have an invite waiting',
    isFor: (account) => account.needsCode(),
  },
  {
    screen: 'ProductList',
    icon: 'bottle-wine-outline',
    title: 'Products',
    detail: 'Prices, sizes and reorder levels',
    isFor: (account) => account.may('editProducts'),
  },
  {
    screen: 'Staff',
    icon: 'account-multiple-outline',
    title: 'Staff',
    detail: 'Invite people and set roles',
    isFor: (account) => account.may('manageStaff'),
  },
  {
    screen: 'Backups',
    icon: 'backup-restore',
    title: 'Backups',
    detail: 'Made every night',
    isFor: (account) => account.may('manageBackups'),
  },
  {
    screen: 'AddShop',
    icon: 'store-plus-outline',
    title: 'Add a shop',
    isFor: (account) => account.shopsAllowing('viewAllShops').length > 0,
  },
];

export default function MoreMenuScreen({ navigation }) {
  const shop = useShop();
  const email = useTillValue(({ account }) => account.user()?.email);
  const pages = useTillValue(({ account }) => SHOP_PAGES.filter((page) => page.isFor(account)));
  const signOut = useSignOut();

  const link = ({ screen, icon, title, detail }) => (
    <ListRow
      key={screen}
      icon={icon}
      title={title}
      detail={detail}
      endIcon="chevron-right"
      onPress={() => navigation.navigate(screen)}
    />
  );

  return (
    <Page>
      {shop ? (
        <Card title="At the till">{link(MY_SALES)}</Card>
      ) : (
        <ShopChoices title="Choose a shop" />
      )}
      <Card title="Shop">{pages.map(link)}</Card>
      <MainAction kind="caution" label="Sign out" action={signOut} />
      <Text size="small" tone="quiet" centred>
        Signed in as {email}
      </Text>
    </Page>
  );
}
