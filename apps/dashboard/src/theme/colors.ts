import { type Colors, palette } from '@food-basket/pictures';
import {
  type CSSVariablesResolver,
  colorsTuple,
  defaultVariantColorsResolver,
  type MantineColorsTuple,
  type VariantColorsResolver,
} from '@mantine/core';

type Tone = { strong: keyof Colors; pale: keyof Colors };

const leaf: Tone = { strong: 'leaf', pale: 'paleLeaf' };
const carrot: Tone = { strong: 'carrotInk', pale: 'paleCarrot' };
const tomato: Tone = { strong: 'tomato', pale: 'paleTomato' };
const gray: Tone = { strong: 'muted', pale: 'sunken' };

/** What a component's `color` may be. Mantine's own parts ask for red, so that is tomato too. */
const tones = { leaf, carrot, tomato, gray, red: tomato };

const { light, dark } = palette;
const warmGrays: MantineColorsTuple = [
  light.ground,
  light.sunken,
  light.line,
  light.line,
  '#B9B29F',
  '#6F7567',
  light.muted,
  light.soil,
  light.ink,
  light.ink,
];
const nightGreens: MantineColorsTuple = [
  dark.ink,
  dark.muted,
  dark.muted,
  '#9AA290',
  dark.line,
  dark.sunken,
  dark.surface,
  dark.surface,
  dark.ground,
  dark.soil,
];

export const colors = {
  leaf: colorsTuple(light.leaf),
  carrot: colorsTuple(light.carrot),
  tomato: colorsTuple(light.tomato),
  gray: warmGrays,
  dark: nightGreens,
};

function schemeVariables(scheme: Colors) {
  const variables: Record<string, string> = {
    '--mantine-color-text': scheme.ink,
    '--mantine-color-bright': scheme.ink,
    '--mantine-color-body': scheme.surface,
    '--mantine-color-dimmed': scheme.muted,
    '--mantine-color-error': scheme.tomato,
    '--mantine-color-anchor': scheme.leaf,
    '--mantine-color-default-color': scheme.ink,
    '--mantine-primary-color-contrast': scheme.onLeaf,
  };
  for (const [token, value] of Object.entries(scheme)) {
    variables[`--${token.replace(/[A-Z]/g, '-$&').toLowerCase()}`] = value;
  }
  for (const [name, tone] of Object.entries(tones)) {
    const strong = scheme[tone.strong];
    const pale = scheme[tone.pale];
    const roles = {
      text: strong,
      filled: strong,
      'filled-hover': `color-mix(in srgb, ${strong} 85%, ${scheme.ink})`,
      light: pale,
      'light-hover': `color-mix(in srgb, ${pale} 94%, ${strong})`,
      'light-color': strong,
      outline: strong,
      'outline-hover': pale,
    };
    for (const [role, value] of Object.entries(roles)) {
      variables[`--mantine-color-${name}-${role}`] = value;
    }
  }
  return variables;
}

/** Also gives every token of LOOK.md as a CSS variable: `--ground`, `--pale-leaf` and so on. */
export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: schemeVariables(light),
  dark: schemeVariables(dark),
});

/** Filled controls are light in the dark theme, so their text cannot be Mantine's fixed white. */
export const variantColors: VariantColorsResolver = (input) => {
  const resolved = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...resolved, color: 'var(--on-leaf)' } : resolved;
};
