title: Find the author's point
level: -0.4
steps:
  - kind: text
    title: The topic is not the point
    text: |
      A colleague forwards a long report and asks, "What does it say?" You would not answer "remote work". That is only its **topic**. You would say, "Remote work helps experienced staff but slows down new hires." That is its **point**: a full sentence that someone could dispute.

      Main idea questions ask for that sentence. They come in three forms:

      - **Main point:** what does the author want you to believe?
      - **Primary purpose:** what is the author doing? Explaining, challenging, recommending?
      - **Best title:** the point, cut down to a headline.

      You need no knowledge of the subject, and you need not memorize details. The passage stays on the screen.

  - kind: image
    title: Give each paragraph a job
    image:
      alt: Four boxes in order. Background, what people have thought. The turn, signalled by but, yet or however. Support, such as studies and examples. The verdict, what the author concludes. The turn and the verdict are emphasized.
      size: [300, 244]
      shapes:
        - { shape: box, at: [20, 6], size: [260, 42], text: "Background\nWhat people have thought" }
        - { shape: line, points: [[150, 48], [150, 67]], arrow: end }
        - {
            shape: box,
            at: [20, 69],
            size: [260, 42],
            text: "The turn\nBut, yet, however",
            color: blue,
            bold: true,
          }
        - { shape: line, points: [[150, 111], [150, 130]], arrow: end }
        - {
            shape: box,
            at: [20, 132],
            size: [260, 42],
            text: "Support\nStudies, examples, figures",
          }
        - { shape: line, points: [[150, 174], [150, 193]], arrow: end }
        - {
            shape: box,
            at: [20, 195],
            size: [260, 42],
            text: "The verdict\nWhat the author concludes",
            color: blue,
            bold: true,
          }
    text: |
      After each paragraph, say in a few words what it *did*: "gives the old view", "tests it", "draws a lesson". Those labels are your map.

      Many passages follow this route, though not all. Slow down at the turn and the verdict, where the point usually lives. Move faster through the support.

  - kind: video
    title: Follow the turn
    problem: |
      Planners have long assumed that wider roads cure congestion. Yet the relief rarely lasts. In one city, delays returned within three years, because faster trips drew new drivers. Extra lanes, it seems, create their own traffic.

      What is the main point?
    choices:
      - In one city, faster trips attracted new drivers to the roads.
      - Widening roads seldom eases congestion for long.
      - Planners should never agree to widen a road.
    scenes:
      - caption: This view belongs to other people. Expect a challenge.
        highlight: [have long assumed]
        line: '**Old view:** wider roads cure jams'
      - caption: Here is the turn. Now the author is speaking.
        highlight: [Yet the relief rarely lasts]
        line: '**Point:** not for long'
      - caption: The rest shows why you should believe it.
        highlight: [In one city]
        line: '**Support:** new lanes draw new drivers'
      - choice: A
        caption: True, but it is only the example.
      - choice: C
        caption: Too strong. The author never goes that far.
      - choice: B
        caption: This restates the turn, at the same strength.
        highlight: [rarely lasts]
    answer: B
    takeaway: The point is the claim that the other sentences serve.

  - kind: check
    questionId: rc-main-idea.loyalty-demotion.first-paragraph

  - kind: example
    title: 'The quick way: test the verbs'
    problem: |
      Desert ants forage along winding paths, yet run straight home. To learn how they judge the distance, researchers lengthened some ants' legs before the return trip. These ants overshot the nest, apparently because they count their steps.

      The author's primary purpose is to
    choices:
      - dispute an accepted theory of how ants find food
      - recommend a method of studying insects
      - report a test that helps explain an ability
    working:
      - '**Label the moves.** A puzzle, an experiment, then its result and a reason.'
      - '**Read only the first verbs.** *Dispute* needs an opponent, and there is none. *Recommend* needs advice, and there is none.'
      - '**Check the survivor piece by piece.** "A test" is the longer legs. "An ability" is judging the distance home.'
    answer: C
    takeaway: Do the same when asked how a paragraph is organized. Every piece of the choice must match something in the text, in order.

  - kind: check
    questionId: rc-main-idea.loyalty-demotion.second-paragraph

  - kind: text
    title: 'The trap: true but too small'
    text: |
      The most tempting wrong choice repeats something that the passage really says. You recognize the words and relax. But the question was not "Is this true?" It was "Is this why the passage was written?"

      Here is how choices go wrong for the passage on roads:

      | Fault | Sounds like |
      | --- | --- |
      | Too narrow | Faster trips drew drivers in one city. |
      | Too broad | Public projects have surprising effects. |
      | Too strong | Wider roads help nobody. |
      | Wrong voice | Wider roads cure congestion. |

      Hold each choice against your map. If it accounts for only one paragraph, it is not the main idea.

  - kind: check
    questionId: rc-main-idea.loyalty-demotion.main-point

  - kind: text
    title: Recap
    text: |
      - The point is a claim, not a subject. Say it in your own words before you read the choices.
      - Label each paragraph by its job.
      - Slow down at *but*, *yet* and *however*, and keep track of whose view you are reading.
      - In purpose questions, test the verbs first. Then match every remaining word.
      - Reject a choice that is too narrow, too broad, too strong or someone else's view, however familiar it sounds.
