import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import NumberField from '../../components/NumberField.js';
import Text from '../../components/Text.js';
import { corner, gap, measure, palette } from '../../constants/theme.js';

/** Cases × per case + loose. `keys` are the row's own keyboard props, for after the last field. */
export default function CaseEntry({ parts, invalidPart, onChange, keys }) {
  const perCase = useRef(null);
  const loose = useRef(null);
  const part = (name) => ({
    ...keys,
    value: parts[name],
    invalid: name === invalidPart,
    onChangeText: (text) => onChange({ ...parts, [name]: text }),
  });

  return (
    <View style={styles.panel}>
      <Part label="Cases" autoFocus {...part('cases')} onNext={() => perCase.current.focus()} />
      <Text weight="strong" style={styles.sign} aria-hidden>
        ×
      </Text>
      <Part
        label="Per case"
        ref={perCase}
        {...part('perCase')}
        onNext={() => loose.current.focus()}
      />
      <Text weight="strong" style={styles.sign} aria-hidden>
        +
      </Text>
      <Part label="Loose" ref={loose} {...part('loose')} />
    </View>
  );
}

function Part({ onNext, ...props }) {
  const next = onNext && { returnKeyType: 'next', blurOnSubmit: false, onSubmitEditing: onNext };
  return (
    <View style={styles.part}>
      <NumberField {...props} {...next} />
      <Text size="caption" tone="quiet" maxFontSizeMultiplier={1.3} aria-hidden>
        {props.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    padding: gap.small,
    borderRadius: corner.field,
    backgroundColor: palette.page,
  },
  part: { alignItems: 'center', gap: gap.tiny },
  sign: { lineHeight: measure.touch },
});
