import { useId } from 'react';

/** The stall's striped canopy, as wide as its parent. */
export function Awning({ height = 30 }: { height?: number }) {
  const id = useId();
  return (
    <svg width="100%" height={height} aria-hidden style={{ display: 'block', flexShrink: 0 }}>
      <pattern
        id={id}
        width={height * 1.93}
        height={height}
        viewBox="0 0 58 30"
        patternUnits="userSpaceOnUse"
      >
        <path d="M0 0h29v15a14.5 14.5 0 0 1-29 0z" fill="var(--leaf)" />
        <path d="M29 0h29v15a14.5 14.5 0 0 1-29 0z" fill="var(--pale-leaf)" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </svg>
  );
}
