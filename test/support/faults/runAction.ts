import type { ToastMessage } from '../../../src/state/toastSlice';
import { AppError } from '../../../src/types/errors';
import { InterruptibleApp } from './InterruptibleApp';
import type { WriteAction } from './WriteKind';

/** Far longer than any chain of timeouts. */
const HANG_TIMEOUT_MS = 600_000;

interface Outcome {
  ending: 'resolved' | 'rejected' | 'killed';
  /** The last toast that the action showed. */
  toast: ToastMessage | null;
  errorMessage?: string;
}

/** Runs `action` until it settles or its process is killed. Throws if it hangs or rejects with anything but an `AppError`. */
export async function runAction(
  app: InterruptibleApp,
  action: WriteAction,
): Promise<Outcome> {
  const previousToastId = app.state.toast.id;
  let cancelTimeout = () => {};
  const result = await app.clock.run(
    new Promise<Omit<Outcome, 'toast'>>((resolve, reject) => {
      cancelTimeout = app.clock.after(HANG_TIMEOUT_MS, () =>
        reject(
          new Error(`The action did not settle in ${HANG_TIMEOUT_MS} ms.`),
        ),
      );
      app.process.exits.add(() => resolve({ ending: 'killed' }));
      Promise.resolve(app.dispatch(action)).then(
        () => resolve({ ending: 'resolved' }),
        error =>
          error instanceof AppError
            ? resolve({ ending: 'rejected', errorMessage: error.message })
            : reject(error),
      );
    }),
  );
  cancelTimeout();
  const { id, shown } = app.state.toast;
  return { ...result, toast: id === previousToastId ? null : shown };
}

/** Whether the user sees the same success as in the `reference` run, which had no fault. */
export function isSuccessReported(
  { ending, toast }: Outcome,
  reference: Outcome,
) {
  if (reference.toast) {
    return toast?.message.startsWith(reference.toast.message) ?? false;
  }
  return ending === 'resolved' && toast?.tone !== 'bad';
}
