import type { PlaceName } from './places';

/** What everyday talk is about: pictures with their words, under the place that they call to mind. */
export const TOPICS: Partial<Record<PlaceName, Record<string, string>>> = {
  anywhere: {
    '💰': 'money, fund, rich, income, salary, earn, savings, save money, invest, wealth, bonus, pension, saving money, thrift, economize',
    '💸': 'spend, pay, payment, expense, expensive, waste money, debt, tax, rent, consume, splurge, loan, cost money, costly, poor, broke, interest on money',
    '🏷️ 🪙':
      'price, cost, cheap, discount, fee, charge, free of charge, how much, bargain, yen, yuan, euro, dollar, afford, half price, give a discount, splitting the bill',
    '📰': 'news, newspaper, media, press, journalist, article',
    '💌': 'invite, invitation, get in touch, send a message, send out, postcard, greeting card, reach out, keep in touch, keep someone posted, get back to, send to, pass on',
    '📦': 'package, parcel, deliver, delivery, send, box, online shopping, supply, container',
    '🌏': 'world, country, international, foreign, global, earth, environment, nationwide, nationality, Japan, China, America, Germany, Europe',
    '🗺️': 'map, region, route, get lost, far away, district, province, prefecture, far, away',
    '🏙️': 'city, town, urban, downtown, capital, modern',
    '🏛️': 'government, politics, election, official, public institution',
    '🧑‍⚖️': 'law, legal, lawyer, court, justice',
    '👩 👨':
      'friend, companion, acquaintance, neighbour, men and women, adult, man, woman, male, female, beautiful woman, close friend',
    '👩 ❤️ 👨': 'couple, boyfriend, girlfriend, lover, romance, dating, love story, fall in love',
    '💔': 'heartbreak, break up, divorce, tragedy',
    '👶': 'be born, birth, birthplace, pregnant, give birth, deliver a baby, childbirth',
    '🥀': 'death, pass away, deceased, wither, die',
    '💇': 'hair, haircut, hairdresser, hairstyle, beauty salon',
    '🌅': 'morning, dawn, sunrise, sunset, evening',
    '🌙': 'night, midnight, tonight, late at night, night view, dark',
    '🌙 ⭐': 'starry sky, night sky, moon, moonlight, constellation, astronomy',
    '🔊': 'sound, loud, noise, noisy, volume, audio, speaker',
    '👃': 'smell, scent, fragrance, odour, nose, aroma',
    '🎨': 'colour, paint, style, draw, drawing, sketch, illustration, red, blue, yellow, colourful, white, black, green, pink, purple, brown, grey',
    '⚡': 'electricity, energy, electronic, sudden, suddenly, power cut',
    '⭐ ⭐ ⭐': 'rating, review, score, evaluation, word of mouth',
    '⚔️': 'fight, war, battle, conflict, attack, enemy, quarrel, revenge, rival, army, soldier',
    '👻': 'ghost, horror, scary, spooky, monster',
    '🕵️': 'detective, spy, suspense, crime, thriller, mystery novel',
    '🪄': 'magic, wizard, fairy tale, special effects',
    '🎨 🎸': 'hobby, pastime',
    '👥': 'people, crowd, crowded, everybody, queue, line up, wait in line, get crowded',
    '🔮 ⭐': 'fortune-telling, horoscope, divination, palm reading, zodiac sign',
    '👮': 'police, police officer',
    '🥤': 'drink, beverage, thirsty, vending machine',
    '👁️': 'eye, eyes',
    '🦶': 'foot, feet, leg, kick, step on',
    '🙂': 'face, head, facial expression',
    '👄': 'mouth, lips',
    '💪': 'arm, wrist, elbow',
    '👂': 'ear, ears',
    '🌬️': 'air, breeze, blow',
  },
  office: {
    '💼': 'work, job, business, career, profession, occupation, employment, business trip, part-time job, go to work, change jobs, job interview, hire',
    '💻 🌙': 'overtime, night shift, work late',
    '🏢': 'company, office, corporation, organization, workplace, firm, department, institution, agency, headquarters',
    '🧑‍💼': 'manager, boss, chief, department head, president, colleague, employee, staff, client, leader, person in charge, agent, secretary, senior colleague, senior at work, senior in rank, supervisor, assistant, entrepreneur',
    '💻': 'computer, laptop, software, program, online, internet, website, web page, technology, digital, download, remote work, work from home, monitor, network, log in, engineer, server, database, install, wireless, off-line, log on, Wi-Fi, upload, code, web address, hardware, application',
    '📄': 'document, paper, file, page, information, form to fill in, content, text, photocopy, version, paperwork, office work, clerical work, print, folder, account, material, photocopier, margin, column, outline, overview',
    '📝': 'write, note, write down, take notes, draft, summary, diary, submit, fill in, fill out',
    '📄 🖊️': 'contract, sign a contract, deal, negotiate, terms',
    '🤖': 'artificial intelligence, robot, automatic, speech recognition',
  },
  meetingRoom: {
    '👥 💬': 'meeting, session, team, committee, conference call, brainstorm, kick-off meeting',
    '📋 ✅':
      'project, agenda, project plan, strategy, minutes of a meeting, action item, project manager',
    '📊': 'data, statistics, result, survey, percentage, percent, ratio, rate, report, chart, graph, market, analysis, per cent, questionnaire, sample',
    '💰 📊': 'budget, finance, profit, sales, revenue, economy, selling price, production cost',
    '📣': 'advertise, advertisement, marketing, promote, announce, campaign, publicity, put on the market, logo, slogan, commercial, make public',
    '🧑 🛍️': 'customer, user, consumer, target group',
    easel:
      'presentation, slide, whiteboard, board, poster, poster session, flip chart, projector, conference, seminar, workshop, give a talk',
  },
  workshop: {
    '📐 ✏️':
      'design, designer, layout, structure, blueprint, floor plan, prototype, industrial design, model',
    '⚙️': 'system, mechanism, function, functional, functionality, feature, setting, machine, technical, engineering, operate, adjust, setup, device, equipment, parameter, status, sensor, mode, performance of a machine',
    '📱 👆':
      'interface, user interface, touch screen, menu of options, display, click, scroll, icon',
    '🔌': 'plug in, switch on, switch off, turn on, turn off, cable, wire, charger, circuit, chip',
    '🔧': 'repair, fix, tool, do it yourself, maintenance, plumber, mechanic',
    '🏭': 'factory, manufacture, industry, industrial, production, manufacturer, metal',
    '🔬': 'science, experiment, laboratory, scientific, research, researcher, trial, field of study, speciality',
  },
  classroom: {
    '🧑‍🏫': 'teach, teacher, professor, lesson, lecture, class, course, instruct, demonstrate, advice, tutor',
    '🎓': 'graduate, graduation, university, college, student, education, degree course, academic, qualification, major subject, enrol, semester, thesis, study abroad, postgraduate, doctorate',
    '🏫': 'school, primary school, high school, junior high school, kindergarten, nursery school, campus, classmate, school year, club activities',
    '📝 ⏱️':
      'exam, test, homework, entrance exam, pass an exam, grade, quiz, fail an exam, examination',
    '📖 ✏️': 'study, learn, revise, practice, preparation for a lesson',
    '🔤': 'language, word, English, Chinese language, translate, letter of the alphabet, spelling, grammar, vocabulary, dialect, linguistics, sentence, term, symbol, foreign language',
    '🔢': 'mathematics, arithmetic',
  },
  library: {
    '📚': 'read, reading, literature, novel, publish, library, bookshop, magazine, poem, original work',
    '📖 💬': 'comic, manga, picture book, story, plot, storyline',
    '✍️ 📖': 'author, writer, novelist, poet',
  },
  restaurant: {
    '🍽️': 'meal, food, eat, dinner, lunch, dish, hungry, side dish, restaurant, eat out, menu, order food, buffet, all you can eat, waiter, canteen, gourmet',
    '😋': 'delicious, tasty, taste, flavour, texture of food, appetite, full stomach, delicacy, culinary delicacy, chew, greasy, bitter',
    '🧾': 'the bill, bill, refund, quotation, estimate, receipt, invoice, pay the bill',
  },
  kitchen: {
    '🧑‍🍳': 'cook, cooking, recipe, cuisine, home-made, bake, chef, kitchen, cook for oneself, knead, cooking for oneself',
    '🍳 🔥': 'grill, roast, stir-fry, simmer, steam, heat up, microwave, oven',
    '🔪 🥕': 'chop, slice, peel, ingredient',
    fridge: 'refrigerator, fridge, freezer, leftovers, home appliance',
  },
  market: { '🛒': 'supermarket, groceries, convenience store, grocery shopping' },
  shop: {
    '🛍️': 'buy, shopping, purchase, sell, shop, store, goods, product, sale, souvenir, brand, department store, shopping centre, supplier, resell, second-hand, retailer, service',
  },
  livingRoom: {
    '🏠': 'home, house, live, live in, go home, room, apartment, residence, daily life, hometown, indoors, live alone, family home, terrace, balcony, floor of a building, property, stairs, upstairs, downstairs, floor',
    '🚚 🏠': 'move house, relocate, removal',
    '👩 🧒 👨':
      'family, parent, relative, household, mother, father, brother, sister, sibling, uncle, aunt, cousin, older brother, older sister, younger brother, younger sister',
    '🧒': 'child, children, kid, son, daughter, boy, girl, pupil, teenager, grandchild',
    '👶 🍼': 'baby, infant, childcare, raise a child, diaper, cuddle',
    '👵 👴': 'elderly, grandparents, grandmother, grandfather, old person, retire, grow old',
    '🐶 🐱': 'pet, keep a pet, animal, 飼う, bark, tail, fur',
    '🧹': 'clean, cleaning, tidy up, housework, sweep, chores, dirty, messy, vacuum cleaner, dust, wipe, get dirty',
    '🗑️': 'throw away, rubbish, garbage, waste, delete, remove, get rid of, discard, recycle',
    washer: 'laundry, washing, washing machine, wash, dry clothes',
    cooler: 'air conditioner, air conditioning, heating, heater, electric fan',
    '🧘': 'relax, yoga, calm, rest, stretch, peaceful, comfortable, healing, soothe, free time, day off, take it easy, lazy, idle, breathe, change of pace, at leisure, lazing around, refreshed, stress relief, in a daze, room to spare, skive, skip work, slack off, lie around',
  },
  tvRoom: {
    '📺': 'television, TV, TV programme, programme, channel, broadcast, anime, cartoon, animation, TV series, TV drama, video, episode, variety show, streaming, YouTube, subtitles, 番組, ドラマ',
    remote: 'remote control, remote, controller, control, button, press a button, keypad',
    '🎮': 'game, video game, entertainment, games console, play a game',
  },
  bedroom: {
    '🛌': 'sleep, go to bed, nap, sleepy, lie down, fall asleep, stay up late, futon, pillow, blanket',
    '⏰ 🥱': 'wake up, get up, get up early, oversleep, alarm',
  },
  clinic: {
    '🤒': 'sick, illness, disease, catch a cold, flu, fever, unwell, infection, virus, cough',
    '🦷 🪥': 'tooth, dentist, brush teeth',
    '🤧': 'allergy, hay fever, pollen, sneeze',
    '😷': 'face mask, mask, pandemic, coronavirus, COVID-19',
    '🤕': 'injury, pain, hurt, headache, wound, ache, stiff shoulders, back pain, throat, sore throat, stomach ache, backache, itchy, sting, shoulder, lower back, neck, get burnt',
    '🩺': 'doctor, health, medical, check-up, treatment, nurse, physical condition, surgery, symptom, body, recover, clinic',
  },
  cinema: {
    '🎬': 'film, movie, scene, sequel, blockbuster, documentary, action film, trailer',
    '🎞️ 🍿':
      'cinema, screening, be shown in cinemas, premiere, release a film, watch a film, audience, running time, 上映, good to watch',
    '🎟️ 💰': 'box office, box office takings',
    '🎭': 'actor, actress, act, acting, acting skills, role, play a part, appear in a film, theatre, drama, perform, performance, character, cast, supporting role, musical',
    '🎭 🌟':
      'star in, starring, leading role, leading actor, leading actress, protagonist, film star, lead role',
    '🎭 😂': 'comedy, comedian, comedy film',
    '🦸': 'hero, superhero, brave, rescue',
    '🛸': 'science fiction, alien, outer space',
    '🥋': 'martial arts, kung fu, judo, karate',
  },
  filmSet: {
    '🎥 🎬': 'director, direct, direct a film, shoot a film, make a movie, filming, cinematography',
    '🎥 🏢':
      'producer, film studio, film company, produced by a studio, distributor, 出品, produce a film',
    '✍️ 🎬': 'screenwriter, screenplay, script, adapt a novel, adaptation, dialogue lines',
  },
  awards: {
    '🏆': 'win, award, prize, win an award, champion, victory, honour, winner, award recipient, grand prize, medal',
    '✉️ 🏆': 'nomination, nominate, be shortlisted, finalist',
    '🎬 🏆': 'film festival, film award, Oscar, Academy Award, best actor, best picture',
    '🎵 🏆': 'music award, Grammy, best singer, hit song, golden melody',
    '🌟 😎':
      'star, celebrity, idol, entertainer, performing artist, superstar, debut, show business',
    '🖼️ 🌟': 'masterpiece, representative work, work of an artist, 作品, best-known work, 代表作',
  },
  concert: {
    '🎤': 'sing, singer, singing voice, karaoke, concert, live show, vocal, host of a show, cover version, chorus, lead singer',
    '🎵': 'song, music, melody, tune, rhythm, theme song, musician, pop music, jazz, folk song, ballad',
    '🎼 ✍️':
      'compose, composer, lyrics, write lyrics, lyricist, songwriter, arrange music, set to music',
    '💿': 'album, record, CD, single release, recording, record label, record company, DVD, release an album, 发行, 收录, album cover, play a recording, label',
    '🎧': 'listen to music, pleasant to hear, earphones, podcast',
    '🎸 🥁':
      'band, rock music, musical instrument, play an instrument, orchestra, rehearse, rock and roll',
    '💃': 'dance, dancer, ballet',
  },
  museum: {
    '🖼️': 'picture, painting, art, artist, artwork, work of art, gallery, image, calligraphy',
    '🏛️ 🏺':
      'museum, exhibition, exhibit, collection, cultural relic, antique, memorial hall, sculpture',
    '📜 🏺':
      'history, historical, tradition, traditional, culture, dynasty, folk custom, folklore, heritage',
  },
  party: {
    '🎉': 'party, celebrate, event, anniversary, ceremony, congratulations, lively',
    '💍': 'marry, marriage, wedding, husband, wife, engagement, spouse, get married',
    '🏮 🎆':
      'festival, summer festival, New Year, Spring Festival, temple fair, Bon festival, public holiday, Obon, お盆',
  },
  reception: {
    '🏨': 'hotel, inn, stay overnight, accommodation, reservation, book a room, check in, guest, reception desk, lounge',
    '🚪 ⏰': 'opening hours, open to the public, business hours, closing time',
  },
  station: {
    '🚃': 'train, platform, subway station, timetable, commute, subway, railway, station, ride, transfer trains, last train',
  },
  airport: {
    '✈️': 'fly, flight, aeroplane, airport, go abroad, abroad, overseas, passport',
    '🧳': 'travel, trip, journey, vacation, holiday, tour, luggage, depart, outing, summer holiday, day trip, long weekend, go on an outing',
  },
  street: {
    '🚗': 'drive, driving, car, traffic, traffic jam, road, parking, transport, vehicle, driving school, driving licence',
    '🗺️ 📍': 'address, directions, neighbourhood, street, lane, alley, intersection',
    '🏗️': 'building, construction, be built, rebuild',
  },
  park: {
    '🚶 🌳': 'walk, stroll, go for a walk, walking, on foot, park, take a walk',
    '🪴 🌱': 'garden, gardening, cultivate, harvest, seed, vegetable garden, grow plants',
    '🦁 🦒': 'zoo, wild animal, safari',
    '🎡': 'amusement park, theme park, playground, fairground ride',
    '🌸': 'spring, cherry blossom viewing, bloom, season',
    '🌻 ☀️': 'summer, midsummer',
    '🍁': 'autumn, autumn leaves',
    '⛄': 'winter, snow, cold weather, freeze',
    '☀️': 'sunny, clear weather, sunshine, bright, sunburn, daytime, clear up, fine weather, shine',
    '🥵 ☀️': 'hot weather, heatwave, sweat, heatstroke, muggy, 暑い, summer heat, overheat',
    '⛅': 'weather, cloudy, climate, weather forecast, sky',
    '🌧️ ☂️': 'rain, rainy season, wet, downpour, humid, humidity, 降る',
    '🌪️': 'typhoon, storm, strong wind, wind, disaster, hurricane, thunder, earthquake',
    '🌡️': 'temperature, warm, cool weather, degree, 涼しい',
  },
  landmark: {
    '🏯 📷':
      'sightseeing, go sightseeing, tourist attraction, scenic spot, scenic area, visit, tourist, landmark, place of interest, tour guide, famous sight, stroll around, off season',
    '🏯': 'architecture, ancient building, monument, ruins, historic site, pavilion, tower, former residence, courtyard, city wall, tomb',
    '👑': 'king, queen, emperor, royal, imperial, prince, princess',
  },
  mountains: {
    '🏞️': 'scenery, landscape, nature, lake, river, outdoors, waterfall, valley, scenic view',
    '🏡': 'village, countryside, rural, farm, suburb',
    '♨️': 'hot spring, spa, sauna, public bath',
    '⛷️': 'ski, skiing, snowboarding',
  },
  beach: {
    '🌊': 'sea, ocean, wave, coast, surfing',
    '🏊': 'swim, swimming, swimming pool, dive',
    '🐠 🐬': 'aquarium, marine life',
  },
  sportsGround: {
    '🏃': 'run, running, exercise, sport, jogging, marathon, athlete, active, stamina, activity, archery, physical activity',
    '🏋️': 'work out, gym, weight training, strength training, muscle, fitness, diet, lose weight, gain weight, body weight, dieting',
    '🏟️ 📣':
      'stadium, competition, contest, tournament, sports match, cheer on, player, Olympics, compete',
  },
};
