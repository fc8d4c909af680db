import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  /** Must not contain a nickname or any text that the user wrote. */
  message: string;
  isError?: boolean;
  onUndo?: () => Promise<void>;
}

export interface ToastStore extends StoreApi<{ toast: Toast | undefined }> {
  show: (toast: Toast) => void;
  dismiss: () => void;
}

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | undefined }>(() => ({ toast: undefined }));
  return {
    ...store,
    show: (toast) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: undefined }),
  };
}
