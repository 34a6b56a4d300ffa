export const TUTORS = [];

export const seedTutors = async () => [];
