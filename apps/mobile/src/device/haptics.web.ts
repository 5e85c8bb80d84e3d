// A browser can only buzz, which is too much for a tap.
export const tick = () => {};
