export async function seedCircle() {}
