export const createEssaysApi = () => ({});
