title: Compare like with like
level: -0.5
steps:
  - kind: text
    title: What exactly is being compared?
    text: |
      "The population of Tokyo is larger than London."

      Everyone understands this, and the exam marks it wrong. Read literally, it compares a *population*, which is a number, with *London*, which is a city.

      A comparison has two sides, and they must be the same kind of thing. There are several ways to repair this one:

      - …is larger than **the population of** London.
      - …is larger than **that of** London.
      - …is larger than **London's**.

      *That* stands in for a singular noun, and *those* for a plural: "The parks of Tokyo are smaller than **those** of London."

      Check the two sides whenever you see *than*, *as*, *like*, *unlike*, *similar to* or *different from*.

  - kind: image
    title: 'The quick way: name both sides'
    image:
      alt: Two comparisons. The price of gold set against silver is a mismatch of a price and a metal. The price of gold set against that of silver matches a price with a price.
      size: [300, 166]
      shapes:
        - { shape: box, at: [4, 6], size: [120, 48], text: "the price\nof gold", color: blue }
        - { shape: label, at: [150, 30], text: vs. }
        - { shape: box, at: [176, 6], size: [120, 48], text: silver, color: red }
        - { shape: label, at: [150, 69], text: 'Wrong: a price and a metal', color: red }
        - { shape: box, at: [4, 92], size: [120, 48], text: "the price\nof gold", color: blue }
        - { shape: label, at: [150, 116], text: vs. }
        - { shape: box, at: [176, 92], size: [120, 48], text: "that\nof silver", color: green }
        - { shape: label, at: [150, 155], text: 'Right: a price and a price', color: green }
    text: |
      One side of the comparison is usually outside the underline. Reduce it to a single noun, skipping any phrase that starts with *of* or *in*. "The price of gold" is a *price*.

      Now run down the choices, asking only, "Is this a price?" Two or three will go at once.

  - kind: video
    title: Match the two sides
    problem: |
      The batteries in the new phone last longer than <u>last year's model</u>.

      Which version is correct?
    choices:
      - last year's model
      - that in last year's model
      - those in last year's model
    scenes:
      - caption: '*Than* tells you that two things are being compared.'
        highlight: [longer than]
        line: '**Signal:** longer than'
      - caption: Name the first side. Skip the phrase that starts with *in*.
        highlight: [The batteries]
        line: '**First side:** batteries'
      - caption: The other side must be batteries too.
        line: '**Second side:** the old batteries'
      - choice: A
        caption: This compares batteries with a whole phone.
      - choice: B
        caption: The right idea, but *that* is singular and *batteries* is plural.
      - choice: C
        caption: '*Those* means "the batteries." Now the sides match.'
    answer: C
    takeaway: Put the noun back in place of *that* or *those* to check it.

  - kind: check
    questionId: sc-comparisons.rents-in-two-towns

  - kind: example
    title: 'The trap: "that of" by reflex'
    problem: Unlike <u>most birds, the kiwi</u> finds its food by smell.
    choices:
      - most birds, the kiwi
      - that of most birds, the kiwi
      - most birds, the kiwi's beak
      - those of most birds, the kiwi
    working:
      - '**Find the two sides.** An opening *like* or *unlike* compares its noun with the subject after the comma.'
      - '**Test the original.** Birds and the kiwi are the same kind of thing. Nothing needs repair.'
      - '**Test the formal-sounding choices.** That *what* of most birds? There is no noun for *that* or *those* to replace. And (C) compares birds with a beak.'
    answer: A
    takeaway: Use *that of* only when there is a noun for *that* to replace.

  - kind: check
    questionId: sc-comparisons.unlike-most-cats

  - kind: text
    title: Like, as and than
    text: |
      *Like* is followed by a noun alone. *As* can be followed by a **clause**, which has its own verb.

      - **Like** her father, she teaches.
      - She teaches, **as** her father **did**.

      "Like her father did" is common in speech but wrong on the exam. To introduce examples, prefer *such as*.

      Comparisons also come in fixed frames, whose parts cannot be mixed:

      | Write | Not |
      | --- | --- |
      | as old **as** | as old than |
      | older **than** | older as, more older than |
      | the same **as** | the same than |
      | different **from** | different than |

      To compare actions, use the *-ly* form: it runs *more smoothly*, not *smoother*.

  - kind: check
    questionId: sc-comparisons.like-versus-as-bakers

  - kind: text
    title: Count it or measure it?
    text: |
      Try putting a number before the noun. "Three coins" works, so coins are **countable**. "Three cashes" does not.

      | Countable: coins | Uncountable: cash |
      | --- | --- |
      | many | much |
      | few, fewer, fewest | little, less, least |
      | number of | amount of |

      So a store has *fewer* customers and *less* business. *More* serves for both kinds.

      Count the things being compared, too. With two, use *-er* or *more*: the **younger** of the twins. With three or more, use *-est* or *most*: the **youngest** of the triplets.

  - kind: check
    questionId: sc-comparisons.fewer-trucks-less-fuel

  - kind: text
    title: Recap
    text: |
      - At a comparison word, name both sides. They must be the same kind of thing.
      - *That of* replaces a singular noun, and *those of* a plural.
      - *Like* takes a noun. Use *as* when a verb follows.
      - Finish the frame that you started: *as… as*, *more… than*.
      - Use *fewer* for what you count and *less* for what you measure.
