export const GradingPreview = () => null;
