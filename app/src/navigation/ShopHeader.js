import { memo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { ROLE_DISPLAY_NAMES } from '@corktally/rules/permissions';
import { ALL_SHOPS } from '@corktally/rules/reports';
import Icon from '../components/Icon.js';
import Line from '../components/Line.js';
import Sheet from '../components/Sheet.js';
import ShopChoices from '../components/ShopChoices.js';
import Text from '../components/Text.js';
import { corner, gap, measure } from '../constants/theme.js';
import { useShop, useTillValue } from '../context/TillContext.js';
import { dotted } from '../utils/words.js';
import HeaderBar from './HeaderBar.js';
import SyncStatus from './SyncStatus.js';

/** The header of every tab: the shop switcher and the sync status. */
export default memo(function ShopHeader({ navigation }) {
  const shop = useShop();
  const who = useTillValue(({ account }) =>
    dotted(
      account.user()?.displayName,
      ROLE_DISPLAY_NAMES[account.roleIn(shop?.id)] ?? 'Reports only',
    ),
  );
  const [choosing, setChoosing] = useState(false);
  const name = shop?.name ?? 'All shops';

  function open() {
    Keyboard.dismiss();
    setChoosing(true);
  }

  function onChosen(shopId) {
    setChoosing(false);
    // After the next render, since the Reports tab may be absent in the shop being left.
    if (shopId === ALL_SHOPS) setTimeout(() => navigation.navigate('Reports'));
  }

  return (
    <HeaderBar>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${name}, ${who}. Switch shop`}
        onPress={open}
        style={styles.switcher}
      >
        <View>
          <Line style={styles.name}>
            <Text
              size={name.length > 12 ? 'body' : 'title'}
              weight="bold"
              numberOfLines={1}
              style={styles.shrink}
            >
              {name}
            </Text>
            <Icon name="chevron-down" />
          </Line>
          <Text size="caption" tone="quiet" numberOfLines={1}>
            {who}
          </Text>
        </View>
      </TouchableRipple>
      <SyncStatus onPress={() => navigation.navigate('MySales')} />
      {choosing && (
        <Sheet title="Switch shop" onClose={() => setChoosing(false)}>
          <ScrollView>
            <ShopChoices withAllShops onChosen={onChosen} />
          </ScrollView>
        </Sheet>
      )}
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    minHeight: measure.touch,
    justifyContent: 'center',
    paddingLeft: 12,
    borderRadius: corner.field,
  },
  name: { gap: gap.tiny },
  shrink: { flexShrink: 1 },
});
