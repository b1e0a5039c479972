export function PhotoUploadEffects() {
  return null;
}
