- id: tire-test-track
  difficulty: -0.6
  stem: |
    A delivery company tested a new brand of tire by fitting it to ten of its vans for a year. At the end of the year, the new tires had lost a third less tread than had the company's usual tires on ten other vans of the same model. The two brands sell for the same price. The fleet manager concludes that the new tires are more durable and recommends buying them for every van.

    Which of the following would be most useful to determine in evaluating the fleet manager's conclusion?
  key:
    text: Whether the two groups of vans were driven similar distances
    reason: tests the fairness of the trial, since tires driven less would wear less whatever their quality.
  distractors:
    - text: Whether the new tires are sold by more than one dealer in the region
      reason: concerns availability rather than durability.
    - text: Whether the company plans to add more vans to its fleet in the coming year
      reason: affects how many tires are needed, not which last longer.
    - text: Whether the maker of the new tires also makes tires for heavy trucks
      reason: concerns products that were not tested.
    - text: Whether the drivers liked the look of the new tires
      reason: has no bearing on how quickly tread wears.
  solution: A comparison shows a difference between products only if they were used under similar conditions. The vans were the same model and ran for the same period, but we are not told how much each group was driven.

- id: no-complaints-noise
  difficulty: -1
  stem: |
    Airport spokesperson: Some residents of Elm Heights claim that the flight path we adopted last year is disturbing the herons that nest in the nearby marsh. But no one has ever studied the marsh's herons, either before the change or since, and so there is no evidence at all that they have been affected. We can therefore assure the public that the new flight path is doing the herons no harm.

    The spokesperson's reasoning is most vulnerable to which of the following criticisms?
  key:
    text: It takes the fact that harm has not been shown as showing that there is none.
    reason: 'is the flaw: with no study, there would be no evidence whether or not the birds were harmed.'
  distractors:
    - text: It questions the motives of the residents instead of responding to their claim.
      reason: describes a personal attack that the spokesperson does not make.
    - text: It assumes that what is true of herons is also true of the other birds that nest in the marsh.
      reason: fails because the conclusion is limited to herons.
    - text: It relies on a study that was conducted before the flight path changed.
      reason: contradicts the statement that no study was ever made.
    - text: It infers that one event caused another merely because it came first.
      reason: describes a causal claim, while the spokesperson denies one.
  solution: A lack of evidence is reassuring only if someone has looked. The spokesperson admits that nobody has, so the honest conclusion is that the effect on the herons is unknown.

- id: insurance-dashcam-discount
  difficulty: 1.4
  stem: |
    Records at Fenwick Mutual show that drivers who have bought dashboard cameras on their own initiative file 25 percent fewer accident claims than do its other policyholders. A camera costs much less than the amount that such a reduction would save the insurer on a typical policy. An analyst concludes that Fenwick would save money by giving a camera to each policyholder who does not yet have one.

    Which of the following would be most useful to establish in evaluating the analyst's argument?
  key:
    text: Whether the drivers who bought cameras filed claims more often before buying them than they have since
    reason: distinguishes a camera that changes driving from a camera that careful drivers happen to buy.
  distractors:
    - text: Whether the drivers who bought cameras paid more for them than Fenwick would pay if it ordered them in bulk
      reason: refines a cost that is already said to be small enough.
    - text: Whether policyholders who have cameras make up more than a quarter of all of Fenwick's policyholders
      reason: affects the scale of the giveaway, not whether each camera pays for itself.
    - text: Whether other insurers have found that their own camera owners file fewer claims
      reason: would repeat the correlation without showing what causes it.
    - text: Whether accident claims cost Fenwick more each year than claims for theft do
      reason: compares kinds of claim, though the saving on accidents is already given.
  solution: The analyst assumes that cameras cause the lower claim rate. If the owners' rate dropped when they got cameras, that is plausible; if it was always low, giving cameras to other drivers may achieve nothing.

- id: either-raise-or-close
  difficulty: -0.2
  stem: |
    Theater manager: Our costs have risen, and the Regent Playhouse now spends about $50,000 a year more than it takes in from tickets, donations, and the rental of its hall. It cannot survive such losses for long. Some trustees oppose raising ticket prices, but since none of them wants to see the playhouse close, they have no reasonable choice but to approve the increase that I have proposed.

    The manager's argument is flawed in that it
  key:
    text: ignores ways of ending the losses other than higher prices
    reason: 'identifies the false choice: costs might be cut, or donations or rentals increased.'
  distractors:
    - text: assumes that the trustees who oppose the increase want the playhouse to close
      reason: contradicts the manager's statement that none of them wants that.
    - text: fails to specify which of the playhouse's costs have risen the most
      reason: asks for a detail that the reasoning does not need.
    - text: infers that costs will keep rising from the fact that they have risen so far
      reason: describes a forecast that the manager does not make; the present losses are enough.
    - text: relies on the opinions of people who have no experience in managing theaters
      reason: misdescribes the argument, which appeals to nobody's opinion as evidence.
  solution: The manager presents two options, raising prices or closing, as if there were no others. The passage itself mentions costs, donations and rentals, any of which might close the gap.

- id: meteorite-amino-acids
  difficulty: 0.9
  stem: |
    A meteorite recovered from a farm in the Drevna plain eleven years after it was seen to fall has been found to contain several amino acids, compounds that living things use to build proteins. The samples were taken with sterile tools from deep inside the stone, and the laboratory's equipment was shown to be free of such compounds. The researchers conclude that the amino acids were present in the meteorite before it reached Earth.

    Which of the following would it be most useful to determine in order to evaluate the researchers' conclusion?
  key:
    text: Whether the meteorite is porous enough for water from the soil to have seeped deep inside the stone
    reason: tests the one route of contamination that the precautions leave open.
  distractors:
    - text: Whether the amino acids found are sufficient in variety to build a complete protein
      reason: concerns what the compounds could do, not where they came from.
    - text: Whether the meteorite came from the same asteroid as others that have fallen in the region
      reason: traces the rock's origin without showing what it contained.
    - text: Whether a second laboratory would use the same kind of tools to take its samples
      reason: adds nothing, since the tools are known to have been sterile.
    - text: Whether meteorites struck Earth more often before life arose than they do today
      reason: bears on a theory of life's origin that the researchers do not advance.
  solution: The researchers have excluded contamination in the laboratory. But the stone lay in farm soil, which is full of amino acids, for eleven years. Sampling its interior helps only if nothing could get in.

- id: most-accidents-near-shore
  difficulty: 0.5
  stem: |
    Sailing instructor: Beginners often hug the coast because they are afraid of open water. Yet coast guard records show that more than 85 percent of accidents involving small sailboats occur within two miles of shore, and fewer than 3 percent occur more than ten miles out. A beginner who wants to avoid an accident would thus do well to sail as far from land as possible.

    The instructor's argument is most vulnerable to criticism because it fails to take into account
  key:
    text: how much of all small-boat sailing is done close to shore
    reason: is the missing base rate. If 99 percent of sailing is near shore, 85 percent of accidents implies lower risk there.
  distractors:
    - text: how many accidents involve vessels other than small sailboats
      reason: concerns boats outside the scope of the advice.
    - text: why beginners are more afraid of open water than experienced sailors are
      reason: concerns the source of the fear, not whether it is justified.
    - text: what share of accidents occur between two and ten miles from shore
      reason: can be roughly worked out from the figures and would not repair them.
    - text: whether the total number of accidents has been rising
      reason: concerns a trend, which does not affect where sailing is safer.
  solution: Accidents happen where the boats are. To compare the danger of two areas, one needs accidents per hour of sailing in each, not each area's share of all accidents.

- id: call-center-handle-time
  difficulty: 1.1
  stem: |
    Six months ago, Veridian Telecom gave its customer service agents software that suggests answers to callers' questions. Since then, the average length of a call has fallen from nine minutes to seven. Veridian has as many customers as before and has made no changes to its products. The head of customer service concludes that the software has reduced the total time that agents must spend on the telephone.

    The answer to which of the following would be most useful in evaluating the conclusion?
  key:
    text: Has there been a change in the proportion of callers who have to call back about the same problem?
    reason: tests whether shorter calls have been offset by more of them.
  distractors:
    - text: Do experienced agents consult the software's suggestions as often as newly hired agents consult them?
      reason: concerns who uses the software, not the total time spent.
    - text: Did the software cost Veridian more than it would have cost to hire several additional customer service agents?
      reason: concerns value for money, which the conclusion does not address.
    - text: Are calls about billing generally shorter than calls about technical problems?
      reason: compares kinds of call without suggesting that the mix or number has changed.
    - text: Do agents at other telephone companies take less than seven minutes on an average call?
      reason: offers a benchmark that is irrelevant to Veridian's own total.
  solution: Total time is the length of a call multiplied by the number of calls. The evidence gives just the first. If quick suggested answers leave problems unsolved, the same customers may be calling more often.

- id: public-interest-programs
  difficulty: 0.8
  stem: |
    Lobbyist: The broadcasting law requires that stations holding public licenses serve the public interest. Critics say that Channel 9 violated this requirement when it replaced its coverage of local government with programs about the private lives of celebrities. But the new programs draw three times the audience that the old ones did. Since the public's interest in them could hardly be clearer, Channel 9 is plainly complying with the law.

    The lobbyist's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: shifts from one meaning of a key expression to another in the course of the argument
    reason: 'is right: “interest” means benefit in the law but curiosity in the evidence.'
  distractors:
    - text: presumes that a practice must be beneficial to the public simply because the law permits it
      reason: reverses the direction; legality is the conclusion, not a premise.
    - text: draws a conclusion about licensed stations in general from the conduct of one
      reason: fails because the conclusion concerns Channel 9 alone.
    - text: rejects the critics' position by pointing out that they watch the programs
      reason: describes a charge of hypocrisy that is never made.
    - text: overlooks the chance that other programs would draw a larger audience still
      reason: would not matter, since the lobbyist does not claim that the audience is the largest possible.
  solution: Compare the phrase in the rule with the phrase in the evidence. Serving the public interest is doing the public good. Large audiences show only that the public finds something interesting.

- id: deer-and-willows
  difficulty: 1.8
  stem: |
    Willows along the streams of Tamarack Park, long kept short by browsing deer, have grown much taller since wild dogs were returned to the park. The dogs kill too few deer to have affected the size of the herd. An ecologist hypothesizes that they have nonetheless caused the willows' recovery, by making deer afraid to linger in places where steep banks would hinder an escape.

    Which of the following comparisons would be most useful in evaluating the ecologist's hypothesis?
  key:
    text: Willow growth beside steep banks and willow growth on open ground in the park
    reason: 'tests the mechanism: fear predicts recovery mainly where escape is hard, while a cause such as wetter weather predicts it everywhere.'
  distractors:
    - text: The number of deer in the park before the dogs' return and the number there today
      reason: checks herd size, on which the hypothesis about fear does not rely.
    - text: The height of the park's willows today and their height just before the dogs' return
      reason: would merely confirm the recovery that needs explaining.
    - text: The number of deer that the dogs kill and the number of smaller animals that they kill
      reason: describes the dogs' diet rather than the behavior of the deer.
    - text: The nutritional value of willow and that of the other plants on which the park's deer feed
      reason: concerns a fact that did not change when the dogs arrived.
  solution: 'A useful test is one whose result would differ depending on whether the hypothesis is true. This hypothesis makes a distinctive prediction about location: the willows should have recovered in the dangerous places and much less in the safe ones.'

- id: gym-survey-members
  difficulty: -1.5
  stem: |
    The owner of a chain of fitness centers wanted to know whether the residents of Ashgrove would support a new tax to pay for public running trails. She had her staff question five hundred people as they left her Ashgrove fitness center, and four hundred of them said that they would. She has now informed the town council that a large majority of Ashgrove's residents favor the tax.

    The owner's reasoning is most vulnerable to the criticism that it
  key:
    text: relies on the opinions of people who are likely to care more about exercise than most residents do
    reason: 'identifies the biased sample: people leaving a gym are unusually likely to want running trails.'
  distractors:
    - text: fails to explain why a hundred of the people questioned did not support the tax
      reason: asks for reasons, though the claim concerns only how many support it.
    - text: assumes that running trails would be the least expensive way to improve residents' health
      reason: attributes to her a claim about cost that she does not make.
    - text: ignores the possibility that the council has the power to impose the tax without public support
      reason: concerns the council's powers, not what residents think.
    - text: treats a view held by a minority of those questioned as the view of the majority
      reason: misreads the figures, since four hundred of five hundred is a majority.
  solution: A survey supports a claim about a whole town only if those questioned resemble the town. Notice where this survey was taken and what it asked about.

- id: import-tariff-jobs
  difficulty: 0.3
  stem: |
    Two years ago, Marovia imposed a tariff that raised the price of imported aluminum by a quarter. Domestic aluminum producers, which promptly raised their own prices almost as much, have since reopened two smelters and hired 3,000 workers. Citing these figures, the trade minister claims that the tariff has increased the total number of manufacturing jobs in Marovia.

    In assessing the minister's claim, it would be most useful to know which of the following?
  key:
    text: How the tariff has affected employment at Marovian firms that use aluminum
    reason: addresses the other side of the ledger, where costlier metal may have cost more than 3,000 jobs.
  distractors:
    - text: How the wages paid at the reopened smelters compare with other manufacturing wages
      reason: concerns the quality of the jobs rather than their number.
    - text: How much revenue the government has collected from the tariff since imposing it
      reason: concerns public finances, not employment.
    - text: How many jobs have been lost at smelters in the countries that export aluminum to Marovia
      reason: concerns jobs abroad, while the claim is about Marovia.
    - text: How long the two smelters had been closed before they reopened
      reason: is background that does not alter the count of jobs.
  solution: The evidence covers one industry, and the claim covers all of manufacturing. A higher price helps those who sell aluminum and hurts those who buy it, so the net effect depends on the buyers.

- id: refuted-study-conclusion
  difficulty: 1.5
  stem: |
    Nutritionist: The belief that eating late at night promotes weight gain rests largely on a well-known study in which late eaters gained more weight than early eaters did. But it has now emerged that the late eaters in that study also slept less, and lack of sleep is itself known to promote weight gain. So people who are watching their weight can be assured that the hour at which they eat makes no difference.

    Which of the following most accurately describes a flaw in the nutritionist's reasoning?
  key:
    text: It concludes that a belief is mistaken when it has shown just that certain support for it is weak.
    reason: 'is the error: a confounded study leaves the question open rather than settling it the other way.'
  distractors:
    - text: It infers that lack of sleep causes weight gain from the fact that the two were associated in one study.
      reason: misreads a premise; the effect of sleep is presented as independently known.
    - text: It overlooks the possibility that some of the early eaters in the study also gained some weight.
      reason: is compatible with everything said, since the study compared amounts gained.
    - text: It takes for granted that the researchers who conducted the study deliberately concealed the facts about sleep.
      reason: imputes an accusation that the nutritionist never makes.
    - text: It assumes that people who are watching their weight get more sleep than others do.
      reason: describes a comparison on which nothing in the argument depends.
  solution: 'The criticism of the study is sound: sleep might explain its result. But that shows only that the study fails to prove an effect of late eating. The nutritionist goes on to assert that there is no effect.'
