import { formatNumber, listCases, range } from '@ascentile/content/authoring';

export default {
  difficulty: 1.3,
  stem: 'Each of 60 households subscribes to at least one of three services: music, film, and news. If 30 subscribe to music, 35 to film, and 25 to news, how many subscribe to all three?',
  approach:
    'There are 90 subscriptions for 60 households, so 30 are extra. A household with exactly two services adds 1 extra and one with all three adds 2: d + 2t = 30.',
  listCases: () =>
    listCases({ triple: range(0, 15), musicFilm: range(0, 30), musicNews: range(0, 25) })
      .map((overlaps) => ({
        ...overlaps,
        filmNews: 30 - 2 * overlaps.triple - overlaps.musicFilm - overlaps.musicNews,
      }))
      .filter(
        ({ triple, musicFilm, musicNews, filmNews }) =>
          filmNews >= 0 &&
          triple + musicFilm + musicNews <= 30 &&
          triple + musicFilm + filmNews <= 35 &&
          triple + musicNews + filmNews <= 25,
      ),
  getAnswer: ({ triple }) => triple,
  describeCase: ({ musicFilm, musicNews, filmNews }) =>
    `${formatNumber(musicFilm)} with just music and film, ${formatNumber(musicNews)} with just music and news, ${formatNumber(filmNews)} with just film and news`,
  statements: {
    exactlyTwo: {
      text: 'Exactly 18 households subscribe to exactly two of the services.',
      holds: ({ musicFilm, musicNews, filmNews }) => musicFilm + musicNews + filmNews === 18,
      reason: 'From 18 + 2t = 30, t = 6.',
    },
    exactlyOne: {
      text: 'Exactly 36 households subscribe to only one service.',
      holds: ({ triple, musicFilm, musicNews, filmNews }) =>
        60 - triple - musicFilm - musicNews - filmNews === 36,
      reason: 'Then d + t = 24. Subtracting this from d + 2t = 30 gives t = 6.',
    },
    musicFilm: {
      text: 'Exactly 14 households subscribe to both music and film.',
      holds: ({ triple, musicFilm }) => musicFilm + triple === 14,
      reason: 'These 14 include an unknown number who also take news.',
    },
    withoutNews: {
      text: 'Exactly 8 households subscribe to music and film but not news.',
      holds: ({ musicFilm }) => musicFilm === 8,
      reason: 'This is only one of the three parts of d.',
    },
    filmNews: {
      text: 'Exactly 12 households subscribe to both film and news.',
      holds: ({ triple, filmNews }) => filmNews + triple === 12,
      reason: 'These 12 include an unknown number who also take music.',
    },
  },
  variants: [
    { pair: ['exactlyOne', 'musicFilm'], key: 'A', difficulty: 1.7 },
    { pair: ['filmNews', 'exactlyTwo'], key: 'B', difficulty: 1.2 },
    {
      pair: ['musicFilm', 'withoutNews'],
      key: 'C',
      difficulty: 0.6,
      together: 'Of the 14, the 14 − 8 = 6 who take news have all three.',
    },
    { pair: ['exactlyTwo', 'exactlyOne'], key: 'D', difficulty: 1.7 },
    {
      pair: ['musicFilm', 'filmNews'],
      key: 'E',
      together: 'The overlap of music and news is still unknown.',
    },
  ],
};
