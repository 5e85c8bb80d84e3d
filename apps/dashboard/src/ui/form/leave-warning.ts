import { useWindowEvent } from '@mantine/hooks';
import { useEffect } from 'react';
import { useBlocker } from 'react-router';
import { confirm } from '../confirm.tsx';

type IsDirty = () => boolean;

const editors = new Set<IsDirty>();

export const hasUnsavedWork = () => [...editors].some((isDirty) => isDirty());

/** The browser asks before the tab closes or reloads with something unsaved. */
export function useUnloadWarning(isDirty: IsDirty) {
  useWindowEvent('beforeunload', (event) => {
    if (isDirty()) event.preventDefault();
  });
}

/** The same, and the dashboard asks before going to another page. */
export function useLeaveWarning(isDirty: IsDirty) {
  useUnloadWarning(isDirty);
  useEffect(() => {
    editors.add(isDirty);
    return () => void editors.delete(isDirty);
  }, [isDirty]);
}

/** Asks on behalf of every `useLeaveWarning`, since the router takes only one blocker. */
export function useLeaveGuard() {
  const { state, proceed, reset } = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasUnsavedWork(),
  );
  useEffect(() => {
    if (state !== 'blocked') return;
    void confirm({
      title: 'Leave without saving?',
      body: 'Your changes on this page will be lost.',
      action: 'Leave',
      cancel: 'Stay',
      danger: true,
    }).then((leave) => (leave ? proceed() : reset()));
  }, [state, proceed, reset]);
}
