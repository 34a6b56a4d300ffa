title: Put events on a timeline
level: -0.5
steps:
  - kind: text
    title: Tense tells the time
    text: |
      A verb's **tense** is the form that shows when something happens. You need not love the names, but you do need to spot the words that call for each form.

      | Time clue | Tense | Example |
      | --- | --- | --- |
      | always, in general | simple present | Ice **floats**. |
      | in 2019, ago, last May | simple past | She **left**. |
      | next year | future | She **will leave**. |
      | since, so far | present perfect | She **has left**. |
      | by the time we arrived | past perfect | She **had left**. |

      The quick way through a tense question is to find the clue first. It is usually in the part that is *not* underlined, which cannot change. Then keep to one tense unless the time really shifts.

  - kind: image
    title: Finished, or reaching to now?
    image:
      alt: Two timelines. In the first, she worked here in 2019 is a single point in the past. In the second, she has worked here since 2019 is a line that runs from 2019 to now.
      size: [300, 168]
      shapes:
        - { shape: label, at: [150, 12], text: She worked here in 2019., color: amber, bold: true }
        - { shape: line, points: [[10, 40], [290, 40]], arrow: end }
        - { shape: dot, at: [70, 40], color: amber }
        - { shape: line, points: [[240, 33], [240, 47]] }
        - { shape: label, at: [70, 60], text: '2019' }
        - { shape: label, at: [240, 60], text: Now }
        - {
            shape: label,
            at: [150, 102],
            text: She has worked here since 2019.,
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[10, 130], [290, 130]], arrow: end }
        - { shape: line, points: [[70, 130], [240, 130]], color: blue, thick: true }
        - { shape: dot, at: [70, 130], color: blue }
        - { shape: dot, at: [240, 130], color: blue }
        - { shape: label, at: [70, 150], text: '2019' }
        - { shape: label, at: [240, 150], text: Now }
    text: |
      The **simple past** puts an event in a time that is over. The **present perfect**, made with *has* or *have*, covers a stretch of time that reaches the present.

      That is why "has opened two years ago" is wrong: *has* reaches to now, and *ago* does not. And "since 2019" needs *has* or *have*, because *since* means "from then until now."

  - kind: check
    questionId: sc-verbs.ago-simple-past

  - kind: video
    title: The earlier of two past events
    problem: |
      When the buyer finally called last Friday, the gallery <u>has already sold</u> the painting to a museum.

      Which version is correct?
    choices:
      - has already sold
      - had already sold
      - already sells
    scenes:
      - caption: Find the time clue outside the underline. It fixes a moment in the past.
        highlight: [called last Friday]
        line: '**Past moment:** the buyer called'
      - caption: '*Already* tells you that the sale came before that moment.'
        highlight: [already]
        line: '**Earlier still:** the gallery sold it'
      - caption: To step back from one past moment to an earlier one, use *had*.
        line: '**had sold** → called → now'
      - choice: A
        caption: '*Has sold* looks back from today, not from last Friday.'
      - choice: C
        caption: The present tense cannot describe something finished last week.
      - choice: B
        caption: '*Had sold* puts the sale before the call.'
    answer: B
    takeaway: The **past perfect**, with *had*, is the past of the past.

  - kind: check
    questionId: sc-verbs.by-the-time-inspectors

  - kind: example
    title: 'The trap: a grander tense than needed'
    problem: The company, which now employs six hundred people, <u>had been founded in 1998 and grew</u> every year since then.
    choices:
      - had been founded in 1998 and grew
      - has been founded in 1998 and has grown
      - was founded in 1998 and had grown
      - was founded in 1998 and has grown
    working:
      - '**Give each verb its own clue.** "In 1998" is a finished time. "Since then" reaches to now.'
      - '**First verb.** A finished time takes the simple past, *was founded*. *Had* does not mean "long ago." It needs a later past moment to look back from, and there is none.'
      - '**Second verb.** "Since then," with "now employs," takes *has grown*.'
    answer: D
    takeaway: Two verbs may differ in tense when their times differ.

  - kind: text
    title: Verbs that change their shape
    text: |
      After *has*, *have* or *had*, use the form called the **past participle**. Usually it ends in *-ed*, but some common verbs are irregular.

      | Today they | Yesterday they | They have |
      | --- | --- | --- |
      | begin | began | begun |
      | go | went | gone |
      | lead | led | led |
      | rise | rose | risen |
      | lie (rest) | lay | lain |
      | lay (put) | laid | laid |

      So "has began" and "had went" are always wrong.

      Things *rise*, *lie* and *sit* by themselves. You *raise*, *lay* and *set* something else: prices rise, but a store raises prices.

  - kind: check
    questionId: sc-verbs.rise-raise-reservoir

  - kind: text
    title: In progress, or on the receiving end
    text: |
      Forms of *be* build two more patterns.

      With *-ing*, they show an action **in progress**: "We **were eating** when the alarm rang." The longer action takes *-ing*, and the interruption takes the simple past. Verbs for states, such as *own*, *know* and *contain*, seldom take this form.

      With a past participle, they make the **passive**, in which the subject receives the action: "The bridge **was built** in a year." The passive is not an error. A bridge cannot build, so here it is required.

  - kind: check
    questionId: sc-verbs.was-crossing-when

  - kind: text
    title: Recap
    text: |
      - Find the time clue for each verb, starting outside the underline.
      - A finished time takes the simple past. A time that reaches to now takes *has* or *have*.
      - Use *had* only to look back from another past moment.
      - After *has*, *have* or *had*, check the participle.
      - Ask whether the subject acts or is acted on.
