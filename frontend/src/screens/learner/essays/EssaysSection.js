export const EssaysSection = () => null;
