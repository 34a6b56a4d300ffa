export const ExpoVideoPlayer = () => null;
