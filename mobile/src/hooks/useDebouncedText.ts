import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Returns `text` once it has stopped changing, and null until then. */
export function useDebouncedText(text: string | null): string | null {
  const [debouncedText, setDebouncedText] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return debouncedText === text ? text : null;
}
