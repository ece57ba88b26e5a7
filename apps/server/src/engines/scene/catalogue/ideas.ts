/**
 * Pictures that stand for what cannot be drawn, each with the words that it stands for.
 * A word with several senses is listed under each, and the sense meant settles it.
 */
export const IDEAS: Record<string, string> = {
  // Need and degree
  '🏠 ↩️': 'go back, come back, going back, get back, go home',
  '↩️': 'reverse, return, back, turn around, circle back, put back, give back, comeback',
  '📌 ❗':
    'must, need, need to, have to, have got to, should, ought to, be supposed to, had better, necessary, require, obligation, duty, be sure to, supposed to, be bound to, be required to, have no other choice, can only',
  '❗': 'important, essential, priority, main, serious, urgent, key, major, matter, significant, crucial, emphasis, mainly, be mainly, highlight, significance, give priority to',
  '🤏': 'a little, kind of, sort of, not very, not much, not really, few, slightly, a bit, almost, nearly, barely, somewhat, rather, more or less, at least, rarely, hardly, about, approximately, roughly, around, just barely, at most, not necessarily, or so, moderate, some, a little more, not quite, bit, brief, briefly, minor, minimal, limited',
  '⬅️': 'left, on the left side, before, previous, earlier, last time, beforehand, former',
  '👌': 'can, be able to, possible, may, feasible, manage to, okay, all right, fine, enough, sufficient, might as well, properly, acceptable, allow, permit, feel free, no need to worry, get the hang of, reachable, able, usable, enable, permission',

  // Thinking and knowing
  '💡': 'idea, insight, inspiration, suggestion, suggest, proposal, propose, concept, invention, hint, tip, come up with, realize, notice, creative, ingenuity, original, innovative, think of, how about, think outside the box, so it turns out',
  '🧠 💡':
    'understand, comprehend, know, know about, be aware of, knowledge, be familiar with, well-informed, figure out, make sense, clever, smart, wisdom, work out, see, reasonable, recognize, clear, obvious, know well, know clearly, knowledgeable, identify, logical, got it, I get it',
  '🧠 📷':
    'remember, memory, recall, memorize, recollect, impression, remind, bear in mind, unforgettable, if I remember rightly, ring a bell, call to mind',
  '🧠 💨': 'forget, slip the mind, forgetful, absent-minded, carelessly',
  '🧠 💭':
    'think, consider, thought, think about, ponder, reflect on, logic, analyze, mind, psychology, believe, reckon, opinion, point of view, be of the opinion, theory, take into account, consideration, sleep on it, preconception, perspective, regard as, assumption',
  '🤔': 'maybe, perhaps, probably, possibly, might, uncertain, vague, hard to say, have a feeling that, feel, apparently, seem, look like, sound like, guess, suppose, assume, wonder, likely, as if, on the fence, up in the air, not be sure, doubtful',
  '🔮': 'predict, forecast, expect, fate, future, someday, potential',
  '🌈 ☁️':
    'imagine, imagination, dream, fantasy, mental image, vision, ideal, abstract, daydream, delusion, paradise',
  '🌠': 'wish, hope, hopefully, desire, want, want to, would like, long for, aspiration, yearn for, want to do, feel like, eager, unable to wait',
  '🔍': 'search, look for, look up, look into, investigate, examine, find, find out, discover, check, make sure, inspect, detail, detailed, specific, concrete, explore, particular about, picky, refer to, check out, look over, come across, re-examine, keep track of, grope for, fumbling, seek, exploring, comprehensive, detect, locate, particular',
  '🧩': 'problem, issue, puzzle, solve, solution, sort out, part, component, element, piece, fit, suit, suitable, complicated, complex, module, aspect, section, factor, unit, one part, situation, context, background',
  '⚖️': 'compare, balance, judge, weigh up, fair, trade-off, evaluate, relatively, comparatively, equal, average, bias, compromise',
  '🍎 ❓ 🍊':
    'choose, select, choice, option, pick, go for, decide, decision, prefer, preference, which, waver, make up the mind, determine, optional, first choice, likes and dislikes',
  '🎯': 'goal, target, aim, purpose, objective, focus, exactly, accurate, precise, hit the mark, point, concentrate, relevant, appropriate, in order to, intend, mean to, on purpose, centre, so that, with the aim that, focus on, stick to, on track, hit the nail on the head, exactly right, perfect fit, aim for, directly, dedicated, head for, devote oneself to, insist',
  '❓ 💡':
    'reason, cause, why, because, explanation, answer, explain, meaning, mean, definition, no wonder, so that is why, thanks to, due to, trigger, motive, what got it started',
  '❓': 'question, doubt, mystery, unknown, ask, inquire, curious, what, how, what kind of',
  '✅': 'correct, right, confirm, approve, true, certainly, indeed, of course, sure, definitely, accept, valid, by all means, convinced, as expected, after all, already, real, genuine, sure enough, only natural, just as one would expect, authentic, good point, agree, prove, convince, obviously, certain, fact, actual, honest, evidence, necessarily',
  '❌': 'wrong, mistake, error, fail, failure, incorrect, false, cancel, reject, refuse, misunderstand, turn down, rule out, leave out, make a mistake, drop the ball, accidentally, fault',
  '🚫': 'forbidden, prohibit, not allowed, impossible, ban, no good, useless, avoid, unnecessary, never, cannot, no longer, not at all, without',
  '⚠️': 'danger, dangerous, warning, risk, careful, be careful, take care, caution, trouble, accident, emergency, pay attention, disturb, bother, interrupt, threat, heads up, watch out, reckless, risky, harm, distract, be off guard',
  '🛡️': 'safe, protect, security, defend, prevent, insurance, guarantee, reliable, countermeasure, just in case, measure against, rest assured, dependable, stable, durable, solid, safe and sound, loyal, maintain',
  '🤫': 'secret, quiet, silent, confidential, private, hide, low-key',
  '🤥': 'lie, deceive, cheat, fake, fraud, pretend',
  '👀': 'look, look at, see, watch, view, observe, have a look, appearance, looks, visible, stare, visual, glance, stand out, keep an eye on, follow with interest, show, eye for things, happen to see, attention',
  '👂': 'listen, hear, heard of, hear about, it is said, rumour, reportedly, sound, listener, good listener',
  '🗣️': 'speak, say, tell, voice, speech, pronounce, mention, express, shout, describe, inform, let someone know, fluent, gossip, indicate',
  '💬': 'conversation, chat, talk, talk about, discuss, discussion, comment, topic, communicate, sound people out, feedback, reply, respond, reaction, consult, message, argument, argue, debate',
  '👍': 'good, helpful, recommend, recommendation, nice, not bad, pretty good, worthwhile, worth, praise, advantage, benefit, excellent, useful, convenient, handy, merit, strong point, user-friendly, better, effective, practical, good value, good reviews, sounds good, be a help, instructive, thankfully, positive, well done, worth a visit, usability, first-rate, high-class, intuitive',
  '👎': 'bad, poor quality, disadvantage, terrible, awful, dislike, hate, criticize, inconvenient, worse, drawback, ugly',
  '😐': 'so-so, ordinary, normal, usual, common, plain, mediocre, typical, general',
  '👏': 'applause, impressive, admire, respect, talented, talent, skilful, skill, good at, awesome, ability, expert, professional, remarkable, appreciate, capable, flatter, compliment, live up to its name, gifted, proud',
  '❤️': 'love, like, favourite, fond of, affection, heart, emotion, feelings, fan, passion, attracted to, darling, dear, cherish, attachment',
  '🤩': 'interesting, interested, interest, have an interest, fascinating, attractive, exciting, charm, absorbed in, be hooked on, be into, look forward to, curious about, take a liking to, have a weakness for, attract, appeal to, satisfying, looking forward to, cause a sensation, much sought after, temptation, stimulus',
  '🥺 ✨': 'envious, enviable, jealous, envy',
  '🙏': 'pray, beg, request, favour, religion, faith, worship, please, rely on, entrust, leave to, god',
  '🔦': 'lose, lost, missing, disappear, cannot find, miss a chance, misplace, fail to see, overlook',
  '🎲': 'random, at random, gamble, arbitrary, probability, whatever, anything',
  '🍀': 'luck, lucky, chance, opportunity, coincidence, by chance, fortunately, happen to, happen, by coincidence',

  // Amounts and qualities
  '📈': 'increase, grow, rise, go up, improve, progress, develop, trend, tend to, tendency, gradually, little by little, more and more, expand, spread, speed up, price rise, catch up, keep up, exceed, advanced, get better at, upgrade, maximum',
  '📉': 'decrease, reduce, decline, drop, go down, loss, lower, low, less, cut down, minimum',
  '🧮': 'number, count, calculate, total, amount, quantity, how many, sum, double, hundred, thousand, million, in total, twice, figure, altogether',
  '🍎 🍎 🍎':
    'many, much, a lot, plenty, numerous, abundant, several, lots of, quite a few, all, everything, most, full, whole, too much, a couple of, too many, overall, countless, pile up, overflow, redundant, majority, mostly, without exception, all of them',
  '🍎 🍌 🍇':
    'various, variety, kind, kind of, type, category, diverse, all sorts, genre, assortment, wide-ranging, range of products',
  '🍎 🍊':
    'different, differ, difference, contrast, distinguish, other, opposite, separate, respectively, separately, individually, vary',
  '🐧 🐧':
    'same, similar, similar to, alike, resemble, identical, match, pair, both, copy, in common, me too, imitate',
  '✂️': 'cut, divide, split, apart, half, edit, shorten',
  '🍕 👥': 'share, distribute, hand out, portion',
  '🤲 🎁':
    'obtain, acquire, gain, come into possession of, own, receive, give, provide, offer, borrow, lend, hand over, pass, be given, treat someone, get hold of',
  '📥': 'include, contain, put in, insert, consist of, involve, inside, fill, cover',
  '🫳 📦':
    'put, place on, put down, pick up, lift, hold, take hold of, bring, pull, push, carry, take along, take with, bring along, lay out, spread out, hang, grab, squeeze, wrap, set down',
  '✋': 'touch, sense of touch, feel by hand, hand, finger, grip, wait a moment, hold on',
  '🤾': 'throw, catch, jump, toss',
  '🗃️': 'collect, keep, store, save, put away, preserve, remain, leave behind, spare, shelf, place to put things, be left over, the rest, remainder',
  '🎩 🐇': 'take out, appear, show up, turn up, emerge, reveal',
  '🫙': 'empty, nothing, none, run out, lack, shortage, there is no, not have, nobody',
  '🐘 🐁': 'big, large, huge, giant, heavy, enormous, massive, largest',
  '🐜 🔍': 'small, tiny, little, miniature, compact',
  '📏': 'size, length, long, tall, high, height, deep, measure, distance, width, area, scale, standard, square metre, short, thin, thick, range, scope, wide, narrow, spacious, space, cover an area',
  '🔺 🟦':
    'shape, form, square, triangle, round, curve, geometry, irregular, pattern, three-dimensional, dimensional, fold, flat',
  '🪶': 'lightweight, light, soft, gentle, fluffy',
  '😎 👌':
    'easy, simple, effortless, casual, no trouble, smooth, stylish, handsome, a piece of cake, piece of cake, straightforward, cool, competent, well qualified, easily, simplify, basic',
  '🧗': 'difficult, hard, challenge, tough, struggle, effort, hardship, overcome, not easily, not easy, tricky, strict, なかなか, climb, unskilled, poor at, bad at, rough, get through a hard time, take on a challenge',
  '💪': 'strong, strength, power, energetic, healthy, do your best, vigorous, try, try hard, attempt, confidence, work hard, motivation, persevere, diligent, go all out, go the extra mile, trial and error, powerful, willing, keen, train the body',
  '🚀': 'fast, quick, quickly, speed, immediately, right away, soon, launch, efficient, in no time, in one go, all at once',
  '🐢': 'slow, slowly, delay, take your time, leisurely, at your own pace',
  '✨': 'new, fresh, beautiful, pretty, shiny, wonderful, brilliant, fancy, splendid, gorgeous, lovely, latest, magnificent, elegant, unprecedented, vivid, good-looking',
  '💎': 'valuable, precious, rare, luxury, quality, special, unique, treasure, especially, distinctive, characteristic, specialized, exquisite, value',
  '🐣': 'cute, adorable, beginner, first time, origin, originally, young, inexperienced, newcomer, for the first time, make a debut',
  '😠': 'get angry, be scolded, scold, anger, annoying, rude, complaint, grumble',
  '😊': 'happy, smile, glad, satisfied, gratifying, friendly, kind-hearted, fun, enjoy, pleasant, cheerful, personality',
  '😢': 'sad, cry, pity, regret, miss someone, lonely, too bad, moving, touching, tears, sentimental',
  '😰': 'worry, anxious, stress, pressure, nervous, concern, be troubled, painful, suffer, troublesome, hassle, be bothered by, have a hard time, feel down, cannot stand, fed up, uneasy',
  '🙃': 'strange, weird, odd, unusual, funny-looking, crazy, baffling, inconceivable, absurd, unreasonable, silly, stupid, ridiculous',
  '🕯️ 🎶': 'atmosphere, mood, ambience, vibe, cosy, romantic',
  '🔥': 'fire, burn, heat, hot, boom, intense',
  '🧊': 'cold to the touch, cold, chilled, ice, frozen, cool down, refreshing, melt',
  '💥': 'break, broken, crash, explode, damage, destroy, ruin, impact, collide, hit, break down',
  '🎱 💥': 'influence, affect, effect, consequence',
  '🏃 💨': 'run away, escape, flee, chase, hurry, rush',
  '🤕 🍌': 'fall over, slip, trip over, stumble',
  '🤲 ❤️': 'look after, take care of, care for, looking after, kindness, nursing care',
  '🚭': 'smoking, smoke, cigarette, quit smoking',
  '🕊️': 'free, freedom, peace, independent, stand-alone, flexible, flexibility, self-contained',
  '🙈': 'ignore, leave alone, turn a blind eye, shy, embarrassing, skip',
  '🌅 🌙':
    'all day, whole day, all day long, around the clock, day and night, from morning to night',
  '🪫': 'weak, worn down, out of energy, go numb, fragile',
  '📳': 'shake, vibrate, beep, signal, buzz',
  '🙇': 'polite, formal, manners, courteous, humble, etiquette',

  // Time
  '⏰': "time, hour, what time, o'clock, early, late, on time, moment, now, this time, at present, currently, when, timing, by the time, be in time, run late, afternoon, noon, 10:00, 8:30, just now, even now, current, at the same time",
  '⏳': 'wait, duration, deadline, a while, long time, how long, period, patience, time limit, take time, minute, two hours, elapse, time passes, for now, temporary, still, not yet, so far, until, spend time, wait for, in the long run, have no time left, 2 hours, half a day, for a while, forever, while, during, since, permanent, lifetime, many years, at this late stage, stay',
  '🗓️': 'date, schedule, plan, appointment, calendar, day, week, month, year, weekend, tomorrow, today, yesterday, recently, these days, last year, next week, postpone, year 1985, 2010, Monday, Friday, April, October, due date, which year, last week, this week, this year, next year, Tuesday, Wednesday, Thursday, Saturday, Sunday, the other day, ago, recent, next time, at any time, any time, whenever, annual, every year, every week, every month, last month, next month',
  '📜': 'ancient, old times, the past, era, classic, long ago, legend, old, once, formerly, used to',
  '🎞️ 🧸':
    'nostalgic, childhood, back then, in those days, good old days, at that time, youth, generation',
  '🤹': 'busy, hectic, very busy, peak season, juggle, multitask, versatile, overdo it, overwork, have a lot to do',
  '🚦': 'start, begin, beginning, kick off, get going, go ahead, ready, first, first of all, at first, in advance, ahead, get the ball rolling, from scratch, set about',
  '🏁': 'finish, end, complete, final, done, conclusion, last, finally, in the end, end up, eventually, wrap up, stop work for the day, accomplish, call it a day, at last, at the end of the day, finish work',
  '🛑': 'stop, hold back, put up with, endure, quit, give up, halt, pause, limit, restrict, refrain',
  '🔁': 'repeat, again, habit, routine, daily routine, every day, often, always, usually, sometimes, occasionally, continue, keep on, all along, cycle, every time, revive, restore, restart, get used to, regularly, as usual, as ever, frequent, all year round, all the time, anew, frequency, daily, serial, series, reproduce, resume, once more',
  '🐛 🦋': 'change, transform, become, turn into, adapt, convert, evolve, update',
  '🔄': 'switch, swap, exchange, replace, take turns, alternate',
  '🌱 🌳': 'grow up, mature, nurture, growth',
  '👣': 'step, process, procedure, follow, method, way, way of doing, approach, go, come, pass by, go through, move, have been to, stage, phase, movement, on the way, cross, go around, come over',

  // Doing and belonging
  '🧸 ⚽': 'play, have fun, hang out, amuse oneself',
  '🧪 👀': 'try out, try it out, give it a try, test, see if it works',
  '📣 💪': 'cheer on, encourage, root for, courage',
  '🛠️': 'make, build, create, produce, construct, use, implement, establish, set up, assemble, work on, carry out, handle, deal with, put together, rework, found, take place, hold an event, lay a foundation, realize a plan, embody, make by oneself, generate, make use of',
  '📋': 'list, task, requirement, specification, checklist, prepare, preparation, arrange, organize, manage, register, rule, condition, criteria, put in order, get ready',
  '🙋': 'attend, take part, join, volunteer, apply for, sign up, participate, experience, be in charge, responsible, serve as, take over, in charge of, take on',
  '🤝': 'agreement, cooperate, collaborate, promise, partner, trust, relationship, meet, encounter, introduce, help, support, each other, get along, on the same page, run into, touch base, associate with, keep company with, be considerate, join forces, share the work, give way, interact',
  '👥': 'group, member, together, gather, get together, community, society, social, public, population, belong to, club',
  '🧍': 'alone, person, oneself, individual, personal, personally, someone, who, on their own, guy, human, anyone, stand, stand up, single, unmarried, by oneself',
  '🔗': 'connect, link, relate, related, combine, attach, integrate, mix, based on, tie, bind, belong under, affiliated, surround, affix, stick, merge, compatible, combination',
  '🪪': 'name, be called, identity, profile, nickname, title, personal details, licence, known as, alias',
  '🌟': 'famous, popular, popularity, well-known, fame, reputation, outstanding, renowned, become famous, come into fashion, known to everyone, illustrious, prominent, big hit',
  '🥇 🥈 🥉': 'second, third, fifth, seventh, order, sequence, rank, level',
  '🥇': 'first place, number one, top, best, ranking, the most, record holder, success, succeed, achievement, achieve, best of an award',
  '🗺️ 📍':
    'place, somewhere, location, position, nearby, near, close to, where, spot, be located, local, surroundings, destination, arrive, next to, come from, within, in the middle of, vicinity, adjacent, close neighbor, right next to, close, close by, close to home, next door, reach, access, venue',
  '🧭': 'direction, north, south, east, west, side, in front of, behind, turn a corner, east side, middle, above, below, under, over, up, down, across, bottom, front, corner, edge, between',
  '🚪': 'open, close, go out, leave, enter, come in, entrance, exit, outside, corridor, hallway, external, get off, get out, get away from',
};

/** Words with nothing to draw. The line's situation is shown, with one of these as a sign by the speaker. */
export const SMALL_WORDS: Record<string, string> = {
  '💭': 'well, um, like, resembling or similar, you know, just, let me see, a pause before speaking, a filler in speech, said to soften, anyway, something like, somehow, how shall I put it, or something, in a way, off the top of the head, said while thinking',
  '💬': 'I mean, that is to say, in other words, that is, namely, so to speak, rephrase, 就是, in terms of, sum up, in a nutshell, in short',
  '☝️': 'for example, for instance, example, such as, in particular, one thing, by the way, incidentally, speaking of, actually, in fact, basically, to be honest, point out, one, single, case, bring up, come to think of it, as far as I know, as far as, according to, in the first place, while at it',
  '💯': 'very, really, extremely, so, quite, pretty, considerably, totally, completely, absolutely, truly, tremendous, incredibly, super, entirely, fully, perfect, thoroughly, too, utterly, fairly, really is, at all, especially so, simply, awfully, a great deal',
  '➕': 'add, plus, extra, also, and, and so on, additional, in addition, more, as well, too, besides, moreover, another, else, furthermore, even, as well as, not only, what is more, there is still',
  '✋': 'but, however, although, though, on the other hand, on the contrary, whereas, nevertheless, yet, conversely, even though, even so',
  '➡️': 'then, next, so, therefore, after that, afterwards, later, go on, move on, proceed, move forward, lead to, as a result, be going to, from now on, following, toward, right, on the right side, go into, move into, get to, be about to, as soon as, follow up, in a row, one after another, turn out',
  '🔀': 'if, in case, whether, depend on, depending on, unless, otherwise, in that case, either, instead, instead of, alternative, rather than, it depends, as long as, up to you, case by case, or, apart from',
  '🫴': 'there is, exist, here, over there, this, that one, be present, available, there, that, it, one of, everywhere',
  '📦': 'thing, stuff, object, item, belongings, something',
  '🤏': 'just, only, merely, and nothing more',
  '🤲': 'have, get, take, do, make, let, possess, cause to be, carry out an action',
};
