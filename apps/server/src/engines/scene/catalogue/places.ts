import type { Fixture } from '../drawing/fixtures';
import type { Display, Furniture } from '../drawing/furniture';
import type { Scenery } from '../drawing/scenery';

export interface Place {
  /** What people talk of there. */
  cues: string;
  sceneries: Scenery[];
  /** Colours for the wall. A place without them is out of doors. */
  walls?: string[];
  /** What holds a picture between the two people. Without one, the picture is a thought. */
  display?: Display;
  /** The picture for a line that names nothing. */
  emblem?: string;
  furniture: Furniture;
  /** For the top corners. */
  fixtures: Fixture[];
  /** What stands on the furniture when the line names nothing. */
  things: string[];
  /** People may sit on the floor or the ground here. */
  isForSitting?: boolean;
}

export const PLACES = {
  anywhere: {
    cues: 'small talk',
    sceneries: ['crayon', 'crayon', 'rays', 'dots', 'halo'],
    walls: ['#FEF4D5', '#E3F0FB', '#FDE8E4', '#E4F4E4', '#EFE9FA', '#FEEBD8', '#DFF4F1'],
    furniture: 'table',
    fixtures: [],
    things: [],
  },
  office: {
    cues: 'work, office, company, colleague, boss, overtime, email, computer, software, deadline, job, document, business, I have to work tomorrow, who sits in which office, send me the file, thanks for your hard work, I look forward to working with you',
    sceneries: ['officeWindows'],
    walls: ['#E8EFF6', '#F3EFE4'],
    furniture: 'desk',
    fixtures: ['clock', { shelf: ['📚', '🪴'] }, { hanging: '🗓️' }],
    things: ['💻', '☕', '🗂️'],
    emblem: '💼',
  },
  meetingRoom: {
    cues: 'meeting, presentation, project, agenda, budget, marketing, product design, proposal, discuss the plan, decision, customers, sales, team, requirements, user interface, profit, conference talks, research group, working on the project, let us move on to the next item, we need to decide on this, any questions or comments',
    sceneries: ['panelling', 'officeWindows', 'stickyNotes'],
    walls: ['#EAF1EC', '#E9EEF8', '#F8F0E0'],
    display: 'whiteboard',
    emblem: '📊',
    furniture: 'desk',
    fixtures: ['clock', 'window', { frame: '📈' }],
    things: ['💻', '📋', '☕'],
  },
  workshop: {
    cues: 'product design, prototype, electronics, battery, technical specification, how the device works, components and materials, repair, engineering, laboratory',
    sceneries: ['pegboard', 'stickyNotes'],
    walls: ['#F1EEE4', '#E5EFF0'],
    display: 'whiteboard',
    emblem: '⚙️',
    furniture: 'desk',
    fixtures: ['lamp', { shelf: ['🧰', '🔋'] }, 'clock'],
    things: ['📐', '🪛', '✏️'],
  },
  classroom: {
    cues: 'school, class, teacher, student, exam, homework, university, study, graduate, learn a language, classmate',
    sceneries: ['panelling'],
    walls: ['#FBF3D9'],
    display: 'blackboard',
    emblem: '🔤',
    furniture: 'desk',
    fixtures: ['clock', 'window', { frame: '🌏' }],
    things: ['📚', '✏️', '🎒'],
  },
  library: {
    cues: 'book, reading, novel, library, author, bookshop, comic, literature, magazine',
    sceneries: ['bookshelves'],
    walls: ['#F6ECDD'],
    furniture: 'table',
    fixtures: ['lamp', 'clock'],
    things: ['📖', '📚', '👓'],
    emblem: '📚',
  },
  restaurant: {
    cues: 'restaurant, dinner, lunch, order food, menu, delicious meal, sushi, noodles, eat out, meat, spicy food, the bill please, thanks for the meal, waiter, local cuisine, eat, what do you like to eat',
    sceneries: ['noren', 'noren', 'bricks'],
    walls: ['#FCEBDD', '#FDF3D8'],
    furniture: 'diningTable',
    fixtures: [{ hanging: '🏮' }, { hanging: '🏮' }],
    things: ['🥢', '🍵', '🍚'],
    emblem: '🍽️',
  },
  cafe: {
    cues: 'cafe, coffee, tea, cake, dessert, sweets, chat with a friend, bakery, ice cream, chocolate',
    sceneries: ['bricks'],
    walls: ['#FBEEE4'],
    furniture: 'table',
    fixtures: ['lamp', 'lamp', { shelf: ['🫖', '🪴'] }],
    things: ['☕', '🍵', '🧋'],
    emblem: '☕',
  },
  bar: {
    cues: 'beer, wine, alcohol, pub, drinking party, get drunk',
    sceneries: ['bottles'],
    walls: ['#EFE3EE'],
    furniture: 'counter',
    fixtures: ['lamp', 'lamp'],
    things: ['🍺', '🍷', '🍶'],
  },
  kitchen: {
    cues: 'cooking, kitchen, recipe, breakfast, ingredients, bake, vegetables, fry, refrigerator, wash the dishes, I made it for dinner',
    sceneries: ['tiles'],
    walls: ['#E6F4F1'],
    furniture: 'counter',
    fixtures: ['window', { shelf: ['🧂', '🫙'] }],
    things: ['🍲', '🥕', '🍳'],
    emblem: '🧑‍🍳',
  },
  livingRoom: {
    cues: 'at home, family, children, parents, my room, cleaning, pet, cat, laundry, apartment, weekend at home',
    sceneries: ['sofa'],
    walls: ['#FDF1DC', '#FBE9E7', '#EDF4E2'],
    furniture: 'table',
    fixtures: ['window', { frame: '🌷' }, 'clock'],
    things: ['🍵', '🪴'],
    emblem: '🏠',
    isForSitting: true,
  },
  tvRoom: {
    cues: 'watch television, TV series, anime, video game, remote control, change the channel, YouTube video, TV programme',
    sceneries: ['wallpaper'],
    walls: ['#EEEBF8', '#E4F1F2'],
    display: 'television',
    emblem: '🎬',
    furniture: 'counter',
    fixtures: ['window', { shelf: ['🧸', '📚'] }],
    things: ['remote', '🥤', '🍿'],
    isForSitting: true,
  },
  bedroom: {
    cues: 'sleep, bed, wake up, nap, lack of sleep, pillow',
    sceneries: ['wallpaper'],
    walls: ['#E6E9F8'],
    furniture: 'bed',
    fixtures: ['window', { frame: '🐑' }],
    things: ['🧸', '📖'],
    emblem: '🛌',
  },
  shop: {
    cues: 'shopping, buy, clothes, shoes, fashion, discount, shop, brand, try it on, what to wear, gift',
    sceneries: ['clothesRail'],
    walls: ['#FCE9EE'],
    furniture: 'counter',
    fixtures: [{ shelf: ['👜', '👒'] }, { shelf: ['👟', '🧢'] }],
    things: ['🛍️', '🎁'],
    emblem: '🛍️',
  },
  market: {
    cues: 'supermarket, groceries, convenience store, fruit, market stall, fresh food, snacks',
    sceneries: ['stall'],
    walls: ['#F2F6E2'],
    furniture: 'counter',
    fixtures: [],
    things: ['🧺', '🍎', '🥬'],
  },
  reception: {
    cues: 'hotel, reservation, check in, bank, reception desk, ticket office, admission ticket, how much is the ticket, their phone number, opening hours, application form, post office',
    sceneries: ['panelling'],
    walls: ['#F7EBDD', '#E6F0EE'],
    display: 'frame',
    emblem: '🛎️',
    furniture: 'counter',
    fixtures: ['clock', 'lamp'],
    things: ['🛎️'],
  },
  clinic: {
    cues: 'hospital, doctor, medicine, illness, fever, pain, dentist, health check, vaccine, injury, virus',
    sceneries: ['tiles'],
    walls: ['#E8F3FB'],
    furniture: 'desk',
    fixtures: [{ frame: '🫁' }, { shelf: ['💊', '🩹'] }],
    things: ['🩺', '📋'],
    emblem: '🩺',
  },
  cinema: {
    cues: 'film, movie, actor, actress, starring role, box office, cinema, the plot of the film, have you seen this film, released in theatres, release date of a film, acting skills',
    sceneries: ['curtains', 'curtains', 'marquee'],
    walls: ['#E5E1EC', '#DDE6F0', '#F3E6DA'],
    display: 'screen',
    emblem: '🎬',
    furniture: 'seats',
    fixtures: [],
    things: ['🍿', '🥤'],
  },
  filmSet: {
    cues: 'director, who directed the film, shooting a film, screenwriter, film producer, film studio',
    sceneries: ['studioLamps'],
    walls: ['#E2F0E4', '#E6E8F0', '#F6EBDD'],
    display: 'screen',
    emblem: '🎬',
    furniture: 'ground',
    fixtures: [{ hanging: '🎙️' }],
    things: ['🎥', '📣', '🎞️'],
  },
  awards: {
    cues: 'award, award ceremony, won the prize for best actor, nominated for an award, film festival award, music award, red carpet, a famous star',
    sceneries: ['redCarpet'],
    walls: ['#FBF0CF', '#E3E3F5', '#F9E4E0'],
    emblem: '🏆',
    furniture: 'stage',
    fixtures: [{ hanging: '⭐' }, { hanging: '🌟' }],
    things: ['🏆', '💐'],
  },
  concert: {
    cues: 'music, song, singer, album, concert, band, lyrics, composer, piano, karaoke, music award, record label, dance, have you heard this song',
    sceneries: ['spotlights', 'soundBars'],
    walls: ['#E7E3F7', '#DCEBF5', '#F8E3EC'],
    furniture: 'stage',
    fixtures: [{ hanging: '🪩' }, { hanging: '🎶' }],
    things: ['🎸', '🎙️', '🥁', '🎹', '🎷'],
    emblem: '🎵',
  },
  museum: {
    cues: 'museum, exhibition, art, painting, gallery, cultural relics, science museum, collection, photography',
    sceneries: ['gallery'],
    walls: ['#F3F0E8'],
    display: 'frame',
    emblem: '🌻',
    furniture: 'counter',
    fixtures: ['lamp', 'lamp'],
    things: ['🏺', '🗿'],
  },
  party: {
    cues: 'birthday party, wedding, celebration, Christmas party, festival',
    sceneries: ['bunting'],
    walls: ['#FFF3D6'],
    furniture: 'diningTable',
    fixtures: [{ hanging: '🎊' }, { hanging: '🎈' }],
    things: ['🥂', '🎁'],
    emblem: '🎉',
  },
  station: {
    cues: 'train, station, subway, commute, platform, miss the last train, bullet train, transfer, public transport',
    sceneries: ['train'],
    furniture: 'bench',
    fixtures: ['clock', 'sky'],
    things: ['🧳', '🎒'],
    emblem: '🚃',
  },
  airport: {
    cues: 'airport, flight, travel abroad, passport, boarding pass, trip, luggage, foreign country, vacation',
    sceneries: ['runway'],
    furniture: 'bench',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['🧳', '🎒'],
    emblem: '✈️',
  },
  street: {
    cues: 'city, street, address, directions, nearby, car, driving, bus, taxi, neighbourhood, where is it, traffic, bicycle',
    sceneries: ['street'],
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: [],
    emblem: '📍',
  },
  park: {
    cues: 'park, go for a walk, weather, flowers, dog, garden, picnic, season, rain, sunny day, animals, zoo, hot summer, cold winter',
    sceneries: ['park'],
    furniture: 'bench',
    fixtures: ['sky', { floating: '☁️' }],
    things: [],
    emblem: '🌳',
    isForSitting: true,
  },
  landmark: {
    cues: 'sightseeing, tourist attraction, scenic spot, temple, palace, historic building, ancient dynasty, shrine, places to visit, how long does the visit take, other sights nearby, have you been to this place',
    sceneries: ['temple'],
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: [],
    emblem: '🏯',
  },
  mountains: {
    cues: 'mountain, hiking, camping, nature, scenery, forest, lake, river, countryside, skiing, hot spring',
    sceneries: ['mountains'],
    furniture: 'ground',
    fixtures: ['sky', { floating: '🦅' }],
    things: [],
    emblem: '🏞️',
    isForSitting: true,
  },
  beach: {
    cues: 'beach, sea, swimming, island, fishing, boat, surfing, aquarium',
    sceneries: ['sea'],
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['⛱️', '🦀', '🐚'],
    emblem: '🌊',
    isForSitting: true,
  },
  sportsGround: {
    cues: 'sport, football, baseball, tennis, running, exercise, gym, match, training, athlete, Olympics, lose weight',
    sceneries: ['pitch'],
    furniture: 'ground',
    fixtures: ['sky', { floating: '☁️' }],
    things: ['👟'],
    emblem: '🏃',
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
  {
    cues: 'night, at night, good night, good evening, midnight, overtime, starry sky, moon',
    sky: '#C4CCEA',
    sign: '🌙',
  },
];
