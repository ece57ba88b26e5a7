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
