import { Pressable, StyleSheet, View } from 'react-native';
import { gap, measure, palette } from '../constants/theme.js';
import { isLongTitle } from '../utils/words.js';
import Icon from './Icon.js';
import IconTile from './IconTile.js';
import Line from './Line.js';
import Text from './Text.js';

/**
 * One row of a card: `title` and `value` on the first line; `detail`, `badge` and `note` on the
 * second. The title wraps to two lines, and nothing else is ever cut off.
 */
export default function ListRow({
  icon,
  iconTone,
  lead,
  title,
  value,
  valueTone,
  valueSize,
  detail,
  detailTone = 'quiet',
  badge,
  note,
  endIcon,
  picked,
  onPress,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : lead}
      <View style={styles.words}>
        <Line style={styles.top}>
          <Text size={isLongTitle(title) ? 'small' : 'body'} weight="strong" numberOfLines={2} grow>
            {title}
          </Text>
          {value !== undefined && (
            <Text weight="strong" size={valueSize} tone={valueTone} figures>
              {value}
            </Text>
          )}
        </Line>
        {Boolean(detail || badge || note) && (
          <Line>
            <Text size="small" tone={detailTone} grow>
              {detail}
            </Text>
            {badge}
            {Boolean(note) && (
              <Text size="small" tone="quiet" figures>
                {note}
              </Text>
            )}
          </Line>
        )}
      </View>
      {endIcon && <Icon name={endIcon} tone={picked ? 'brand' : 'quiet'} />}
    </>
  );
  if (!onPress)
    return (
      <View {...props} style={styles.row}>
        {content}
      </View>
    );

  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, picked && styles.picked, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** A row that is one of several to choose from. */
export function ChoiceRow({ picked, several, ...props }) {
  const icons = several
    ? ['checkbox-blank-outline', 'checkbox-marked']
    : ['radiobox-blank', 'radiobox-marked'];
  return (
    <ListRow
      {...props}
      role={several ? 'checkbox' : 'radio'}
      aria-checked={picked}
      picked={picked}
      endIcon={icons[Number(picked)]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: measure.touch,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  words: { flex: 1, gap: gap.tiny / 2 },
  top: { alignItems: 'flex-start', gap: gap.medium },
  picked: { backgroundColor: palette.picked },
  pressed: { backgroundColor: palette.tint },
});
