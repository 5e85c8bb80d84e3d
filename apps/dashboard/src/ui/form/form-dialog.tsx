import { Button, Group, Modal, type ModalProps, Stack, Text } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import { Problem } from '../states.tsx';
import classes from './form-dialog.module.css';
import { useLeaveWarning } from './leave-warning.ts';
import type { Submittable } from './use-endpoint-form.ts';

interface Props {
  form: Submittable;
  title: string;
  /** The submit button's words. */
  action: string;
  onClose: () => void;
  danger?: boolean;
  /** While there is nothing to send. */
  disabled?: boolean;
  size?: ModalProps['size'];
  /** Other buttons, at the far end from the submit button. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A form in a dialog, open while it is mounted. It asks before it throws away what was typed. */
export function FormDialog(props: Props) {
  const { form, title, action, onClose, danger, disabled, size, aside, children } = props;
  const [asking, setAsking] = useState(false);
  const askOrClose = () => (form.isDirty() ? setAsking(true) : onClose());
  useLeaveWarning(form.isDirty);
  useReturnedFocus();

  return (
    <Modal
      opened
      title={title}
      size={size ?? 520}
      onClose={askOrClose}
      classNames={{ body: classes.body }}
    >
      <form noValidate onSubmit={form.submit} onInput={() => setAsking(false)}>
        <Stack>{children}</Stack>
        <Stack className={classes.footer} gap="sm">
          {form.problem && <Problem>{form.problem}</Problem>}
          {asking ? (
            <Group key="question" gap="xs" role="alert">
              <Text fw={600} mr="auto">
                Discard what you typed?
              </Text>
              <Button variant="default" onClick={() => setAsking(false)} autoFocus>
                Keep editing
              </Button>
              <Button color="tomato" onClick={onClose}>
                Discard
              </Button>
            </Group>
          ) : (
            <Group key="actions" gap="xs">
              {aside}
              <Button variant="default" ml="auto" onClick={askOrClose}>
                Cancel
              </Button>
              <Button
                type="submit"
                color={danger ? 'tomato' : 'leaf'}
                loading={form.pending}
                disabled={disabled}
              >
                {action}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Modal>
  );
}

/** Mantine returns the focus when a dialog closes, but not when it unmounts. */
export function useReturnedFocus() {
  const [opener] = useState(document.activeElement);
  useEffect(() => () => (opener as HTMLElement | null)?.focus({ preventScroll: true }), [opener]);
}
