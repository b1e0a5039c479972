import { StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { MAX_INPUT_FONT_SCALE, TextField } from './TextField';

const LINE_HEIGHT = 20;
const MAX_INPUT_HEIGHT = 132;

/** A text input that grows with its text, and its send button. Other props go to the `TextField`. */
export function ComposerField({ leading, error, sendLabel, canSend, onSend, ...fieldProps }) {
  const { fontScale } = useWindowDimensions();
  // Not `rows`: on Android, removing that prop leaves the input limited to one line.
  const singleLineStyle = {
    height: LINE_HEIGHT * Math.min(fontScale, MAX_INPUT_FONT_SCALE) + 2 * SPACING.md,
  };

  return (
    <>
      <Row gap="sm" style={styles.row}>
        {leading}
        <TextField
          multiline
          isLabelHidden
          isInvalid={Boolean(error)}
          style={styles.field}
          boxStyle={styles.box}
          inputStyle={[styles.input, !fieldProps.value && singleLineStyle]}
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
