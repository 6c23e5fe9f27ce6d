export async function seedAnnotations() {}
