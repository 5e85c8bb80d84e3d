// The web app talks to the server that it came from.
export const defaultServer = location.origin;
export const canChooseServer = false;
