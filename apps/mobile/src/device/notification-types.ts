export type Permission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Notifications {
  /** False in a browser, where asking needs a tap and nothing arrives once the page is closed. */
  worksWhenClosed: boolean;
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Where a refusal can be taken back, if the app can lead there. */
  openSettings?: () => Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces everything that is scheduled. */
  schedule(notifications: (LocalNotification & { at: Date })[]): Promise<void>;
  /** Takes down what was shown. */
  dismissAll(): Promise<void>;
  /** Returns the way to stop. */
  onTap(listener: (path: string) => void): () => void;
}
