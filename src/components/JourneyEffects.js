export function JourneyEffects() {
  return null;
}
