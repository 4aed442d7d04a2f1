import { TOAST_MS, UNDO_MS } from '../../config/limits';

const NONE = { sheet: null, dialog: null, toast: null };

// What floats above the screens: at most one sheet, one dialog and one toast.
export function createOverlayStore({ services, makeStore }) {
  const store = makeStore(NONE);
  let cancelToast;

  function dismissToast() {
    cancelToast?.();
    store.setState({ toast: null });
  }
  function closePrompts() {
    const { dialog, sheet } = store.getState();
    if (!dialog && !sheet) return;
    store.setState({ sheet: null, dialog: null });
    dialog?.answer(undefined);
  }

  function clear() {
    closePrompts();
    dismissToast();
  }

  return {
    store,
    dismissToast,
    closePrompts,
    // `toast` is { key, values }, a locale key so that stores hold no sentence, with `undo` or a `link` ({ key, go }).
    toast(toast) {
      cancelToast?.();
      cancelToast = services.clock.after(toast.undo || toast.link ? UNDO_MS : TOAST_MS, dismissToast);
      store.setState({ toast });
    },
    pressToast() {
      const { undo, link } = store.getState().toast ?? {};
      dismissToast();
      (undo ?? link?.go)?.();
    },
    showSheet: (sheet) => store.setState({ sheet }),
    // Gives the value of the button that was pressed, or undefined if the dialog was dismissed.
    ask: (dialog) =>
      new Promise((resolve) => {
        closePrompts();
        const answer = (value) => {
          store.setState({ dialog: null });
          resolve(value);
        };
        store.setState({ dialog: { ...dialog, answer } });
      }),
    clear,
    stop: clear,
  };
}
