- id: stairwell-smoke-alarms
  difficulty: -0.7
  stem: |
    Landlord: The fire department wants the city to require smoke alarms in the stairwells of apartment buildings, claiming that this would reduce the number of deaths in fires. But alarms do not wake every sleeper, and some fires spread too quickly for any warning to help. People would go on dying in fires even if every stairwell had an alarm. The requirement would therefore accomplish nothing.

    The landlord's argument is most vulnerable to the criticism that it
  key:
    text: regards a measure as useless because it would not be completely effective
    reason: 'is the flaw: alarms could save many lives without saving every one.'
  distractors:
    - text: 'rejects a measure because its cost would fall on those who do not benefit'
      reason: 'supplies an objection about cost that the landlord never raises.'
    - text: 'assumes that a precaution will make people careless about other dangers'
      reason: 'describes a different argument; the landlord says only that alarms sometimes fail.'
    - text: 'blames a device for deaths merely because it was present when they occurred'
      reason: 'is inaccurate, since the landlord does not say that alarms cause deaths.'
    - text: 'regards a danger as unimportant because it seldom arises'
      reason: 'is inaccurate, since nothing is said about how often fires occur.'
  solution: The fire department claims that alarms would reduce deaths. The landlord shows only that they would not eliminate deaths, and then concludes that they would do nothing. Between saving everyone and saving no one lies the very outcome that the department predicts.

- id: warehouse-stretching
  difficulty: 1.1
  stem: |
    Two years ago, Pallister Logistics introduced a daily stretching routine for the employees at its warehouse. Since then, the number of back injuries per hundred employees has fallen by half. The warehouse handles the same kinds and quantities of goods as before, with the same equipment, and the procedure for reporting injuries has not changed. The safety director concludes that stretching has made employees less prone to back injuries.

    Which of the following would be most useful to determine in evaluating the safety director's conclusion?
  key:
    text: 'Whether any of the heaviest lifting has been turned over to outside contractors during the past two years'
    reason: tests whether the riskiest work, and its injuries, simply moved off the employee rolls.
  distractors:
    - text: 'Whether the warehouse has replaced any of its hand trucks with powered lifts in the past two years'
      reason: 'is already answered, since the equipment is the same as before the routine began.'
    - text: 'Whether the time that is spent on stretching exceeds the working time formerly lost to back injuries'
      reason: 'concerns whether the routine pays, not whether it prevents injuries.'
    - text: "Whether employees must now obtain a doctor's note before a back injury is recorded"
      reason: 'is already answered, since the reporting procedure has not changed.'
    - text: 'Whether back injuries are still more common at Pallister than at other warehouses'
      reason: 'concerns the level of injuries, while the argument concerns why they fell.'
  solution: The passage rules out changes in the goods, the equipment and the reporting. It does not say that the same people are doing the same tasks. The statistic covers employees only, so it would fall if the dangerous work were now done by workers who are not counted.

- id: split-the-difference-bridge
  difficulty: 0.3
  stem: |
    Town manager: One engineering firm, after testing the footbridge, reports that it can safely carry no more than 100 people at a time. The organizers of the river festival, who have done no tests but would like to use the bridge as a viewing platform, insist that it can carry 500. Since each side is firmly convinced, the truth surely lies in between, and we can safely allow 300 people on the bridge.

    The town manager's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: 'presumes that a compromise between two claims is accurate'
    reason: is the error, especially as one claim rests on tests and the other on wishes.
  distractors:
    - text: 'accepts a claim merely because those who make it are experts'
      reason: "is inaccurate, since the manager does not accept the engineers' figure."
    - text: 'rejects a claim merely because those who make it stand to benefit'
      reason: "is inaccurate: the manager gives the organizers' claim too much weight, not too little."
    - text: 'presumes that one of two conflicting claims must be correct'
      reason: "is the reverse of the manager's view, which is that both are wrong."
    - text: 'infers that a load is safe because it has been carried safely before'
      reason: 'relies on past use of the bridge, which is never mentioned.'
  solution: Splitting the difference may be a fair way to settle a negotiation, but the strength of a bridge is a matter of fact. One side can simply be right. The manager weighs the two figures by how firmly they are held rather than by the evidence behind them.

- id: night-lights-economy
  difficulty: 1.5
  stem: |
    Because the government of Karsovia publishes no reliable statistics, economists estimate its economic activity from satellite measurements of the light that its cities give off at night, a method that has proved accurate in many countries. The light detected from Karsovia's cities has declined by 15 percent over the past four years, though the same satellite made all of the measurements. The economists conclude that the country's urban economy has contracted.

    Which of the following would it be most useful to know in evaluating the economists' conclusion?
  key:
    text: 'Whether the cities have new streetlamps that cast less light upward'
    reason: tests whether less light could be reaching the satellite with no decline in activity.
  distractors:
    - text: 'Whether newer satellites can detect fainter sources of light than older ones'
      reason: 'cannot matter, since one satellite made all of the measurements.'
    - text: 'Whether farming, which gives off little light, has been expanding in Karsovia'
      reason: 'concerns the rural economy, while the conclusion concerns the urban one.'
    - text: "Whether Karsovia's cities have always been dimmer than equally rich cities abroad"
      reason: 'concerns a constant difference, which could not produce a decline.'
    - text: "Whether the government's own figures show the cities' output to have grown in those years"
      reason: 'appeals to statistics that the passage says are unreliable, so neither answer would help.'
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
    - text: 'assumes that the firm that wins the most cases must win the highest share of them'
      reason: 'confuses nothing that the client does, since the premise is already a percentage.'
    - text: "takes a lawyer's past success as a guarantee of success in a particular case"
      reason: "misstates the conclusion, which concerns Denholm's record and not this case."
    - text: "assumes that an organization's size is the cause of its success"
      reason: "is inaccurate, since the client offers no explanation of the firm's success."
    - text: 'judges an entire organization by the record of a single one of its members'
      reason: "runs the inference backward; the client knows nothing of Denholm's record."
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
    - text: 'How the population of Meridia last year compared with its population forty years ago'
      reason: 'would matter to a claim about the share of people who went, not the number of tickets.'
    - text: 'How much *The Long Summer* has taken in from showings since its first year'
      reason: "concerns later years, while the claim is limited to each film's first."
    - text: 'How many of those who saw *Iron Harvest* bought tickets to see it more than once'
      reason: 'would matter to a count of viewers, but the claim concerns tickets.'
    - text: 'How the number of films competing for audiences has changed in forty years'
      reason: "might explain a film's sales but would not help to count them."
  solution: Receipts equal tickets times price. The studio infers more tickets from greater receipts, which follows only if prices have risen by less than 55 percent in forty years. If they have tripled, for instance, the older film sold about twice as many tickets.

- id: knows-the-author
  difficulty: 1.6
  stem: |
    Everyone on the library's board knows that the novelist who writes under the name R. K. Vane has sold millions of books. And R. K. Vane, as her publisher's records confirm, is in fact Ruth Kessler, the retired teacher who volunteers at the library on Saturdays. So the board's members, who have all met Ms. Kessler, know that one of the library's volunteers has sold millions of books.

    The reasoning above is most vulnerable to criticism because it takes for granted that
  key:
    text: "the board's members know that the two names belong to the same person"
    reason: is the unstated step; without it, they may know of Vane's success and never connect it with the volunteer.
  distractors:
    - text: "the publisher's records are the only evidence of who the novelist is"
      reason: 'is not needed; further evidence would do the argument no harm.'
    - text: 'what one member of the board knows is known to all of its members'
      reason: "is not needed, since everyone on the board is said to know of Vane's sales."
    - text: "the board's members have read the books that they know to have sold well"
      reason: "is not needed, since one can know of a book's sales without reading it."
    - text: 'no other volunteer at the library has written under an assumed name'
      reason: 'is irrelevant, since the conclusion requires only one such volunteer.'
  solution: The premises say what the board knows about Vane, and they say that Vane is Kessler. They do not say that the board knows that Vane is Kessler. A conclusion about what people know cannot be drawn from a fact, however well documented, of which they may be unaware.

- id: seal-cull-cod
  difficulty: 0.8
  stem: |
    Fishing crews in the Varda Strait blame gray seals for the failure of the local cod population to recover from overfishing. In support of their view, they cite a study in which researchers examined the stomachs of two hundred seals and found that cod made up more than half of the contents. From this, the crews conclude that cod is the principal food of the strait's forty thousand gray seals.

    Which of the following would be most useful to establish in order to evaluate the conclusion that the crews draw from the study?
  key:
    text: Whether the seals examined were ones that had been caught in nets set for cod
    reason: 'tests the sample: seals taken at cod nets would be full of cod whatever the rest eat.'
  distractors:
    - text: 'Whether the seals also eat fish that would otherwise prey on young cod'
      reason: "bears on whether seals hinder the cod's recovery, not on what their principal food is."
    - text: 'Whether the fishing crews take more cod from the strait than the seals do'
      reason: "compares two causes of the cod's troubles and says nothing about the seals' diet."
    - text: 'Whether cod have recovered in nearby waters where there are no gray seals'
      reason: "would test the crews' blame of the seals, but the conclusion drawn concerns diet."
    - text: 'Whether the cod that the seals had eaten were old enough to have begun breeding'
      reason: 'concerns the harm done to the cod and not the share of cod in the diet.'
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
    - text: 'the most active students were the most likely to answer'
      reason: 'is excluded, since every student answered the survey.'
    - text: 'some students claimed to belong to groups that they never joined'
      reason: 'is excluded, since the answers were checked against the rosters.'
    - text: 'the three percentages are shares of groups of different sizes'
      reason: "is excluded, since each is a share of all the school's students."
    - text: 'many of the students on a roster seldom play or perform well'
      reason: 'concerns how good the participants are, while the conclusion concerns how many there are.'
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
    - text: 'Whether companies whose profits have fallen for two years tend to recover somewhat even if they make no changes at all'
      reason: 'is answered by the comparison group, which kept its executives and saw no rise.'
    - text: 'Whether the dismissed chief executives had been blamed for declines that were caused by events beyond their control'
      reason: 'concerns whether the dismissals were fair, not whether performance improved afterward.'
    - text: 'Whether the economy as a whole was emerging from a recession during the period in which the profits were measured'
      reason: 'concerns something that would have lifted both groups over the same period.'
    - text: 'Whether companies whose profits are already rising also benefit from replacing their chief executives'
      reason: 'concerns thriving companies, while the conclusion is limited to struggling ones.'
  solution: The comparison group disposes of the usual rivals, natural recovery and a rising economy. What remains is the gap between reported profit and actual performance. The baseline is the successor's own first year, and a newcomer who loads costs into that year can manufacture a rise in the next.

- id: late-concrete
  difficulty: 0.1
  stem: |
    Site manager: Whenever the concrete supplier delivers late, our construction projects fall behind schedule; that has happened on every such occasion for ten years. For the Alder Street project, however, we have arranged for all of the concrete to be mixed on the site, so there is no possibility of a late delivery. We can therefore promise the client that this project will not fall behind schedule.

    Which of the following most accurately describes the flaw in the site manager's reasoning?
  key:
    text: 'It treats one sufficient cause of delay as the only possible cause.'
    reason: 'is the flaw: bad weather or a shortage of workers could still put the project behind.'
  distractors:
    - text: 'It infers that one event causes another when both may result from bad weather.'
      reason: 'questions the link between late concrete and delay, but the error lies in what is drawn from that link.'
    - text: 'It treats a step that makes a late delivery unlikely as one that makes it impossible.'
      reason: 'disputes a premise, and concrete mixed on the site really cannot be delivered late.'
    - text: 'It assumes that a supplier that has often been late will never be on time.'
      reason: 'is inaccurate, since the argument makes no prediction about the supplier.'
    - text: 'It takes the fact that a promise has been made as evidence that it will be kept.'
      reason: 'reverses the order; the promise is the conclusion and not the evidence.'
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
    - text: 'Raising chicks from Albrey and from Corland on the same diet to see whether their beaks still resemble those of their parents'
      reason: 'would confirm that beak length is inherited, which is already given.'
    - text: 'Measuring the beaks of museum specimens from both countries to confirm that only the Albrey birds have changed'
      reason: 'would confirm the change, which is given, without showing what caused it.'
    - text: 'Comparing the total number of hedge finches that survive the winter in Albrey with the number in Corland'
      reason: 'might show that feeders help finches, but not that they favor long beaks.'
    - text: 'Determining whether households in Albrey would put out more food if more finches came to their feeders'
      reason: 'concerns the behavior of people and not any advantage of a longer beak.'
  solution: Two countries differ in many ways besides feeders, so the correlation alone is weak. The hypothesis says that feeders give long-beaked birds an advantage that they pass on. The best test looks for that advantage directly and checks that it disappears where feeders are absent.
