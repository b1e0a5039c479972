export function ChatEffects() {
  return null;
}
