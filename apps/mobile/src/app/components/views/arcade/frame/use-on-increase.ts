import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onIncrease` after each render in which `count` is higher than in the one before. */
export function useOnIncrease(count: number, onIncrease: () => void): void {
  const previousCountRef = useRef(count);
  const handleIncrease = useEffectEvent(onIncrease);

  useEffect(() => {
    if (count > previousCountRef.current) handleIncrease();
    previousCountRef.current = count;
  }, [count]);
}
