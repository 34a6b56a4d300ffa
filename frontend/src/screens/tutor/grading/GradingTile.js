export const GradingTile = () => null;
