const findCity = (rows, cityName) => rows.find(({ name }) => name === cityName);

export default {
  difficulty: 1.6,
  intro:
    'All the commuters in seven cities were asked which means of transport they use at least once a week. A commuter could name any number of them. The table shows the percent of each city’s commuters who named the bus, the train and the bicycle.',
  columns: { name: 'City', bus: 'Bus (%)', train: 'Train (%)', bicycle: 'Bicycle (%)' },
  rows: [
    ['Avel', 62, 48, 15],
    ['Belmar', 45, 30, 28],
    ['Corin', 71, 22, 34],
    ['Delf', 38, 55, 41],
    ['Eyre', 54, 44, 12],
    ['Foss', 29, 18, 47],
    ['Garth', 66, 57, 9],
  ],
  stem: 'For each statement, select Yes if it must be true. Otherwise select No.',
  options: ['Yes', 'No'],
  solution:
    'The table gives neither the overlaps nor the sizes of the cities. Test each statement against the case least favorable to it.',
  parts: [
    {
      text: 'More than one fifth of Garth’s commuters named both the bus and the train.',
      answer: 'Yes',
      reason:
        'Since 66 + 57 = 123, at least 23% were counted twice, even if every commuter named one of the two.',
      compute: (rows) => findCity(rows, 'Garth').bus + findCity(rows, 'Garth').train - 100 > 20,
    },
    {
      text: 'More commuters named the bicycle in Foss than in Garth.',
      answer: 'No',
      reason:
        'If Garth has ten times as many commuters as Foss, its 9% is nearly twice as many people as Foss’s 47%.',
      compute: (rows) =>
        [0.1, 1, 10].every(
          (sizeRatio) =>
            findCity(rows, 'Foss').bicycle > sizeRatio * findCity(rows, 'Garth').bicycle,
        ),
    },
    {
      text: 'More than one tenth of Corin’s commuters named the bus but neither the train nor the bicycle.',
      answer: 'Yes',
      reason:
        'Train and bicycle users together are at most 22 + 34 = 56% of commuters. Even if all of them named the bus, 71 − 56 = 15% remain.',
      compute(rows) {
        const { bus, train, bicycle } = findCity(rows, 'Corin');
        return bus - train - bicycle > 10;
      },
    },
  ],
};
