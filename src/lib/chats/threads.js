export const MAX_MESSAGE_LENGTH = 5000;

/** Counts code points of the trimmed text, as the server does. */
export const countExcessCharacters = (text) =>
  Math.max(0, [...text.trim()].length - MAX_MESSAGE_LENGTH);

/** @returns {'open' | 'deleted' | 'blockedByUser' | 'blockedByCounterpart'} */
export function getThreadStatus({ counterpart, hasBlocked }) {
  if (!counterpart) return 'deleted';
  if (hasBlocked) return 'blockedByUser';
  return counterpart.hasBlocked ? 'blockedByCounterpart' : 'open';
}

export const getCounterpartName = (counterpart, t) =>
  counterpart?.displayName ?? t('chats:deletedAccount');

/** Returns "Lawyer · Heaton Law" for a professional, "Buyer" for a buyer, else nothing. */
export function getCounterpartRole(counterpart, t) {
  if (!counterpart) return '';
  if (!counterpart.kind) return t('chats:buyer');
  return [t(`professionals:kinds.${counterpart.kind}`), counterpart.firm]
    .filter(Boolean)
    .join(' · ');
}
