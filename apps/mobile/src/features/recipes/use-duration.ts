import { useTexts } from './texts';

/** Long times are mostly waiting, so whole hours are close enough. */
export function useDuration() {
  const t = useTexts();
  return (minutes: number) =>
    minutes < 120
      ? t('minutes', { count: minutes })
      : t('hours', { count: Math.round(minutes / 60) });
}
