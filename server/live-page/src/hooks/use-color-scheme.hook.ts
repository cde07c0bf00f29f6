import { useEffect, useState } from 'preact/hooks';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

export function useColorScheme(): 'light' | 'dark' {
  const [isDark, setIsDark] = useState(darkSchemeQuery.matches);
  useEffect(() => {
    function handleChange(): void {
      setIsDark(darkSchemeQuery.matches);
    }
    darkSchemeQuery.addEventListener('change', handleChange);
    return () => darkSchemeQuery.removeEventListener('change', handleChange);
  }, []);
  return isDark ? 'dark' : 'light';
}
