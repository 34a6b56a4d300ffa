- id: greenhouse-strawberries
  difficulty: -1.1
  stem: |-
    A grower of greenhouse strawberries has found that many of her berries are small and misshapen. She uses the same variety of plant, the same soil, and the same fertilizer in her outdoor fields, where nearly all the berries are well formed. Noting that few insects can get into the greenhouse, she hypothesizes that the berries there are misshapen because the flowers are not adequately pollinated.

    Which of the following, if true, most strongly supports the grower's hypothesis?
  key:
    text: Greenhouse flowers that she pollinated by hand produced well-formed berries.
    reason: shows that the problem disappears when pollination alone is improved.
  distractors:
    - text: The air in the greenhouse is much more humid than the air in her outdoor fields.
      reason: names another difference that might be the cause.
    - text: Misshapen berries sell for less than half of the price that well-formed berries bring.
      reason: shows why the problem matters, not what causes it.
    - text: The plants in the greenhouse begin to flower several weeks before those outdoors do.
      reason: reports a difference in timing that is not linked to pollination or shape.
    - text: Insects damage the leaves of many of the plants in her outdoor fields.
      reason: concerns leaves outdoors and says nothing about fruit indoors.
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
    - text: The office hired several additional caseworkers at the beginning of last year.
      reason: offers another explanation of the faster processing.
    - text: Most applicants who have tried both kinds of interpretation prefer to have an interpreter in the room.
      reason: concerns preference rather than speed.
    - text: The telephone service charges the office less per hour than its other interpreters do.
      reason: identifies a saving of money, not of time.
    - text: The number of different languages spoken by the office's applicants has grown in recent years.
      reason: suggests a need for the service without showing that it had any effect.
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
    - text: The anchors are made of several kinds of stone, none of which occurs naturally on the island or on the seabed around it.
      reason: shows that the ships came from elsewhere, as any explanation would suppose.
    - text: Ancient merchant ships commonly carried ten or more stone anchors, so that a single wreck could leave many in one place.
      reason: suggests that the anchors might come from a few wrecks.
    - text: The most dangerous storms along that part of the trade route have always come from the south.
      reason: reduces the value of a cove sheltered from the north.
    - text: Stone anchors of the same design have been found in the harbors at both ends of the trade route.
      reason: links the ships to the route but not their stop to northerly winds.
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
    - text: For most of the chain's products, the largest package has the lowest price per ounce.
      reason: means that both explanations predict the same shift.
    - text: Sales of large packages rose most in the stores whose customers have the lowest incomes.
      reason: shows concern for economy, which either view can accommodate.
    - text: Sales of large packages did not rise at competing chains that kept their old labels.
      reason: confirms that the labels mattered, a point on which the two agree.
    - text: Most of the chain's shoppers say that they noticed the change in the shelf labels.
      reason: is required by both views and favors neither.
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
    - text: Lightly injured ants that are carried home nearly always recover and take part in later raids on termite colonies.
      reason: shows that rescue is worthwhile, however the selection is made.
    - text: Rescuers touch each casualty's wounds with their antennae for several seconds before either lifting it or moving on.
      reason: looks like an assessment and so favors the older view.
    - text: Badly injured ants that researchers carried back to the nest died there within a day in spite of being tended.
      reason: confirms that abandoning them is efficient but not who determines it.
    - text: Lightly injured and badly injured ants release the same chemical distress signal in equal amounts.
      reason: removes one way in which the casualties might have determined the outcome.
  solution: "The biologist needs two things: rescuers that do not discriminate, and a difference in the casualties' behavior that produces the selective result. One choice supplies both."
