import { createTheme } from '@mantine/core';
import { colors, variantColors } from './colors.ts';

const defaults = (defaultProps: Record<string, unknown>) => ({ defaultProps });
const closeButtonProps = { 'aria-label': 'Close', size: 'lg' };
const overlayProps = { backgroundOpacity: 0.55, color: '#0B0D0A' };

export const theme = createTheme({
  colors,
  primaryColor: 'leaf',
  variantColorResolver: variantColors,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.9375rem', md: '0.9375rem', lg: '1.0625rem', xl: '1.375rem' },
  headings: {
    fontFamily: 'Fraunces, Georgia, serif',
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.875rem', lineHeight: '1.2' },
      h2: { fontSize: '1.375rem', lineHeight: '1.3' },
      h3: { fontSize: '1.0625rem', lineHeight: '1.4' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  radius: { xs: '0.25rem', sm: '0.5rem', md: '0.875rem', lg: '1.25rem', xl: '2rem' },
  defaultRadius: 'md',
  components: {
    ActionIcon: defaults({ variant: 'subtle', color: 'gray', size: 'lg' }),
    Alert: defaults({ variant: 'light' }),
    Anchor: defaults({ underline: 'always' }),
    Badge: defaults({ variant: 'light', size: 'lg', tt: 'none', fw: 600 }),
    Card: defaults({ withBorder: true, radius: 'lg', padding: 'lg' }),
    Chip: defaults({ variant: 'light' }),
    Checkbox: defaults({ radius: 'xs', iconColor: 'var(--on-leaf)' }),
    Drawer: defaults({
      position: 'right',
      size: 'lg',
      padding: 'lg',
      closeButtonProps,
      overlayProps,
    }),
    InputWrapper: defaults({ inputWrapperOrder: ['label', 'input', 'description', 'error'] }),
    Modal: defaults({
      radius: 'lg',
      padding: 'lg',
      centered: true,
      closeButtonProps,
      overlayProps,
    }),
    Notification: defaults({ withBorder: true, closeButtonProps }),
    NumberInput: defaults({ hideControls: true }),
    Radio: defaults({ iconColor: 'var(--on-leaf)' }),
    SegmentedControl: defaults({ radius: 'xl', withItemsBorders: false }),
    Select: defaults({ allowDeselect: false, checkIconPosition: 'right' }),
  },
});
