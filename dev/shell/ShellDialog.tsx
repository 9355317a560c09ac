import type { ReactNode } from 'react';

import { closeDialog } from './shellStore';

type ShellDialogProps = {
  title: string;
  children?: ReactNode;
  /** A submit button closes the dialog; one with type="button" leaves it open. */
  actions: ReactNode;
};

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function ShellDialog({ title, children, actions }: ShellDialogProps) {
  return (
    <dialog ref={openModal} className="shell-dialog" aria-label={title} onClose={closeDialog}>
      <h2>{title}</h2>
      {children}
      <form method="dialog" className="shell-actions">
        {actions}
      </form>
    </dialog>
  );
}
