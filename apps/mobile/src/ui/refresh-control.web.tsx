import { type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, View } from 'react-native';

export const needsRefreshButton = true;

const pullToRefresh = 56;

/** React Native's own does nothing in a browser. The scroll view arrives as this one's child. */
export function RefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps) {
  const startY = useRef<number>(undefined);
  const [pull, setPull] = useState(0);
  const height = refreshing ? pullToRefresh : pull;

  const start = ({ currentTarget, target, touches }: TouchEvent) => {
    // React also passes on touches from a sheet that a row has opened.
    const atTop =
      currentTarget.contains(target as Node) && !currentTarget.lastElementChild?.scrollTop;
    startY.current = atTop ? touches[0]?.clientY : undefined;
  };
  const pullOf = ({ changedTouches }: TouchEvent) => {
    const y = changedTouches[0]?.clientY;
    if (startY.current === undefined || y === undefined) return 0;
    return Math.min(pullToRefresh, Math.max(0, (y - startY.current - 16) / 2));
  };
  const end = (event: TouchEvent) => {
    // On a busy phone the finger lifts before its last move is drawn, so `pull` lags behind.
    if (pullOf(event) === pullToRefresh) onRefresh?.();
    setPull(0);
  };

  return (
    <div
      onTouchStart={start}
      onTouchMove={(event) => setPull(pullOf(event))}
      onTouchEnd={end}
      onTouchCancel={() => setPull(0)}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      <View aria-hidden style={{ height, justifyContent: 'center', overflow: 'hidden' }}>
        {height > 0 && <ActivityIndicator color={tintColor} />}
      </View>
      {children}
    </div>
  );
}
