export async function seedGames() {}
