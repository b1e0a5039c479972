export function PushEffects() {
  return null;
}
