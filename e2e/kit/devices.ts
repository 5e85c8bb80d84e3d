export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const DESKTOP = { viewport: { width: 1360, height: 900 }, isMobile: false, hasTouch: false };

/** Leads to loopback, but the browser treats it as a plain-HTTP address in a local network. */
export const LAN_HOST = 'coop.test';
