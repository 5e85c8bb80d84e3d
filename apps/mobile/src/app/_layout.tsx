export { Crashed as ErrorBoundary, RootLayout as default } from '@/navigation/root-layout';
