import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/** `showToast(message, action?: {label, onPress})` and `showError(error)`. */
export function useToast() {
  return useContext(ToastContext);
}
