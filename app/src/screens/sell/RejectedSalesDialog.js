import { StyleSheet, View } from 'react-native';
import ConfirmDialog from '../../components/ConfirmDialog.js';
import Notice from '../../components/Notice.js';
import { useTill, useTillValue } from '../../context/TillContext.js';
import { useAction } from '../../hooks/useAction.js';
import { plural } from '../../utils/words.js';
import SaleRow from './SaleRow.js';

/** Shows rejected sales where My sales is out of reach: signed out, or left with no shop. */
export default function RejectedSalesDialog() {
  const { sales } = useTill();
  const rejected = useTillValue(sales.unseenRefusals);
  const acknowledge = useAction(() => sales.markSeen(rejected));
  if (rejected.length === 0) return null;

  const sellers = [...new Set(rejected.map((sale) => sale.sellerName))].join(' and ');
  return (
    <ConfirmDialog
      title={`${plural(rejected.length, 'sale')} rejected`}
      message={`Made on this phone by ${sellers}.`}
      confirm="I have noted this"
      onAnswer={(noted) => noted && acknowledge.run()}
    >
      <View style={styles.sales}>
        {rejected.map((sale) => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
      </View>
      <Notice text={acknowledge.error?.message} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ sales: { marginHorizontal: -14 } });
