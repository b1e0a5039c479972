import { MAX_DISPLAY_NAME_LENGTH } from '../constants/profile';

const BUYER_TYPES_WITH_A_HOME = ['moving_up', 'downsizing'];

/** Returns the key of what is wrong with a typed name, or null. */
export function findDisplayNameProblem(text) {
  const characterCount = [...text.trim()].length;
  if (characterCount === 0) return 'missing';
  return characterCount > MAX_DISPLAY_NAME_LENGTH ? 'tooLong' : null;
}

export const canBeFirstPurchase = (buyerType) => !BUYER_TYPES_WITH_A_HOME.includes(buyerType);

/** Returns the profile fields to ask for, in order, given the answers so far. */
export function getOnboardingSteps({ role, buyerType }) {
  if (role === 'professional') return ['displayName', 'role', 'region'];
  const steps = ['displayName', 'role', 'buyerType', 'region'];
  return canBeFirstPurchase(buyerType) ? [...steps, 'firstPurchase'] : steps;
}

/** Returns the body of `PUT /me` for complete onboarding answers. */
export function buildProfile({ displayName, role, buyerType, region, firstPurchase = false }) {
  const profile = { displayName: displayName.trim(), role, region };
  return role === 'buyer' ? { ...profile, buyerType, firstPurchase } : profile;
}
