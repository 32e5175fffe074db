/** Which screens exist, by who is signed in and what their role allows. */
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NeedsShop } from '../components/ShopGates.js';
import { navigationTheme } from '../constants/theme.js';
import { useMay, useTillValue } from '../context/TillContext.js';
import FirstShopScreen from '../screens/account/FirstShopScreen.js';
import JoinShopScreen from '../screens/account/JoinShopScreen.js';
import ResetScreen from '../screens/account/ResetScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import SignUpScreen from '../screens/account/SignUpScreen.js';
import AddShopScreen from '../screens/more/AddShopScreen.js';
import BackupsScreen from '../screens/more/BackupsScreen.js';
import InviteScreen from '../screens/more/InviteScreen.js';
import MemberScreen from '../screens/more/MemberScreen.js';
import ProductEditorScreen from '../screens/more/ProductEditorScreen.js';
import ProductListScreen from '../screens/more/ProductListScreen.js';
import RestoreScreen from '../screens/more/RestoreScreen.js';
import StaffScreen from '../screens/more/StaffScreen.js';
import OwnSalesScreen from '../screens/sell/OwnSalesScreen.js';
import RejectedSalesDialog from '../screens/sell/RejectedSalesDialog.js';
import BatchScreen from '../screens/stock/BatchScreen.js';
import CountOneScreen from '../screens/stock/CountOneScreen.js';
import ReviewScreen from '../screens/stock/ReviewScreen.js';
import ShopTabs, { backHeader, withProducts } from './ShopTabs.js';

const { Navigator, Group, Screen } = createNativeStackNavigator();

const BROWSER_TITLE = { formatter: () => 'Corktally' };
const withShop = ({ children }) => <NeedsShop>{children}</NeedsShop>;

const bare = (name, component) => (
  <Screen name={name} component={component} options={{ headerShown: false }} />
);
const titled = (name, component, title, subtitle) => (
  <Screen name={name} component={component} options={{ title, subtitle }} />
);

export default function AppScreens() {
  const [isSignedIn, hasShop] = useTillValue(({ account }) => [
    Boolean(account.user()),
    account.shops().length > 0,
  ]);
  const mayMoveStock = useMay('moveStock');
  const mayEditProducts = useMay('editProducts');
  const mayManageStaff = useMay('manageStaff');
  const mayManageBackups = useMay('manageBackups');

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={BROWSER_TITLE}>
      <Navigator screenOptions={{ header: backHeader }}>
        {!isSignedIn && (
          <Group>
            {bare('SignIn', SignInScreen)}
            {titled('SignUp', SignUpScreen, 'Create an account')}
            {titled('Reset', ResetScreen, 'Reset password')}
          </Group>
        )}
        {isSignedIn && !hasShop && bare('FirstShop', FirstShopScreen)}
        {hasShop && (
          <Group>
            {bare('Tabs', ShopTabs)}
            {titled('MySales', OwnSalesScreen, 'My sales')}
            {titled('AddShop', AddShopScreen, 'Add a shop', '')}
            {titled('Join', JoinShopScreen, 'Join a shop', '')}
          </Group>
        )}
        {mayMoveStock && (
          <Group screenLayout={withProducts}>
            {titled('Batch', BatchScreen)}
            {titled('Review', ReviewScreen)}
            {titled('CountOne', CountOneScreen, 'Count this')}
          </Group>
        )}
        <Group screenLayout={withProducts}>
          {mayEditProducts && titled('ProductList', ProductListScreen, 'Products')}
        </Group>
        <Group screenLayout={withShop}>
          {mayEditProducts && titled('ProductEditor', ProductEditorScreen)}
          {mayManageStaff && titled('Staff', StaffScreen, 'Staff')}
          {mayManageStaff && titled('Invite', InviteScreen, 'Invite someone')}
          {mayManageStaff && titled('Member', MemberScreen, 'Role and access')}
          {mayManageBackups && titled('Backups', BackupsScreen, 'Backups')}
          {mayManageBackups && titled('Restore', RestoreScreen, 'Restore a backup')}
        </Group>
      </Navigator>
      {!hasShop && <RejectedSalesDialog />}
    </NavigationContainer>
  );
}
