- id: tire-test-track
  difficulty: -0.6
  stem: |
    A delivery company tested a new brand of tire by fitting it to ten of its vans for a year. At the end of the year, the new tires had lost a third less tread than had the company's usual tires on ten other vans of the same model. The two brands sell for the same price. The fleet manager concludes that the new tires are more durable than the tires that the company usually buys.

    Which of the following would be most useful to determine in evaluating the fleet manager's conclusion?
  key:
    text: 'Whether the two groups were driven similar distances'
    reason: tests the fairness of the trial, since tires driven less would wear less whatever their quality.
  distractors:
    - text: 'Whether the vans given the new tires were of a lighter model'
      reason: 'is already answered, since all twenty vans were of the same model.'
    - text: 'Whether the weather was milder that year than it usually is'
      reason: 'cannot explain the difference, since both groups ran in the same year.'
    - text: 'Whether vans use more fuel when fitted with the new tires'
      reason: 'bears on the cost of using the tires, not on their durability.'
    - text: 'Whether the usual tires could be bought in bulk at a lower price'
      reason: 'concerns price, while the conclusion concerns how well the tires last.'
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
    - text: 'It takes the fact that the herons remain in the marsh as showing that they are unharmed.'
      reason: 'cites evidence that the spokesperson never offers; no one has observed the herons.'
    - text: 'It dismisses a claim because those who make it have something to gain.'
      reason: "is inaccurate, since the residents' motives are not mentioned."
    - text: 'It relies on a study too brief to have revealed gradual harm.'
      reason: 'is inaccurate, since there has been no study of any length.'
    - text: 'It assumes that a harm is acceptable if it existed before the change.'
      reason: 'misstates the conclusion, which denies any harm instead of excusing it.'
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
    - text: "Whether drivers who buy cameras also file fewer claims at other insurance companies than those companies' other customers"
      reason: "would only repeat the correlation, which careful drivers' buying cameras could explain anywhere."
    - text: "Whether the drivers who bought cameras make up more than a quarter of all of Fenwick's policyholders"
      reason: 'affects how many cameras would be given away but not whether each would save money.'
    - text: 'Whether Fenwick could save still more by requiring its policyholders to buy cameras at their own expense'
      reason: 'compares the plan with another one, but the conclusion is only that this plan would save money.'
    - text: "Whether accident claims among all of Fenwick's policyholders have been falling in recent years"
      reason: 'concerns a trend common to both groups, which cannot explain the gap between them.'
  solution: The analyst assumes that cameras cause the lower claim rate. If the owners' rate dropped when they got cameras, that is plausible; if it was always low, giving cameras to other drivers may achieve nothing.

- id: either-raise-or-close
  difficulty: -0.2
  stem: |
    Theater manager: Our costs have risen, and the Regent Playhouse now spends about $50,000 a year more than it takes in from tickets, donations, and the rental of its hall. It cannot survive such losses for long. Some trustees oppose raising ticket prices, but since none of them wants to see the playhouse close, they have no reasonable choice but to approve the increase that I have proposed.

    The manager's argument is flawed in that it
  key:
    text: 'ignores ways to end the losses besides higher prices'
    reason: 'identifies the false choice: costs might be cut, or donations or rentals increased.'
  distractors:
    - text: 'assumes that a temporary loss will continue indefinitely'
      reason: 'is unsupported, since nothing suggests that the rise in costs is temporary.'
    - text: "counts ticket sales as the playhouse's only source of income"
      reason: 'is inaccurate: the manager lists donations and rentals as well.'
    - text: 'accuses the trustees of secretly wanting the playhouse to close'
      reason: 'reverses what the manager says, that none of them wants it to close.'
    - text: 'treats a step that is needed for survival as enough to ensure it'
      reason: 'names the wrong error; the manager claims that the increase is needed and fails to show even that.'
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
    - text: "Whether the researchers' instruments had earlier been used to analyze samples of living tissue"
      reason: 'is made irrelevant by the finding that the equipment was free of such compounds.'
    - text: "Whether the heat of a meteorite's fall destroys any amino acids that lie on its outer surface"
      reason: 'concerns the surface, whereas the samples came from deep inside.'
    - text: 'Whether amino acids that form in space are produced by living things or by simple chemistry'
      reason: 'would matter to a claim about life in space, which the researchers do not make.'
    - text: 'Whether meteorites brought enough amino acids to the early Earth to have helped life begin'
      reason: 'concerns a much larger theory and not the origin of the compounds in this stone.'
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
    - text: 'how much longer a rescue takes when a boat is far from shore'
      reason: 'concerns how an accident turns out, while the conclusion concerns avoiding one.'
    - text: 'how many of the accidents near shore result in serious injury'
      reason: 'concerns severity, which does not affect the chance of having an accident.'
    - text: 'how often large ships have accidents in open water'
      reason: 'concerns vessels that neither the figures nor the advice cover.'
    - text: 'how much the number of small sailboats has grown over the years'
      reason: 'concerns a trend over time, while the argument compares two places.'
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
    - text: 'Has there been a change in how long callers wait on hold before they are connected to an agent?'
      reason: "concerns callers' time, during which no agent is on the telephone with them."
    - text: 'Do agents now spend more time writing up their notes after they have finished with each call?'
      reason: 'concerns time off the telephone, which the conclusion does not cover.'
    - text: 'Has the length of calls fallen more for newly hired agents than it has for experienced agents?'
      reason: 'asks who gained most, but total time depends only on the overall average and the number of calls.'
    - text: 'Is the average pulled up by a small number of calls that last much longer than the rest?'
      reason: 'does not matter, since total time is the average times the number of calls however lengths vary.'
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
    - text: 'takes the fact that a practice is legal as showing that the practice is beneficial'
      reason: 'reverses the argument, in which legality is the conclusion and not the evidence.'
    - text: "treats an effect of a program's popularity as though it were the cause of that popularity"
      reason: 'alleges a causal error, but the lobbyist offers no account of why the programs are popular.'
    - text: "defends one station's conduct by pointing out that others behave in the same way"
      reason: "is inaccurate, since no other station's conduct is mentioned."
    - text: 'infers that an audience is satisfied from the fact that it has not complained'
      reason: 'misdescribes the evidence, which is the size of the audience.'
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
    - text: "The size of the deer herd before the dogs' return and its size today"
      reason: 'is already settled, since the dogs have not affected the size of the herd.'
    - text: "Willow growth inside and outside deer-proof fences before the dogs' return"
      reason: 'would confirm that deer kept the willows short, which is given, and not that fear freed them.'
    - text: 'The age of the deer that the dogs kill and the age of the deer that escape them'
      reason: 'concerns which deer die, while the hypothesis concerns where living deer feed.'
    - text: 'Erosion of the stream banks where willows have recovered and where they have not'
      reason: "concerns a result of the willows' recovery and not its cause."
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
    - text: 'assumes that people who say that they would support a tax would also use the facilities that it pays for'
      reason: 'attributes to her a claim about using the trails, which she does not make.'
    - text: 'takes the fact that most residents favor a measure as showing that the measure would benefit the town'
      reason: 'goes beyond her conclusion, which is only that residents favor the tax.'
    - text: 'relies on a question that mentions the benefits of a proposal but not its cost'
      reason: 'is inaccurate, since people were asked about the tax itself.'
    - text: 'counts people who expressed no opinion among those who support the proposal'
      reason: 'is inaccurate, since the four hundred said that they would support it.'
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
    - text: "How the tariff has affected employment at the ports that handle Marovia's imports"
      reason: 'concerns jobs outside manufacturing, which the claim does not cover.'
    - text: 'How much Marovian consumers pay in higher prices for each job at the smelters'
      reason: 'bears on whether the jobs are worth their cost, not on how many there are.'
    - text: 'How many jobs have been lost at the foreign smelters that supplied Marovia'
      reason: 'concerns other countries, while the claim concerns Marovia.'
    - text: "How the smelters' wages compare with those paid before they closed"
      reason: 'concerns the quality of the jobs and not their number.'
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
    - text: 'It infers that one thing causes another from the fact that the two were associated in a single study.'
      reason: 'describes the error that the nutritionist criticizes; the effect of sleep is said to be known independently.'
    - text: "It rejects a study's findings because of who conducted the study and not because of how it was conducted."
      reason: "is inaccurate, since the objection is precisely to the study's design."
    - text: 'It applies to people who are watching their weight a finding that holds only for people who are not.'
      reason: "has no basis, since we are told nothing about whether the study's subjects were dieting."
    - text: 'It treats a factor that contributes to an outcome as though that factor guaranteed the outcome.'
      reason: 'is inaccurate: lack of sleep is said to promote weight gain, not to ensure it.'
  solution: 'The criticism of the study is sound: sleep might explain its result. But that shows only that the study fails to prove an effect of late eating. The nutritionist goes on to assert that there is no effect.'
