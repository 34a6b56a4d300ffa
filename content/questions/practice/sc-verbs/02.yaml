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
    - text: is, traffic on the side streets would fall and the shops near the bridge would regain
      reason: >-
        pairs the real condition "if it is" with results that are marked as hypothetical.
    - text: does, traffic on the side streets will fall and the shops near the bridge will regain
      reason: >-
        is consistent in tense, but "does" cannot stand for the passive "be abolished."
    - text: did, traffic on the side streets would fall and the shops near the bridge would regain
      reason: >-
        has the hypothetical pattern, but "did" needs an earlier active verb, and "be abolished" is passive.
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
    - text: was closed to trucks and that the railway installed
      reason: >-
        matches the tense of "recommended," but a recommendation takes the bare verb and not the past tense.
    - text: would be closed to trucks and the railway would install
      reason: >-
        reads like a forecast; "would" follows verbs such as "predicted," not "recommended."
    - text: had to be closed to trucks and the railway had to install
      reason: >-
        adds "had to," which turns advice into necessity and displaces the bare verbs.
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
    - text: had assumed that the palace was built by forced labor, since no record of wages has
      reason: >-
        says that no record has been found even now, contradicting the discovery of the receipts.
    - text: assume that the palace was built by forced labor, since no record of any wages has
      reason: >-
        is consistent in the present, but the assumption ended when the receipts appeared in 1998.
    - text: have been assuming that the palace was built by forced labor, no record of wages having
      reason: >-
        avoids a tense in the second part but carries the assumption past 1998 to the present.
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
    - text: Having been rejected by eleven publishers in six years, the novel finally appeared in 1957 and remains
      reason: >-
        orders the first two events correctly, but the simple present "remains" cannot go with "ever since."
    - text: Rejected by eleven publishers over the previous six years, the novel finally appeared in 1957 and was
      reason: >-
        has an acceptable opening, but the simple past "was" cannot reach the present as "ever since" requires.
    - text: After eleven publishers rejected it in six years, the novel had finally appeared in 1957 and has been
      reason: >-
        gives the past perfect to the publication, which came after the rejections and not before them.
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
    - text: have been working beneath the harbor for five years and have removed
      reason: >-
        counts up to the present, although the sentence counts up to next June.
    - text: had been working beneath the harbor for five years and had removed
      reason: >-
        looks back from a moment in the past, although "by next June" lies in the future.
    - text: will be working beneath the harbor for five years and will remove
      reason: >-
        is in the future, but it cannot total the time and the rock accumulated by next June.
    - text: would be working beneath the harbor for five years and would remove
      reason: >-
        uses "would" after the real condition "if construction continues" and fails to look back from June.
  solution: >-
    "By next June" looks back from a point in the future, which is exactly the job of the future perfect. Use "will have been working" for the activity that will still be going on and "will have removed" for the amount completed.

- id: as-if-it-were
  difficulty: 0.9
  stem: >-
    Although the founder sold her last shares a decade ago, she still walks through the factory every Friday and questions the supervisors as though she <u>has owned it and they have been</u> answerable to her.
  key:
    text: owned it and they were
    reason: >-
      uses past forms after "as though" for a situation known to be untrue.
  distractors:
    - original: true
      reason: >-
        uses the present perfect, which neither marks the pretense as unreal nor places it at the time of her visits.
    - text: owns it and they are to be
      reason: >-
        presents her ownership as a real possibility and puts the supervisors' duty in the future.
    - text: would own it and they would be
      reason: >-
        uses "would," which belongs in the result of a condition and not after "as though."
    - text: will own it and they will be
      reason: >-
        looks ahead to future ownership, although she behaves as if she were the owner now.
  solution: >-
    The opening clause tells you that she does not own the factory. When "as though" introduces something contrary to present fact, the verb moves back one step, to "owned" and "were." Both halves of the clause describe the same pretense, so they take the same form.

- id: later-event-past-perfect
  difficulty: 1.6
  stem: >-
    The playwright Oskar Lind left the capital in 1931, and by the time he returned, twenty years later, the theaters that <u>have staged his early comedies have all been closed or</u> converted into cinemas.
  key:
    text: had staged his early comedies had all been closed or
    reason: >-
      uses the past perfect for both the stagings and the closings, which preceded his return.
  distractors:
    - original: true
      reason: >-
        is consistent in the present perfect, but "by the time he returned" fixes the viewpoint in 1951.
    - text: staged his early comedies have all been closed or else
      reason: >-
        uses an acceptable simple past first but then carries the closings up to today.
    - text: were staging his early comedies had all been closed or
      reason: >-
        says that the theaters were still staging his plays at a time when they had all closed.
    - text: had staged his early comedies will all have been closed or
      reason: >-
        uses the future perfect, which would suit "by the time he returns" but not "returned."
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
    - text: should graze on coarse grasses during its last years and that its lake should be
      reason: >-
        turns the evidence into advice about what the herd and the lake ought to do.
    - text: has grazed on coarse grasses during its last years and that the lake it depends on is
      reason: >-
        brings both clauses into the present, although the herd died when the ash fell.
    - text: would have grazed on coarse grasses during its last years and that the lake it depended on has been
      reason: >-
        uses the present perfect "has been" for the past moment "when the ash fell."
  solution: >-
    When a person suggests a course of action, the subjunctive follows. When evidence suggests a conclusion, ordinary tenses follow. Tooth wear cannot give advice, so the clauses report what happened, and "when the ash fell" places that in the past.

- id: would-later-become
  difficulty: 1.2
  stem: >-
    In 1924, while working as a clerk in a patent office, Ruth Amsel sketched the folding mechanism that <u>will later make her fortune and that she will go on refining until her death</u> in 1981.
  key:
    text: would later make her fortune and that she continued to refine until her death
    reason: >-
      uses "would" for an event later than 1924 but now past, and the simple past for a period ending in 1981.
  distractors:
    - original: true
      reason: >-
        looks ahead with "will," although the narrative is in the past and ends in 1981.
    - text: had later made her fortune and that she was refining until her death
      reason: >-
        uses the past perfect, which marks an earlier event, for one that came later.
    - text: would later make her fortune and that she has refined until her death
      reason: >-
        uses the present perfect for work that stopped in 1981.
    - text: has since made her fortune and that she has kept refining until her death
      reason: >-
        uses the present perfect for a career that ended with her death in 1981.
  solution: >-
    A narrative set in the past looks ahead with "would," not "will." The past perfect points the other way, so it clashes with "later." A period closed by a past date, "until her death in 1981," takes the simple past.
