import { useEffect } from 'react';
import { useServices } from './useServices';

let holders = 0;

export function useKeepAwake(wanted = true): void {
  const { setKeepAwake } = useServices();
  useEffect(() => {
    if (wanted) {
      setKeepAwake(++holders > 0);
      return () => setKeepAwake(--holders > 0);
    }
  }, [wanted, setKeepAwake]);
}
