import { Button, Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Problem } from '../states.tsx';
import { useLeaveWarning } from './leave-warning.ts';
import type { Submittable } from './use-endpoint-form.ts';

interface Props {
  form: Submittable;
  children: ReactNode;
}

/** The bare form, for a layout that brings its own submit button. */
export function Fields({ form, children }: Props) {
  return (
    <form noValidate onSubmit={form.submit}>
      <Stack>
        {form.problem && <Problem>{form.problem}</Problem>}
        {children}
      </Stack>
    </form>
  );
}

/** A form on a page. `action` is its button's words. */
export function Form({ form, action, children }: Props & { action: string }) {
  useLeaveWarning(form.isDirty);
  return (
    <Fields form={form}>
      {children}
      <Group>
        <Button type="submit" loading={form.pending}>
          {action}
        </Button>
      </Group>
    </Fields>
  );
}
