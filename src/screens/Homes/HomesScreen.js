export function HomesScreen() {
  return null;
}
