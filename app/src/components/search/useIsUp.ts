import { startTransition, useEffect, useState } from 'react';

/** False until the sheet's first frame is drawn, so that slower parts do not hold it back. */
export function useIsUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setIsUp(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isUp;
}
