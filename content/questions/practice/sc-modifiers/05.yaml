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
    The town council voted to close the municipal swimming pool in <u>June, which angered many parents, whom had</u> already paid for their children's summer lessons.
  key:
    text: June, to the anger of many parents who had
    reason: >-
      attaches the reaction to the whole action with a phrase that needs no antecedent.
  distractors:
    - original: true
      reason: >-
        uses the object form "whom" as the subject of "had paid."
    - text: June, angered by many parents who had
      reason: >-
        uses the passive "angered by," so that the council is angry with the parents for having paid.
    - text: June, thereby angering many parents, having
      reason: >-
        states the result well, but "having paid" attaches to the council instead of to the parents.
    - text: June, this angered many parents who had
      reason: >-
        adds a second sentence with only a comma, using a "this" that refers to no noun.
  solution: >-
    What angered the parents was the vote, and "voted" is a verb. The parents had paid, so that clause needs the subject form "who." A participle such as "angering" or a phrase such as "to the anger of" can comment on an entire clause.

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
    - text: Ada Kessling's career made her, at thirty-four, the youngest judge ever named
      reason: >-
        makes "career" the subject, as though the career had been born in a mining camp.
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
    - text: the first surgeon who performed it, successfully saving
      reason: >-
        moves "successfully" past the comma, so that she is again the first to operate at all.
    - text: the first surgeon, who performed it successfully, saving
      reason: >-
        sets off the clause with commas, making her the first surgeon in history.
    - text: the first surgeon who performed it, and she succeeded in saving
      reason: >-
        calls her the first to perform the operation, although others had attempted it before her.
    - text: the first successful surgeon who performed it, which saved
      reason: >-
        makes "successful" describe her career instead of the operation and leaves "which" without a noun.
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
    - text: forty letters from a retired diplomat, writing in a cipher that has
      reason: >-
        has the library writing in cipher.
    - text: forty letters written in a cipher from a retired diplomat, who has
      reason: >-
        puts "written" beside "letters" but makes the diplomat the one who has resisted being broken.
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
    With its leaves folded tightly against the midday heat, <u>a hiker can easily overlook the plant, which grows</u> only a few inches above the desert floor.
  key:
    text: the plant is easily overlooked by hikers, since it grows
    reason: >-
      makes the plant the subject that the opening phrase describes and the thing that grows.
  distractors:
    - original: true
      reason: >-
        makes "a hiker" the subject, and so the owner of the folded leaves.
    - text: the plant is easily overlooked by a hiker, who grows
      reason: >-
        has the right subject but attaches the closing clause to the hiker.
    - text: the plant's flowers are easy for hikers to overlook, growing
      reason: >-
        makes the plural "flowers" the subject, although the opening phrase describes the whole plant.
    - text: overlooking the plant is easy, since it grows
      reason: >-
        makes the act of overlooking the subject, and an act has no leaves.
  solution: >-
    An opening "with" phrase or participle describes the subject, so the subject must be whatever has the leaves. Two choices pass that test. Check the far end as well: what grows near the ground is the plant.

- id: of-which-fragment
  difficulty: 0.8
  stem: >-
    The estate includes eleven cottages, <u>the oldest of them dates from 1740, although all are</u> still rented to families who work on the farm.
  key:
    text: the oldest dating from 1740, and all are
    reason: >-
      adds one fact in a modifying phrase and the other in a clause properly joined by "and."
  distractors:
    - original: true
      reason: >-
        attaches a complete sentence, "the oldest of them dates," with nothing but a comma.
    - text: the oldest of them dates from 1740 and all of them are
      reason: >-
        attaches two full sentences with only a comma.
    - text: the oldest of which dates from 1740, all of them are
      reason: >-
        has a sound relative clause but follows it with a new sentence and no conjunction.
    - text: of which the oldest dates from 1740 and are
      reason: >-
        gives the singular "oldest" a second verb, "are," that could agree only with "cottages."
  solution: >-
    There are three sound ways to add a fact about part of a group: "the oldest of which dates," "the oldest dating," or a new clause introduced by a conjunction. Each wrong choice either omits a needed conjunction or gives a verb the wrong subject.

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
        attaches "which" to the nearest noun, and so has Friday doing the hoping.
    - text: having chosen that time to give the markets a weekend to absorb news
      reason: >-
        says that the increase chose the time; the bank appears only as a possessive.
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
    - text: one, still widely read, is the last, having been written
      reason: >-
        again treats the words that complete "only" as an aside.
    - text: one that is still widely read is the last, after writing it
      reason: >-
        identifies the novel correctly, but "after writing it" has no writer as its subject.
    - text: one that is still widely read, the last, which she had to write
      reason: >-
        turns "the last" into an aside, so that the sentence has no main verb.
  solution: >-
    "The only one" is incomplete until a modifier says in what respect, so that modifier cannot be enclosed in commas. "The last" is already fully identified, so what follows it is extra information and does take a comma.

- id: once-installed
  difficulty: 0.3
  stem: >-
    Once installed on a roof, <u>homeowners can expect the panels to last</u> for twenty-five years with no maintenance other than an occasional washing.
  key:
    text: the panels can be expected to last
    reason: >-
      makes the panels, which are what is installed, the subject of the main clause.
  distractors:
    - original: true
      reason: >-
        makes "homeowners" the subject, so that the people are installed on the roof.
    - text: the manufacturer expects the panels to last
      reason: >-
        changes the subject, but now the manufacturer is what has been installed.
    - text: the panels' working life should continue
      reason: >-
        mentions the panels only as a possessive, so that their "life" is installed.
    - text: it is reasonable to expect the panels to last
      reason: >-
        begins with an empty "it," which gives "installed" nothing to describe.
  solution: >-
    "Once installed" is short for "once they are installed," and the missing subject is taken from the main clause. Since panels are what get installed, they must be that subject, even at the price of a passive verb.
