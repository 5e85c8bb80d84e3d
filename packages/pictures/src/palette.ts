const light = {
  ground: '#FAF6EE',
  surface: '#FFFFFF',
  sunken: '#F1EBDD',
  line: '#E2DAC8',
  ink: '#22291F',
  muted: '#5C6355',
  leaf: '#23603A',
  onLeaf: '#FFFFFF',
  paleLeaf: '#E2F0DA',
  sprout: '#A5D68C',
  carrot: '#EE8420',
  carrotInk: '#94470A',
  paleCarrot: '#FDEBD5',
  soil: '#3B4036',
  tomato: '#B3261E',
  paleTomato: '#FCE6E3',
  stone: '#E7E5E0',
};

export type Colors = typeof light;

const dark: Colors = {
  ground: '#141813',
  surface: '#1F251D',
  sunken: '#2A3127',
  line: '#3A4336',
  ink: '#F2EFE4',
  muted: '#B0B7A6',
  leaf: '#8FD3A0',
  onLeaf: '#10281A',
  paleLeaf: '#22382A',
  sprout: '#A5D68C',
  carrot: '#F5A04C',
  carrotInk: '#F8BC80',
  paleCarrot: '#3D2B16',
  soil: '#0B0D0A',
  tomato: '#FF9C92',
  paleTomato: '#42201D',
  stone: '#2C2E2B',
};

/** The colours of the app and the dashboard. LOOK.md says what each is for. */
export const palette = { light, dark };
