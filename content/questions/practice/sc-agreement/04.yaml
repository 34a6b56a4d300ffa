- id: effects-of-strike
  difficulty: -1.5
  stem: >-
    The effects of last winter's month-long strike at the country's only aluminum smelter <u>is still being felt by the companies that makes</u> window frames and beverage cans.
  key:
    text: continue to be felt by makers of
    reason: >-
      gives the plural subject "effects" the plural verb "continue."
  distractors:
    - original: true
      reason: >-
        uses singular verbs for both "effects" and "companies."
    - text: is still being felt by the companies that make
      reason: >-
        repairs the second verb but matches the first to "strike" or "smelter."
    - text: are still being felt by the companies that makes
      reason: >-
        repairs the first verb but leaves "companies that makes."
    - text: has continued to be felt by the companies that make
      reason: >-
        changes the tense, but "has" is still singular.
  solution: >-
    The subject is the first noun, "effects." The singular nouns that follow, "strike" and "smelter," are objects of prepositions and cannot control the verb. A verb after "that" agrees with the noun before "that." The right answer may reword the sentence, so test its verb instead of looking for "are."

- id: attached-to-report
  difficulty: 0.4
  stem: >-
    Attached to the auditor's report <u>was a list of the missing invoices and a letter in which the treasurer explains</u> why she approved the payments without them.
  key:
    text: were a list of the missing invoices and a letter from the treasurer explaining
    reason: >-
      uses a plural verb for the two things that were attached.
  distractors:
    - original: true
      reason: >-
        matches "was" to "report" or to "a list" alone, though the subject is a list and a letter.
    - text: was a list of the missing invoices and a letter in which the treasurer explained
      reason: >-
        adjusts the last verb but leaves a singular verb before a compound subject.
    - text: were a list of the missing invoices, as well as a letter in which the treasurer explains
      reason: >-
        uses "were" after changing "and" to "as well as," which leaves only the singular "list" as subject.
    - text: is a list of the missing invoices and a letter where the treasurer explains
      reason: >-
        is still singular and uses "where" for a letter.
  solution: >-
    The sentence is inverted, so restore the usual order: a list and a letter were attached to the report. When choices vary both the verb and the connector, judge them together. "And" calls for a plural verb, and "as well as" does not.

- id: company-and-its-rivals
  difficulty: 0.1
  stem: >-
    Now that the patent on its best-selling adhesive has expired, <u>the company expects that its rivals will introduce versions of their own and that its</u> share of the market will shrink.
  key:
    original: true
    reason: >-
      uses "its" for the company and "their" for the rivals.
  distractors:
    - text: the company expects their rivals to introduce versions of their own and that their
      reason: >-
        calls the company "their," contradicting the opening "its," and pairs an infinitive with a clause.
    - text: the company expects that each of their rivals will introduce their own version and that their
      reason: >-
        uses "their" for two singular nouns, "company" and "each."
    - text: they expect that each of their rivals will introduce its own version and that their
      reason: >-
        names no company at all, so neither "they" nor the opening "its" has an antecedent.
    - text: the company expects that each of its rivals will introduce its own version and that their
      reason: >-
        ends with "their," which seems to predict that the rivals' share will shrink.
  solution: >-
    A pronoun may come before its noun, as the opening "its" does, but the noun must then appear, and every later pronoun for it must also be singular. The party whose share will shrink is the company that has lost its patent.

- id: ten-years-is
  difficulty: 0.8
  stem: >-
    Many of the tenants have complained that thirty days <u>are too short a time in which to find new apartments, and the city's housing office, which has received dozens of their letters, agree</u>.
  key:
    text: is too little time to find new apartments, and the city's housing office, having received dozens of their letters, agrees
    reason: >-
      treats the period as one amount and matches "agrees" to "office."
  distractors:
    - original: true
      reason: >-
        treats one period as thirty separate things and matches "agree" to "letters."
    - text: is too short a time in which to find new apartments, and the city's housing office, which has received dozens of their letters, agree
      reason: >-
        corrects the first verb but leaves "office" with the plural "agree."
    - text: are too short a time in which to find new apartments, and the city's housing office, which have received dozens of their letters, agrees
      reason: >-
        keeps "are" and gives the office one plural verb and one singular.
    - text: is too short a time in which to find new apartments, and the city's housing office, which have received dozens of its letters, agree
      reason: >-
        uses two plural verbs for the office and "its" for the tenants.
  solution: >-
    A sum of money, a distance, or a period of time is singular when it is thought of as one quantity: thirty days is not long. The last verb is far from its subject, so remove the modifier between the commas and read "the office agrees."

- id: anyone-who
  difficulty: -0.6
  stem: >-
    Anyone who <u>wish to fish in the park's lakes are required to buy a permit, which are</u> sold at the visitor center and at most shops in the village.
  key:
    text: wishes to fish in the park's lakes must buy one of the permits
    reason: >-
      gives "anyone who" a singular verb and lets "sold" modify "permits."
  distractors:
    - original: true
      reason: >-
        uses plural verbs for the singular "anyone" and for "a permit."
    - text: wishes to fish in the park's lakes are required to buy a permit, which is
      reason: >-
        lets the nearby "lakes" pull the main verb into the plural.
    - text: wish to fish in the park's lakes is required to buy a permit, which is
      reason: >-
        has the main verb right but not the verb after "who," which also refers to "anyone."
    - text: wishes to fish in the park's lakes is required to buy a permit, which are
      reason: >-
        follows the singular "a permit" with "which are."
  solution: >-
    "Anyone," "everyone," and "someone" are singular, and so is a "who" that refers to them. There are three verbs to check in most of the choices, and a single slip in any of them is enough to eliminate the choice.

- id: they-no-antecedent
  difficulty: 0.2
  stem: >-
    In the Dutch flower trade, <u>they sell many blooms at auctions where the price starts high and falls until someone accepts them</u>.
  key:
    text: many blooms are sold at auctions in which the price starts high and falls until a buyer accepts it
    reason: >-
      drops the vague "they" and uses "it" for the price.
  distractors:
    - original: true
      reason: >-
        opens with a "they" that refers to no one and ends with "them" for the singular "price."
    - text: they sell many blooms at auctions where the price starts high and falls until someone accepts it
      reason: >-
        corrects the last pronoun but keeps a "they" that has no antecedent.
    - text: it sells many blooms at auctions where prices start high and fall until someone accepts it
      reason: >-
        uses one "it" with no doer to refer to and another for the plural "prices."
    - text: many blooms sell at auctions where the price starts high and falls until they accept it
      reason: >-
        uses "they," whose only possible antecedents are the blooms and the auctions.
  solution: >-
    Conversation allows a loose "they" for people in general, but edited prose does not. Each pronoun needs a noun in the sentence, and "trade" names an activity, not traders. A passive verb is a good solution when the doers do not matter.

- id: two-satellites
  difficulty: 1.3
  stem: >-
    The two satellites, each of which <u>carries instruments that measure the height of the sea to within a few centimeters, have</u> together produced a record that spans three decades.
  key:
    original: true
    reason: >-
      matches "carries" to "each," "measure" to "instruments," and "have" to "satellites."
  distractors:
    - text: carry instruments for measuring the height of the sea to within a few centimeters, have
      reason: >-
        makes the first verb agree with "which," but its subject is "each."
    - text: carries instruments for measuring the height of the sea to within a few centimeters, has
      reason: >-
        lets the singular "each" control the main verb, whose subject is "satellites."
    - text: carry instruments for measuring the height of the sea to within a few centimeters, has
      reason: >-
        reverses the numbers of both verbs.
    - text: carries an instrument for measuring the height of the sea to within a few centimeters, having
      reason: >-
        gets the inner clause right but leaves "satellites" with no main verb.
  solution: >-
    The commas mark off a clause with its own subject, the singular "each." Once the second comma closes that clause, the sentence returns to its plural subject. The word "together" after the underline confirms that the main verb concerns both satellites.

- id: not-only-but-also-subject
  difficulty: 1.1
  stem: >-
    Not only the paintings in the east gallery but also the carved ceiling above them <u>were damaged by the leak, and the cost of restoring it and them are</u> expected to exceed the museum's insurance.
  key:
    text: was damaged by the leak, and the cost of restoration is
    reason: >-
      matches the first verb to the nearer subject, "ceiling," and the second to "cost."
  distractors:
    - original: true
      reason: >-
        treats "not only ... but also" as though it were "and," and gives "cost" a plural verb.
    - text: were damaged by the leak, and the cost of restoring them is
      reason: >-
        corrects the second verb, but the first must agree with "ceiling."
    - text: was damaged by the leak, and the cost of restoring them are
      reason: >-
        has the first verb right but lets "them" control the second.
    - text: were damaged by the leak, and the costs of restoration is
      reason: >-
        uses a plural verb for "ceiling" and a singular one for "costs."
  solution: >-
    Although "not only X but also Y" means that both were affected, it follows the same rule as "either ... or": the verb agrees with Y. The head of Y is "ceiling"; the plural "them" beside the verb is only the object of "above."

- id: road-statistics
  difficulty: 0.6
  stem: >-
    The statistics that the ministry publishes on road safety <u>is misleading, critics say, because it omits</u> any death that occurs more than a week after an accident.
  key:
    text: mislead the public, critics say, by omitting
    reason: >-
      gives the plural "statistics" a plural verb and needs no pronoun.
  distractors:
    - original: true
      reason: >-
        treats published figures as singular in both the verb and the pronoun.
    - text: is misleading, critics say, because they omit
      reason: >-
        pairs a singular verb with a plural pronoun for the same noun.
    - text: are misleading, critics say, because they omits
      reason: >-
        has the right main verb and pronoun but follows "they" with "omits."
    - text: has been misleading, critics say, because of omitting
      reason: >-
        changes the tense but keeps a singular verb.
  solution: >-
    "Statistics" is singular when it names the field of study and plural when it means figures. Things that a ministry publishes are figures. The singular verb "publishes," which belongs to "ministry," and the singular noun "safety" both nudge the ear the wrong way.

- id: seabird-wingspan
  difficulty: 1.7
  stem: >-
    Although the wingspan of the extinct seabird was nearly twice <u>those of any living albatross, their bones were so thin that it</u> probably weighed little more than a large swan.
  key:
    text: that of any living albatross, its bones were so thin that the bird
    reason: >-
      uses the singular "that" for "wingspan" and "its" for the seabird, and names what weighed so little.
  distractors:
    - original: true
      reason: >-
        uses "those" for the singular "wingspan" and "their" for a single bird.
    - text: those of any living albatross, its bones were so thin that it
      reason: >-
        keeps the plural "those," though any one albatross has one wingspan.
    - text: that of any living albatross, their bones were so thin that they
      reason: >-
        uses plural pronouns when the sentence has mentioned no plural birds.
    - text: those of living albatrosses, their bones were so thin that they
      reason: >-
        supplies a plural noun, but the pronouns now describe living albatrosses instead of the extinct bird.
  solution: >-
    Making the pronouns agree with some noun is not enough; they must agree with the right one. "Although" sets up a surprise about the extinct bird: it had huge wings yet was light. Every pronoun in the main clause should therefore be singular.

- id: majority-of
  difficulty: -0.5
  stem: >-
    The majority of the manuscripts that arrive at the journal's office <u>are rejected within a week, but each one that survives is</u> sent to at least three reviewers.
  key:
    original: true
    reason: >-
      uses a plural verb for most of the manuscripts and singular verbs for "each one."
  distractors:
    - text: is rejected within a week, but each of those that survive are
      reason: >-
        treats many manuscripts as one thing and "each" as plural.
    - text: are rejected within a week, but each of those that survive are
      reason: >-
        lets "those" control the last verb, whose subject is "each."
    - text: is rejected within a week, but all of those that survives are
      reason: >-
        uses singular verbs for "the majority of the manuscripts" and for "those."
    - text: are rejected within a week, but those that survive is
      reason: >-
        gives the plural "those" the singular "is."
  solution: >-
    "The majority of" followed by a plural noun simply means "most of," and it takes a plural verb. The second clause changes to one manuscript at a time. Find the subject of each clause separately instead of expecting the two verbs to match.

- id: subject-complement-trap
  difficulty: 2.0
  stem: >-
    What has most puzzled historians of the expedition <u>are not the route its leaders chose but the reasons for them ignoring</u> the advice of every guide they hired.
  key:
    text: is not the route that its leaders chose but their reasons for ignoring
    reason: >-
      matches "is" to the singular "what has puzzled" and uses a possessive for the leaders.
  distractors:
    - original: true
      reason: >-
        uses "are," though "has" has already made the subject singular, and writes "them ignoring" for "their ignoring."
    - text: are not the route its leaders chose but their reasons for ignoring
      reason: >-
        makes the verb agree with "reasons," which follows it, instead of with the subject.
    - text: is not the route their leaders chose but their reasons for ignoring
      reason: >-
        uses "their leaders," making them the leaders of the historians.
    - text: have been not the route its leaders chose but their reasons for ignoring
      reason: >-
        changes the tense but again uses a plural verb for a singular subject.
  solution: >-
    A "what" clause can be a subject, and its own verb shows its number: "what has puzzled" is singular. The linking verb must follow suit even if a plural comes after it. Then sort the pronouns: the expedition is "it," and the leaders are "they."
