- id: variety-of-apples
  difficulty: -1.2
  stem: >-
    The nursery's catalog, which lists more than three hundred varieties of apples, pears, and plums, <u>are mailed every January to customers who has</u> placed an order in the previous two years.
  key:
    text: goes out every January to anyone who has
    reason: >-
      gives the singular "catalog" and the singular "anyone" singular verbs.
  distractors:
    - original: true
      reason: >-
        uses a plural verb for "catalog" and a singular one for "customers."
    - text: are mailed every January to customers who have
      reason: >-
        repairs the second verb but matches the first to the list of fruit.
    - text: is mailed every January to customers who has
      reason: >-
        repairs the first verb but leaves "customers who has."
    - text: are mailed every January to each customer who have
      reason: >-
        has plural verbs for two singular nouns, "catalog" and "customer."
  solution: >-
    A clause between commas never changes the number of the subject, even when it ends with a string of plurals. Lift it out and read "The catalog goes out." A verb after "who" takes its number from the word just before "who."

- id: both-and-neither
  difficulty: 0.3
  stem: >-
    Two translations of the epic appeared last year, but neither of them <u>capture the rhythm of the original, and both omit</u> the long list of ships with which the poem ends.
  key:
    text: conveys the original's rhythm, and each leaves out
    reason: >-
      uses singular verbs for both "neither" and "each."
  distractors:
    - original: true
      reason: >-
        matches "capture" to "them," although the subject is the singular "neither."
    - text: convey the original's rhythm, and each leaves out
      reason: >-
        treats "each" correctly but gives the equally singular "neither" a plural verb.
    - text: captures the rhythm of the original, both omit
      reason: >-
        has the right verbs but drops "and," joining two complete clauses with only a comma.
    - text: have conveyed the original's rhythm, and both leave out
      reason: >-
        changes the tense but still takes its number from "them" instead of from "neither."
  solution: >-
    Three pronouns can refer to a pair. "Both" takes the two together and is plural. "Neither" and "each" take them one at a time and are singular, even when "of them" stands between the pronoun and its verb.

- id: soil-sensors
  difficulty: 0.4
  stem: >-
    The rapid spread of inexpensive sensors that <u>measure the moisture in the soil has allowed growers to cut their</u> use of water by nearly a third.
  key:
    original: true
    reason: >-
      matches "measure" to "sensors," "has" to "spread," and "their" to "growers."
  distractors:
    - text: measure how moist the soil is have allowed growers to cut their
      reason: >-
        makes the main verb agree with "sensors" instead of "spread."
    - text: measure how moist the soil is, allowing growers to cut their
      reason: >-
        gives "spread" no verb, so the sentence is a fragment.
    - text: measures how moist the soil is has allowed growers to cut their
      reason: >-
        matches "measures" to "spread," although it is the plural sensors that do the measuring.
    - text: measure how moist the soil is and allow growers to cut their
      reason: >-
        puts both verbs inside the "that" clause, leaving the subject "spread" without a main verb.
  solution: >-
    Two verbs stand close together but have different subjects. Decide by meaning which noun does what: the sensors measure, and their spread has allowed the savings. A plural verb followed by a singular verb is exactly what the sentence needs.

- id: whose-job-it-is
  difficulty: 0.9
  stem: >-
    The inspectors whose job <u>it is to certify the city's elevators has fallen so far behind that one elevator has</u> not been examined in four years.
  key:
    text: is to certify the city's elevators have fallen so far behind that some elevators have
    reason: >-
      matches "is" to "job" and "have fallen" to "inspectors," and names what has gone unexamined.
  distractors:
    - original: true
      reason: >-
        matches "has fallen" to "job" or "it," although the main subject is the plural "inspectors."
    - text: it is to certify the city's elevators has fallen so far behind that some of them have
      reason: >-
        still matches the main verb to "job" instead of "inspectors."
    - text: it is to certify the city's elevators have fallen so far behind that it has
      reason: >-
        ends with an "it" that could mean only the job or the city.
    - text: is to certify the city's elevators and who have fallen so far behind that some have
      reason: >-
        adds a second relative clause, which leaves "the inspectors" without a main verb.
  solution: >-
    "Whose job is" and "whose job it is" are both correct, so that split is a decoy. The "whose" clause ends at "elevators," and the next verb returns to the main subject, "inspectors." Repeating "elevators" keeps the reader from thinking that the inspectors await examination.

- id: defective-appliance
  difficulty: -0.5
  stem: >-
    When a customer returns a defective appliance, the store sends <u>them to the manufacturer, where they are</u> taken apart so that the cause of the failure can be recorded.
  key:
    text: it to the manufacturer to be
    reason: >-
      uses the singular "it" for one appliance.
  distractors:
    - original: true
      reason: >-
        uses plural pronouns when only one appliance has been mentioned, so that the customer seems to be sent away.
    - text: them to the manufacturer, where it is
      reason: >-
        calls the same appliance first "them" and then "it."
    - text: it to the manufacturer, where they are
      reason: >-
        begins with the right pronoun and then switches to the plural.
    - text: those to the manufacturer, where they are
      reason: >-
        uses "those," which is plural and has no noun to point to.
  solution: >-
    The store may handle many returns, but the sentence describes them one at a time: a customer, an appliance. Pronouns must follow the noun that is actually on the page, so each reference to the appliance is singular.

- id: much-of-what
  difficulty: 1.0
  stem: >-
    Much of what is known about the customs of the river villages <u>come from the journals of two fur traders, neither of them</u> able to speak the local language.
  key:
    text: derives from journals kept by two fur traders, neither of them
    reason: >-
      gives "much" a singular verb and ends with a phrase that needs no verb.
  distractors:
    - original: true
      reason: >-
        matches "come" to "customs" or "villages," although the subject is the singular "much."
    - text: come from the journals of two fur traders, neither of whom was
      reason: >-
        gives "neither" a singular verb but matches the main verb to "customs" or "villages."
    - text: comes from the journals of two fur traders, neither of them was
      reason: >-
        has both verbs in the singular but creates a comma splice.
    - text: derive from journals kept by two fur traders who were not
      reason: >-
        has a sound closing clause but gives the singular "much" the plural verb "derive."
  solution: >-
    "Much" is always singular, and so is "neither." The trap is the choice that has both singular verbs but changes "whom" to "them," turning the ending into a separate sentence. "Neither of them able to speak," with no verb at all, is a proper modifier.

- id: not-x-but-y-subject
  difficulty: 1.4
  stem: >-
    It is the interest payments on the stadium, and not the salary of any player, that <u>has pushed the club into deficit and now threatens its</u> place in the league.
  key:
    text: have driven the club into deficit and now endanger its
    reason: >-
      matches both verbs to "payments" and uses "its" for the club.
  distractors:
    - original: true
      reason: >-
        matches both verbs to "it" or "salary," although the real subject is the plural "payments."
    - text: has driven the club into deficit, thereby endangering its
      reason: >-
        turns the second verb into a modifier but leaves "has" with the plural "payments."
    - text: have pushed the club into deficit and now threaten their
      reason: >-
        has the right verbs, but "their" points to the payments instead of to the singular club.
    - text: is pushing the club into deficit and threatening its
      reason: >-
        changes the tense and agrees with the negated "salary," which does not govern the verb.
  solution: >-
    In "It is X that ...," the verb after "that" agrees with X, not with "it." When X is followed by "and not Y," the negated noun is ignored. The real subject of both verbs is therefore the plural "payments."

- id: merged-banks
  difficulty: 0.0
  stem: >-
    Although the two banks have merged, <u>each still issues its own cards</u> and maintains its own network of cash machines, to the confusion of many customers.
  key:
    original: true
    reason: >-
      supplies the singular subject that "maintains its," after the underline, requires.
  distractors:
    - text: both still issue their own cards
      reason: >-
        is consistent in itself, but the plural "both" cannot go on to "maintains its."
    - text: they each still issue their own cards
      reason: >-
        has the plural subject "they," which "each" does not change, so "maintains" fails to agree.
    - text: separate cards are still issued by each
      reason: >-
        makes "cards" the subject, leaving "maintains" with no singular subject that makes sense.
    - text: the two of them still issue separate cards
      reason: >-
        avoids a possessive but gives the singular verb "maintains" the plural subject "the two."
  solution: >-
    A clause like this can be written in the singular with "each" or in the plural with "both" or "they each." The words after the underline, "maintains its," have already made the choice, so the subject must be "each."

- id: means-singular
  difficulty: 1.1
  stem: >-
    Every means of reaching the stranded climbers <u>have been tried, but the weather and the loose rock on the upper slopes have</u> so far defeated the rescue teams.
  key:
    text: has been attempted, but bad weather and the loose rock of the upper slopes have
    reason: >-
      uses a singular verb for "every means" and a plural one for two obstacles joined by "and."
  distractors:
    - original: true
      reason: >-
        handles the compound subject correctly but treats "every means" as plural because it ends in "s."
    - text: have been tried, but the weather, together with the loose rock on the upper slopes, has
      reason: >-
        treats "together with" correctly as an aside but is misled by the "s" of "means."
    - text: has been tried, but the weather, together with the loose rocks on the upper slopes, have
      reason: >-
        corrects the first verb but treats "together with" as if it were "and."
    - text: were attempted, but bad weather, along with loose rock higher up, has
      reason: >-
        treats "along with" correctly but gives the singular "every means" the plural "were."
  solution: >-
    "Means" can be singular or plural, and the word before it decides: "all means have," but "every means has." In the second clause the right verb depends on the connector, so read each choice as a whole instead of choosing between "has" and "have" in advance.

- id: lent-tapestry
  difficulty: 0.7
  stem: >-
    The museum lent the tapestry to the cathedral for the anniversary celebrations, but <u>it was so damp that it began to grow mold, and it</u> demanded its return within a month.
  key:
    text: the church was so damp that the fabric began to grow mold, and the lender
    reason: >-
      names each of the three things, so that none can be mistaken for another.
  distractors:
    - original: true
      reason: >-
        uses "it" three times, for the cathedral, the tapestry, and the museum in turn.
    - text: it was so damp that the tapestry began to grow mold, and it
      reason: >-
        names the tapestry but still uses "it" for two different institutions.
    - text: the cathedral was so damp that it began to grow mold, and it
      reason: >-
        makes the cathedral grow the mold and demand the return.
    - text: it was so damp there that mold began to grow on them, and they
      reason: >-
        uses "them" and "they," although the tapestry and the museum are both singular.
  solution: >-
    Three singular nouns come before the underline, and any of them could be "it." A reader may be able to puzzle out the meaning, but a pronoun that changes its reference within one sentence is an error. Use nouns until only one candidate is left.

- id: few-little-remains
  difficulty: -0.8
  stem: >-
    Little of the original furniture <u>remain in the governor's house, but a few of the portraits that once hung in its hall has</u> recently been returned by private collectors.
  key:
    text: is left in the governor's house, but a few of the portraits from its hall have
    reason: >-
      uses a singular verb for "little" and a plural verb for "a few."
  distractors:
    - original: true
      reason: >-
        reverses the verbs, making "little" plural and "a few" singular.
    - text: remains in the governor's house, but a few of the portraits that once hung in its hall has
      reason: >-
        matches the last verb to "hall" instead of "a few."
    - text: remain in the governor's house, but a few of the portraits that once hung in its hall have
      reason: >-
        treats furniture as plural, though it is a mass noun.
    - text: remain in the governor's house, but a few of the portraits that once hung in their hall have
      reason: >-
        keeps the plural "remain" and calls the house "their."
  solution: >-
    "Furniture," like "equipment" and "luggage," covers many objects but is grammatically singular, and so is "little." "A few" refers to things that can be counted and is always plural. Each clause must be checked against its own subject.

- id: whoever-subject
  difficulty: 2.1
  stem: >-
    The founder's will leaves the vineyard to <u>whichever of her grandchildren first earns a degree in farming, provided that they</u> agrees to live on the property.
  key:
    text: whichever grandchild first earns a farming degree, provided that this heir
    reason: >-
      names one heir and supplies the singular subject that "agrees" requires.
  distractors:
    - original: true
      reason: >-
        shifts from one heir to "they," which cannot be the subject of the singular "agrees."
    - text: whomever among her grandchildren first earns a farming degree, provided that he or she
      reason: >-
        uses the object form "whomever," although the pronoun is the subject of "earns."
    - text: the first of her grandchildren to earn a degree in farming, provided that it
      reason: >-
        agrees in number, but "it" points to the vineyard, the will, or the degree instead of to a person.
    - text: those of her grandchildren who first earn farming degrees, provided that these heirs
      reason: >-
        is plural throughout and so clashes with the singular verb "agrees" after the underline.
  solution: >-
    The vineyard goes to one person, so the verbs and pronouns must be singular despite the nearby "grandchildren." The preposition "to" makes "whomever" tempting, but its object is the whole clause; inside that clause the pronoun is a subject.
