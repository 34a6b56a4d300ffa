- id: greenhouse-strawberries
  difficulty: -1.1
  stem: |-
    A grower of greenhouse strawberries has found that many of her berries are small and misshapen. She uses the same variety of plant, the same soil, and the same fertilizer in her outdoor fields, where nearly all the berries are well formed. Noting that few insects can get into the greenhouse, she hypothesizes that the berries there are misshapen because the flowers are not adequately pollinated.

    Which of the following, if true, most strongly supports the grower's hypothesis?
  key:
    text: 'Greenhouse flowers that she pollinated by hand bore well-formed berries.'
    reason: shows that the problem disappears when pollination alone is improved.
  distractors:
    - text: 'Outdoor plants that she covered with insect netting bore well-formed berries.'
      reason: 'shows good berries forming without insects, which weakens the hypothesis.'
    - text: 'The misshapen berries grow mostly in the hottest corner of the greenhouse.'
      reason: 'points to heat, and not a lack of pollination, as the cause.'
    - text: 'Greenhouse plants suffer far less damage from leaf-eating insects than outdoor ones.'
      reason: "confirms that insects are scarce indoors, which is given, without linking that to the berries' shape."
    - text: 'A hive of bees would cost her less than she now loses on misshapen berries.'
      reason: 'would make bees worth buying if the hypothesis is right, but is no evidence for it.'
  solution: The strongest support for a suspected cause is to change that one thing and see the effect vanish. Hand pollination does so while everything else about the greenhouse stays the same. Comparing the greenhouse with the fields could not do this, because they differ in heat and humidity as well as in insects.
- id: telephone-interpreters
  difficulty: -0.1
  stem: |-
    The Riverside housing office has long depended on interpreters who must be booked a week ahead to assist applicants who speak little English. Last year it also began offering immediate interpretation by telephone, and the average time taken to process such applicants' cases fell from nine weeks to six. The office's director attributes the improvement to the telephone service.

    Which of the following, if true, most strengthens the director's claim?
  key:
    text: Processing times for applicants who speak English fluently did not fall last year.
    reason: rules out a general speedup that would have occurred without the service.
  distractors:
    - text: 'Cases were processed just as much faster for applicants who declined to use the telephone service.'
      reason: 'finds the same gain without the service, which points to some other change at the office.'
    - text: 'Cases handled by telephone contained no more errors than those handled in person.'
      reason: 'shows that the service is accurate, not that it is what shortened the wait.'
    - text: "Last year the office began counting a case's length from the first interview, not the application."
      reason: 'shortens the recorded times whether or not any case is really handled faster.'
    - text: 'The telephone service charges by the minute, while other interpreters charge by the day.'
      reason: 'suggests a saving in money, while the claim concerns time.'
  solution: "If the office had simply become faster, all applicants would have benefited. An improvement confined to those who use interpreters points to the change in interpretation. Fluent speakers are the control group: they share the office's staff and procedures but have no use for the new service."
- id: stone-anchors-route
  difficulty: 0.4
  stem: |-
    Dozens of ancient stone anchors lie on the seabed in a small cove on the uninhabited island of Skeros. The island has no fresh water and no trace of any settlement or trade. Because the cove is protected from the north, an archaeologist hypothesizes that ships passing along the nearby trade route anchored there to wait out northerly gales, and sometimes had to cut their anchors loose.

    Which of the following, if true, provides the strongest support for the hypothesis?
  key:
    text: Equally thorough searches of the island's other coves, which are just as accessible but open to the north, have found no anchors.
    reason: shows that anchors occur only where there is the shelter that the hypothesis requires.
  distractors:
    - text: 'The anchors lie in a single tight heap, and ships of the period commonly carried dozens of old anchors in their holds as ballast.'
      reason: 'suggests that one wreck, and not many sheltering ships, left all of the anchors.'
    - text: 'Northerly gales in the region are violent but blow only in winter, when ancient merchant ships stayed in port.'
      reason: 'means that no ships were passing when the gales blew, which weakens the hypothesis.'
    - text: "The cove lies exactly one day's sail from the ports on either side of it, and ancient crews avoided sailing after dark."
      reason: 'gives ships a reason to anchor there in any weather, a rival to the hypothesis.'
    - text: "Anchors of the same kind are just as plentiful off the island's northern shore, which has no protection from the wind."
      reason: 'finds anchors where there is no shelter, so shelter is unlikely to explain them.'
  solution: The hypothesis concerns why ships stopped at this spot. Comparing coves that differ only in their protection from the north isolates that reason.
- id: grocery-unit-prices
  difficulty: 0.8
  stem: |-
    When the Fairmount supermarket chain began printing the price per ounce on its shelf labels, sales of large packages rose at the expense of small ones. A consultant argues that shoppers were using the new information to find the best value. The chain's marketing director, however, suspects that the labels merely reminded shoppers of their general belief that large packages are more economical.

    Which of the following, if true, most strongly supports the consultant's view rather than the director's?
  key:
    text: Sales shifted toward small packages wherever those cost less per ounce.
    reason: shows shoppers following the figures even against the general belief.
  distractors:
    - text: 'Large packages gained as much when they cost more per ounce as when they cost less.'
      reason: 'shows shoppers ignoring the figures, which supports the marketing director.'
    - text: 'Large packages gained no sales at rival chains that kept their old labels.'
      reason: 'shows that the labels had an effect, which both sides accept.'
    - text: 'The shift was greatest in the stores whose customers have the lowest incomes.'
      reason: 'shows that thrifty shoppers responded most, whether to the figures or to the reminder.'
    - text: 'The chain changed none of its prices in the months after the labels appeared.'
      reason: 'rules out a price change as the cause but does not show how the labels worked.'
  solution: The two views differ only where the rule of thumb is wrong. If shoppers read the figures, they will move to small packages when those are the better value; if they are merely reminded of the rule, they will not.
- id: ant-rescue-signal
  difficulty: 1.6
  stem: |-
    Workers of a certain ant species carry injured nestmates home after raids on termite colonies, but they leave behind those too badly injured to recover. It has been supposed that the rescuers assess each casualty's condition and choose whom to save. One biologist contends instead that the rescuers make no such assessment, and that which ants are saved is determined by the behavior of the injured ants themselves.

    Which of the following, if true, most strengthens the biologist's contention?
  key:
    text: Rescuers try to lift every casualty but succeed only with those that hold still, as badly injured ants do not.
    reason: has rescuers treat all alike while the casualties' conduct settles the outcome.
  distractors:
    - text: "Rescuers probe each casualty's wounds with their antennae for several seconds before either lifting it or moving on."
      reason: "suggests that the rescuers do assess the injuries, contrary to the biologist's contention."
    - text: 'When all the casualties are anesthetized and lie motionless, rescuers still carry home only the lightly injured.'
      reason: "removes the casualties' behavior and finds the same selection, so the rescuers must be choosing."
    - text: 'Badly injured ants that researchers carry back to the nest die within a day, even though nestmates tend them.'
      reason: 'shows that leaving these ants is efficient, but not whose behavior brings that about.'
    - text: "Rescuers ignore injured ants from other colonies, however slight those ants' injuries may be."
      reason: 'shows that rescuers recognize nestmates, not how it is settled which nestmates are saved.'
  solution: "The biologist needs two things: rescuers that do not discriminate, and a difference in the casualties' behavior that produces the selective result. One choice supplies both."
