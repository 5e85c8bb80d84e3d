import { useState } from 'react';

/** A request that is not stored for a retry, because it holds a password or nobody is signed in. */
export function useRequest() {
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });
  return {
    ...state,
    async run(work: () => Promise<unknown>) {
      if (state.busy) return;
      setState({ busy: true });
      await work().then(
        () => setState({ busy: false }),
        (error) => setState({ busy: false, error }),
      );
    },
  };
}
