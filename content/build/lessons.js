export const compileLessons = () => ({ lessons: [], media: [], faults: [] });
