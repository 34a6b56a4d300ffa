- id: prediction-and-basis-hotel
  difficulty: -1.0
  stem: |
    **Hotel rooms in Port Lorne are likely to be cheaper next summer than they were this year.** Three large hotels will open there in the spring, increasing the number of rooms by nearly a third. Meanwhile, **the number of visitors is not expected to grow,** since the town's small airport is already handling as many flights as it can.

    In the argument given, the two portions in boldface play which of the following roles?
  key:
    text: "The first is the argument's main prediction; the second is a claim that supports it."
    reason: 'identifies the conclusion and one of its grounds.'
  distractors:
    - text: 'The first is a prediction that the argument disputes; the second is its main conclusion.'
      reason: 'has the author dispute the forecast of cheaper rooms, which everything else supports.'
    - text: 'The first is a premise of the argument; the second is the main conclusion drawn from it.'
      reason: 'reverses the support; cheaper rooms are no reason to expect that visitors will not increase.'
    - text: 'The first is a prediction that the argument disputes; the second is an assumption behind it.'
      reason: 'assigns both claims to opponents, but the passage has none.'
    - text: "The first is the argument's main prediction; the second is a concession that limits it."
      reason: 'is right about the first, but a lack of new visitors makes lower prices more likely.'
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
    - text: 'The first is the basis of a challenge; the second is the main conclusion of the argument.'
      reason: 'is right about the first, but the main conclusion is that the attribution should stand.'
    - text: 'The first is a claim that the argument shows to be false; the second is the main conclusion of the argument.'
      reason: 'has the author deny that the list omits the portrait, which is accepted.'
    - text: 'The first is a fact that the argument turns into support for its view; the second is its main conclusion.'
      reason: "makes the omission evidence for Roux's authorship, though it is said to show very little."
    - text: 'The first is a claim that the argument shows to be false; the second concedes a weakness in its own evidence.'
      reason: "misreads the second, which finds a weakness in the dealer's evidence."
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
    - text: "contending that a consideration of safety should take precedence over the council member's concern about money"
      reason: 'brings in a different value, but the mayor speaks only of cost.'
    - text: "citing an expert's opinion to show that the council member has overestimated the present cost of the repair"
      reason: 'misuses the surveyor, whose figure concerns what the work would cost later.'
    - text: 'conceding that the whole repair is unaffordable and proposing that its most urgent part be done first'
      reason: 'invents a compromise; the mayor wants the roof repaired now.'
    - text: 'suggesting that the reason the council member gives for delay would justify delay in any year whatever'
      reason: 'describes a reply that the mayor could have made, but the actual one concerns a rising price.'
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
    - text: 'They are competing explanations of a finding, and the argument concludes that no evidence could decide between them.'
      reason: 'goes too far; the author says only that figures on failure rates cannot decide.'
    - text: 'They are apparently competing explanations that the argument concludes are two ways of stating the same claim.'
      reason: 'confuses predicting the same rates with being the same explanation.'
    - text: 'They are apparently competing explanations, and the argument concludes that each is part of the truth.'
      reason: 'has the author endorse both, though neither is said to be correct.'
    - text: 'They are competing explanations of a finding, and the argument challenges an assumption that both of them make.'
      reason: "misplaces the criticism, which is aimed at the camps' research and not at their explanations."
  solution: >-
    Do not assume that the author must pick a winner. The conclusion is that a certain kind
    of data cannot decide between two accounts. Both may explain the finding perfectly well,
    and they remain different, since one concerns choosing borrowers and the other concerns
    treating them. The author is neutral between them.

- id: crooked-streets
  difficulty: 0.4
  stem: |
    Visitors to Tarnby are often told that **its streets were made crooked in order to confuse invaders.** The story is appealing, but the town was never walled or garrisoned, and no one seems to have feared an attack. Old maps, moreover, show that **each bend follows the boundary of a field that was there before the houses.** Evidently, the streets are crooked simply because builders bought their land one field at a time.

    In the argument, the two portions in boldface play which of the following roles?
  key:
    text: 'The first is an account that the argument rejects; the second is evidence for the account that it offers instead.'
    reason: 'matches the legend and the map evidence.'
  distractors:
    - text: 'The first is an account that the argument rejects; the second is the account that the argument offers instead.'
      reason: 'mistakes what the maps show for the rival account, which comes in the last sentence.'
    - text: 'The first is a fact that the argument seeks to explain; the second is the account that the argument offers of it.'
      reason: 'treats the story about invaders as a fact, when only the crookedness is one.'
    - text: 'The first is an account that the argument accepts in part; the second is the account that the argument adds to it.'
      reason: 'reads "appealing" as partial agreement, but the author accepts none of the story.'
    - text: 'The first is a fact that the argument seeks to explain; the second is evidence that has been misinterpreted.'
      reason: 'is wrong on both counts: the first is a legend, and the author takes the maps at face value.'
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
    - text: 'showing that success is possible without the feature that she recommends'
      reason: 'would require a successful restaurant with a closed kitchen, and he cites none.'
    - text: 'arguing that the feature she recommends is more likely to cause failure than success'
      reason: 'goes too far; he shows that failures have the feature, not that it caused them.'
    - text: 'suggesting that the feature she cites is a result of success rather than a cause'
      reason: 'reverses cause and effect, but he says that restaurants open with the feature.'
    - text: 'contending that a feature loses its appeal once it has been widely imitated'
      reason: 'supposes that the design once helped, a claim about diners that he never makes.'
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
    - text: "The first is a claim that the argument denies; the second is the argument's main conclusion."
      reason: 'has the author deny the losses, which the last sentence admits.'
    - text: "The first is a reason given for a proposal; the second is the argument's main conclusion."
      reason: 'is right about the first, but the main conclusion is that dropping the soups would be a mistake.'
    - text: 'The first is a claim that the argument denies; the second is a side effect of a proposal.'
      reason: "is right about the second, but the soups' losses are accepted and outweighed."
    - text: 'The first describes a problem; the second identifies its overlooked cause.'
      reason: "makes shelf space the cause of the soups' losses, which are never explained."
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
      reason: 'misses that survival where there are no outsiders is just what the generalization predicts.'
    - text: 'The first is a generalization that the linguist now narrows; the second acknowledges a limited exception that makes the narrowing necessary.'
      reason: 'has the linguist retreat, though the last sentence claims Sorvic as support for the thesis unchanged.'
    - text: 'The first is a generalization that the linguist now narrows; the second is cited to show that a proposed counterexample lies outside its scope.'
      reason: 'sets Sorvic aside as irrelevant, whereas the linguist counts it as a confirming case.'
    - text: 'The first is a premise that the linguist shares with the colleagues; the second is a consequence that the linguist says they have failed to draw.'
      reason: 'has the colleagues accept the very thesis that they are attacking.'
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
      reason: 'mistakes a premise for the conclusion, which is that expense is no reason to keep buying diesel.'
    - text: 'It is a premise offered to show that a claim about the purchase price of electric buses is mistaken.'
      reason: 'has the author deny the higher price, which "does cost" admits.'
    - text: 'It is an advantage conceded to electric buses before the argument finds them unaffordable.'
      reason: "reverses the author's position; it is the higher price that is conceded."
    - text: 'It is a generalization that the argument says holds for large cities but not for a small one.'
      reason: 'invents a limit; the author applies the saving to this small city.'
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
    - text: 'The first is an assumption of a plan that the editorial calls into doubt; the second is the main conclusion of the editorial.'
      reason: 'ignores "certainly," and the main conclusion is that the plan should be abandoned.'
    - text: 'The first is a predicted effect of a plan; the second is the main conclusion that the editorial draws from that prediction.'
      reason: 'is right about the first, but the second is the reason for the final recommendation.'
    - text: 'The first is an assumption of a plan that the editorial calls into doubt; the second is the consideration raised to cast that doubt.'
      reason: "sets the second against the first, although it depends on the first's being true."
    - text: 'The first is a benefit that the editorial concedes to a plan; the second is a drawback that is said to arise independently of the first.'
      reason: 'separates the two, but "Once students know" shows that the second results from the first.'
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
    text: 'contrasting the sense in which a claim is true with the sense in which it is generally understood'
    reason: 'describes the two meanings of "local."'
  distractors:
    - text: 'showing that a defense, if accepted, would justify applying a term to any product at all'
      reason: 'describes a reduction to absurdity that the author never attempts.'
    - text: 'presenting evidence against the factual claim on which a defense has been based'
      reason: 'has the author deny where the juice is bottled, which is not disputed.'
    - text: 'inferring from the profit that a claim brings that it was made in order to deceive'
      reason: 'adds a charge about intent, which "Whatever the manufacturer may mean" sets aside.'
    - text: 'pointing out that a manufacturer has shifted between two meanings of a term in its defense'
      reason: "gives both meanings to the manufacturer, who keeps to one; the other is the shoppers'."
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
    - text: 'The first is evidence; the second is the main conclusion that the argument draws from it.'
      reason: 'stops too early; the main conclusion is that the shelter should be built.'
    - text: 'The first is a finding that the argument reinterprets; the second is the interpretation that it rejects.'
      reason: 'has the author reject the inference about commuters, on which the rest of the argument builds.'
    - text: 'The first is a problem that the argument seeks to solve; the second is its main conclusion.'
      reason: 'treats long stays as a problem, though they serve only to show who the cyclists are.'
    - text: 'The first is a finding that the argument reinterprets; the second is a concession to its opponents.'
      reason: 'picks the wrong concession, which is that the site is some way from the platforms.'
  solution: >-
    "A recent count found" introduces a fact, and "This suggests" introduces something
    inferred from it. But the argument does not stop there. It uses the inference about
    commuters to decide what kind of parking they want, and it ends with the main conclusion
    that the shelter should be built.
