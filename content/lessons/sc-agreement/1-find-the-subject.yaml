title: Find the real subject
level: -0.6
steps:
  - kind: text
    title: One or more than one?
    text: |
      The **verb** is the word for doing or being. The **subject** is whoever or whatever does it. They must *agree*: a singular subject (one thing) takes a singular verb, and a plural subject takes a plural verb.

      | The price… | The prices… |
      | --- | --- |
      | rises | rise |
      | is, was | are, were |
      | has risen | have risen |

      Notice that an *s* makes a noun plural but a verb singular.

      You would never say "the price are high". So the exam puts a dozen words between *price* and *are*, and hopes that you lose track. Your job is to bring the two back together.

  - kind: image
    title: 'The trap: the nearest noun'
    image:
      alt: The sentence "The list of approved suppliers is short" in three boxes. An arrow joins the subject, the list, to the verb, is, passing over the words "of approved suppliers".
      size: [300, 128]
      shapes:
        - { shape: label, at: [150, 12], text: 'One list, so “is”', bold: true, color: blue }
        - {
            shape: line,
            points: [[43, 52], [43, 28], [257, 28], [257, 50]],
            arrow: end,
            color: blue,
          }
        - { shape: box, at: [4, 52], size: [78, 46], text: The list, color: blue, bold: true }
        - { shape: box, at: [90, 52], size: [120, 46], text: of approved suppliers }
        - { shape: box, at: [218, 52], size: [78, 46], text: is short., color: blue, bold: true }
        - { shape: label, at: [43, 114], text: Subject, color: blue }
        - { shape: label, at: [150, 114], text: Skip this }
        - { shape: label, at: [257, 114], text: Verb, color: blue }
    text: |
      Your ear hears "suppliers" and wants "are". But those middle words only say *which* list. To find the subject, skip:

      - phrases that start with *of*, *in*, *at* or *with*;
      - descriptions that start with *who*, *which* or *that*;
      - asides between commas.

      What remains is the core of the sentence.

  - kind: video
    title: Strip it to the core
    problem: |
      The collection of maps, which two local families gave to the town's libraries, <u>have been moved to protect them</u> from damp.

      Which version is correct?
    choices:
      - have been moved to protect them
      - has been moved to protect it
      - having been moved to protect it
    scenes:
      - caption: Skip the aside between the commas.
        highlight: ["which two local families gave to the town's libraries"]
        line: The collection of maps … have been moved
      - caption: Skip the *of* phrase too. It only says which collection.
        highlight: [of maps]
        line: The collection … have been moved
      - caption: Now you can hear it. One collection needs a singular verb.
        highlight: [The collection]
        line: The **collection** … **has** been moved
      - choice: A
        caption: '*Have* matches the nearby plurals, but not the subject.'
      - choice: C
        caption: '*Having* cannot be a main verb, so the sentence never finishes.'
      - choice: B
        caption: '*Has* and *it* are both singular, like *collection*.'
    answer: B
    takeaway: Say the subject and the verb side by side.

  - kind: check
    questionId: sc-agreement.effects-of-strike

  - kind: text
    title: Subjects that only feel plural
    text: |
      Some subjects bring a crowd to mind, yet count as one thing.

      | Subject | Example |
      | --- | --- |
      | A group acting as one | The team of lawyers **is** ready. |
      | *Each*, *every*, *one of* | Each of the shops **has** a safe. |
      | *Anyone*, *everyone* | Everyone in the offices **knows**. |
      | An activity | Hiring good cooks **takes** time. |
      | Something uncountable | The equipment in the labs **was** sold. |

      British speakers often say "the committee have decided". The exam follows American usage, in which a committee, company or government **has** decided.

  - kind: check
    questionId: sc-agreement.fleet-of-trawlers

  - kind: text
    title: Pronouns must agree too
    text: |
      A **pronoun** stands in for a noun. *It* and *its* stand for one thing. *They*, *them* and *their* stand for several.

      In conversation we say, "The airline lost my bag and *they* never called." On the exam an airline is one thing, so "*it* never called".

      Whenever a pronoun is underlined, point to the noun that it replaces and read that noun in its place. If the noun is missing, or is singular where the pronoun is plural, the choice is wrong.

      Many wrong choices repair the verb and leave the pronoun broken, so check both.

  - kind: example
    title: 'The quick way: split the choices'
    problem: The maker of the two best-selling bicycles <u>have announced that they are moving their</u> factory to the coast.
    choices:
      - have announced that they are moving their
      - have announced that it is moving its
      - has announced that they are moving their
      - has announced that it is moving their
      - has announced that it is moving its
    working:
      - '**Look down the first words.** They split into *have* and *has*, so this is about agreement.'
      - '**Find the subject.** Skip "of the two best-selling bicycles". The *maker* **has** announced. Two choices go at once.'
      - '**Look down the last words.** They split into *their* and *its*. The factory belongs to one maker, so **its**.'
    answer: E
    takeaway: Two small decisions replaced five full readings. The first choice always repeats the original, and is sometimes right.

  - kind: check
    questionId: sc-agreement.ferry-ramps

  - kind: check
    questionId: sc-agreement.each-of-the-kilns

  - kind: text
    title: Recap
    text: |
      - A split such as *is/are*, *has/have* or *its/their* tells you to check agreement.
      - Skip the describing phrases and say the subject next to its verb.
      - Distrust the noun just before the verb.
      - Groups, activities, *each* and *everyone* are singular.
      - Match every pronoun to its noun, even after you have fixed the verb.
      - Read your choice back into the whole sentence before you confirm it.
