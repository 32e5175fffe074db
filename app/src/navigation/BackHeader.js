import { StyleSheet, View } from 'react-native';
import RoundButton from '../components/RoundButton.js';
import Text from '../components/Text.js';
import { gap } from '../constants/theme.js';
import { useShop } from '../context/TillContext.js';
import HeaderBar from './HeaderBar.js';

/** The header of a detail screen. Its `subtitle` option defaults to the open shop's name. */
export default function BackHeader({ navigation, options }) {
  const shop = useShop();
  const { title = '', subtitle = shop?.name, headerRight } = options;
  return (
    <HeaderBar>
      <RoundButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text
          size={title.length > 24 ? 'body' : 'title'}
          weight="bold"
          role="heading"
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="caption" tone="quiet" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {headerRight?.()}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1, paddingRight: gap.small } });
