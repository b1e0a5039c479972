export function PartnerEffects() {
  return null;
}
