title: Put a description by its noun
level: -0.5
steps:
  - kind: text
    title: Descriptions stick to what is near
    text: |
      "Covered in melted cheese, the waiter brought us a pizza."

      You know what the writer meant. But the sentence says that the waiter was covered in cheese.

      A **modifier** is a word or phrase that describes something else. English has few ways to show what a modifier belongs to, apart from position. Readers attach it to the nearest candidate, so moving it changes the meaning:

      "The waiter brought us a pizza covered in melted cheese."

      The exam's errors are less comic, and your mind will quietly repair them as you read. The skill is to read like a lawyer, for what the words say rather than what was intended.

  - kind: image
    title: An opener describes the subject
    image:
      alt: Two sentences begin with the phrase built in 1920. In the first, it points to the words we repaired the house, and wrongly describes we. In the second, it points to the house needed repairs, and correctly describes the house.
      size: [300, 164]
      shapes:
        - { shape: box, at: [4, 6], size: [112, 48], text: 'Built in 1920,' }
        - { shape: line, points: [[118, 30], [144, 30]], arrow: end, color: red }
        - { shape: box, at: [147, 6], size: [149, 48], text: "we repaired\nthe house.", color: red }
        - { shape: label, at: [150, 68], text: 'Wrong: we were not built', color: red }
        - { shape: box, at: [4, 92], size: [112, 48], text: 'Built in 1920,' }
        - { shape: line, points: [[118, 116], [144, 116]], arrow: end, color: green }
        - {
            shape: box,
            at: [147, 92],
            size: [149, 48],
            text: "the house\nneeded repairs.",
            color: green,
          }
        - { shape: label, at: [150, 154], text: 'Right: the house was built', color: green }
    text: |
      An opening phrase such as "Built in 1920" or "Hoping to save money" does not say who or what it is about. It borrows the **subject**, the person or thing that the rest of the sentence starts from.

      If that subject does not fit, the modifier is said to **dangle**.

      The quick way: stop at the comma, ask "who or what?", and scan just the first noun of each choice.

  - kind: video
    title: Stop at the comma
    problem: |
      While reviewing the accounts, <u>an error was found by the auditor</u>.

      Which version is correct?
    choices:
      - an error was found by the auditor
      - the auditor's search revealed an error
      - the auditor found an error
    scenes:
      - caption: This opening phrase has an action, but nobody to do it.
        highlight: [While reviewing the accounts]
        line: '**Ask:** who was reviewing?'
      - caption: Only a person can review accounts.
        highlight: [the auditor]
        line: '**Answer:** the auditor'
      - caption: So you know how the right choice begins before you read it.
        line: While reviewing…, **the auditor** …
      - choice: A
        caption: This says that the error was reviewing the accounts.
      - choice: B
        caption: The trap. *Auditor's* only says whose. The subject is *search*.
      - choice: C
        caption: The reviewer comes right after the comma.
    answer: C
    takeaway: Name the doer, then look for it just after the comma.

  - kind: check
    questionId: sc-modifiers.hoping-to-attract

  - kind: example
    title: 'The trap: the right name, disguised'
    problem: A gifted negotiator, <u>Lena Park's greatest success was a treaty that ended</u> a ten-year dispute.
    choices:
      - Lena Park's greatest success was a treaty that ended
      - Lena Park had her greatest success with a treaty that ended
      - the greatest success of Lena Park was a treaty that was to end
    working:
      - '**Stop at the comma.** Who is a gifted negotiator? Lena Park.'
      - '**Find the true subject of each choice.** (A) seems to begin with her, but "Lena Park''s" only tells you whose success. It calls the *success* a negotiator, as does (C).'
      - '**Check the far end too.** In (B), "that ended a ten-year dispute" sits next to *treaty*, where it belongs.'
    answer: B
    takeaway: A name with *'s* is not the subject. Read on to the next noun.

  - kind: check
    questionId: sc-modifiers.at-age-nine

  - kind: text
    title: Descriptions that follow a noun
    text: |
      A modifier after a noun should stay as close to it as possible. "We sold the piano to a neighbor with carved legs" needs rearranging.

      The linking word must suit the noun as well.

      | For | Use | Example |
      | --- | --- | --- |
      | people | who, whom | the clerk **who** called |
      | things | that, which | the bill **that** came |
      | owners, living or not | whose | a firm **whose** sales fell |
      | places | where | the town **where** we met |
      | times | when | the year **when** we met |

      A contract or a situation is not a place, so write "a contract **in which**," not "a contract where."

  - kind: check
    questionId: sc-modifiers.engineering-prize

  - kind: text
    title: One word can be a modifier too
    text: |
      An **adjective** describes a noun: a *sharp* rise. An **adverb**, often ending in *-ly*, describes a verb or another description: prices rose *sharply*.

      Choose by asking what is being described. An "unusual large order" is unusual and large. An "unusually large order" is unusual in its size.

      The adverb for *good* is *well*. After *look*, *taste* or *seem*, use an adjective, because you are describing the subject: the soup tastes *good*.

      Put *only*, *almost* and *nearly* just before what they limit. If you "almost lost all your files," you lost none. If you "lost almost all your files," it was a bad day.

  - kind: check
    questionId: sc-modifiers.steadily-rising

  - kind: text
    title: Recap
    text: |
      - Read what the sentence says, not what it must have meant.
      - An opening description belongs to the subject after the comma.
      - A possessive, such as *the author's*, is not that subject.
      - Keep other descriptions beside their nouns, and check both ends of the underline.
      - Use adjectives for nouns, and adverbs for actions and for other descriptions.
