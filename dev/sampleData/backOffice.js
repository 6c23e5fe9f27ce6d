export async function seedEditor() {}
