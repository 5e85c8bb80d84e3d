import { useFonts } from 'expo-font';
import { DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { onAuthStateChange, useProfile } from '@/data/session';
import { useConnection } from '@/data/use-connection';
import { currency } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { useSendingKeys } from '@/data/writes';
import { followReleases } from '@/device/releases';
import { speak } from '@/i18n';
import { Appearance } from '@/ui/appearance';
import { ConfirmHost, dropQuestion } from '@/ui/confirm';
import { Failed } from '@/ui/states';
import { t } from '@/ui/texts';
import { fonts, useColors } from '@/ui/theme';
import { dismissToasts, ToastHost } from '@/ui/toast';
// Loaded at launch: a write from before a restart may be confirmed before its screen opens.
import '@/features/orders/consequences';
import '@/features/orders/refusals';
import '@/features/profile/use-update-profile';
import { stackOptions } from './plain-stack';

// Nothing of one person's stays on the screen for the next.
onAuthStateChange(() => {
  dismissToasts();
  dropQuestion();
});

followReleases(() => useSendingKeys.getState().length > 0);

export function RootLayout() {
  return (
    <Appearance>
      <Routes />
    </Appearance>
  );
}

function Routes() {
  const colors = useColors();
  const profile = useProfile();
  const home = profile ? `(${profile.role})` : '(signed-out)';
  const [fontsLoaded, fontError] = useFonts(fonts);
  const coopCurrency = useRead('getCoop').data?.currency;
  useConnection();
  useLayoutEffect(() => speak(profile?.language), [profile?.language]);
  useEffect(() => {
    if (coopCurrency) currency.set(coopCurrency);
  }, [coopCurrency]);

  // A browser swaps the typeface in when it arrives; a phone would keep the wrong one.
  if (Platform.OS !== 'web' && !fontsLoaded && !fontError) return null;
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={!profile} redirectTo={home}>
            <Stack.Screen name="(signed-out)" />
          </Stack.Protected>
          <Stack.Protected guard={profile?.role === 'member'} redirectTo={home}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={profile?.role === 'trade'} redirectTo={home}>
            <Stack.Screen name="(trade)" />
          </Stack.Protected>
          <Stack.Protected guard={!!profile} redirectTo={home}>
            <Stack.Screen name="account" />
            <Stack.Screen name="balance" />
            <Stack.Screen name="statement/[id]" />
          </Stack.Protected>
          <Stack.Screen name="set-password" />
        </Stack>
        <ConfirmHost />
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function Crashed(props: ErrorBoundaryProps) {
  return (
    <Appearance>
      <Apology {...props} />
    </Appearance>
  );
}

function Apology({ retry }: ErrorBoundaryProps) {
  return (
    <View style={{ flex: 1, paddingTop: 64, backgroundColor: useColors().ground }}>
      <Failed message={t('crashed')} onRetry={retry} />
    </View>
  );
}
