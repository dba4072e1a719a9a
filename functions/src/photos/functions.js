// SKELETON(outbox)
export function createPhotoFunctions() {
  return {};
}
