export function ChatsButton() {
  return null;
}
