- id: laundry-linen-contract
  difficulty: -1.6
  stem: |-
    The Harwick Clinic now washes its own linens, at a cost of $9,000 a month for labor, water, and supplies. A commercial laundry has offered to wash the same quantity of linens for $7,500 a month, provided that the clinic delivers them to the laundry's plant and collects them afterward. Since accepting the offer would eliminate all of the clinic's present washing costs, the clinic would save money by accepting it.

    Which of the following is an assumption on which the argument depends?
  key:
    text: Carrying the linens to and from the plant would cost less than $1,500 a month.
    reason: is required, since transport costing that much or more would use up the whole saving.
  distractors:
    - text: 'No other laundry would wash the same linens for less than $7,500 a month.'
      reason: 'would be needed to call this the best offer, but the claim is only that it saves money.'
    - text: 'The laundry would get the linens at least as clean as the clinic now gets them.'
      reason: 'concerns quality, whereas the conclusion is limited to cost.'
    - text: 'The clinic could not cut $1,500 a month from its costs by washing more efficiently.'
      reason: 'compares the offer with a third option; the argument compares it only with present costs.'
    - text: "The laundry's own cost of washing the linens would be less than $7,500 a month."
      reason: "concerns the laundry's profit, which does not change the price that the clinic pays."
  solution: 'The offer is $1,500 a month cheaper, but it comes with a new task: delivery and collection. The argument must assume that this task costs less than the difference. If transport cost $2,000 a month, for example, the clinic would pay $9,500 in all, and the conclusion would be false.'
- id: choir-audition-recordings
  difficulty: -0.6
  stem: |-
    Until this year, singers applying to the Lindqvist Youth Choir had to travel to the capital to audition. This year applicants were allowed to send a recording instead, and the number of applications from distant provinces tripled, while the number from the capital region hardly changed. The choir's director concludes that it was the new audition rule that brought about the increase.

    The director's conclusion relies on which of the following assumptions?
  key:
    text: 'The increase was not simply the result of a new effort to publicize the choir in the distant provinces.'
    reason: excludes a rival cause that would produce the very same regional pattern.
  distractors:
    - text: 'The applicants who sent recordings were not, on the whole, weaker singers than those who traveled to the capital to audition.'
      reason: 'concerns the quality of the applications, while the conclusion concerns only their number.'
    - text: 'The increase in applications from the distant provinces did not come at the expense of local choirs in those provinces.'
      reason: 'concerns a side effect of the increase, not what brought it about.'
    - text: 'It was the expense of the journey, rather than the time it took, that had kept singers in distant provinces from applying.'
      reason: 'picks between two burdens, though the new rule removes both.'
    - text: 'Applicants from the capital region did not take advantage of the new rule as often as those from distant provinces did.'
      reason: 'is unnecessary; people who would have applied anyway may also have found a recording convenient.'
  solution: The director moves from timing to cause. Such an argument assumes that nothing else that changed this year explains the result. If publicity alone drew the new applicants, the rule gets no credit. The steady figure for the capital excludes a nationwide surge of interest, but not a cause confined to the provinces.
- id: elevator-cable-records
  difficulty: 0.4
  stem: |-
    An engineer examined every elevator cable that was removed from service in the city of Dunmarsh last year. She found that the cables with fiber cores had been in use for an average of fourteen years, whereas those with polymer cores had been in use for an average of only six. All of the cables had been removed because of wear, and the two kinds had been used under similar conditions. She concluded that polymer-core cables typically wear out sooner than fiber-core cables do.

    Which of the following is an assumption required by the engineer's argument?
  key:
    text: Polymer-core cables were not introduced so recently that just the least durable have yet worn out.
    reason: is needed for the removed cables to represent the life of their kind.
  distractors:
    - text: 'Polymer-core cables are not so much cheaper that replacing them more often would still save money.'
      reason: 'would matter to advice on which to buy, but the conclusion is only about durability.'
    - text: 'Fiber-core cables did not greatly outnumber polymer-core cables among those removed last year.'
      reason: 'is unnecessary, since averages can be compared between groups of unequal size.'
    - text: 'Fiber-core cables are not customarily removed at an earlier stage of wear than polymer-core ones.'
      reason: 'guards the wrong direction: early removal would mean that fiber cores last even longer than they seem to.'
    - text: 'Polymer-core cables do not wear out because of a flaw that manufacturers could easily correct.'
      reason: 'concerns why they might wear out sooner, not whether they do.'
  solution: The sample contains only cables that have already worn out. If polymer cores came into use just a few years ago, the long-lived ones are all still hanging, and the average for removed cables is bound to be low.
- id: scribe-dictation-errors
  difficulty: 1.3
  stem: |-
    A medieval copy of the Chronicle of Aldreth contains dozens of errors in which the correct word has been replaced by one that sounds the same but looks quite different on the page. The older manuscript from which the copy was directly made survives, and it contains none of these errors. It follows that the scribe who produced the copy did not look at the older manuscript himself but wrote while someone else read it aloud.

    The argument depends on assuming which of the following?
  key:
    text: The scribe did not work by reading a phrase and then writing it from his memory of its sound.
    reason: excludes a way in which a solitary copyist could make errors of the ear.
  distractors:
    - text: 'The older manuscript was not itself written by a scribe who was taking down dictation.'
      reason: 'does not matter, since the older manuscript contains none of the errors.'
    - text: 'The errors did not arise from the unfamiliar accent of a person reading the text to the scribe.'
      reason: 'excludes something that would confirm that the text was read aloud.'
    - text: 'The scribe did not understand the chronicle well enough to see that some words made no sense.'
      reason: 'is unnecessary; a scribe who understood the text could still slip while keeping up with a reader.'
    - text: 'The scribe was not one of several who were making copies of the chronicle at the same time.'
      reason: 'rules out an arrangement that would make dictation more likely rather than less.'
  solution: The errors show that the words passed through sound on their way to the page. The argument assumes that the sound came from a second person. A scribe who read each phrase and repeated it to himself could make the same errors alone.
- id: tuition-benefit-retention
  difficulty: 2.2
  stem: |-
    Employees of Corvane Systems who use its tuition benefit to earn a degree are more likely to leave the company within the following five years than they would have been without the degree, since it makes them more attractive to other employers. Every departure imposes costs of recruiting and training. Therefore, whatever else may be said for the benefit, offering it makes Corvane's overall rate of employee departures higher than it would otherwise be.

    Which of the following is an assumption on which the argument depends?
  key:
    text: Any effect the benefit has in keeping people at Corvane before they finish a degree does not fully offset its later effect.
    reason: is required in order to pass from one stage of employment to the overall rate.
  distractors:
    - text: 'Employees who use the benefit are not, even before they enroll, more ambitious on average than the employees who do not use it.'
      reason: 'guards against self-selection, but the premise already compares these employees with themselves without the degree.'
    - text: 'Corvane could not keep most of its new graduates by requiring those who leave within five years to repay their tuition.'
      reason: 'concerns a different policy; the conclusion is about the benefit as it is now offered.'
    - text: 'Employees who have earned a degree through the benefit account for most of the departures from Corvane in a typical year.'
      reason: "is stronger than needed, since even a small group's extra departures can raise the overall rate."
    - text: 'The gains in productivity that Corvane obtains from employees who earn degrees do not exceed the costs of replacing those who leave.'
      reason: 'concerns whether the benefit pays, a question that the conclusion expressly sets aside.'
  solution: The premise covers the years after graduation; the conclusion covers all employees at all times. People who are studying, or plan to, may stay in order to keep the benefit. If that effect is as large as the later one, departures do not rise overall.
