- id: last-march-acquired
  difficulty: -1.3
  stem: >-
    Last March the grocery chain <u>has acquired a small bakery in Wexley and has begun</u> supplying all forty of its stores with bread baked there overnight.
  key:
    text: acquired a small bakery in Wexley and began
    reason: >-
      uses the simple past for two events dated "last March."
  distractors:
    - original: true
      reason: >-
        uses the present perfect twice with a finished, stated time.
    - text: has acquired a small bakery in Wexley and began
      reason: >-
        corrects the second verb but leaves "has acquired" beside "last March."
    - text: acquired a small bakery in Wexley and begun
      reason: >-
        uses the participle "begun" with no helping verb; the past tense is "began."
    - text: acquires a small bakery in Wexley, beginning
      reason: >-
        puts an event of last March in the present tense.
  solution: >-
    A phrase that names a finished time, such as "last March," "in 2015," or "two years ago," calls for the simple past. The present perfect is for periods that reach the present, and it cannot be pinned to a date. Check the form of the irregular verb too: begin, began, begun.

- id: were-the-tax-repealed
  difficulty: 0.5
  stem: >-
    Opponents concede that the toll is unlikely ever to be abolished, but they argue that if it <u>were, traffic on the side streets would fall and the shops near the bridge would regain</u> their customers.
  key:
    original: true
    reason: >-
      pairs the hypothetical "were" with "would" in both results.
  distractors:
    - text: would be, traffic on the side streets would fall and the shops near the bridge would regain
      reason: >-
        puts "would" in the "if" clause, where it does not belong.
    - text: were, traffic on the side streets will fall and the shops near the bridge will regain
      reason: >-
        follows a hypothetical condition with "will," which states a real prediction.
    - text: is, traffic on the side streets would have fallen and the shops near the bridge regained
      reason: >-
        joins an open future condition to a result in the unreal past.
    - text: was, traffic on the side streets fell and the shops near the bridge regained
      reason: >-
        reads as a report of past events, though the toll has never been abolished.
  solution: >-
    For a situation that is imagined and unlikely, use "if it were" in the condition and "would" in the result. The word "abolished" is understood after "were." Both results depend on the same condition, so both need "would."

- id: recommended-that-be
  difficulty: 0.1
  stem: >-
    After reviewing the accident, the safety board recommended that the crossing <u>is closed to trucks and that the railway installs</u> gates before the end of the year.
  key:
    text: be closed to trucks and that the railway install
    reason: >-
      uses the bare forms "be" and "install" for both recommendations.
  distractors:
    - original: true
      reason: >-
        uses the ordinary present tense for actions that are only being urged.
    - text: be closed to trucks and that the railway installs
      reason: >-
        has the subjunctive in the first clause but not in the second.
    - text: is closed to trucks and the railway to install
      reason: >-
        pairs an ordinary present verb with an infinitive that "recommended that" cannot take.
    - text: would be closed to trucks and that the railway installed
      reason: >-
        treats the recommendations as a prediction and a past event.
  solution: >-
    "Recommend that" introduces something that ought to happen, and the verb in such a clause takes its bare form whatever the subject and whatever the tense of "recommend." The bare form of a passive is "be closed," and the bare form of an active verb has no "-s."

- id: had-thought-until
  difficulty: 0.7
  stem: >-
    Until a cache of receipts came to light in 1998, historians <u>have assumed that the palace was built by forced labor, since no record of wages has</u> ever been found.
  key:
    text: had assumed that the palace was built by forced labor, since no record of wages had
    reason: >-
      uses the past perfect for a belief and a lack of evidence that both ended in 1998.
  distractors:
    - original: true
      reason: >-
        uses the present perfect twice, as though the belief and the lack of records continued today.
    - text: have assumed that the palace had been built by forced labor, since no record of wages had
      reason: >-
        still says "have assumed" of a belief that ended at a past date.
    - text: had assumed that the palace was built by forced labor, since no record of wages has
      reason: >-
        says that no record has been found even now, contradicting the discovery of the receipts.
    - text: assumed that the palace has been built by forced labor, since no record of wages has
      reason: >-
        uses "has been built" for construction long past and again denies the discovery.
  solution: >-
    "Until ... 1998" marks the end of a state of affairs. What held true before that point and then stopped cannot take the present perfect, which reaches to today. Both the assumption and the absence of records ended when the receipts appeared.

- id: having-been-rejected
  difficulty: 1.1
  stem: >-
    <u>Being rejected by eleven publishers over the previous six years, the novel finally appeared in 1957 and has remained</u> in print ever since.
  key:
    text: Having been rejected by eleven publishers over the previous six years, the novel finally appeared in 1957 and has remained
    reason: >-
      puts the rejections before publication and carries the last verb up to the present.
  distractors:
    - original: true
      reason: >-
        uses "being rejected," which makes the rejections simultaneous with the novel's appearance.
    - text: Being rejected by eleven publishers over the previous six years, the novel had finally appeared in 1957 and remained
      reason: >-
        keeps "being" and uses a simple past with "ever since."
    - text: Having been rejected by eleven publishers over the previous six years, the novel has finally appeared in 1957 and remains
      reason: >-
        uses the present perfect with the date 1957 and the simple present with "ever since."
    - text: Rejected by eleven publishers over the previous six years, the novel finally appeared in 1957 and was remaining
      reason: >-
        opens acceptably, but "was remaining" cannot cover the period "ever since."
  solution: >-
    Lay out three times: the rejections (before 1957), the publication (in 1957), and the years in print (1957 to now). They call for an earlier-action participle, the simple past, and the present perfect, in that order.

- id: rise-raise-reservoir
  difficulty: -0.7
  stem: >-
    Because the spring rains were unusually heavy, the level of the reservoir <u>has raised by nearly four meters since February and has overflown</u> the old boat ramp.
  key:
    text: has risen by nearly four meters since February, and water has covered
    reason: >-
      uses "risen," which needs no object, in the tense that "since" requires.
  distractors:
    - original: true
      reason: >-
        uses "raised," which needs an object, and "overflown," which is a form of "overfly."
    - text: has raised by nearly four meters since February, covering
      reason: >-
        repairs the ending but still has the level raising nothing.
    - text: has rose by nearly four meters since February and has covered
      reason: >-
        chooses the right verb but puts the past tense "rose" after "has."
    - text: is rising by nearly four meters since February, covering
      reason: >-
        uses a present progressive for a change measured from February until now.
  solution: >-
    Something rises by itself, but someone raises something else. No object follows the verb here, so it must be a form of "rise, rose, risen." "Since February" calls for the present perfect, which is built on the third form: has risen.

- id: by-next-june
  difficulty: 0.0
  stem: >-
    If construction continues at its present pace, by next June the tunneling crews <u>will have been working beneath the harbor for five years and will have removed</u> two million tons of rock.
  key:
    original: true
    reason: >-
      uses future perfect forms for totals that will be reached by a future date.
  distractors:
    - text: will be working beneath the harbor for five years and have been removing
      reason: >-
        does not count the five years up to June and uses a progressive for a finished total.
    - text: have been working beneath the harbor for five years and have removed
      reason: >-
        counts up to the present, although the sentence counts up to next June.
    - text: would be working beneath the harbor for five years and would remove
      reason: >-
        uses the hypothetical "would" after the real condition "if construction continues."
    - text: had been working beneath the harbor for five years and will have removed
      reason: >-
        uses the past perfect for a period that ends in the future.
  solution: >-
    "By next June" looks back from a point in the future, which is exactly the job of the future perfect. Use "will have been working" for the activity that will still be going on and "will have removed" for the amount completed.

- id: as-if-it-were
  difficulty: 0.9
  stem: >-
    Although the founder sold her last shares a decade ago, she still walks through the factory every Friday and questions the supervisors as though she <u>owns it and they will be</u> answerable to her.
  key:
    text: owned it and they were
    reason: >-
      uses past forms after "as though" for a situation known to be untrue.
  distractors:
    - original: true
      reason: >-
        uses "owns" for something the sentence has just denied and then shifts to the future.
    - text: owns it and they had been
      reason: >-
        mixes a real present with an unreal past, though both ideas concern the same moment.
    - text: would own it and they are
      reason: >-
        puts "would" in the "as though" clause and then treats the second idea as fact.
    - text: had owned it and they will be
      reason: >-
        treats her past ownership, which was real, as imaginary, and adds a future verb.
  solution: >-
    The opening clause tells you that she does not own the factory. When "as though" introduces something contrary to present fact, the verb moves back one step, to "owned" and "were." Both halves of the clause describe the same pretense, so they take the same form.

- id: later-event-past-perfect
  difficulty: 1.6
  stem: >-
    The playwright Oskar Lind left the capital in 1931, and by the time he returned, twenty years later, the theaters that <u>have staged his early comedies were all closed or had been</u> converted into cinemas.
  key:
    text: had staged his early comedies had all been closed or
    reason: >-
      uses the past perfect for both the stagings and the closings, which preceded his return.
  distractors:
    - original: true
      reason: >-
        uses "have staged" for theaters that had ceased to exist by 1951.
    - text: have staged his early comedies had all closed or been
      reason: >-
        has a sound main verb but keeps the present perfect for productions before 1931.
    - text: had staged his early comedies have all been closed or
      reason: >-
        measures the closings up to today rather than up to his return.
    - text: were staging his early comedies had all been closed or
      reason: >-
        says that the theaters were still staging his plays at a time when they had already been closed.
  solution: >-
    The reference point is the return in 1951. Everything before it may take the past perfect, even an event that came after another past event in the sentence, his departure. Nothing in the sentence reaches the present, so any form with "have" is out.

- id: progressive-stative
  difficulty: -0.5
  stem: >-
    The alloy used in the new turbine blades <u>is containing a small amount of rhenium, which is allowing it to keep</u> its strength at very high temperatures.
  key:
    text: contains a small amount of rhenium, which allows it to keep
    reason: >-
      states two lasting facts in the simple present.
  distractors:
    - original: true
      reason: >-
        uses the progressive for permanent properties, as though they were activities in progress.
    - text: is containing a small amount of rhenium, allowing it to keep
      reason: >-
        repairs the second verb but keeps "is containing."
    - text: contains a small amount of rhenium, which had allowed it to keep
      reason: >-
        shifts to the past perfect with no past event to measure from.
    - text: containing a small amount of rhenium, which allows it to keep
      reason: >-
        leaves "alloy" without a main verb, since "used" is only a modifier.
  solution: >-
    Verbs that name states, such as "contain," "own," and "consist," are not normally used in the "-ing" tenses. What an alloy is made of and what that makes possible are standing facts, so both verbs belong in the simple present.

- id: suggest-evidence
  difficulty: 1.4
  stem: >-
    The wear on the animals' teeth suggests that the herd <u>graze on coarse grasses during its last years and that the lake it depended on be</u> already drying up when the ash fell.
  key:
    text: grazed on coarse grasses during its last years and that the lake on which it depended was
    reason: >-
      uses ordinary past tenses for what the evidence indicates.
  distractors:
    - original: true
      reason: >-
        uses the subjunctive, as though the tooth wear were proposing that the herd graze and the lake dry up.
    - text: should graze on coarse grasses during its last years and that the lake it depended on was
      reason: >-
        turns the first finding into advice to a herd that is long dead.
    - text: has grazed on coarse grasses during its last years and that the lake it depended on had been
      reason: >-
        uses the present perfect for a period that ended when the ash fell.
    - text: grazed on coarse grasses during its last years and that the lake it depended on were
      reason: >-
        uses "were," which is either plural or contrary to fact, for one real lake.
  solution: >-
    When a person suggests a course of action, the subjunctive follows. When evidence suggests a conclusion, ordinary tenses follow. Tooth wear cannot give advice, so the clauses report what happened, and "when the ash fell" places that in the past.

- id: would-later-become
  difficulty: 1.2
  stem: >-
    In 1924, while working as a clerk in a patent office, Ruth Amsel sketched the folding mechanism that <u>will later make her fortune and that is still being used until her death</u> in 1981.
  key:
    text: would later make her fortune and that she continued to refine until her death
    reason: >-
      uses "would" for an event later than 1924 but now past, and the simple past for a period ending in 1981.
  distractors:
    - original: true
      reason: >-
        uses "will" and "is still being used" for times that are long over.
    - text: will later make her fortune and that she continued to refine until her death
      reason: >-
        corrects the second clause but leaves her fortune in our future.
    - text: had later made her fortune and that she was refining until her death
      reason: >-
        uses the past perfect, which marks an earlier event, for one that came later.
    - text: would later make her fortune and that she has refined until her death
      reason: >-
        uses the present perfect for work that stopped in 1981.
  solution: >-
    A narrative set in the past looks ahead with "would," not "will." The past perfect points the other way, so it clashes with "later." A period closed by a past date, "until her death in 1981," takes the simple past.
