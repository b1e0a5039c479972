export function SchemesTool() {
  return null;
}
