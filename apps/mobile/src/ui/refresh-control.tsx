export { RefreshControl } from 'react-native';

/** Whether screens also offer a button, for people with a mouse or a keyboard. */
export const needsRefreshButton: boolean = false;
