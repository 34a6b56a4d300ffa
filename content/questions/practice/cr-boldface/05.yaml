- id: prediction-and-basis-hotel
  difficulty: -1.0
  stem: |
    **Hotel rooms in Port Lorne are likely to be cheaper next summer than they were this year.** Three large hotels will open there in the spring, increasing the number of rooms by nearly a third. Meanwhile, **the number of visitors is not expected to grow,** since the town's small airport is already handling as many flights as it can.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "The first is the argument's main prediction; the second is a claim that supports it."
    reason: 'identifies the conclusion and one of its grounds.'
  distractors:
    - text: "The first is a claim that supports the argument's main prediction; the second is that prediction."
      reason: 'reverses the two; cheaper rooms are no reason to expect a lack of growth in visitors.'
    - text: "The first is the argument's main prediction; the second is a consideration that weighs against it."
      reason: 'misjudges the second, since flat demand makes lower prices more likely.'
    - text: 'The first is a prediction that the argument disputes; the second is the reason given for disputing it.'
      reason: "has the author oppose a forecast that is the author's own."
    - text: 'The first and the second are rival predictions about the same matter.'
      reason: 'treats compatible claims about different things as competitors.'
  solution: >-
    Both portions look to the future, so ask which one explains why we should believe the
    other. More rooms and no more visitors together give a reason to expect lower prices.
    The opening sentence is therefore the main conclusion, and the claim about visitors is
    part of the case for it.

- id: gray-lady-attribution
  difficulty: 1.4
  stem: |
    The portrait known as the Gray Lady has long been attributed to Sabine Roux. A dealer now disputes the attribution on the ground that **Roux's own list of her paintings does not mention it.** But Roux compiled that list from memory in old age, and it omits several works that are unquestionably hers. So **the list's silence shows very little,** and since the dealer offers nothing else, the traditional attribution should stand.

    In the argument above, the two boldface portions play which of the following roles?
  key:
    text: 'The first is the basis of a challenge; the second is an assessment that supports the main conclusion.'
    reason: "recognizes the dealer's evidence and the author's intermediate step."
  distractors:
    - text: 'The first is the basis of a challenge; the second is the main conclusion that the argument is meant to establish.'
      reason: 'stops at "So" and misses the final clause, which the second portion supports.'
    - text: 'The first is a claim that the argument shows to be false; the second is a conclusion drawn from that demonstration.'
      reason: 'has the author deny the omission, when only its importance is denied.'
    - text: 'The first is the position that the argument opposes; the second is an assessment that supports the main conclusion.'
      reason: "confuses the dealer's ground with his position, that the attribution is wrong."
    - text: 'The first is evidence for the traditional attribution; the second concedes that this evidence is not decisive.'
      reason: 'puts the list on the wrong side of the dispute.'
  solution: >-
    "On the ground that" marks the first portion as the dealer's evidence. The author
    accepts it as a fact, gives two reasons for discounting it and concludes that it shows
    little. That conclusion is then combined with one more premise to reach the real point:
    the attribution should stand.

- id: cost-of-inaction-method
  difficulty: -0.5
  stem: |
    Council member: Repairing the roof of the town hall would cost $200,000. In a year when money is so tight, we cannot afford it.

    Mayor: Water is already getting into the beams. The surveyor tells us that if we wait even two years, they will have to be replaced along with the roof, at three times the price. It is waiting that we cannot afford.

    The mayor responds to the council member by
  key:
    text: "arguing that the council member's own concern about money favors the action that the council member opposes"
    reason: 'describes the appeal to the greater cost of delay.'
  distractors:
    - text: "disputing the council member's estimate of what the repair would cost this year"
      reason: 'misreads the mayor, who never questions the $200,000.'
    - text: 'claiming that the safety of the building matters more than any expense'
      reason: 'introduces safety, although the mayor speaks only of money.'
    - text: 'identifying a source of funds that the council member has overlooked'
      reason: 'mentions new funds, and none are proposed.'
    - text: "denying that the town's budget is tight"
      reason: 'has the mayor reject a premise that is left standing.'
  solution: >-
    The mayor does not set a different value against the council member's thrift. Instead,
    the mayor accepts that money is what matters and adds a fact: delay would triple the
    bill. Someone who cares about the budget should therefore want the repair done now.

- id: two-explanations-neither-endorsed
  difficulty: 1.9
  stem: |
    Small firms that borrow from local banks fail less often than those that borrow from national ones. Some economists hold that **local bankers are better at judging which applicants are sound.** Others hold that **local bankers are more patient with borrowers who run into trouble.** The two camps have spent years gathering further figures on failure rates, but since both accounts predict the same rates, no such figures can settle their dispute.

    In the argument given, the two boldface portions play which of the following roles?
  key:
    text: 'They are competing explanations of a finding, and the argument neither endorses nor rejects either one of them.'
    reason: 'fits a conclusion that is only about the evidence.'
  distractors:
    - text: 'They are competing explanations of a finding, and the argument concludes that neither of them accounts for that finding adequately.'
      reason: 'confuses being unable to choose between them with rejecting both.'
    - text: 'The first is an explanation that the argument rejects; the second is the explanation that it favors.'
      reason: 'assumes the usual pattern, but the author takes no side.'
    - text: 'They are claims that the argument concludes are merely two ways of stating the same explanation.'
      reason: 'mistakes making the same prediction for being the same account.'
    - text: 'They are findings that the argument seeks to show are consistent with each other.'
      reason: 'calls hypotheses findings; the only finding is in the first sentence.'
  solution: >-
    Do not assume that the author must pick a winner. The conclusion is that a certain kind
    of data cannot decide between two accounts. Both may explain the finding perfectly well,
    and they remain different, since one concerns choosing borrowers and the other concerns
    treating them. The author is neutral between them.

- id: crooked-streets
  difficulty: 0.4
  stem: |
    Visitors to Tarnby are often told that **its streets were made crooked in order to confuse invaders.** The story is appealing, but the town was never walled or garrisoned, and no one seems to have feared an attack. Old maps reveal a humbler truth: **each bend follows the boundary of a field that was there before the houses.** The streets are crooked simply because builders bought their land one field at a time.

    In the argument, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is an account that the argument rejects; the second is evidence for the account that it offers instead.'
    reason: 'matches the legend and the map evidence.'
  distractors:
    - text: 'The first is an account that the argument rejects; the second is the evidence on which that rejected account was based.'
      reason: 'gives the maps to the legend, though they support the author.'
    - text: 'The first is a fact that the argument seeks to explain; the second is evidence for the explanation that the argument offers.'
      reason: 'overlooks that the first includes a purpose, which the author denies.'
    - text: "The first is the argument's conclusion; the second is an observation that supports it."
      reason: "takes the story told to visitors for the author's view."
    - text: 'The first is an account that the argument rejects; the second is a point conceded to its defenders.'
      reason: "treats the author's best evidence as a concession."
  solution: >-
    That the streets are crooked is a fact, but the first portion says *why* they are, and
    the author rejects that reason. The second portion reports what old maps show. From it
    the author draws the rival explanation given in the last sentence, which is the
    conclusion.

- id: open-kitchens-method
  difficulty: 0.9
  stem: |
    Hana: Every one of the ten most successful restaurants in this city has an open kitchen that diners can see into. If we want our new restaurant to succeed, that is the design to choose.

    Luis: Almost every restaurant opened here in the past fifteen years has had an open kitchen, including the hundreds that have since gone out of business.

    Luis challenges Hana's argument by
  key:
    text: 'indicating that the feature she cites does not distinguish successes from failures'
    reason: 'describes the missing comparison that he supplies.'
  distractors:
    - text: 'offering an example of a restaurant that succeeded without the feature that she recommends'
      reason: 'describes a different kind of counterexample; his cases have the feature and failed.'
    - text: 'arguing that the feature she recommends has caused many restaurants to go out of business'
      reason: 'overstates his point, since he does not blame open kitchens for anything.'
    - text: 'suggesting that restaurants adopt the feature only after they have already become successful'
      reason: 'proposes reversed causation, but his restaurants opened with it.'
    - text: 'disputing her way of measuring success'
      reason: 'refers to a disagreement that never arises.'
  solution: >-
    Hana has looked only at winners. Luis points out that the losers have open kitchens too,
    so the design would be common among the top ten even if it made no difference. He does
    not claim that it is harmful, only that her evidence gives no reason to think it
    helpful.

- id: recommendation-with-condition
  difficulty: 0.1
  stem: |
    Some of Alder Foods' managers want to drop the company's line of canned soups, because **the line has lost money for three years in a row.** That would be a mistake. Supermarkets give Alder its prominent shelf space only because it supplies a full range of products, and **without that space, sales of its highly profitable sauces would fall sharply.** The soups cost the company less than their absence would.

    The two portions in boldface play which of the following roles in the argument?
  key:
    text: 'The first is a reason given for a proposal; the second is part of the case against it.'
    reason: 'places the portions on opposite sides as premises.'
  distractors:
    - text: 'The first is a reason given for a proposal; the second is evidence that this reason is factually incorrect.'
      reason: 'has the author deny the losses, which the last sentence admits.'
    - text: 'The first is a proposal that the argument opposes; the second is the main conclusion of the argument.'
      reason: 'mislabels both; the proposal is to drop the soups, and the conclusion is that doing so would be a mistake.'
    - text: "The first is evidence for the argument's conclusion; the second is further evidence for that conclusion."
      reason: "counts the managers' reason as the author's."
    - text: 'The first describes a problem; the second describes the circumstance that gave rise to that problem.'
      reason: 'treats a predicted result of dropping the soups as the cause of their losses.'
  solution: >-
    "Because" shows that the first portion is the managers' reason for their proposal. The
    author's conclusion is the short sentence "That would be a mistake." What follows,
    including the second portion, explains why: dropping the soups would cost more in sauce
    sales than it would save.

- id: apparent-counterexample-supports
  difficulty: 2.3
  stem: |
    Linguist: I have argued that **languages lose their complex word endings when large numbers of adults learn them as a second language.** Colleagues reply that Sorvic, a trade language used by millions of foreigners, has kept all of its endings. But those foreigners use a simplified form; **the full endings survive only in the highland villages, where outsiders have never settled.** Properly examined, then, the case of Sorvic tells in favor of my thesis.

    In the linguist's argument, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a generalization that the linguist defends; the second is cited to show that an apparent counterexample actually conforms to it.'
    reason: 'describes how the objection is turned into support.'
  distractors:
    - text: 'The first is a generalization that the linguist defends; the second acknowledges a limited exception that the generalization cannot explain.'
      reason: 'misreads the villages, where the thesis predicts that endings will survive.'
    - text: 'The first is a generalization that the linguist once held but now revises; the second is the finding that prompted the revision.'
      reason: 'takes "I have argued" for a retreat, though nothing is withdrawn.'
    - text: 'The first is a premise used to establish a claim about one language; the second is that claim.'
      reason: 'makes the second a deduction from the thesis, but it is independent evidence.'
    - text: 'The first is a generalization that the linguist defends; the second is the evidence that colleagues have cited against it.'
      reason: "confuses the colleagues' broad claim with the linguist's correction of it."
  solution: >-
    The second portion says that endings survive, which sounds like a point for the critics.
    But check it against the thesis: endings should disappear where adults learn the
    language and remain where they do not. Survival only in villages without outsiders is
    exactly that pattern, so the supposed exception becomes a confirming case.

- id: electric-bus-savings
  difficulty: -0.6
  stem: |
    It is sometimes said that electric buses are too expensive for a small city like ours. An electric bus does cost about half again as much to buy as a diesel bus. Over its working life, however, it saves more than that difference in fuel and repairs. Since the city can borrow cheaply to cover the purchase, the expense is no reason to go on buying diesel buses.

    The statement that an electric bus saves more than the difference in price plays which of the following roles in the argument?
  key:
    text: 'It is a premise offered to show that an admitted disadvantage of electric buses is outweighed.'
    reason: 'describes its use against the higher purchase price.'
  distractors:
    - text: "It is the main conclusion, in support of which the argument cites the city's ability to borrow cheaply."
      reason: 'misplaces the conclusion; cheap loans are no evidence about fuel and repairs.'
    - text: 'It is offered as evidence that electric buses cost no more to buy than diesel buses.'
      reason: "contradicts the author's admission that they do cost more to buy."
    - text: 'It is a reason given by those who consider electric buses too expensive.'
      reason: 'assigns the statement to the side that it tells against.'
    - text: 'It is the view that the argument sets out to refute.'
      reason: 'confuses it with the opinion in the first sentence.'
  solution: >-
    The passage moves from an opposing view to a concession, then to a reply and finally to
    a conclusion. The statement in question follows "however" and is the reply. It does not
    deny the higher price but sets a larger saving against it, supporting the conclusion
    that expense is no obstacle.

- id: consequence-accepted-policy
  difficulty: 1.1
  stem: |
    Editorial: The university plans to publish the grades that each professor awards, hoping to shame lenient graders into being stricter. **Publication will certainly make it plain which professors are lenient.** But students choose their own courses, and departments are funded according to enrollment. Once students know where high grades are to be had, **professors will be under more pressure to be lenient than they are now.** The plan should be abandoned.

    In the editorial, the two boldface portions play which of the following roles?
  key:
    text: 'The first is a predicted effect of a plan; the second is a further effect that the editorial argues will result from the first.'
    reason: 'follows the causal chain that leads to the recommendation.'
  distractors:
    - text: 'The first is a predicted effect of a plan; the second is a consideration that the editorial raises in order to cast doubt on that prediction.'
      reason: 'takes "But" to deny the first, though the editorial''s case depends on it.'
    - text: 'The first is a predicted effect of a plan; the second is the main conclusion that the editorial reaches.'
      reason: 'overlooks the final sentence, which the second portion supports.'
    - text: 'The first is the ultimate goal of a plan; the second is an obstacle that must be removed before it is adopted.'
      reason: 'mistakes the means for the goal, which is stricter grading.'
    - text: "The first and the second are both outcomes that the plan's authors hope to bring about."
      reason: 'is wrong about the second, the opposite of what they hope for.'
  solution: >-
    The editorial agrees with the university that publication will expose lenient graders.
    It disagrees about what happens next: students will flock to them, and funding will
    follow. The first portion thus leads to the second, and the second is the reason for the
    main conclusion that the plan should be dropped.

- id: ambiguous-term-method
  difficulty: 0.6
  stem: |
    The manufacturer of Sunmere juice defends the word "local" on its cartons by noting that the juice is bottled within twenty miles of the stores that sell it. But shoppers who pay extra for local food do so to support nearby farms, and they understand the word accordingly. Sunmere's oranges are grown on another continent. Whatever the manufacturer may mean by it, the label is misleading.

    The argument proceeds by
  key:
    text: 'contrasting the sense in which a claim is true with the sense in which it is understood'
    reason: 'describes the two meanings of "local."'
  distractors:
    - text: "presenting evidence that the manufacturer's statement about where the juice is bottled is false"
      reason: 'has the author deny a fact that is left unchallenged.'
    - text: 'arguing that a product is inferior in quality to the products with which it is competing'
      reason: 'introduces quality, which the passage never discusses.'
    - text: "inferring from the manufacturer's past conduct that it intends to deceive its customers"
      reason: 'cites a history that is not given, and the author sets intention aside.'
    - text: 'appealing to a legal definition of a disputed term'
      reason: "misnames the standard, which is shoppers' understanding."
  solution: >-
    The author grants that the juice is local in the manufacturer's sense, being bottled
    nearby. The argument is that buyers take the word to mean grown nearby, and in that
    sense it is false. The gap between the two meanings is what makes the label misleading,
    regardless of intent.

- id: survey-and-inference-own
  difficulty: -0.7
  stem: |
    A recent count found that **four out of five bicycles parked at Wendle station are left there for more than eight hours at a time.** This suggests that **most of the people who cycle to the station are commuters who are away for the whole working day.** Such people care more about protection from theft and rain than about being near the entrance. The railway should therefore build its planned locked shelter, even though the only site is some way from the platforms.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is evidence; the second is an inference from it that supports a recommendation.'
    reason: 'traces the path from the count to the advice.'
  distractors:
    - text: 'The first is evidence; the second is the main conclusion that the argument draws from that evidence.'
      reason: 'overlooks the recommendation marked by "therefore."'
    - text: 'The first is an inference; the second is the observation from which that inference has been drawn.'
      reason: 'reverses them, since the count is what was observed.'
    - text: 'The first is a finding that the argument questions; the second is the reason given for questioning it.'
      reason: 'invents a doubt; the author relies on the count.'
    - text: "The first supports the argument's recommendation; the second is an objection to that recommendation."
      reason: "turns a step in the author's reasoning into an objection."
  solution: >-
    "A recent count found" introduces a fact, and "This suggests" introduces something
    inferred from it. But the argument does not stop there. It uses the inference about
    commuters to decide what kind of parking they want, and it ends with the main conclusion
    that the shelter should be built.
