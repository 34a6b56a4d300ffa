export const placeholderVideoCall = null;
