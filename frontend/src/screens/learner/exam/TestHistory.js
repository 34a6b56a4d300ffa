export const TestHistory = () => null;
