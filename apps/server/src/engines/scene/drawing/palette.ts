export const COLOURS = {
  white: '#FFFFFF',
  wood: '#E9C79B',
  paleWood: '#F3E0C3',
  stone: '#E4E1DA',
  glass: '#D5EAF6',
  water: '#B5DDF0',
  grass: '#D6EBC0',
  leaf: '#B7DBA4',
  sand: '#F9EBC4',
  red: '#EFA79C',
  blue: '#AFC8E8',
  yellow: '#FBE7A1',
  purple: '#CDBDE6',
  teal: '#A9DAD0',
  slate: '#4E5560',
  blackboard: '#5C8570',
};

export const ASSORTED = [COLOURS.red, COLOURS.blue, COLOURS.yellow, COLOURS.teal, COLOURS.purple];

export const assorted = (index: number): string => ASSORTED[index % ASSORTED.length]!;

/** The figures' lines and their dark clothes share one ink. */
export const CLOTHES_INKS = [
  '#2F5591',
  '#22705F',
  '#A8423A',
  '#664A96',
  '#A5601C',
  '#9C3D6B',
  '#34404E',
];
export const HAIR_INKS = ['#27231F', '#27231F', '#4A2F22', '#6B3D22'];

/** Scales a colour's distance from white: under 1 thins it, and over 1 deepens it. */
export const deepened = (colour: string, times: number): string =>
  colour.replace(/[\da-f]{2}/gi, (channel) =>
    Math.max(0, Math.round(255 - (255 - parseInt(channel, 16)) * times))
      .toString(16)
      .padStart(2, '0'),
  );
