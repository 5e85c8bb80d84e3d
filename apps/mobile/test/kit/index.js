export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './app';
export { startCoop } from './coop';
export * from './network';
export { phone, setPhoneClock } from './phone';
