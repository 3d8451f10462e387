import { useLanguage } from '@Hooks/useLanguage';

/** Returns a function that writes hours with the language's decimal separator. */
export function useHoursFormatter(): (hours: number) => string {
  const separator = useLanguage() === 'es' ? ',' : '.';
  return (hours) => String(hours).replace('.', separator);
}
