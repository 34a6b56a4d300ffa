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
    Attached to the auditor's report on the two clinics <u>was a list of their missing invoices, arranged by date,</u> and a letter in which the treasurer explains why she approved the payments.
  key:
    text: were a list of their missing invoices, sorted by date,
    reason: >-
      uses a plural verb for the list and the letter, and "their" for the clinics.
  distractors:
    - original: true
      reason: >-
        agrees with "a list" alone, although the subject continues after the underline with "and a letter."
    - text: was a dated list of the invoices they had mislaid
      reason: >-
        rewords the first item but keeps a singular verb for the two things that were attached.
    - text: were a list of the invoices that it had mislaid
      reason: >-
        has the plural verb, but "it" cannot mean the two clinics and so says that the report mislaid them.
    - text: is a list, arranged by date, of their missing invoices
      reason: >-
        changes the tense but not the number: a list and a letter "are" attached.
  solution: >-
    The sentence is inverted, so restore the usual order: a list and a letter were attached to the report. The second half of the subject lies beyond the underline, so read to the end before choosing the verb.

- id: company-and-its-rivals
  difficulty: 0.1
  stem: >-
    Now that the patent on its best-selling adhesive has expired, <u>the company expects that its rivals will introduce versions of their own and that its</u> share of the market will shrink.
  key:
    original: true
    reason: >-
      uses "its" for the company and "their" for the rivals.
  distractors:
    - text: they expect that each of their rivals will introduce its own version and that their
      reason: >-
        names no company at all, so neither "they" nor the opening "its" has an antecedent.
    - text: the company expects that each of its rivals will introduce its own version and that their
      reason: >-
        ends with "their," which seems to predict that the rivals' share will shrink.
    - text: the company's managers expect rivals to introduce versions of their own and that their
      reason: >-
        leaves the opening "its" without a noun and pairs the infinitive "to introduce" with a "that" clause.
    - text: its rivals are expected to introduce versions of their own, so that their
      reason: >-
        never names the company to which "its" refers, and says that the rivals' share will shrink.
  solution: >-
    A pronoun may come before its noun, as the opening "its" does, but the noun must then appear, and every later pronoun for it must also be singular. The party whose share will shrink is the company that has lost its patent.

- id: ten-years-is
  difficulty: 0.8
  stem: >-
    Many of the tenants have complained that thirty days <u>are too little time to move, and the housing office, after dozens of letters, agrees</u> with them.
  key:
    text: is too little time to move, and the housing office, after dozens of letters, agrees
    reason: >-
      treats the period as one amount and matches "agrees" to "office."
  distractors:
    - original: true
      reason: >-
        treats "thirty days" as separate days, although the sentence judges the period as a single amount.
    - text: is too little time to move, the housing office, after reading dozens of letters, agrees
      reason: >-
        has the right verbs but drops "and," joining two complete sentences with only a comma.
    - text: are too short a time to move, and housing officials, after dozens of letters, agree
      reason: >-
        pairs "officials" with "agree" correctly but gives a plural verb to a single period of time.
    - text: is too little time to move, and the housing office, after dozens of their letters, agree
      reason: >-
        treats the period as one amount but matches "agree" to "letters" instead of to "office."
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
    In the Dutch flower trade, <u>they sell many blooms at auctions where prices start high and fall until buyers accept them</u>.
  key:
    text: many blooms are sold at auctions in which the price starts high and falls until a buyer accepts it
    reason: >-
      drops the vague "they" and uses "it" for the price.
  distractors:
    - original: true
      reason: >-
        opens with a "they" that refers to no one; the sentence mentions a trade but no traders.
    - text: they sell many blooms at auctions where the price starts high and falls until someone accepts it
      reason: >-
        uses "it" correctly for the price but opens with a "they" that has no antecedent.
    - text: it sells many blooms at auctions in which the price starts high and falls until a buyer accepts it
      reason: >-
        makes "it" the seller, but "trade" names the setting and cannot sell in itself.
    - text: many blooms are sold at auctions in which the price starts high and falls until they accept it
      reason: >-
        leaves "they" with only "blooms" and "auctions" to refer to, and neither can accept a price.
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
    - text: carries instruments that measure sea level to within a few centimeters, having
      reason: >-
        closes the "which" clause correctly but turns the main verb into a participle, leaving a fragment.
  solution: >-
    The commas mark off a clause with its own subject, the singular "each." Once the second comma closes that clause, the sentence returns to its plural subject. The word "together" after the underline confirms that the main verb concerns both satellites.

- id: not-only-but-also-subject
  difficulty: 1.1
  stem: >-
    Not only the paintings in the east gallery but also the carved ceiling above them <u>were damaged by the leak, and the costs of restoration are</u> expected to exceed the museum's insurance.
  key:
    text: was damaged by the leak, and the cost of restoration is
    reason: >-
      matches the first verb to the nearer subject, "ceiling," and the second to "cost."
  distractors:
    - original: true
      reason: >-
        treats "not only ... but also" as if it were "and"; the verb must agree with "ceiling."
    - text: were damaged by the leak, and the cost of restoring them is
      reason: >-
        pairs "cost" with "is" correctly, but the first verb must agree with "ceiling."
    - text: was damaged by the leak, the cost of restoring all of them is
      reason: >-
        has the right verbs but drops "and," leaving two complete sentences joined by a comma.
    - text: have been damaged by the leak, and the cost of restoration is
      reason: >-
        changes the tense but matches the verb to "paintings" or "them" instead of to "ceiling."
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
    - text: misleads the public, critics say, by leaving out
      reason: >-
        needs no pronoun but treats the published figures as singular, as though "statistics" named the field.
    - text: has been misleading, critics say, in omitting
      reason: >-
        matches "has" to "ministry" or "safety" instead of to the plural "statistics."
    - text: are misleading, critics say, they omit
      reason: >-
        has the plural verb and pronoun but drops "because," joining two sentences with a comma.
  solution: >-
    "Statistics" is singular when it names the field of study and plural when it means figures. Things that a ministry publishes are figures. The singular verb "publishes," which belongs to "ministry," and the singular noun "safety" both nudge the ear the wrong way.

- id: seabird-wingspan
  difficulty: 1.7
  stem: >-
    Although the wingspan of the extinct seabird was nearly twice <u>those of any living albatross, its bones were so thin that the bird</u> probably weighed little more than a large swan.
  key:
    text: that of any living albatross, its bones were so thin that the bird
    reason: >-
      uses the singular "that" for "wingspan" and "its" for the seabird, and names what weighed so little.
  distractors:
    - original: true
      reason: >-
        has a sound main clause but uses the plural "those" for the singular "wingspan."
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
    What has most puzzled historians of the expedition <u>are not the route that its leaders chose but their reason for ignoring</u> the advice of every guide they hired.
  key:
    text: is not the route that its leaders chose but their reasons for ignoring
    reason: >-
      matches "is" to the singular "what has puzzled" and uses a possessive for the leaders.
  distractors:
    - original: true
      reason: >-
        matches "are" to "historians," although "what has puzzled," "route," and "reason" are all singular.
    - text: is not the route their leaders chose but their reasons for ignoring
      reason: >-
        uses "their leaders," making them the leaders of the historians.
    - text: have been not the route its leaders chose but their reason for ignoring
      reason: >-
        changes the tense but again uses a plural verb for a singular subject.
    - text: being not the routes its leaders chose but their reason for ignoring
      reason: >-
        avoids the question of number with a participle, which leaves the sentence without a main verb.
  solution: >-
    A "what" clause can be a subject, and its own verb shows its number: "what has puzzled" is singular. The linking verb can stay singular even if a plural comes after it. Then sort the pronouns: the expedition is "it," and the leaders are "they."
