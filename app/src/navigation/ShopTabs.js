import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ALL_SHOPS } from '@corktally/rules/reports';
import Icon from '../components/Icon.js';
import { NeedsProducts } from '../components/ShopGates.js';
import { faces, palette, typeScale } from '../constants/theme.js';
import { useTillValue } from '../context/TillContext.js';
import MoreMenuScreen from '../screens/more/MoreMenuScreen.js';
import ReportsScreen from '../screens/reports/ReportsScreen.js';
import SellTabScreen from '../screens/sell/SellTabScreen.js';
import HistoryScreen from '../screens/stock/HistoryScreen.js';
import StockScreen from '../screens/stock/StockScreen.js';
import BackHeader from './BackHeader.js';
import ShopHeader from './ShopHeader.js';

const Tabs = createBottomTabNavigator();
const StockPages = createNativeStackNavigator();

const shopHeader = ({ navigation }) => <ShopHeader navigation={navigation} />;
export const backHeader = (props) => <BackHeader {...props} />;
export const withProducts = ({ children }) => <NeedsProducts>{children}</NeedsProducts>;

const tab = (label, icon) => ({
  title: label,
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused, color }) => (
    <Icon name={focused ? icon : `${icon}-outline`} color={color} size={24} />
  ),
});

function StockTab() {
  const shopId = useTillValue(({ account }) => account.openShopId());
  return (
    <StockPages.Navigator screenLayout={withProducts}>
      <StockPages.Screen
        name="Levels"
        component={StockScreen}
        options={{ title: 'Stock', header: shopHeader }}
      />
      <StockPages.Screen
        name="History"
        navigationKey={shopId}
        component={HistoryScreen}
        options={{ header: backHeader }}
      />
    </StockPages.Navigator>
  );
}

export default function ShopTabs() {
  const { bottom } = useSafeAreaInsets();
  const hasReports = useTillValue(
    ({ account }) => account.may('viewReports') || account.openShopId() === ALL_SHOPS,
  );

  return (
    <Tabs.Navigator
      screenOptions={{
        header: shopHeader,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.quiet,
        tabBarLabelStyle: { ...typeScale.caption, fontFamily: faces.strong, fontWeight: 'normal' },
        tabBarStyle: { height: 60 + bottom, paddingTop: 3, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="Sell"
        component={SellTabScreen}
        layout={withProducts}
        options={tab('Sell', 'cart')}
      />
      <Tabs.Screen
        name="Stock"
        component={StockTab}
        options={{ ...tab('Stock', 'archive'), headerShown: false }}
      />
      {hasReports && (
        <Tabs.Screen
          name="Reports"
          component={ReportsScreen}
          options={tab('Reports', 'chart-box')}
        />
      )}
      <Tabs.Screen
        name="More"
        component={MoreMenuScreen}
        options={tab('More', 'dots-horizontal-circle')}
      />
    </Tabs.Navigator>
  );
}
