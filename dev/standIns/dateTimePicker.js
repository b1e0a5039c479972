import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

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
    const parts = {
      date: format(value, PATTERNS.date),
      time: format(value, PATTERNS.time),
      [mode]: event.target.value,
    };
    const date = parseISO(`${parts.date}T${parts.time}`);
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
