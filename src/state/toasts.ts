import { useRecoilValue } from 'recoil';
import type { Toast } from '../account/Toasts';
import { toastsState } from './atoms';
import { useAccountCallback } from './useAccountCallback';

export type { Toast };

/** Oldest first. */
export const useToasts = (): Toast[] => useRecoilValue(toastsState);

export const useDismissToast = (): ((key: string) => void) =>
  useAccountCallback((account, key: string) => account.toasts.dismiss(key));
