import { selectionAsync } from 'expo-haptics';

export const tick = () => void selectionAsync();
