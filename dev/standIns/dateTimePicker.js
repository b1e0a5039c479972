import { format, isValid, parse } from 'date-fns';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = {
  minHeight: 44,
  padding: '0 12px',
  border: 0,
  borderRadius: 14,
  font: '16px system-ui',
};

/** The browser's own date or time input. */
function BrowserPicker({ label, mode, value, minimumDate, theme, onChange }) {
  const pattern = PATTERNS[mode];

  function handleChange(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={handleChange}
      style={{
        ...INPUT_STYLE,
        colorScheme: theme.scheme,
        color: theme.colors.foreground,
        background: theme.colors.surfaceMuted,
      }}
    />
  );
}

export const dateTimePicker = { isModal: false, Picker: BrowserPicker };
