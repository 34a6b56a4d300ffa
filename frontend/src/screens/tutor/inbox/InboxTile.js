export const InboxTile = () => null;
