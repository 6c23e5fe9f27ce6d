export async function seedEnrollments() {}
