export const NextSession = () => null;
