export interface ToneColors {
  /** `line` is the stroke and fill color of map lines and chart bars. */
  line: string;
  /** `text` is the color of text and icons on `tint` or `surface`. */
  text: string;
  tint: string;
}

export type Tone = 'primary' | 'low' | 'moderate' | 'high' | 'neutral';

export interface Colors extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  /** `textOnFill` is the text color on a background of any tone's `text` color. */
  textOnFill: string;
  scrim: string;
  /** `switchOff` is the track of a switch that is off. */
  switchOff: string;
  map: {
    land: string;
    minorRoad: string;
    majorRoad: string;
    motorway: string;
    park: string;
    water: string;
    label: string;
    drivenRoute: string;
  };
}

export const LIGHT_COLORS: Colors = {
  background: '#F5F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEEF5',
  border: '#DFE2EC',
  text: '#12162B',
  textSecondary: '#555C75',
  textOnFill: '#FFFFFF',
  scrim: 'rgba(13, 16, 32, 0.5)',
  switchOff: '#747B96',
  primary: { line: '#2F4BDB', text: '#2F4BDB', tint: '#E8ECFE' },
  low: { line: '#12996B', text: '#09714F', tint: '#DFF5EC' },
  moderate: { line: '#E89412', text: '#8A5200', tint: '#FDF0D7' },
  high: { line: '#E0413A', text: '#B92622', tint: '#FDE7E5' },
  neutral: { line: '#747B96', text: '#555C75', tint: '#ECEEF5' },
  map: {
    land: '#EEF0F4',
    minorRoad: '#FFFFFF',
    majorRoad: '#FFFFFF',
    motorway: '#D3DAEC',
    park: '#D5EBD7',
    water: '#C9DDF3',
    label: '#5F6680',
    drivenRoute: '#B4BBD2',
  },
};

export const DARK_COLORS: Colors = {
  background: '#0D1020',
  surface: '#181C31',
  surfaceMuted: '#232842',
  border: '#2F3554',
  text: '#F1F3FB',
  textSecondary: '#A5ACC8',
  textOnFill: '#0D1020',
  scrim: 'rgba(3, 4, 10, 0.7)',
  switchOff: '#646B88',
  primary: { line: '#93A5FF', text: '#93A5FF', tint: '#222A58' },
  low: { line: '#3DD6A0', text: '#63E2B5', tint: '#11362E' },
  moderate: { line: '#F7B23B', text: '#FBC768', tint: '#3B2E14' },
  high: { line: '#FF6B62', text: '#FF958E', tint: '#43201F' },
  neutral: { line: '#8890B0', text: '#A5ACC8', tint: '#232842' },
  map: {
    land: '#131729',
    minorRoad: '#232842',
    majorRoad: '#313858',
    motorway: '#3C456E',
    park: '#15302B',
    water: '#0F2140',
    label: '#8F97B6',
    drivenRoute: '#666D8C',
  },
};

/** `BANNER_COLORS` holds the guidance banner's colors, which are the same in both color schemes. */
export const BANNER_COLORS = {
  text: '#FFFFFF',
  turn: { fill: '#2F4BDB', footerFill: '#1F339E' },
  detour: { fill: '#3C456E', footerFill: '#232842' },
  arrival: { fill: '#09714F', footerFill: '#064D36' },
};
