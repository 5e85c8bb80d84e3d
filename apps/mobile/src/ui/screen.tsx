import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Read } from '@/data/use-read';
import { IconButton } from './button';
import { ConnectionBanners } from './connection-banners';
import { Column, Row } from './layout';
import { needsRefreshButton } from './refresh-control';
import { Text } from './text';
import { useTexts } from './texts';
import { column, space, useColors, useStacked } from './theme';

/** Also works on a screen that was opened by its address, with nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

type Props = {
  title: string;
  subtitle?: string;
  /** A screen above the tabs has a way back, and reaches the bottom edge. */
  back?: boolean;
  /** The screen's main read. It is refreshed on every return, and its age shows when offline. */
  read?: Pick<Read<unknown>, 'refresh' | 'path'>;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** The main action, in a bar within a thumb's reach. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, subtitle, back, read, actions, footer, children }: Props) {
  const t = useTexts();
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const stacked = useStacked();
  useRefreshOnReturn(focused, read?.refresh);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.ground }}
    >
      <View style={[column, { flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <Row
          gap="xs"
          style={{
            minHeight: 64,
            paddingVertical: space.sm,
            paddingLeft: back ? space.xs : space.lg,
            paddingRight: space.sm,
          }}
        >
          {back && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
          <Column grow>
            <Text role="heading" aria-level={1} variant={back || stacked ? 'heading' : 'title'}>
              {title}
            </Text>
            {subtitle && !stacked && (
              <Text variant="detail" color="muted">
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
          {read && needsRefreshButton && !stacked && (
            <IconButton icon={RefreshCw} label={t('refresh')} onPress={read.refresh} />
          )}
        </Row>
        {focused && <ConnectionBanners path={read?.path} />}
        <View style={{ flex: 1, paddingBottom: back && !footer ? bottom : 0 }}>{children}</View>
      </View>
      {footer && (
        <View
          style={{
            backgroundColor: colors.surface,
            borderTopColor: colors.line,
            borderTopWidth: 1,
            paddingBottom: back ? bottom : 0,
          }}
        >
          <Column
            gap="sm"
            style={[column, { paddingHorizontal: space.lg, paddingVertical: space.md }]}
          >
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

// The router's `useFocusEffect` can skip a screen's first focus, so it cannot tell a return.
function useRefreshOnReturn(focused: boolean, refresh?: () => unknown) {
  const wasFocused = useRef(focused);
  useEffect(() => {
    if (focused && !wasFocused.current) refresh?.();
    wasFocused.current = focused;
  });
}
