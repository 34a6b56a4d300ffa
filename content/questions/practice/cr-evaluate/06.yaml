- id: stairwell-smoke-alarms
  difficulty: -0.7
  stem: |
    Landlord: The fire department wants the city to require smoke alarms in the stairwells of apartment buildings, claiming that this would reduce the number of deaths in fires. But alarms do not wake every sleeper, and some fires spread too quickly for any warning to help. People would go on dying in fires even if every stairwell had an alarm. The requirement would therefore accomplish nothing.

    The landlord's argument is most vulnerable to the criticism that it
  key:
    text: regards a measure as useless because it would not be completely effective
    reason: 'is the flaw: alarms could save many lives without saving every one.'
  distractors:
    - text: assumes that the cost of the alarms would be passed on to the tenants
      reason: brings in cost, which the landlord never mentions.
    - text: questions the motives of the fire department instead of examining its claim
      reason: describes a personal attack, but the landlord does address the claim.
    - text: takes for granted that most fires in apartment buildings begin in the stairwells
      reason: names an assumption that would, if anything, favor the alarms.
    - text: concludes that alarms cause deaths because they are present when deaths occur
      reason: overstates the conclusion, which is that alarms would not help.
  solution: The fire department claims that alarms would reduce deaths. The landlord shows only that they would not eliminate deaths, and then concludes that they would do nothing. Between saving everyone and saving no one lies the very outcome that the department predicts.

- id: warehouse-stretching
  difficulty: 1.1
  stem: |
    Two years ago, Pallister Logistics introduced a daily stretching routine for the employees at its warehouse. Since then, the number of back injuries per hundred employees has fallen by half. The warehouse handles the same kinds and quantities of goods as before, with the same equipment, and the procedure for reporting injuries has not changed. The safety director concludes that stretching has made employees less prone to back injuries.

    Which of the following would be most useful to determine in evaluating the safety director's conclusion?
  key:
    text: Whether any of the heavy lifting has been turned over to outside contractors in the past two years
    reason: tests whether the riskiest work, and its injuries, simply moved off the employee rolls.
  distractors:
    - text: Whether employees at other warehouses in the region suffer more back injuries than Pallister's do
      reason: compares levels across firms and does not explain the change at this one.
    - text: Whether the time spent on stretching has reduced the amount of work done in a day
      reason: concerns a cost of the routine rather than its effect on injuries.
    - text: Whether back injuries keep employees away from work longer than other injuries do
      reason: concerns how serious the injuries are, not why they have become rarer.
    - text: Whether the routine was designed by a physical therapist
      reason: concerns credentials, which cannot show what caused the decline.
  solution: The passage rules out changes in the goods, the equipment and the reporting. It does not say that the same people are doing the same tasks. The statistic covers employees only, so it would fall if the dangerous work were now done by workers who are not counted.

- id: split-the-difference-bridge
  difficulty: 0.3
  stem: |
    Town manager: One engineering firm, after testing the footbridge, reports that it can safely carry no more than 100 people at a time. The organizers of the river festival, who have done no tests but would like to use the bridge as a viewing platform, insist that it can carry 500. Since each side is firmly convinced, the truth surely lies in between, and we can safely allow 300 people on the bridge.

    The town manager's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: presumes that a compromise between two claims must be accurate
    reason: is the error, especially as one claim rests on tests and the other on wishes.
  distractors:
    - text: accepts the opinion of experts without examining their methods
      reason: does not fit, since the manager in fact departs from the experts' finding.
    - text: fails to consider whether as many as 300 people will want to use the bridge
      reason: concerns demand, while the conclusion is about what is safe.
    - text: rejects a claim solely because those who make it stand to benefit from it
      reason: is nearly the opposite of what happens; the organizers' claim is given equal weight.
    - text: assumes that the bridge will be as strong in the future as it is now
      reason: raises a question of time on which the argument does not turn.
  solution: Splitting the difference may be a fair way to settle a negotiation, but the strength of a bridge is a matter of fact. One side can simply be right. The manager weighs the two figures by how firmly they are held rather than by the evidence behind them.

- id: night-lights-economy
  difficulty: 1.5
  stem: |
    Because the government of Karsovia publishes no reliable statistics, economists estimate its economic activity from satellite measurements of the light that its cities give off at night, a method that has proved accurate in many countries. The light detected from Karsovia's cities has declined by 15 percent over the past four years, though the same satellite made all of the measurements. The economists conclude that the country's urban economy has contracted.

    Which of the following would it be most useful to know in evaluating the economists' conclusion?
  key:
    text: Whether the cities have been installing streetlamps that cast less light upward
    reason: tests whether less light could be reaching the satellite with no decline in activity.
  distractors:
    - text: Whether the government of Karsovia claims that the economy has grown during the period
      reason: would add nothing, since its statistics are said to be unreliable.
    - text: Whether newer satellites are able to detect fainter sources of light than this one can
      reason: is irrelevant to a trend measured throughout by one instrument.
    - text: Whether Karsovia's cities give off less light than cities of similar size in other countries
      reason: compares levels between countries, whereas the evidence is a change over time.
    - text: Whether farming, which produces little light, is important in Karsovia
      reason: concerns the rural economy, while the conclusion is about the cities.
  solution: Light is a stand-in for economic activity, and a stand-in can be trusted only while its relation to the real thing stays constant. The passage excludes a change in the satellite. It leaves open a change in the lamps, which could dim the cities as seen from space even as they prosper.

- id: prestigious-firm-lawyer
  difficulty: -1.2
  stem: |
    Client: The law firm of Abbott & Crane wins a higher percentage of its cases than any other firm in the state, and it has more than three hundred lawyers. I have just learned that my case will be handled by Paul Denholm, about whom I know nothing except that he works there. I can be confident, then, that he wins a higher percentage of his cases than the lawyers at any other firm do.

    The client's reasoning is flawed because it
  key:
    text: assumes that what is true of an organization is true of each person in it
    reason: 'is the error: a firm with an excellent overall record can include lawyers with poor ones.'
  distractors:
    - text: draws a conclusion about an entire firm from the record of one of its lawyers
      reason: reverses the direction of the reasoning, which runs from the firm to the lawyer.
    - text: takes for granted that the largest firm in a state must also be the most successful
      reason: misreads the argument, in which the firm's success is a stated fact.
    - text: fails to consider how much the firm charges for its services
      reason: raises fees, which have no bearing on Denholm's record.
    - text: relies on Denholm's own account of his abilities
      reason: is mistaken, since the client has heard nothing from Denholm.
  solution: The winning percentage belongs to the firm as a whole and averages the results of three hundred people. Some of them will be above that figure and some far below it. Knowing only that Denholm is one of the three hundred tells the client little about his own record.

- id: box-office-record
  difficulty: -0.4
  stem: |
    The film *Iron Harvest*, released last year, took in $310 million at theaters in Meridia, breaking the record of $200 million that had been held for forty years by *The Long Summer*. Both figures are accurate and cover each film's first year in theaters. The studio that made *Iron Harvest* claims that more tickets were therefore sold for it in its first year than for the earlier film.

    Which of the following would be most useful to know in evaluating the studio's claim?
  key:
    text: How the average price of a ticket last year compared with the price forty years ago
    reason: is what is needed to convert each film's receipts into a number of tickets.
  distractors:
    - text: How the cost of making *Iron Harvest* compared with the cost of making *The Long Summer*
      reason: bears on profit, not on how many tickets were sold.
    - text: How many people have seen *The Long Summer* on television since its release
      reason: concerns viewing outside theaters, which the claim does not cover.
    - text: How much the population of Meridia has grown in the past forty years
      reason: would matter to a claim about the share of people who went, not the number of tickets.
    - text: How much *Iron Harvest* took in at theaters in other countries
      reason: goes beyond the figures being compared, which are for Meridia.
  solution: Receipts equal tickets times price. The studio infers more tickets from greater receipts, which follows only if prices have risen by less than 55 percent in forty years. If they have tripled, for instance, the older film sold about twice as many tickets.

- id: knows-the-author
  difficulty: 1.6
  stem: |
    Everyone on the library's board knows that the novelist who writes under the name R. K. Vane has sold millions of books. And R. K. Vane, as her publisher's records confirm, is in fact Ruth Kessler, the retired teacher who volunteers at the library on Saturdays. So the board's members, who have all met Ms. Kessler, know that one of the library's volunteers has sold millions of books.

    The reasoning above is most vulnerable to criticism because it takes for granted that
  key:
    text: the board's members are aware that the two names belong to one person
    reason: is the unstated step; without it, they may know of Vane's success and never connect it with the volunteer.
  distractors:
    - text: a novelist who has sold millions of books would be unlikely to volunteer at a library
      reason: is not assumed; the argument states that such a novelist does volunteer.
    - text: the board's members have read at least some of the novels that Vane has published
      reason: is unnecessary, since one can know that books sell without reading them.
    - text: none of the library's other volunteers has written a book that sold well
      reason: is not needed for the claim that one volunteer has.
    - text: Ms. Kessler adopted another name in order to conceal her success
      reason: concerns her motive, on which the conclusion does not depend.
  solution: The premises say what the board knows about Vane, and they say that Vane is Kessler. They do not say that the board knows that Vane is Kessler. A conclusion about what people know cannot be drawn from a fact, however well documented, of which they may be unaware.

- id: seal-cull-cod
  difficulty: 0.8
  stem: |
    Fishing crews in the Varda Strait blame gray seals for the failure of the local cod population to recover from overfishing. In support of their view, they cite a study in which researchers examined the stomachs of two hundred seals and found that cod made up more than half of the contents. From this, the crews conclude that cod is the principal food of the strait's forty thousand gray seals.

    Which of the following would be most useful to establish in order to evaluate the crews' conclusion?
  key:
    text: Whether the seals examined were ones that had been caught in nets set for cod
    reason: 'tests the sample: seals taken at cod nets would be full of cod whatever the rest eat.'
  distractors:
    - text: Whether the number of gray seals in the strait has grown since the cod were overfished
      reason: bears on the seals' total impact, not on what makes up their diet.
    - text: Whether any other predators in the strait eat more cod in a year than the gray seals do
      reason: concerns the cod's main enemy rather than the seals' main food.
    - text: Whether the cod population would recover if the number of seals were greatly reduced
      reason: addresses the wider dispute but not the conclusion drawn from the study.
    - text: Whether the seals examined had also eaten any herring
      reason: is already allowed for, since nearly half of the contents was not cod.
  solution: "Pin down the conclusion: it is about the diet of all the seals, not about the cod's recovery. It generalizes from two hundred animals to forty thousand, which is reasonable if they were typical. How and where they were obtained is therefore the thing to ask."

- id: student-activities-overlap
  difficulty: 0.6
  stem: |
    Principal: Our survey shows that 30 percent of the students at Tilden Ridge High play on a sports team, 25 percent belong to a musical group, and 20 percent work on the newspaper or in the drama club. Every student answered the survey, and the answers have been checked against our rosters. So three-quarters of our students take part in at least one of these activities.

    The principal's reasoning is most vulnerable to criticism for overlooking the possibility that
  key:
    text: some students are counted in more than one of the figures
    reason: 'is the gap: with overlap, the share taking part could be as low as 30 percent.'
  distractors:
    - text: some students take part in activities that the survey did not list
      reason: does not affect a conclusion limited to the activities named.
    - text: some students claimed to belong to groups that they had never joined
      reason: is excluded, since the answers were checked against the rosters.
    - text: some activities demand more time than others do
      reason: concerns the depth of involvement, not the number of students involved.
    - text: participation is even higher at other schools
      reason: makes a comparison that the principal does not draw.
  solution: The principal adds 30, 25 and 20 to get 75. Percentages of one group can be added in that way only when no one belongs to two categories. A student who both plays soccer and sings in the choir appears twice in the sum but is only one participant.

- id: new-chief-executives
  difficulty: 2.1
  stem: |
    A study found that companies that dismissed their chief executives after two years of falling profits saw profits rise, on average, in the second year under the successor. Similar companies that kept their chief executives after such a decline saw no rise over the same period. In both groups, the rise was measured against the preceding year's reported profit. The study's authors conclude that replacing the chief executive tends to improve a struggling company's actual performance.

    Which of the following would it be most useful to determine in evaluating the authors' conclusion?
  key:
    text: Whether new chief executives tend to record in their first year expenses that would normally be spread over later years
    reason: 'tests whether the rise is an accounting effect: a depressed first year makes the second look better.'
  distractors:
    - text: Whether companies whose profits have fallen for two years tend to recover somewhat even if they make no changes at all
      reason: is already answered by the comparison group, which saw no rise.
    - text: Whether the dismissed chief executives were personally responsible for the declines at their companies
      reason: concerns blame for the past; a successor might improve matters in either case.
    - text: Whether the successors were more often promoted from within than recruited from other companies
      reason: subdivides the successors without testing whether the improvement was real.
    - text: Whether the economy as a whole was growing during the period that the study covered
      reason: would affect both groups alike and so cannot explain the difference.
  solution: The comparison group disposes of the usual rivals, natural recovery and a rising economy. What remains is the gap between reported profit and actual performance. The baseline is the successor's own first year, and a newcomer who loads costs into that year can manufacture a rise in the next.

- id: late-concrete
  difficulty: 0.1
  stem: |
    Site manager: Whenever the concrete supplier delivers late, our construction projects fall behind schedule; that has happened on every such occasion for ten years. For the Alder Street project, however, we have arranged for all of the concrete to be mixed on the site, so there is no possibility of a late delivery. We can therefore promise the client that this project will not fall behind schedule.

    Which of the following most accurately describes the flaw in the site manager's reasoning?
  key:
    text: It treats one thing that is enough to cause a delay as the only thing that can.
    reason: 'is the flaw: bad weather or a shortage of workers could still put the project behind.'
  distractors:
    - text: It assumes that the supplier will continue to deliver late as often as it has in the past.
      reason: is not assumed, since the supplier has been removed from this project.
    - text: It relies on too short a period of experience to show that late deliveries cause delays.
      reason: attacks a premise that ten years of consistent experience supports well.
    - text: It fails to consider that mixing concrete on the site may cost more than having it delivered.
      reason: raises cost, while the promise concerns the schedule.
    - text: It presumes that the client cares more about speed than quality.
      reason: attributes to the manager a view about the client that plays no role.
  solution: The premise is that late concrete guarantees a delay. The manager concludes that without late concrete there will be no delay, which does not follow. Removing one sufficient cause leaves every other possible cause in place.

- id: bird-feeder-beak-length
  difficulty: 1
  stem: |
    Over the past forty years, the average beak of the hedge finch in Albrey, where many households put out bird feeders, has become measurably longer. No such change has occurred in neighboring Corland, where feeders are rare. Beak length in this species is largely inherited. A biologist hypothesizes that the change in Albrey came about because longer beaks enable the birds to get more food from feeders.

    Which of the following investigations would be most useful in evaluating the biologist's hypothesis?
  key:
    text: Comparing the breeding success of long-beaked and short-beaked birds in parts of Albrey with and without feeders
    reason: 'tests the mechanism: long beaks should bring more offspring where there are feeders and not elsewhere.'
  distractors:
    - text: Measuring the beaks of a much larger number of birds in both Albrey and Corland to confirm that the averages differ
      reason: would confirm the difference without showing what caused it.
    - text: Surveying households in Albrey and Corland about their reasons for putting out or not putting out feeders
      reason: explains people's behavior rather than the change in the birds.
    - text: Determining whether the total number of hedge finches is now greater in Albrey than it is in Corland
      reason: concerns population size, which reveals nothing about the advantage of a long beak.
    - text: Raising chicks from Albrey in captivity to see whether their beaks resemble those of their parents
      reason: would re-establish that beak length is inherited, which is already given.
  solution: Two countries differ in many ways besides feeders, so the correlation alone is weak. The hypothesis says that feeders give long-beaked birds an advantage that they pass on. The best test looks for that advantage directly and checks that it disappears where feeders are absent.
