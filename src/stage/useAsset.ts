import { useEffect, useState } from 'react';
import { reportFailure } from './host';

/** The asset with this id, or undefined while it loads. It is freed when another is wanted. */
export function useAsset<Asset extends { dispose(): void } | null>(
  load: (id: string) => Promise<Asset>,
  id: string,
): Asset | undefined {
  const [loaded, setLoaded] = useState<{ id: string; asset: Asset }>();
  useEffect(() => {
    let wanted = true;
    const loading = load(id).then(asset => {
      if (wanted) {
        setLoaded({ id, asset });
      }
      return asset;
    }, reportFailure);
    return () => {
      wanted = false;
      setLoaded(undefined);
      loading.then(asset => asset?.dispose());
    };
  }, [load, id]);
  return loaded?.id === id ? loaded.asset : undefined;
}
