import { REQUIRED_FIELDS, TEXT_LIMITS } from './fields';

const EMBEDDED_URL_PATTERN = /https?:\/\/\S+/i;
const WEB_URL_PATTERN = /^https?:\/\/[\w-]+(\.[\w-]+)+(:\d{1,5})?([/?#]\S*)?$/;

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ').trim();

/** Accepts a bare host, and the sentence around a link that a portal's share sheet adds. */
function normalizeUrl(text) {
  if (text.trim() === '') return '';
  const url = EMBEDDED_URL_PATTERN.exec(text)?.[0] ?? `https://${text.trim()}`;
  return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

const NORMALIZERS = {
  address: collapseWhitespace,
  area: collapseWhitespace,
  listingUrl: normalizeUrl,
  notes: (text) => text.trim(),
};

function normalizeValue(field, value) {
  if (value === null || !(field in NORMALIZERS)) return value;
  return NORMALIZERS[field](value) || null;
}

function findErrorCode(field, value) {
  if (value === null) return REQUIRED_FIELDS.includes(field) ? 'required' : null;
  if (field in TEXT_LIMITS && value.length > TEXT_LIMITS[field]) return 'tooLong';
  return field === 'listingUrl' && !WEB_URL_PATTERN.test(value) ? 'invalidUrl' : null;
}

/**
 * Normalises `fields` of `draft`, and returns them as `values` with an error code for each
 * invalid one. Numbers are already valid: their inputs enforce `NUMBER_LIMITS`.
 *
 * @returns {{values: object, errorCodes: Record<string, 'required' | 'tooLong' | 'invalidUrl'>}}
 */
export function validateHomeDraft(draft, fields) {
  const values = fields.map((field) => [field, normalizeValue(field, draft[field])]);
  const errorCodes = values
    .map(([field, value]) => [field, findErrorCode(field, value)])
    .filter(([, errorCode]) => errorCode);
  return { values: Object.fromEntries(values), errorCodes: Object.fromEntries(errorCodes) };
}

/** Returns the entries of `values` that differ from `initialValues`. */
export function pickChangedFields(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
    ),
  );
}
