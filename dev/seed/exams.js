export async function seedExams() {}
