import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './useConfirm';

/** Returns a function that runs `discard`, after asking if `isDirty`. For a form in a sheet. */
export function useConfirmDiscard(isDirty: boolean): (discard: () => void) => Promise<void> {
  const confirm = useConfirm();

  return async function confirmDiscard(discard) {
    if (!isDirty) return discard();
    const isConfirmed = await confirm({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) discard();
  };
}

/**
 * Asks before the screen is removed while `isDirty`. After a save or a delete, call the returned
 * function to leave without the question: it runs `navigate`, or goes back.
 */
export function useDiscardGuard(isDirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(isDirty);
  const isBypassedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const resumeNavigation = () => navigation.dispatch(data.action);
    if (isBypassedRef.current) resumeNavigation();
    else void confirmDiscard(resumeNavigation);
  });

  return function leaveScreen(navigate) {
    isBypassedRef.current = true;
    if (navigate) navigate();
    else navigation.goBack();
    isBypassedRef.current = false;
  };
}
