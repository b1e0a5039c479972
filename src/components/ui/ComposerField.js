import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { TextField } from './TextField';

const MAX_INPUT_HEIGHT = 132;

/** A text input that grows with its text, and its send button. Other props go to the `TextField`. */
export function ComposerField({ leading, error, sendLabel, canSend, onSend, ...fieldProps }) {
  return (
    <>
      <Row gap="sm" style={styles.row}>
        {leading}
        <TextField
          multiline
          rows={fieldProps.value ? undefined : 1}
          isLabelHidden
          isInvalid={Boolean(error)}
          style={styles.field}
          boxStyle={styles.box}
          inputStyle={styles.input}
          {...fieldProps}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={sendLabel}
          disabled={!canSend}
          onPress={onSend}
        />
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  box: { paddingHorizontal: SPACING.lg, borderRadius: RADII.card },
  input: { minHeight: MIN_TOUCH_SIZE, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: SPACING.md },
});
