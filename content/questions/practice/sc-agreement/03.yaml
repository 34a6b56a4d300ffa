- id: fleet-of-trawlers
  difficulty: -1.1
  stem: >-
    A fleet of aging trawlers, most of them built before the current safety rules were written, <u>still sail from Port Garrick every autumn and stay</u> at sea for six weeks at a time.
  key:
    text: still sails from Port Garrick every autumn and stays
    reason: >-
      gives the singular subject "fleet" two singular verbs.
  distractors:
    - original: true
      reason: >-
        matches both verbs to "trawlers," which is only the object of "of."
    - text: still sail from Port Garrick every autumn, staying
      reason: >-
        turns the second verb into a participle but leaves the first one plural.
    - text: still sail from Port Garrick every autumn, and it stays
      reason: >-
        uses a plural verb and then a singular pronoun for the same fleet.
    - text: still sailing from Port Garrick every autumn and staying
      reason: >-
        avoids the question of number by leaving the sentence with no main verb.
  solution: >-
    A long stretch of words stands between the subject and its verb, and its nouns are plural. Cover the "of" phrase and the aside between the commas. What is left is "A fleet still sails and stays."

- id: percent-of-applicants
  difficulty: 0.0
  stem: >-
    Nearly 70 percent of the money set aside for the foundation's scholarships <u>goes to medical students, but fewer than 10 percent of its applicants have</u> any plan to practice in a rural county.
  key:
    original: true
    reason: >-
      uses a singular verb for a share of the money and a plural verb for a share of the applicants.
  distractors:
    - text: go to medical students, but fewer than 10 percent of its applicants have
      reason: >-
        matches "go" to "scholarships," although the percentage takes its number from "money."
    - text: go to medical students, but fewer than 10 percent of those who apply have
      reason: >-
        rewords the second clause acceptably but gives a share of "the money" a plural verb.
    - text: goes to medical students, fewer than 10 percent of the foundation's applicants have
      reason: >-
        has the right verbs but drops "but," joining two complete sentences with only a comma.
    - text: are awarded to medical students, but only one of every ten applicants has so far made
      reason: >-
        treats "70 percent" as plural, although it is a share of the singular "money."
  solution: >-
    A percentage has no number of its own; it takes the number of the noun after "of." Stop at that noun and ignore anything that modifies it. Seventy percent of the money goes, and ten percent of the applicants have.

- id: sensor-or-valves
  difficulty: 0.3
  stem: >-
    According to the inspector, either a faulty sensor or the valves that regulate the flow of coolant <u>was responsible for the shutdown, but the plant's records are</u> too incomplete to show which.
  key:
    text: were responsible for the shutdown, but the records kept at the plant are
    reason: >-
      matches "were" to the nearer subject, "valves," and "are" to "records."
  distractors:
    - original: true
      reason: >-
        matches the verb to "sensor" or "flow," but the nearer of the two subjects is "valves."
    - text: has been responsible for the shutdown, but the plant's records are
      reason: >-
        is still singular and also moves a finished event toward the present.
    - text: was responsible for the shutdown, but the plant's record keeping is
      reason: >-
        matches "was" to "sensor" or "coolant," although the nearer of the two subjects is "valves."
    - text: were responsible for the shutdown, the plant's records are
      reason: >-
        has the right verbs but drops "but," leaving two complete sentences joined by a comma.
  solution: >-
    With "either ... or," the verb agrees with the second subject. Be careful to find the head of that subject: in "the valves that regulate the flow of coolant," it is "valves," even though two singular nouns stand closer to the verb.

- id: prize-committee
  difficulty: -0.7
  stem: >-
    The committee that awards the city's architecture prize <u>have never explained how they choose</u> among the finalists, nor has it ever published the names of its members.
  key:
    text: has never explained how it chooses
    reason: >-
      treats the committee as singular, as the rest of the sentence does.
  distractors:
    - original: true
      reason: >-
        uses a plural verb and pronoun for a body that is later called "it."
    - text: have never explained how it chooses
      reason: >-
        corrects the pronoun but leaves the verb plural.
    - text: has never explained how they choose
      reason: >-
        corrects the verb, but "they" has no plural noun to refer to except the finalists.
    - text: have never explained their way of choosing
      reason: >-
        rewords the clause and stays plural throughout.
  solution: >-
    In American usage, a group acting as a unit is singular. You need not rely on that rule here, because the words outside the underline, "nor has it" and "its members," have already made the decision. The underlined verb and pronoun must be consistent with them.

- id: extent-of-automation
  difficulty: 1.4
  stem: >-
    The extent to which the wages of dockworkers, warehouse clerks, and truck drivers <u>have been held down by automation and remain a matter of dispute, as do</u> the number of jobs that have been lost to it.
  key:
    text: have been held down by automation remains a matter of dispute, as does
    reason: >-
      matches "have" to "wages," "remains" to "extent," and "does" to "the number."
  distractors:
    - original: true
      reason: >-
        gives "remain" to the wages, so that "extent" has no verb, and pairs "do" with "the number."
    - text: has been held down by automation remains a matter of dispute, as does
      reason: >-
        uses "has" for "wages," the subject of the inner clause.
    - text: have been held down by automation remains a matter of dispute, as do
      reason: >-
        gets two verbs right, but the last agrees with "jobs" instead of "the number."
    - text: has been held down by automation and remains a matter of dispute, as does
      reason: >-
        gives the plural "wages" two singular verbs and leaves "extent" with no verb of its own.
  solution: >-
    Three verbs have three subjects. The first verb belongs to the inner clause (wages have been held down). The second returns to the main subject (the extent remains). The third comes before its subject (as does the number).

- id: its-versus-their-bees
  difficulty: 0.5
  stem: >-
    When a colony of honeybees outgrows <u>their hive, the old queen leaves with about half of the workers, and they settle</u> nearby while scouts search for a new home.
  key:
    text: its hive, the old queen leaves with about half of the workers, and this swarm settles
    reason: >-
      uses "its" for the colony and names the departing group.
  distractors:
    - original: true
      reason: >-
        uses "their" for "a colony," which the verb "outgrows" has just treated as singular.
    - text: their hive, the old queen and about half of the workers leave, settling
      reason: >-
        has a sound main clause but keeps the plural pronoun for the colony.
    - text: their hive, the old queen, along with about half of the workers, leaves and settles
      reason: >-
        handles "along with" correctly but calls the colony "their" after the singular verb "outgrows."
    - text: its hive, and the old queen and about half of the workers leave and settle
      reason: >-
        has the right pronoun, but "and" extends the "When" clause, so that the sentence has no main clause.
  solution: >-
    The verb just before the underline, "outgrows," shows that the subject is "colony," so the hive is "its." After that, notice how the queen and workers are joined: "and" makes a plural subject, while "with" and "along with" do not.

- id: news-of-layoffs
  difficulty: -0.5
  stem: >-
    News of the planned closings of two assembly plants and three parts depots <u>were leaked to reporters before they were</u> shared with the employees whose jobs would disappear.
  key:
    text: was leaked to reporters before it had been
    reason: >-
      uses a singular verb and a singular pronoun for "news."
  distractors:
    - original: true
      reason: >-
        treats "news" as plural, and "they" seems to mean the reporters.
    - text: were leaked to reporters before being
      reason: >-
        removes the pronoun but keeps the plural verb.
    - text: was leaked to reporters before they were
      reason: >-
        repairs the verb, but "they" now says that the reporters or the closings were shared.
    - text: have been leaked to reporters before it was
      reason: >-
        pairs a plural verb with a singular pronoun and uses the wrong tense for a past sequence.
  solution: >-
    "News" ends in "s" but is always singular, like "physics" or "measles." The plurals that follow it all sit inside prepositional phrases. Both the verb and the later pronoun refer to the news, so both must be singular.

- id: do-so-not-do-it
  difficulty: 1.1
  stem: >-
    Although the city's charter allows the mayor to veto individual items in the budget, no mayor has <u>done it since 1974, and the council have come to regard them as its</u> own preserve.
  key:
    text: done so since 1974, and the council has come to regard spending decisions as its
    reason: >-
      uses "done so" for the action and names what the council regards as its own.
  distractors:
    - original: true
      reason: >-
        gives "council" the plural verb "have" and then the singular pronoun "its."
    - text: done so since 1974, the council has come to regard the budget as its
      reason: >-
        has sound pronouns but drops "and," joining two complete sentences with only a comma.
    - text: done so since 1974, and council members have come to regard the budget as its
      reason: >-
        uses "done so" correctly but leaves the singular "its" to refer to the plural "members."
    - text: vetoed it since 1974, and the council has come to regard it as its
      reason: >-
        makes "it" the whole budget or the charter, although the power in question is to veto individual items.
  solution: >-
    "Done so" refers back to the whole action, vetoing individual items, whereas "vetoed it" points to a single noun. The second half tests a collective noun: whichever verb the council takes, the pronoun must agree, and in American usage both are singular.

- id: more-than-one
  difficulty: 1.6
  stem: >-
    More than one of the witnesses who <u>were interviewed after the collision has since changed the account that he or she</u> first gave to the police.
  key:
    original: true
    reason: >-
      uses "were" for the witnesses interviewed and the singular "has" that "more than one" takes.
  distractors:
    - text: was interviewed after the collision has since changed the account that he or she
      reason: >-
        uses "was," although "who" refers to the plural "witnesses."
    - text: was interviewed after the collision has since changed the accounts that were
      reason: >-
        uses "was" for "witnesses" and ends with the ungrammatical "were first gave."
    - text: was interviewed after the collision and has since changed the account that he or she
      reason: >-
        gives "witnesses" two singular verbs and leaves "more than one" without a main verb.
    - text: were interviewed after the collision and have since changed the account they
      reason: >-
        puts both verbs inside the "who" clause, so that the sentence never reaches a main verb.
  solution: >-
    The "who" clause identifies the group from which some are drawn, so it agrees with "witnesses." The main subject is "more than one," which by convention takes a singular verb even though its meaning is plural. A plural verb followed closely by a singular one is therefore correct.

- id: ones-and-those
  difficulty: 0.7
  stem: >-
    The tomatoes that the cooperative ships to supermarkets are picked while still green, whereas <u>that sold at its own stand is left on the vine until it is</u> fully ripe.
  key:
    text: those sold at its own stand are left on the vine until they are
    reason: >-
      uses plural forms throughout for the tomatoes and "its" for the cooperative.
  distractors:
    - original: true
      reason: >-
        uses the singular "that," although the noun it replaces is the plural "tomatoes."
    - text: they are sold at its own stand and left on the vine until
      reason: >-
        uses "they," which means the very tomatoes that were shipped green.
    - text: those sold at their own stand are left on the vine until
      reason: >-
        uses "their," which gives the stand to the supermarkets or to the tomatoes.
    - text: the one sold at their own stand is left on the vine until it is
      reason: >-
        shrinks the second batch to a single tomato and calls the singular cooperative "their."
  solution: >-
    "They" refers to the same things already mentioned, while "those" introduces other things of the same kind. The sentence contrasts two different batches, so it needs "those." The cooperative "ships," so it is singular and the stand is "its."

- id: compound-abstract
  difficulty: 1.0
  stem: >-
    The speed with which the new bank approved loans and the readiness of its officers to visit customers at home <u>was admired even by its competitors, several of which have</u> since adopted the same practices.
  key:
    text: were admired even by its competitors, several of which have
    reason: >-
      uses "were" for the two-part subject and "have" for "several."
  distractors:
    - original: true
      reason: >-
        uses a singular verb, although the subject has two parts, "the speed" and "the readiness."
    - text: was admired even by its competitors, and several have
      reason: >-
        has a sound second clause but still gives two subjects a singular verb.
    - text: were admired even by its competitors, several of which are
      reason: >-
        has the plural main verb, but "are" cannot combine with "since adopted" after the underline.
    - text: has been admired even by its rivals, one of which has
      reason: >-
        changes the tense but still gives a singular verb to two subjects joined by "and."
  solution: >-
    Reduce each long phrase to its head noun: the speed and the readiness. Each is singular, and so is the nearest noun, "home," but two subjects joined by "and" take a plural verb. The length of the first phrase is what hides the conjunction.

- id: rival-chemists
  difficulty: 1.9
  stem: >-
    The letters exchanged by the two chemists show that each man believed <u>that the other had stolen their ideas and that neither</u> was willing to let a third party examine the laboratory notebooks.
  key:
    text: that the other had stolen his ideas and that neither one
    reason: >-
      keeps "each," "his," and "neither ... was" singular throughout.
  distractors:
    - original: true
      reason: >-
        uses the plural "their" for "each man," so that the ideas seem to belong to both chemists.
    - text: that the other had stolen his ideas and that the two of them
      reason: >-
        has the right possessive, but the plural "the two of them" cannot be the subject of "was."
    - text: each other to have stolen ideas and that neither of them
      reason: >-
        mixes two reciprocal patterns, producing "each man believed each other."
    - text: that their ideas had been stolen by the other and that both
      reason: >-
        uses "their" for "each man" and makes the plural "both" the subject of "was willing."
  solution: >-
    Two people are involved, but "each" and "neither" consider them one at a time, and both words are singular. The reciprocal idea is expressed either as "they suspected each other" or as "each suspected the other"; the two patterns cannot be mixed.
