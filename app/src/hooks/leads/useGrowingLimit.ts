import { useState } from 'react';

const PAGE = 30;

/** How many rows a list reads. It grows as the member scrolls, and starts again for a new `subject`. */
export function useGrowingLimit(subject = '') {
  const [grown, setGrown] = useState({ subject, limit: PAGE });
  const limit = grown.subject === subject ? grown.limit : PAGE;
  /** Takes the number of rows that the list holds; a short list has no more to give. */
  const growPast = (loaded: number) => {
    if (loaded >= limit) setGrown({ subject, limit: limit * 2 });
  };
  return { limit, growPast };
}
