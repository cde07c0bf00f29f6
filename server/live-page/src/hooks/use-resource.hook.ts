import { useEffect, useRef, useState } from 'preact/hooks';

interface Resource<Value> {
  value?: Value;
  hasFailed?: boolean;
}

/** Loads once for each `key`, and not while it is null. A failed load is retried when `retryKey` changes. */
export function useResource<Value>(
  key: string | null,
  loadValue: (key: string) => Promise<Value>,
  retryKey: unknown,
): Resource<Value> {
  const [resources, setResources] = useState<Record<string, Resource<Value>>>(
    {},
  );
  const requestedKeys = useRef(new Set<string>()).current;

  useEffect(() => {
    if (key === null || requestedKeys.has(key)) {
      return;
    }
    requestedKeys.add(key);
    loadValue(key).then(
      value => setResources(current => ({ ...current, [key]: { value } })),
      () => {
        requestedKeys.delete(key);
        setResources(current => ({ ...current, [key]: { hasFailed: true } }));
      },
    );
  }, [key, loadValue, retryKey, requestedKeys]);

  return (key !== null && resources[key]) || {};
}
