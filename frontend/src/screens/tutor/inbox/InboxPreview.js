export const InboxPreview = () => null;
