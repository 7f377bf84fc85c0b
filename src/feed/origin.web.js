export const feedOrigin = () => window.location.origin;
