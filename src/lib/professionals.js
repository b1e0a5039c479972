export const PROFESSIONAL_KINDS = ['broker', 'lawyer', 'surveyor'];
export const PROFILE_TEXT_FIELDS = ['firm', 'area', 'feeNote', 'regulatorNumber', 'bio'];

const VERIFIED_FIELDS = ['kind', 'firm', 'regulatorNumber'];
const MAX_FRACTIONAL_DISTANCE = 10;
const MIN_DISPLAYED_DISTANCE = 0.1;

const MILES = { name: 'miles', metres: 1609.344, radii: [5, 10, 25, 50], defaultRadius: 10 };
const KILOMETRES = { name: 'km', metres: 1000, radii: [10, 20, 50, 100], defaultRadius: 20 };

export const getDistanceUnit = (region) => (region === 'ireland' ? KILOMETRES : MILES);

/** A null `radius` means any distance. */
export const convertToMetres = (radius, unit) => radius && Math.round(radius * unit.metres);

/** Rounds to a tenth of `unit` when near, and to a whole one otherwise. */
export function convertFromMetres(metres, unit) {
  const distance = Math.max(metres / unit.metres, MIN_DISPLAYED_DISTANCE);
  return Number(distance.toFixed(distance < MAX_FRACTIONAL_DISTANCE ? 1 : 0));
}

/** Returns the editable fields of `profile`, which is null before the first save. */
export function getProfileValues(profile) {
  const textEntries = PROFILE_TEXT_FIELDS.map((name) => [name, profile?.[name] ?? '']);
  return { kind: profile?.kind ?? null, ...Object.fromEntries(textEntries) };
}

export const findMissingFields = (profile) => PROFILE_TEXT_FIELDS.filter((name) => !profile[name]);

export function findChangedFields(profile, values) {
  const savedValues = getProfileValues(profile);
  return Object.keys(values).filter((name) => (values[name]?.trim() ?? null) !== savedValues[name]);
}

export function willClearVerification(profile, values) {
  const changedFields = findChangedFields(profile, values);
  return Boolean(profile?.verified) && VERIFIED_FIELDS.some((name) => changedFields.includes(name));
}
