// The light and dark colours. All text reaches 4.5:1 on the grounds it is used on.

export type Tone = 'good' | 'caution' | 'warning' | 'bad' | 'neutral' | 'info';

export interface ToneColours {
  /** Text on a plain ground or on `wash`. */
  text: string;
  solid: string;
  onSolid: string;
  wash: string;
}

const light = {
  dark: false,
  colours: {
    ground: '#FCFCFC',
    fill: '#F2F2F7',
    card: '#FFFFFF',
    border: '#D9D9DE',
    text: '#111114',
    muted: '#5E5E66',
    link: '#0761E0',
    accent: '#007AFF',
    button: '#0761E0',
    onButton: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.45)',
    markerEdge: '#FFFFFF',
  },
  tones: {
    good: {
      text: '#116B28',
      solid: '#14802F',
      onSolid: '#FFFFFF',
      wash: '#E2F5E6',
    },
    caution: {
      text: '#735400',
      solid: '#FFCC00',
      onSolid: '#111114',
      wash: '#FFF5CC',
    },
    warning: {
      text: '#A33F00',
      solid: '#C94E00',
      onSolid: '#FFFFFF',
      wash: '#FFEADB',
    },
    bad: {
      text: '#B8191F',
      solid: '#D1242B',
      onSolid: '#FFFFFF',
      wash: '#FDE8E8',
    },
    neutral: {
      text: '#55555C',
      solid: '#6E6E76',
      onSolid: '#FFFFFF',
      wash: '#EBEBF0',
    },
    info: {
      text: '#0654C2',
      solid: '#0761E0',
      onSolid: '#FFFFFF',
      wash: '#E5F0FF',
    },
  } satisfies Record<Tone, ToneColours>,
  map: {
    land: '#EEEEF1',
    street: '#FFFFFF',
    mall: '#F8F5EE',
    path: '#FAFAFB',
    flyover: '#F6ECD2',
    rail: '#C2C2CC',
    arrow: '#8E8E98',
    building: '#E2E2E8',
    buildingEdge: '#D4D4DC',
    park: '#D4EBD3',
    water: '#BFDDF5',
    label: '#55555C',
  },
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  colours: {
    ground: '#1C1C1E',
    fill: '#2C2C2E',
    card: '#2C2C2E',
    border: '#48484C',
    text: '#FFFFFF',
    muted: '#B0B0B7',
    link: '#62B0FF',
    accent: '#0A84FF',
    button: '#0761E0',
    onButton: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.65)',
    markerEdge: '#111114',
  },
  tones: {
    good: {
      text: '#52DC76',
      solid: '#30D158',
      onSolid: '#06210D',
      wash: '#173321',
    },
    caution: {
      text: '#FFDB3D',
      solid: '#FFD60A',
      onSolid: '#111114',
      wash: '#3A3212',
    },
    warning: {
      text: '#FFAB66',
      solid: '#FF8F33',
      onSolid: '#261000',
      wash: '#402713',
    },
    bad: {
      text: '#FF8F88',
      solid: '#D1242B',
      onSolid: '#FFFFFF',
      wash: '#421D1D',
    },
    neutral: {
      text: '#C2C2C8',
      solid: '#98989F',
      onSolid: '#111114',
      wash: '#353538',
    },
    info: {
      text: '#7DBDFF',
      solid: '#0761E0',
      onSolid: '#FFFFFF',
      wash: '#14294A',
    },
  },
  map: {
    land: '#131315',
    street: '#37373C',
    mall: '#2A2927',
    path: '#2C2F2E',
    flyover: '#454034',
    rail: '#4A4A52',
    arrow: '#8E8E98',
    building: '#1F1F23',
    buildingEdge: '#2A2A30',
    park: '#16291B',
    water: '#0F2438',
    label: '#B0B0B7',
  },
};

export const themes = { light, dark };

/** The colour of text or an icon, by what it means. */
export type Ink = Tone | 'muted' | 'link';

export function inkColour({ colours, tones }: Theme, ink?: Ink): string {
  if (ink === 'muted' || ink === 'link') return colours[ink];
  return ink ? tones[ink].text : colours.text;
}
