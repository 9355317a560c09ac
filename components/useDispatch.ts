import type { Operation } from '@/domain/operations';
import { createUndoOperation } from '@/domain/planning';
import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/ids';
import type { Result } from '@/services/result';
import type { Transition } from '@/services/sync/replica';

import { showFailureToast } from './showFailureToast';
import { showToast } from './ui/showToast';

type UndoOptions = {
  /** The text of the toast that offers Undo. */
  message: string;
  /** By default, Undo restores each day whose plan was added, replaced or cleared. */
  createUndo?: (transition: Transition) => Operation;
};

function createDefaultUndo({ before, after }: Transition): Operation {
  return createUndoOperation(before, after, createId);
}

/**
 * Returns a function that saves an operation and shows any failure as a toast. A form shows its
 * failures inline instead, so it calls `session.dispatch` and `setFormFailure`.
 */
export function useDispatch() {
  const { session } = useServices();

  async function saveOperation(operation: Operation): Promise<Result<Transition>> {
    const result = await session.dispatch(operation);
    if (!result.ok) showFailureToast(result.failure);
    return result;
  }

  return async function dispatch(operation: Operation, undo?: UndoOptions) {
    const result = await saveOperation(operation);
    if (result.ok && undo) {
      const createUndo = undo.createUndo ?? createDefaultUndo;
      const onPress = () => void saveOperation(createUndo(result.value));
      showToast({ message: undo.message, action: { label: 'Undo', onPress } });
    }
    return result;
  };
}
