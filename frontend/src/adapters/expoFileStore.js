export const expoFileStore = {};
