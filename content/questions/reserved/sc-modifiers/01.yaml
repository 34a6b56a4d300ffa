- id: wrapped-in-straw
  difficulty: -1.7
  stem: Packed in straw to protect them from the jolting of the wagons, <u>merchants carried the glass lamps across the mountains</u> to markets as far away as the northern coast.
  key:
    text: the glass lamps were carried across the mountains
    reason: puts the things that were packed directly after the opening phrase.
  distractors:
    - original: true
      reason: says that the merchants were packed in straw.
    - text: the mountains were crossed by merchants carrying the glass lamps
      reason: says that the mountains were packed in straw.
    - text: merchants crossed the mountains with the glass lamps
      reason: rearranges the words but still packs the merchants.
    - text: it was possible to carry the glass lamps across the mountains
      reason: gives the opening phrase only an empty "it" to describe.
  solution: Ask what was packed in straw. An opening phrase of this kind describes the subject of the main clause, so the subject must be the lamps. Making the lamps the subject requires the passive "were carried." The passive voice is not an error, and it is often the only way to put the right noun after an opening modifier.
- id: chef-who-opened
  difficulty: -0.8
  stem: The chef Amara Diallo, <u>who opened her first restaurant in a converted garage, now employs</u> more than four hundred people in six cities and runs a school for young cooks.
  key:
    original: true
    reason: describes a person with "who" and supplies a main verb parallel to "runs."
  distractors:
    - text: which opened her first restaurant in a converted garage, now employs
      reason: uses "which" for a person.
    - text: who opened her first restaurant in a converted garage, now employing
      reason: leaves "and runs" with no earlier main verb to join.
    - text: opening her first restaurant in a converted garage, now employs
      reason: makes the opening of her first restaurant simultaneous with her present success.
    - text: she opened her first restaurant in a converted garage, and now employs
      reason: inserts a second subject where a modifier is needed.
  solution: 'The words between the commas should describe the chef, and the sentence should be complete without them: "The chef ... now employs ... and runs." The words "and runs" at the end are not underlined, so an earlier present-tense verb must be there for them to join. Within the modifier, a person takes "who," and a past event takes "opened."'
- id: remarkably-preserved
  difficulty: -0.3
  stem: Working in a peat bog last summer, <u>a remarkably well-preserved canoe was uncovered by students; it had been hollowed from one oak</u> some four thousand years ago.
  key:
    text: students uncovered a remarkably well-preserved canoe that had been hollowed from a single oak
    reason: has the students working and the canoe hollowed, with an adverb modifying "well-preserved."
  distractors:
    - original: true
      reason: makes the canoe the subject, and so the one that was working in the bog.
    - text: students uncovered a remarkably well-preserved canoe, hollowing it from a single oak
      reason: says that the students hollowed the canoe four thousand years ago.
    - text: the students' remarkable find was a well-preserved canoe hollowed from a single oak
      reason: mentions the students only as a possessive, so that their "find" was doing the working.
    - text: a remarkably well-preserved canoe came to light that had been hollowed from a single oak
      reason: omits the people altogether, leaving "working" to describe the canoe.
  solution: Two modifiers need homes. "Working" must be followed by the people who worked, and the clause about the oak must stand next to "canoe." The date at the end must also attach to the hollowing, not to anything that the students did.
- id: rate-cut-which
  difficulty: 0.2
  stem: The central bank unexpectedly lowered interest rates in March, <u>which it weakened the currency and made</u> the country's exports cheaper in nearly all of its principal markets.
  key:
    text: a move that weakened the currency and made
    reason: sums up the action in a noun that the following clause can describe.
  distractors:
    - original: true
      reason: adds "it," so that "which" is neither the subject nor the object of "weakened."
    - text: which weakened the currency, made
      reason: drops "and," leaving "made" with no conjunction to join it to an earlier verb.
    - text: the move weakened the currency and so made
      reason: names the action but begins a second sentence with it, attached by only a comma.
    - text: when it weakened the currency and making
      reason: pairs the finite verb "weakened" with the participle "making" across "and."
  solution: 'On the exam, "which" refers to a noun, not to a whole clause. To comment on an action, use a participle or a summarizing noun such as "a move." What weakened the currency was the lowering of rates, and the original has no noun that names it. Once "a move" supplies one, the two verbs after "that" must match: weakened and made.'
- id: trained-as-a-chemist
  difficulty: 0.7
  stem: Trained as a chemist, <u>Ruth Okafor's photographs were printed on papers that she coated herself, giving</u> them a range of tones that commercial materials could not match.
  key:
    text: Ruth Okafor printed her photographs on papers that she coated herself, giving
    reason: makes Okafor the subject, so that both "Trained" and "giving" describe her.
  distractors:
    - original: true
      reason: makes "photographs" the subject, so that the pictures were trained as a chemist.
    - text: Ruth Okafor's practice was to print her photographs on hand-coated papers that gave
      reason: changes the subject to "practice," but the person still appears only as a possessive.
    - text: Ruth Okafor, who printed her photographs on papers that she coated herself to give
      reason: follows the modifier with the right person but leaves her without a main verb.
    - text: the papers for Ruth Okafor's photographs were ones that she coated herself, giving
      reason: makes "papers" the subject, and papers cannot have been trained as a chemist.
  solution: A possessive such as "Okafor's" cannot be what an opening modifier describes; the subject there is "photographs." The person herself must be the subject. The same repair gives "she" and "herself" a proper noun to refer to. Check that the repaired sentence still has a main verb, here "printed," and that "them" can point to the photographs.
- id: emigrant-letters
  difficulty: 1.2
  stem: The archive holds some three thousand letters from emigrants, <u>most of them written in a dialect that few scholars can now read and none of them</u> previously available to the public.
  key:
    original: true
    reason: adds two parallel phrases, neither of which has or needs a finite verb.
  distractors:
    - text: most of them were written in a dialect that few scholars can now read and none were
      reason: attaches complete clauses to the main clause with only a comma.
    - text: most of whom were written in a dialect that few scholars can now read and none of whom were
      reason: has matching clauses, but "whom" refers to the emigrants instead of to their letters.
    - text: having mostly been written in a dialect that few scholars can now read and not
      reason: attaches "having been written" to the subject, so that the archive is what was written.
    - text: who mostly wrote in a dialect that few scholars can now read and were not
      reason: begins sensibly but goes on to say that the emigrants were not available to the public.
  solution: After a comma, "most of them written" and "most of which were written" are both correct. Mixing them gives either a comma splice or a clause with no verb. The test is whether the words after the comma could stand alone as a sentence. If they could, they need a conjunction. "Most of them written in a dialect" could not, so the comma is enough.
- id: scroll-display
  difficulty: 1.6
  stem: Because the pigment fades in daylight, <u>the museum displays the scroll for only two weeks a year, keeping it at other times in a sealed case, where it is</u> protected from both light and damp.
  key:
    original: true
    reason: limits the length of the display, has the museum do the keeping, and attaches "where" to the case.
  distractors:
    - text: the scroll is displayed for only two weeks a year, keeping it at other times in a sealed case, where it is
      reason: leaves "keeping" with no agent but the scroll itself.
    - text: only the museum displays the scroll for two weeks a year, keeping it at other times in a sealed case, where it is
      reason: says that no one else displays the scroll, which fading does not explain.
    - text: the museum displays the scroll for only two weeks a year, keeping it at other times in a sealed case, and is
      reason: makes "museum" the subject of "is protected," although the scroll is what needs protection.
    - text: the scroll is displayed for only two weeks a year by the museum, which is otherwise kept in a sealed case,
      reason: attaches "which" to the museum, so that the building is kept in a sealed case.
  solution: 'Test each modifier against its target. "Only" should limit "two weeks," a participle after a comma needs a subject that can perform it, and a relative word should follow its noun. The opening clause supplies the logic: fading is a reason to keep the display short. Making the main clause passive removes the museum, and with it the only noun capable of keeping anything.'
- id: once-dismissed-as
  difficulty: 2.2
  stem: Long dismissed as a copyist's invention, <u>the discovery of a harbor has led historians to reconsider the chronicle's account of a naval siege</u> at the very spot that the text describes.
  key:
    text: the chronicle's account of a naval siege is being reconsidered now that a harbor has been found
    reason: follows the modifier with the account of the siege, the thing that was dismissed.
  distractors:
    - original: true
      reason: makes "discovery" the subject, although a copyist cannot have invented a modern discovery.
    - text: historians are reconsidering the chronicle's account of a naval siege now that a harbor has been found
      reason: makes "historians" the subject, so that they are the ones dismissed as an invention.
    - text: the chronicle's account of a naval siege is being reconsidered after finding a harbor
      reason: has the right subject, but "after finding" then says that the account found the harbor.
    - text: interest in the chronicle's account of a naval siege has revived since a harbor was found
      reason: makes "interest" the subject and leaves the account in a phrase that the modifier cannot reach.
  solution: 'The original sounds smooth because a discovery could be dismissed, but a copyist cannot have invented a modern discovery. Decide from the meaning what was dismissed: the account of the siege. Two choices make that the subject, and one of them cures the first fault by creating another, since "after finding" needs a person who did the finding.'
