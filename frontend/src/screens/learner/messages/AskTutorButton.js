export const AskTutorButton = () => null;
