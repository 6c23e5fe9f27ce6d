export async function loadEnrollmentStore() {
  return {};
}
