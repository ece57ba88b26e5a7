import type { Fixture } from '../drawing/fixtures';
import type { Display, Furniture } from '../drawing/furniture';
import type { Scenery } from '../drawing/scenery';

export interface Place {
  /** What people talk of there. */
  cues: string;
  scenery: Scenery;
  /** The wall's colour. A place without one is out of doors. */
  wall?: string;
  /** What holds a picture between the two people. Without one, the picture is a thought. */
  display?: { kind: Display; usual: string };
  furniture: Furniture;
  /** For the top corners. */
  fixtures: Fixture[];
  /** What stands on the furniture when the line names nothing. */
  things: string[];
  /** Suits a line that could be said anywhere. */
  isEveryday?: boolean;
}

export const PLACES = {
  office: {
    cues: 'work, office, company, colleague, boss, overtime, email, computer, software, deadline, job, document, technical specification, electronics, business, thanks for your hard work, I look forward to working with you',
    scenery: 'officeWindows',
    wall: '#E8EFF6',
    furniture: 'desk',
    fixtures: ['clock', { shelf: ['📚', '🪴'] }, { hanging: '🗓️' }],
    things: ['💻', '☕', '🗂️'],
  },
  meetingRoom: {
    cues: 'meeting, presentation, project, agenda, budget, marketing, product design, proposal, discuss the plan, decision, customers, sales, team, requirements, user interface, profit, conference talks, research group, working on the project',
    scenery: 'panelling',
    wall: '#EAF1EC',
    display: { kind: 'whiteboard', usual: '📊' },
    furniture: 'desk',
    fixtures: ['clock', 'window', { frame: '📈' }],
    things: ['💻', '📋', '☕'],
  },
  classroom: {
    cues: 'school, class, teacher, student, exam, homework, university, study, graduate, learn a language, classmate',
    scenery: 'panelling',
    wall: '#FBF3D9',
    display: { kind: 'blackboard', usual: '🌏' },
    furniture: 'desk',
    fixtures: ['clock', 'window', { frame: '🌏' }],
    things: ['📚', '✏️', '🎒'],
  },
  library: {
    cues: 'book, reading, novel, library, author, bookshop, comic, literature, magazine',
    scenery: 'bookshelves',
    wall: '#F6ECDD',
    furniture: 'table',
    fixtures: ['lamp', 'clock'],
    things: ['📖', '📚', '👓'],
  },
  restaurant: {
    cues: 'restaurant, dinner, lunch, order food, menu, delicious meal, sushi, noodles, eat out, meat, spicy food, the bill please, thanks for the meal, waiter, local cuisine',
    scenery: 'noren',
    wall: '#FCEBDD',
    furniture: 'diningTable',
    fixtures: [{ hanging: '🏮' }, { hanging: '🏮' }],
    things: ['🍜', '🍵', '🥟'],
  },
  cafe: {
    cues: 'cafe, coffee, tea, cake, dessert, sweets, chat with a friend, bakery, ice cream, chocolate',
    scenery: 'bricks',
    wall: '#FBEEE4',
    furniture: 'table',
    fixtures: ['lamp', 'lamp', { shelf: ['🫖', '🪴'] }],
    things: ['☕', '🍵', '🧋'],
    isEveryday: true,
  },
  bar: {
    cues: 'beer, wine, alcohol, pub, drinking party, get drunk',
    scenery: 'bottles',
    wall: '#EFE3EE',
    furniture: 'counter',
    fixtures: ['lamp', 'lamp'],
    things: ['🍺', '🍷', '🍶'],
  },
  kitchen: {
    cues: 'cooking, kitchen, recipe, breakfast, ingredients, bake, vegetables, fry, refrigerator, wash the dishes',
    scenery: 'tiles',
    wall: '#E6F4F1',
    furniture: 'counter',
    fixtures: ['window', { shelf: ['🧂', '🫙'] }],
    things: ['🍲', '🥕', '🍳'],
  },
  livingRoom: {
    cues: 'at home, family, children, parents, my room, cleaning, pet, cat, laundry, apartment, weekend at home, hobby',
    scenery: 'sofa',
    wall: '#FDF1DC',
    furniture: 'table',
    fixtures: ['window', { frame: '🌷' }, 'clock'],
    things: ['🍵', '🪴', '🫖'],
    isEveryday: true,
  },
  tvRoom: {
    cues: 'watch television, TV series, anime, video game, remote control, change the channel, YouTube video, TV programme',
    scenery: 'wallpaper',
    wall: '#EEEBF8',
    display: { kind: 'television', usual: '⛅' },
    furniture: 'counter',
    fixtures: ['window', { shelf: ['🧸', '📚'] }],
    things: ['🎮', '🥤', '🍿'],
  },
  bedroom: {
    cues: 'sleep, bed, wake up, nap, lack of sleep, pillow',
    scenery: 'wallpaper',
    wall: '#E6E9F8',
    furniture: 'bed',
    fixtures: ['window', { frame: '🐑' }],
    things: ['🧸', '📖'],
  },
  shop: {
    cues: 'shopping, buy, clothes, shoes, fashion, price, discount, shop, brand, try it on, how much is it, gift',
    scenery: 'clothesRail',
    wall: '#FCE9EE',
    furniture: 'counter',
    fixtures: [{ shelf: ['👜', '👒'] }, { shelf: ['👟', '🧢'] }],
    things: ['🛍️', '🎁'],
  },
  market: {
    cues: 'supermarket, groceries, convenience store, fruit, market stall, fresh food, snacks',
    scenery: 'stall',
    wall: '#F2F6E2',
    furniture: 'counter',
    fixtures: [],
    things: ['🧺', '🍎', '🥬'],
  },
  reception: {
    cues: 'hotel, reservation, check in, bank, reception desk, ticket office, admission ticket, phone number, opening hours, application form, post office',
    scenery: 'panelling',
    wall: '#F7EBDD',
    display: { kind: 'frame', usual: '🌷' },
    furniture: 'counter',
    fixtures: ['clock', 'lamp'],
    things: ['🛎️', '🪴'],
  },
  clinic: {
    cues: 'hospital, doctor, medicine, illness, fever, pain, dentist, health check, vaccine, injury, virus',
    scenery: 'tiles',
    wall: '#E8F3FB',
    furniture: 'desk',
    fixtures: [{ frame: '🫁' }, { shelf: ['💊', '🩹'] }],
    things: ['🩺', '📋'],
  },
  cinema: {
    cues: 'film, movie, director, actor, actress, starring role, box office, cinema, the plot of the film, film festival award, released in theatres, release date of a film, acting skills, screenwriter',
    scenery: 'curtains',
    wall: '#E5E1EC',
    display: { kind: 'screen', usual: '🎬' },
    furniture: 'seats',
    fixtures: [],
    things: ['🍿', '🥤'],
  },
  concert: {
    cues: 'music, song, singer, album, concert, band, lyrics, composer, piano, karaoke, music award, record label, dance',
    scenery: 'spotlights',
    wall: '#E7E3F7',
    furniture: 'stage',
    fixtures: [{ hanging: '🪩' }, { hanging: '🎶' }],
    things: ['🎸', '🎙️', '🥁'],
  },
  museum: {
    cues: 'museum, exhibition, art, painting, gallery, cultural relics, science museum, collection, photography',
    scenery: 'gallery',
    wall: '#F3F0E8',
    display: { kind: 'frame', usual: '🌻' },
    furniture: 'counter',
    fixtures: ['lamp', 'lamp'],
    things: ['🏺', '🗿'],
  },
  party: {
    cues: 'birthday party, wedding, celebration, Christmas party, festival',
    scenery: 'bunting',
    wall: '#FFF3D6',
    furniture: 'diningTable',
    fixtures: [{ hanging: '🎊' }, { hanging: '🎈' }],
    things: ['🎂', '🥂', '🎁'],
  },
  station: {
    cues: 'train, station, subway, commute, platform, miss the last train, bullet train, transfer, public transport',
    scenery: 'train',
    furniture: 'bench',
    fixtures: ['clock', 'sky'],
    things: ['🧳', '🎒'],
  },
  airport: {
    cues: 'airport, flight, travel abroad, passport, boarding pass, trip, luggage, foreign country, vacation',
    scenery: 'runway',
    furniture: 'bench',
    fixtures: [{ floating: '✈️' }, 'sky'],
    things: ['🧳', '🎒'],
  },
  street: {
    cues: 'city, street, address, directions, nearby, car, driving, bus, taxi, neighbourhood, where is it, traffic, bicycle',
    scenery: 'street',
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: [],
    isEveryday: true,
  },
  park: {
    cues: 'park, go for a walk, weather, flowers, dog, garden, picnic, season, rain, sunny day, animals, zoo, hot summer, cold winter',
    scenery: 'park',
    furniture: 'bench',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['🎒', '🧺', '🥤'],
    isEveryday: true,
  },
  landmark: {
    cues: 'sightseeing, tourist attraction, scenic spot, temple, palace, historic building, ancient dynasty, shrine, places to visit, how long does the visit take',
    scenery: 'temple',
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['🪷', '📷', '🎒'],
  },
  mountains: {
    cues: 'mountain, hiking, camping, nature, scenery, forest, lake, river, countryside, skiing, hot spring',
    scenery: 'mountains',
    furniture: 'ground',
    fixtures: ['sky', { floating: '🦅' }],
    things: ['⛺', '🎒', '🪵'],
  },
  beach: {
    cues: 'beach, sea, swimming, island, fishing, boat, surfing, aquarium',
    scenery: 'sea',
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['⛱️', '🦀', '🐚'],
  },
  sportsGround: {
    cues: 'sport, football, baseball, tennis, running, exercise, gym, match, training, athlete, Olympics, lose weight',
    scenery: 'pitch',
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['⚽', '🏀', '👟'],
  },
} satisfies Record<string, Place>;
export type PlaceName = keyof typeof PLACES;

export interface Weather {
  cues: string;
  sky: string;
  /** In the sky, and in windows. */
  sign: string;
}

export const FINE_WEATHER: Weather = { cues: 'sunny day, hot summer', sky: '#E1F1FB', sign: '☀️' };

export const WEATHERS: Weather[] = [
  FINE_WEATHER,
  { cues: 'rain, umbrella, typhoon, storm, rainy season', sky: '#DCE2E9', sign: '🌧️' },
  { cues: 'snow, winter, snowy day', sky: '#E8EDF4', sign: '🌨️' },
  { cues: 'at night, good night, good evening, midnight, overtime', sky: '#C4CCEA', sign: '🌙' },
];
