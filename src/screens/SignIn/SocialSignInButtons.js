export function SocialSignInButtons() {
  return null;
}
