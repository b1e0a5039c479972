export function MoneyScreen() {
  return null;
}
