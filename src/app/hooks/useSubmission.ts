import { useRef, useState } from 'react';

interface Submission {
  isSubmitting: boolean;
  /** Ignored while a task runs, and after one has resolved to true, when the screen is closing. */
  submit: (task: () => Promise<boolean>) => Promise<void>;
}

export function useSubmission(): Submission {
  // A ref, because two taps can arrive before the next render.
  const isLocked = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit(task: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitting(true);
    let isComplete = false;
    try {
      isComplete = await task();
    } finally {
      isLocked.current = isComplete;
      setIsSubmitting(isComplete);
    }
  }

  return { isSubmitting, submit };
}
