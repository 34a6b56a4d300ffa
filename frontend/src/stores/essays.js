export const createEssays = () => ({});
