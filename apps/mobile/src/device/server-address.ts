/** The address that this build was made for, if any. */
export const defaultServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const canChooseServer: boolean = true;
