import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Cancel" unless given; give one when the action itself is a cancellation. */
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ToastMessage {
  message: string;
  tone?: 'success' | 'error';
  onPress?: () => void;
}

interface Feedback {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
}

export const useFeedback = create<Feedback>(() => ({ question: null, toast: null }));

export function toast(message: string, options: Omit<ToastMessage, 'message'> = {}): void {
  useFeedback.setState({ toast: { message, ...options } });
}

/** Asks before something that cannot be undone. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useFeedback.setState({ question: null });
      resolve(confirmed);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}
