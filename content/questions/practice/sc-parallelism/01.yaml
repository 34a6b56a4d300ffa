- id: harbor-master-duties
  difficulty: -1.5
  stem: >-
    The harbor master is responsible for assigning berths to visiting yachts, collecting mooring fees, and <u>to make sure that the channel markers are repainted</u> before the start of each season.
  key:
    text: making sure that the channel markers are repainted
    reason: >-
      completes the list with a third "-ing" form governed by "responsible for."
  distractors:
    - original: true
      reason: >-
        switches to an infinitive, producing "responsible for to make sure."
    - text: to make sure of repainting the channel markers
      reason: >-
        keeps the infinitive; the later "repainting" is not the word that joins the list.
    - text: she makes sure that the channel markers are repainted
      reason: >-
        ends a list of "-ing" phrases with a full clause, leaving the first two items unjoined.
    - text: that the channel markers are sure to be repainted
      reason: >-
        offers a "that" clause, which cannot follow "responsible for."
  solution: >-
    Find the word that launches the list, here "for," and read each item directly after it: for assigning, for collecting, for making sure. The first two items are not underlined, so the third must match them.

- id: not-only-cheaper
  difficulty: 0.1
  stem: >-
    The new kiln <u>not only fires bricks at a lower temperature</u> but also in half the time, so the brickworks expects to recover its cost within three years.
  key:
    text: fires bricks not only at a lower temperature
    reason: >-
      puts the shared verb first and balances two prepositional phrases.
  distractors:
    - original: true
      reason: >-
        follows "not only" with a verb, although "but also" is followed by a prepositional phrase.
    - text: not only needs less heat to fire bricks
      reason: >-
        opens with a verb that has no partner, since "in half the time" cannot stand as a second action.
    - text: fires not only bricks that need a lower temperature
      reason: >-
        follows "not only" with a noun, promising a second product instead of a second manner.
    - text: is not only able to fire bricks at a lower temperature
      reason: >-
        sets the adjective "able" against "in half the time," as if the kiln were in half the time.
  solution: >-
    Whatever follows "not only" must have the same form as whatever follows "but also." Words that apply to both halves, here "fires bricks," belong before the pair begins.

- id: two-that-clauses
  difficulty: 0.6
  stem: >-
    The survey of commuters revealed both that most drivers overestimate the cost of a rail pass <u>and that those who try the train for a month seldom return</u> to their cars.
  key:
    original: true
    reason: >-
      matches "both that" with "and that," each introducing a full clause.
  distractors:
    - text: and those who try the train for a month seldom return
      reason: >-
        drops the second "that," which is required once "both" precedes the first.
    - text: as well as that those trying the train for a month seldom return
      reason: >-
        pairs "both" with "as well as" instead of with "and."
    - text: but also that those who try the train for a month will seldom return
      reason: >-
        pairs "both" with "but also," the second half of a different construction.
    - text: and the reluctance of those who try the train for a month to return
      reason: >-
        answers "both that ..." with a noun phrase instead of a second "that" clause.
  solution: >-
    Look to the left of the underline for a marker. "Both that ..." commits the sentence to "and that ...," and no other connector or form will complete it.

- id: false-list-beavers
  difficulty: 1.5
  stem: >-
    Beavers fell trees and pile the branches across streams, <u>creating a pond that shelters their lodge from predators</u> and raise the water table in the surrounding meadows.
  key:
    text: creating ponds that shelter their lodges from predators
    reason: >-
      presents the ponds as a result of the damming and gives them two matching verbs, "shelter" and "raise."
  distractors:
    - original: true
      reason: >-
        makes the pond singular, so that the plural "raise" can match neither "shelters" nor "creating."
    - text: creating ponds and so sheltering their lodges from predators
      reason: >-
        uses two participles for the results but leaves the third, "raise," without a match.
    - text: they create ponds that shelter their lodges from predators
      reason: >-
        matches "shelter" and "raise" but joins a second sentence with only a comma.
    - text: which creates a pond that shelters their lodge from predators
      reason: >-
        uses "which" for a whole clause, and the singular "shelters" cannot be paired with "raise."
  solution: >-
    Not every verb in a sentence belongs to one list. The beavers do two things, fell and pile; the ponds are the result, which a comma plus "creating" expresses. Inside that phrase, a second pair tells what the ponds do.

- id: either-by-raising
  difficulty: -0.6
  stem: >-
    The library can close the gap in its budget either by shortening its weekend hours <u>or it can charge a fee to borrowers who live</u> outside the county.
  key:
    text: or by charging a fee to borrowers who live
    reason: >-
      answers "either by shortening" with "or by charging."
  distractors:
    - original: true
      reason: >-
        sets a full clause against the phrase "by shortening."
    - text: or it can charge a fee to borrowers living
      reason: >-
        trims the modifier but still follows "or" with a clause.
    - text: or charge a fee to those borrowers living
      reason: >-
        sets a bare verb against a prepositional phrase; that would work only if "either" came before "close."
    - text: and by charging a fee to borrowers from
      reason: >-
        has matching phrases but pairs "either" with "and."
  solution: >-
    "Either" and "or" must be followed by the same kind of wording. Since the fixed part of the sentence reads "either by shortening," the underlined part has to begin with "or by" and an "-ing" form.

- id: nested-list-clinic
  difficulty: 1.8
  stem: >-
    The mobile clinic, which is staffed by two nurses and equipped with its own laboratory, visits nine villages a week, <u>screens adults for diabetes and high blood pressure, vaccinates children,</u> and referring serious cases to the district hospital.
  key:
    text: screening adults for diabetes and high blood pressure, vaccinating children,
    reason: >-
      lists in three matching participles what the clinic does on its visits.
  distractors:
    - original: true
      reason: >-
        matches "visits," but the list of main verbs then ends with the participle "referring."
    - text: screens adults for diabetes and high blood pressure, and vaccinates children,
      reason: >-
        completes a list of three verbs and leaves "and referring" joined to nothing.
    - text: screening adults for diabetes, high blood pressure, vaccinating children,
      reason: >-
        drops the "and" between the diseases, so that "high blood pressure" becomes an item among the participles.
    - text: where it screens adults for diabetes and hypertension, vaccinates children,
      reason: >-
        begins a series of finite verbs in a "where" clause, which "referring" cannot complete.
  solution: >-
    Either four main verbs or one main verb with three participles could work, so do not decide on "visits" alone. The fixed last item, "and referring," requires participles. Then check that the inner pair of diseases keeps its own "and."

- id: rather-than-replace
  difficulty: 0.3
  stem: >-
    The transit agency has found it cheaper to rebuild the motors of its oldest streetcars <u>than replacing them with new ones, which must be ordered from abroad and take</u> two years to arrive.
  key:
    text: than to replace them with new ones, which must be ordered from abroad and take
    reason: >-
      balances "to rebuild" with "to replace" and gives "which" two verbs.
  distractors:
    - original: true
      reason: >-
        sets the "-ing" form "replacing" against the infinitive "to rebuild" before the underline.
    - text: than replacing them with new ones, ordered from abroad and taking
      reason: >-
        changes the closing modifier but keeps "replacing" against "to rebuild."
    - text: than their replacement with new ones, which must be ordered from abroad and which take
      reason: >-
        compares an infinitive with the noun "replacement."
    - text: than if it replaces them with new ones, which must be ordered from abroad and take
      reason: >-
        compares the infinitive "to rebuild" with a conditional clause instead of with another infinitive.
  solution: >-
    The two sides of "than" should take the same form: cheaper to rebuild than to replace. Then check the smaller pair at the end, where "must be ordered" needs another finite verb as its partner.

- id: interest-in-and-talent
  difficulty: 1.2
  stem: >-
    From an early age, Marit Oyen showed <u>both a keen interest</u> and a talent for repairing clocks, a trade that her father had practiced and then abandoned for farming.
  key:
    text: both a keen interest in
    reason: >-
      gives each noun the preposition it needs and balances the two after "both."
  distractors:
    - original: true
      reason: >-
        omits "in," so that the shared preposition produces "an interest for repairing clocks."
    - text: that she was interested in
      reason: >-
        sets a "that" clause against the noun phrase "a talent," although "and" needs like forms.
    - text: an interest both in
      reason: >-
        puts "both" before "in," which calls for a second preposition after "and" instead of a noun.
    - text: herself both interested in
      reason: >-
        follows "both" with an adjective, although "and" is followed by the noun "a talent."
  solution: >-
    When two words share an object, read each with the object separately. One has an interest in repairing but a talent for repairing. Because the prepositions differ, neither can be left out.

- id: adjectives-of-report
  difficulty: -1.0
  stem: >-
    Reviewers praised the new field guide as accurate, well organized, and <u>small enough to fit in a coat pocket</u>, though several wished that its maps were larger.
  key:
    original: true
    reason: >-
      ends a list of adjectives with another adjective, "small."
  distractors:
    - text: it is small enough to fit in a coat pocket
      reason: >-
        ends the list with a clause, producing "praised the guide as it is small."
    - text: it could fit in a coat pocket
      reason: >-
        is brief, but it too puts a clause where a third adjective is needed.
    - text: for being small enough to fit in a coat pocket
      reason: >-
        starts a new "praised for" construction before the list after "as" has been completed.
    - text: fits in a coat pocket because of its size
      reason: >-
        puts a finite verb in a list of adjectives, producing "praised as fits."
  solution: >-
    The list hangs from "praised the guide as." Each item must be able to follow those words: as accurate, as well organized, as small enough to fit. Items may differ in length provided that they do the same job.

- id: where-and-where
  difficulty: 0.8
  stem: >-
    The company is looking for a site where land is cheap, where the power supply is reliable, and <u>where a technical college nearby that can train and supply</u> machinists.
  key:
    text: where a nearby technical college can train and supply
    reason: >-
      supplies a third "where" clause with its own subject and verb.
  distractors:
    - original: true
      reason: >-
        repeats "where," but the added "that" leaves "college" without a verb of its own.
    - text: where a nearby technical college to train and supply
      reason: >-
        gives the third "where" clause only an infinitive in place of a full verb.
    - text: where a technical college nearby can train and supplying
      reason: >-
        joins "train" to "supplying," which cannot follow "can."
    - text: a nearby technical college can train and supply
      reason: >-
        is a complete clause but drops the "where" that was repeated before the second item.
  solution: >-
    Once a word such as "where" has been repeated before the second item, it must be repeated before the third. Repeating it is not enough, though: what follows must be a complete clause like the others.

- id: less-a-than-a
  difficulty: 1.0
  stem: >-
    Critics of the merger see it <u>as not only a way of lowering the firms' costs</u> as a means of eliminating the one competitor that has consistently refused to raise its prices.
  key:
    text: as not so much a way of lowering the firms' costs
    reason: >-
      sets up the later "as" with "not so much" and puts one noun phrase against another.
  distractors:
    - original: true
      reason: >-
        opens with "not only," which needs a "but" that the sentence never supplies.
    - text: as less a way of lowering the firms' costs
      reason: >-
        opens with "less," which must be completed by "than" and not by the "as" that follows.
    - text: as intended not so much to lower the costs
      reason: >-
        has the right frame but sets the infinitive "to lower" against the noun phrase "a means."
    - text: not so much as a way of lowering costs but
      reason: >-
        completes "not so much" with "but," mixing two different frames.
  solution: >-
    Three frames could express this contrast: "not so much X as Y," "not X but Y," and "less X than Y." A correct choice must keep to one frame and also put X and Y in the same form.

- id: was-founded-and-grew
  difficulty: 0.4
  stem: >-
    The Lindmoor Choral Society <u>was founded by railway clerks in 1887, grown to three hundred voices by 1910,</u> and performed for the last time in the winter of 1939.
  key:
    text: was founded by railway clerks in 1887, had grown to three hundred voices by 1910,
    reason: >-
      gives the subject three complete verbs, each in the voice and tense that its meaning needs.
  distractors:
    - original: true
      reason: >-
        lets "was" govern the whole list, so that the society "was grown" and "was performed."
    - text: that railway clerks founded in 1887, which had grown to three hundred voices by 1910,
      reason: >-
        puts the first two verbs in relative clauses, leaving "and performed" with no main verb to join.
    - text: was founded by railway clerks in 1887, its size was three hundred by 1910,
      reason: >-
        inserts a clause with a new subject between two verbs that belong to the society.
    - text: had its founding by railway clerks in 1887, three hundred voices by 1910,
      reason: >-
        begins a list of objects of "had," which the verb "performed" cannot complete.
  solution: >-
    Parallel verbs must all be complete verbs, but they need not share a tense or voice. The society was founded (passive), had grown by 1910 (past perfect), and performed (simple past).
