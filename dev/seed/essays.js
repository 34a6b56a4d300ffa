export async function seedEssays() {}
