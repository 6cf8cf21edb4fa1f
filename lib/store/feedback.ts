import type { DialogContent, Runtime, Toast } from './runtime';

export function showToast({ store }: Runtime, toast: Toast): void {
  store.setState({ toast });
}

export function hideToast({ store }: Runtime): void {
  store.setState({ toast: null });
}

/** Opens the app's one dialog and resolves to true if the user confirms. */
export function showDialog({ store }: Runtime, content: DialogContent): Promise<boolean> {
  store.getState().dialog?.onClose(false);
  return new Promise((resolve) => {
    function onClose(isConfirmed: boolean): void {
      store.setState({ dialog: null });
      resolve(isConfirmed);
    }
    store.setState({ dialog: { ...content, onClose } });
  });
}
