import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { corner, gap, measure, palette } from '../constants/theme.js';
import RoundButton from './RoundButton.js';
import Text from './Text.js';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Text size="small" weight="strong" tone="error" role="alert" aria-live="polite">
      {error}
    </Text>
  );
}

export default function TextField({ label, error, hint, button, style, ...props }) {
  return (
    <View style={[styles.field, style]}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          accessibilityLabel={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          autoComplete="off"
          {...props}
          style={styles.input}
          contentStyle={button && styles.beforeButton}
          outlineStyle={styles.outline}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
      <FieldError error={error} />
      {Boolean(hint) && !error && (
        <Text size="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function EmailField(props) {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props) {
  return (
    <TextField
      label="Code from the e-mail"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}

/** `isNew` makes the phone offer to create and save a password, not to fill one in. */
export function PasswordField({ isNew, ...props }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew && 'At least 8 characters'}
      button={
        <RoundButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide password' : 'Show password'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.tiny },
  input: { backgroundColor: palette.card },
  outline: { borderRadius: corner.field },
  beforeButton: { paddingRight: measure.touch + gap.small },
  button: { position: 'absolute', right: gap.tiny, bottom: 0 },
});
