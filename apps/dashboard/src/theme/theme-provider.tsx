import '@fontsource/fraunces/600.css';
import '@mantine/core/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './global.css';
import { MantineProvider } from '@mantine/core';
import { useColorScheme } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import { LucideProvider } from 'lucide-react';
import type { ReactNode } from 'react';
import { cssVariables } from './colors.ts';
import { theme } from './theme.ts';
import { usePrinting } from './use-printing.ts';

/** The theme follows the system, except that paper is always light. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme('light', { getInitialValueInEffect: false });
  const printing = usePrinting();
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={cssVariables}
      forceColorScheme={printing ? 'light' : system}
    >
      <Notifications position="bottom-left" containerWidth={340} limit={3} />
      <LucideProvider size={18}>{children}</LucideProvider>
    </MantineProvider>
  );
}
