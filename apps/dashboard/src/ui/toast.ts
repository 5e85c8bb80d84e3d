import { notifications } from '@mantine/notifications';
import { messageOf } from '../data/errors.ts';

export function showDone(message: string) {
  notifications.show({ message, color: 'leaf', role: 'status' });
}

export function showFailure(error: unknown) {
  notifications.show({ message: messageOf(error), color: 'tomato', autoClose: 10_000 });
}
