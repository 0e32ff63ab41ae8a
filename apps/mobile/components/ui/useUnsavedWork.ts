import { useState } from 'react';
import { confirmDiscard } from './confirm';
import { useLeaveGuard } from './useLeaveGuard';

interface UnsavedWork {
  /** For the form to report through. */
  setDirty: (dirty: boolean) => void;
  /** Does something that would drop the form, such as closing its sheet, after asking if need be. */
  leave: (then: () => void) => void;
}

/** For a screen that holds a form in a sheet or a tab. It guards leaving the screen too. */
export function useUnsavedWork(): UnsavedWork {
  const [dirty, setDirty] = useState(false);
  useLeaveGuard(dirty);
  return {
    setDirty,
    leave: (then) => (dirty ? void confirmDiscard().then((agreed) => agreed && then()) : then()),
  };
}
