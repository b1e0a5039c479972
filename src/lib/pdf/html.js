import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escapeHtml(String(value));
}

/**
 * Template tag that escapes every interpolated value, except the result of another `html` template.
 * Arrays are concatenated; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}

/** Exempts `source` from escaping. For constants only, never for user input. */
export function trustMarkup(source) {
  return new Markup(source);
}
