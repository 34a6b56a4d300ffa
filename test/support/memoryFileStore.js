export const createMemoryFileStore = () => ({});
