import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  isError: boolean;
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(text: string): void {
  useToast.setState({ message: { text, isError: false } });
}

export function showErrorToast(text: string): void {
  useToast.setState({ message: { text, isError: true } });
}

export function hideToast(): void {
  useToast.setState({ message: null });
}
