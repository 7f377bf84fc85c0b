/** A phone keeps the navigator's own view, which detaches hidden tabs natively. */
export const TabScenes = ({ children }) => children;
