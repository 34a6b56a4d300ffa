- id: rich-in-iron
  difficulty: -1.2
  stem: >-
    Rich in iron and easy to grow in poor soil, <u>nutritionists are promoting the bean as a crop</u> for regions where meat is too expensive for most families.
  key:
    text: the bean is being promoted by nutritionists as a crop
    reason: >-
      places "the bean" directly after the adjectives that describe it.
  distractors:
    - original: true
      reason: >-
        describes nutritionists as rich in iron and easy to grow.
    - text: nutritionists are promoting the bean, a crop
      reason: >-
        changes the ending but leaves the nutritionists as the noun described.
    - text: nutritionists' promotion of the bean is as a crop
      reason: >-
        makes "promotion" the thing that is rich in iron.
    - text: the promotion of the bean by nutritionists is as a crop
      reason: >-
        brings the bean closer, but only as the object of a preposition.
  solution: >-
    Opening adjectives follow the same rule as opening participles: they describe the subject of the main clause. Only the bean is rich in iron. Putting it first requires a passive verb, which is a small price for a sentence that makes sense.

- id: which-after-date
  difficulty: 0.4
  stem: >-
    The town council voted to close the municipal swimming pool in <u>June, which angered many parents, who had</u> already paid for their children's summer lessons.
  key:
    text: June, to the anger of many parents who had
    reason: >-
      attaches the reaction to the whole action with a phrase that needs no antecedent.
  distractors:
    - original: true
      reason: >-
        uses "which" for the council's action, though the noun before it is "June."
    - text: June, which angered many parents, having
      reason: >-
        keeps the loose "which" and no longer says clearly who had paid.
    - text: June, which was angering to many parents, who have
      reason: >-
        rewords the clause, but "which" still has no noun to stand for.
    - text: June, angering many parents, which had
      reason: >-
        uses the participle well but refers to parents as "which."
  solution: >-
    What angered the parents was the vote, and "voted" is a verb. In formal writing "which" must refer to a noun. A participle such as "angering" or a phrase such as "to the anger of" can comment on an entire clause.

- id: youngest-judge
  difficulty: 0.1
  stem: >-
    Born in a mining camp and educated mainly by her mother, <u>Ada Kessling became, at thirty-four, the youngest judge ever appointed</u> to the state's highest court.
  key:
    original: true
    reason: >-
      makes Kessling the subject and keeps "at thirty-four" beside the verb that it modifies.
  distractors:
    - text: Ada Kessling's appointment at thirty-four made her the youngest judge ever named
      reason: >-
        says that her appointment was born in a mining camp.
    - text: the governor made Ada Kessling, at thirty-four, the youngest judge ever named
      reason: >-
        gives her childhood to the governor.
    - text: it was at thirty-four that Ada Kessling became the youngest judge ever named
      reason: >-
        follows the opening phrase with an empty "it."
    - text: the age of thirty-four made Ada Kessling the youngest judge ever named
      reason: >-
        attaches "born" and "educated" to an age.
  solution: >-
    The opening participles describe a person, and the next noun must be that person. A choice that begins with a different person is grammatical on its face, but it changes who was born in the camp and leaves the sentence without a point.

- id: limiting-first
  difficulty: 1.5
  stem: >-
    Other surgeons had attempted the operation, but all of their patients had died; in 1923 Helen Marsh became <u>the first surgeon to perform it successfully, saving</u> a girl of eleven who went on to live for sixty more years.
  key:
    original: true
    reason: >-
      attaches "successfully" to "perform," so that her distinction is the first success.
  distractors:
    - text: successfully the first surgeon who performed it, saving
      reason: >-
        attaches "successfully" to "became" and calls her the first to operate, which she was not.
    - text: the first surgeon who performed it, successfully saving
      reason: >-
        moves "successfully" past the comma, so that she is again the first to operate at all.
    - text: the first successful surgeon who performed it, which saved
      reason: >-
        says that she was the first well-regarded surgeon to try it and leaves "which" without a noun.
    - text: the first surgeon, who performed it successfully, saving
      reason: >-
        sets off the clause with commas, making her the first surgeon in history.
  solution: >-
    The opening clause rules out any version in which Marsh is simply the first to perform the operation. "Successfully" has to fall inside the phrase that defines "first." Moving one word, or adding one comma, changes the claim.

- id: soil-samples
  difficulty: -0.6
  stem: >-
    Having studied the soil samples for nearly a year, <u>the conclusion of the geologists was that the hillside was</u> too unstable to support the proposed hotel.
  key:
    text: the geologists judged the hillside
    reason: >-
      makes the people who studied the samples the subject.
  distractors:
    - original: true
      reason: >-
        has the conclusion studying the samples.
    - text: the geologists' conclusion was that the hillside was
      reason: >-
        moves the geologists forward, but only as a possessive.
    - text: it was the conclusion of the geologists that the hillside was
      reason: >-
        leaves the opening phrase attached to an empty "it."
    - text: the hillside was, in the conclusion of the geologists,
      reason: >-
        has the hillside studying the samples.
  solution: >-
    "Having studied" needs a subject that can study. When an action is hidden in a noun such as "conclusion," the people who performed it are pushed out of the subject position. Turn the noun back into a verb and the modifier has something to attach to.

- id: cipher-letters
  difficulty: 1.2
  stem: >-
    The library has bought <u>forty letters from a retired diplomat written in a cipher that has</u> so far resisted every attempt to break it.
  key:
    text: from a retired diplomat forty letters written in a cipher that has
    reason: >-
      moves the short "from" phrase forward so that "written" can follow "letters."
  distractors:
    - original: true
      reason: >-
        puts "written in a cipher" directly after "diplomat."
    - text: forty letters from a retired diplomat, which were written in a cipher and have
      reason: >-
        separates "which" from the letters and leaves the final "it" disagreeing with what has resisted.
    - text: forty letters written in a cipher from a retired diplomat who has
      reason: >-
        says that the diplomat has resisted every attempt to break the cipher.
    - text: forty letters from a retired diplomat, writing in a cipher that has
      reason: >-
        has the library writing in cipher.
  solution: >-
    The letters carry a long description that must run on into the end of the sentence, so nothing else can come after them. The remedy is to put the phrase that modifies the verb, "from a retired diplomat," before the object. The order is unusual but entirely correct.

- id: hard-hardly
  difficulty: -0.7
  stem: >-
    The crew worked <u>hardly through the night to repair the track, and the morning train arrived only slight</u> behind schedule despite the washout.
  key:
    text: hard all night to repair the track, and the morning train was only slightly
    reason: >-
      uses the adverb "hard" for effort and the adverb "slightly" for degree.
  distractors:
    - original: true
      reason: >-
        uses "hardly," which means "almost not," and the adjective "slight" to modify a phrase.
    - text: hardly through the night to repair the track, and the morning train arrived only slightly
      reason: >-
        corrects the second word but still says that the crew barely worked.
    - text: hard through the night to repair the track, and the morning train arrived only slight
      reason: >-
        corrects the first word but leaves an adjective modifying "behind schedule."
    - text: hard through the night to repair the track, and only the morning train arrived slight
      reason: >-
        keeps "slight" and moves "only" so that it limits the train.
  solution: >-
    Most adverbs are formed with "-ly," but "hard" is its own adverb, and "hardly" is a different word. "Slight" follows the usual rule: to say how far behind schedule the train was, use "slightly."

- id: with-phrase-attach
  difficulty: 0.6
  stem: >-
    <u>With its leaves folded tightly against the midday heat, a hiker can easily overlook the plant, which grows</u> only a few inches above the desert floor.
  key:
    text: When its leaves are folded tightly against the midday heat, hikers can easily overlook the plant, which grows
    reason: >-
      turns the opening into a clause with its own subject, and "its" can refer only to the plant.
  distractors:
    - original: true
      reason: >-
        attaches the "with" phrase to the subject, giving the hiker leaves.
    - text: Folding its leaves tightly against the midday heat, a hiker can easily overlook the plant, which grows
      reason: >-
        has the hiker folding the leaves.
    - text: With its leaves folded tightly against the midday heat, the plant can easily be overlooked by a hiker, who grows
      reason: >-
        repairs the opening but says that the hiker grows a few inches high.
    - text: A hiker can easily overlook the plant, with its leaves folded tightly against the midday heat, which grows
      reason: >-
        puts "which grows" after "heat."
  solution: >-
    An opening "with" phrase or participle describes the subject. An opening clause that has its own subject and verb does not, so it can be followed by any noun. Check the far end as well: what grows near the ground is the plant.

- id: of-which-fragment
  difficulty: 0.8
  stem: >-
    The estate includes eleven cottages, <u>the oldest of them dates from 1740 and all of which are</u> still rented to families who work on the farm.
  key:
    text: the oldest dating from 1740, and all are
    reason: >-
      adds one fact in a modifying phrase and the other in a clause properly joined by "and."
  distractors:
    - original: true
      reason: >-
        puts a full sentence after the comma and then joins a "which" clause to it.
    - text: the oldest of them dates from 1740 and all of them are
      reason: >-
        attaches two full sentences with only a comma.
    - text: the oldest of which dating from 1740 and all of which are
      reason: >-
        gives the first "of which" clause no finite verb.
    - text: the oldest of which dates from 1740 and all of which being
      reason: >-
        gives the second "of which" clause no finite verb.
  solution: >-
    There are three sound ways to add a fact about part of a group: "the oldest of which dates," "the oldest dating," or a new clause introduced by a conjunction. Each wrong choice crosses two of these patterns.

- id: participle-wrong-agent
  difficulty: 1.8
  stem: >-
    The central bank's rate increase was announced late on a Friday, <u>hoping to give the markets a weekend to absorb news that was</u> certain to be unwelcome.
  key:
    text: the timing chosen to give the markets a weekend in which to absorb news
    reason: >-
      adds a noun-plus-participle phrase that explains the timing without needing a human subject.
  distractors:
    - original: true
      reason: >-
        attaches "hoping" to "increase"; the bank appears only as a possessive.
    - text: intending to give the markets a weekend to absorb news that was
      reason: >-
        changes the participle, but an increase can no more intend than hope.
    - text: which hoped to give the markets a weekend to absorb news that was
      reason: >-
        has Friday doing the hoping.
    - text: so as to give the markets a weekend to absorb news, being
      reason: >-
        ends with "being certain to be unwelcome," cut off from "news" by a comma and left to describe the markets or the subject.
  solution: >-
    A closing "-ing" phrase takes the subject of the clause as its doer. The sentence feels as if it were about the central bank, but its grammatical subject is "increase." Any verb of wishing or intending will therefore dangle.

- id: last-of-three-novels
  difficulty: 0.7
  stem: >-
    Of the three novels that Edith Sarn published, the only <u>one that is still widely read is the last, which she wrote</u> in six weeks to pay her brother's debts.
  key:
    original: true
    reason: >-
      uses "that" to identify the novel and a comma plus "which" for an added fact about it.
  distractors:
    - text: one, which is still widely read, is the last, written by her
      reason: >-
        sets off the identifying clause, leaving the contradiction that the only one of three is the last.
    - text: one still widely read is the last, writing it
      reason: >-
        attaches "writing" to the subject, so that the novel writes itself.
    - text: one, still widely read, is the last, having been written
      reason: >-
        again treats the words that complete "only" as an aside.
    - text: one still widely read being the last, written by her
      reason: >-
        has no main verb.
  solution: >-
    "The only one" is incomplete until a modifier says in what respect, so that modifier cannot be enclosed in commas. "The last" is already fully identified, so what follows it is extra information and does take a comma.

- id: once-installed
  difficulty: 0.3
  stem: >-
    <u>Once installed on a roof, homeowners can expect the panels to last</u> for twenty-five years with no maintenance other than an occasional washing.
  key:
    text: Once the panels are on a roof, they can be expected to last
    reason: >-
      gives the opening clause its own subject, to which "they" then refers.
  distractors:
    - original: true
      reason: >-
        has the homeowners installed on a roof.
    - text: Once they are installed on a roof, homeowners can expect to last
      reason: >-
        drops the panels altogether, so that the homeowners are installed and last twenty-five years.
    - text: After installing them on a roof, the panels can be expected by homeowners to last
      reason: >-
        has the panels doing the installing.
    - text: Homeowners, once installed on a roof, can expect the panels to last
      reason: >-
        moves the phrase but still applies it to the homeowners.
  solution: >-
    "Once installed" is short for "once they are installed," and the missing subject is taken from the main clause. Since panels are what get installed, they must be the subject of one clause or the other. An active "installing" would need the people instead.
