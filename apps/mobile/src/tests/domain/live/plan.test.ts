import {
  faceToFacePlan,
  firstPair,
  listenPlan,
  offerFor,
  routeOf,
  withLanguage,
} from '@/domain/live/plan';
import { firstProfile } from '@/domain/profile';

const profile = firstProfile('en', '');

test('in Listen, speech in the reader’s own language is not translated', () => {
  expect(routeOf(listenPlan(profile), 'ja')).toEqual({
    speakerSide: 'none',
    translationLang: 'en',
  });
  expect(routeOf(listenPlan(profile), 'en')).toEqual({
    speakerSide: 'none',
    translationLang: null,
  });
});

test('in Face-to-face, the language decides the side, and each line is for the other person', () => {
  const plan = faceToFacePlan({ owner: 'ja', partner: 'zh' });
  expect(routeOf(plan, 'ja')).toEqual({ speakerSide: 'a', translationLang: 'zh' });
  expect(routeOf(plan, 'zh')).toEqual({ speakerSide: 'b', translationLang: 'ja' });
});

test('the two halves never share a language', () => {
  expect(firstPair({ ...profile, sourceLangs: ['en'], partnerLang: 'en' }).partner).toBe('ja');
  expect(firstPair({ ...profile, sourceLangs: ['en', 'zh'] }).partner).toBe('zh');
  expect(firstPair({ ...profile, partnerLang: 'zh' }).partner).toBe('zh');
  expect(withLanguage({ owner: 'en', partner: 'ja' }, 'partner', 'en')).toEqual({
    owner: 'ja',
    partner: 'en',
  });
});

test.each([
  ['ja', ['zh'], 'ready', 'translation'],
  ['en', ['ja'], 'loading', 'speech'],
  ['zh', ['en', 'zh'], 'down', 'keyWords'],
  ['ja', ['en'], 'none', 'keyWords'],
  ['en', ['en'], 'ready', 'captions'],
] as const)(
  'a reader of %s who hears %j with the translator %s gets: %s',
  (reader, heard, translator, offer) => {
    expect(offerFor(reader, [...heard], translator)).toBe(offer);
  },
);
