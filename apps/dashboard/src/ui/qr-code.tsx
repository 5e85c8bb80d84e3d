import { create } from 'qrcode';

const QUIET_ZONE = 3;

/** Black on white in either theme, which is what cameras read best. */
export function QrCode({ text, size, label }: { text: string; size: number; label: string }) {
  const { data, size: side } = create(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : '',
  );
  const frame = side + 2 * QUIET_ZONE;
  return (
    <svg
      role="img"
      aria-label={label}
      width={size}
      height={size}
      viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${frame} ${frame}`}
      shapeRendering="crispEdges"
      style={{ flexShrink: 0, background: '#fff', borderRadius: 14 }}
    >
      <path d={squares.join('')} fill="#000" />
    </svg>
  );
}
