import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` is missing from a page served over plain HTTP. */
export const newKey = () =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-');
