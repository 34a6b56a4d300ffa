export default {
  sources: [
    {
      title: 'Method',
      text: '**From a field manual**\n\nAt an undisturbed site, each layer was laid down later than every layer beneath it. A layer cannot have been laid down before the newest object in it was made. It may, however, have been laid down long afterward, since coins and pots can stay in use for generations.\n\nBecause any one trench samples so little, the absence of a type of object from a layer should never be used to date that layer.',
    },
    {
      title: 'Finds',
      text: '**Trench at the port of Sarn**\n\nThe trench is undisturbed. Layer 1 is at the top.\n\n| Layer | Nature | Objects |\n| --- | --- | --- |\n| 1 | Paving | Gray ware |\n| 2 | Ash | Red ware |\n| 3 | Floor | Coin of Queen Ysolt; gray ware |\n| 4 | Silt | Gray ware |\n\nGray ware was made from 1100 to 1250, and only in Sarn. Red ware was made from 1180 to 1320, and only overseas. Ysolt’s coins were struck from 1230 to 1245.',
    },
    {
      title: 'Historian',
      text: '**From a history of Sarn**\n\nThe town’s chronicle records two great fires, in 1204 and 1268, although it is silent about many lesser events. The ash in the trench is surely from the fire of 1204, for it lies beneath paving that contains gray ware, which nobody made after 1250.\n\nThe red ware in the ash shows, moreover, that Sarn’s own ships were by then sailing overseas.',
    },
  ],
  questions: [
    {
      id: 'layer-dates',
      difficulty: 1.1,
      stem: 'For each statement, select Yes if it follows from the field manual and the finds. Otherwise select No.',
      options: ['Yes', 'No'],
      solution:
        'Objects give a layer an earliest date and never a latest one. That earliest date also passes upward to every layer above.',
      parts: [
        {
          text: 'Layer 1 was laid down no earlier than 1230.',
          answer: 'Yes',
          reason:
            'Its own pottery could date from 1100, but it lies above a coin struck in 1230 or later.',
        },
        {
          text: 'Layer 3 was laid down no later than 1245.',
          answer: 'No',
          reason: 'The coin was struck by 1245 but may have been lost generations later.',
        },
        {
          text: 'Layer 4 was laid down before red ware was first made.',
          answer: 'No',
          reason: 'The layer has no red ware, but the manual forbids dating by absence.',
        },
      ],
    },
    {
      id: 'source-of-ash',
      difficulty: 1.5,
      stem: 'If the field manual and the report of the finds are correct, which conclusion about the ash in Layer 2 is best supported?',
      options: [
        'It must be from the fire of 1204.',
        'It could be from the fire of 1268 but not from that of 1204.',
        'It could be from the fire of 1204 but not from that of 1268.',
        'It could be from either of the two recorded fires.',
        'It must be from a fire that the chronicle omits.',
      ],
      solution:
        'The ash lies above a floor that holds a coin struck no earlier than 1230, so it cannot have been laid down in 1204.',
      parts: [
        {
          answer: 'It could be from the fire of 1268 but not from that of 1204.',
          reason:
            'Nothing excludes 1268: the gray ware in the paving may have been old when it was buried, which is the point that the historian misses. The red ware alone would allow either fire. An unrecorded fire is possible, but not required.',
        },
      ],
    },
    {
      id: 'overseas-ships',
      difficulty: 0.4,
      stem: 'For each statement, select Yes if, supposing it true, it would weaken the historian’s inference about Sarn’s ships. Otherwise select No.',
      options: ['Yes', 'No'],
      solution:
        'The red ware shows that foreign pots reached Sarn. The historian assumes that Sarn’s ships fetched them, so any other route weakens the inference.',
      parts: [
        {
          text: 'Foreign merchants called at Sarn in their own ships throughout the period when red ware was made.',
          answer: 'Yes',
          reason: 'Those merchants could have brought the pots.',
        },
        {
          text: 'Red ware cost considerably more in Sarn than gray ware did.',
          answer: 'No',
          reason: 'An import could be costly whoever carried it.',
        },
        {
          text: 'From 1180 onward, red ware was widely sold at a neighboring port, a day’s walk from Sarn.',
          answer: 'Yes',
          reason: 'The pots could have made the last part of their journey by land.',
        },
      ],
    },
  ],
};
