export async function loadAnnotationStore() {
  return {};
}
