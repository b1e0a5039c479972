import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './ThemeContext';

export const MAX_INPUT_FONT_SCALE = 2;

/**
 * A labelled text input. Other props, `ref` included, go to the `TextInput`.
 * `isInvalid` marks the field when its parent shows the error message elsewhere.
 */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isInvalid = Boolean(error),
  icon,
  prefix,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  boxStyle,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="small"
          weight="medium"
          color={isInvalid ? 'danger' : 'foregroundMuted'}
        >
          {label}
        </Text>
      )}
      <View
        style={[styles.box, boxStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
      >
        {icon && <Icon name={icon} color="foregroundMuted" style={styles.icon} />}
        {Boolean(prefix) && <Unit>{prefix}</Unit>}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          placeholderTextColor={colors.foregroundMuted}
          // Android paints the selection in this colour at full opacity; iOS tints with it.
          selectionColor={Platform.OS === 'android' ? colors.accentBorder : colors.chartDeposit}
          selectionHandleColor={colors.chartDeposit}
          cursorColor={colors.chartDeposit}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {Boolean(suffix) && <Unit>{suffix}</Unit>}
        {trailing}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function Unit({ children }) {
  return (
    <Text aria-hidden variant="button" weight="regular" color="foregroundMuted">
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceMuted,
  },
  // The shadow doubles the border's width without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  icon: { marginRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: 16,
    fontVariant: ['tabular-nums'],
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
