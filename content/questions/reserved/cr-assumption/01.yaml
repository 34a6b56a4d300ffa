- id: laundry-linen-contract
  difficulty: -1.6
  stem: |-
    The Harwick Clinic now washes its own linens, at a cost of $9,000 a month for labor, water, and supplies. A commercial laundry has offered to wash the same quantity of linens for $7,500 a month, provided that the clinic delivers them to the laundry's plant and collects them afterward. Since accepting the offer would eliminate all of the clinic's present washing costs, the clinic would save money by accepting it.

    Which of the following is an assumption on which the argument depends?
  key:
    text: Carrying the linens to and from the plant would cost less than $1,500 a month.
    reason: is required, since transport costing that much or more would use up the whole saving.
  distractors:
    - text: No other commercial laundry in the area would wash the linens for less than $7,500 a month.
      reason: concerns whether this is the best offer; the claim is merely that it beats the present arrangement.
    - text: The laundry would get the linens cleaner than the clinic now does.
      reason: concerns quality, while the conclusion concerns cost.
    - text: Labor accounts for most of what the clinic now spends on washing its linens each month.
      reason: divides up a cost that would disappear entirely, however it is divided.
    - text: The clinic could sell its washing machines for a substantial sum.
      reason: would add to the saving, but the argument works without it.
  solution: 'The offer is $1,500 a month cheaper, but it comes with a new task: delivery and collection. The argument must assume that this task costs less than the difference. If transport cost $2,000 a month, for example, the clinic would pay $9,500 in all, and the conclusion would be false.'
- id: choir-audition-recordings
  difficulty: -0.6
  stem: |-
    Until this year, singers applying to the Lindqvist Youth Choir had to travel to the capital to audition. This year applicants were allowed to send a recording instead, and the number of applications from distant provinces tripled, while the number from the capital region hardly changed. The choir's director concludes that it was the new audition rule that brought about the increase.

    The director's conclusion relies on which of the following assumptions?
  key:
    text: The increase in applications was not simply the result of a new effort to publicize the choir in the distant provinces.
    reason: excludes a rival cause that would produce the very same regional pattern.
  distractors:
    - text: A recording reveals a singer's ability as reliably as a live audition does.
      reason: bears on choosing among applicants, not on why more applied.
    - text: None of this year's applicants from the capital region chose to send a recording.
      reason: is unnecessary, since nearby singers could use the option without applying in greater numbers.
    - text: Singers from distant provinces are as likely to be accepted as are singers from the capital.
      reason: concerns acceptances, whereas the conclusion concerns applications.
    - text: The cost of traveling to the capital did not rise significantly during the past year.
      reason: need not hold; dearer travel would make the new rule matter even more.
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
    - text: Polymer-core cables do not cost significantly less to manufacture and install than fiber-core cables do.
      reason: concerns value for money, which the engineer does not discuss.
    - text: Roughly equal numbers of the two kinds of cable were removed from service in Dunmarsh last year.
      reason: is unnecessary, because averages can be compared across groups of different sizes.
    - text: No polymer-core cable in Dunmarsh has ever remained in service for fourteen years.
      reason: is too strong; a claim about what is typical survives an exception.
    - text: Building owners are unaware of any difference in the durability of the two kinds.
      reason: concerns what owners know, which does not change how fast cables wear.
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
    - text: The scribe was not familiar enough with the subject of the chronicle to notice that some of his words made no sense.
      reason: might explain why the errors went uncorrected, but applies equally to either method of copying.
    - text: The copy contains no errors in which a word has been replaced by one that looks similar but sounds different.
      reason: is tempting, but a person reading aloud could misread a word, so such errors are compatible with dictation.
    - text: Dictation was the usual method of producing manuscripts in the region where the copy of the chronicle was made.
      reason: would support the conclusion, but this copy could have been dictated even if most were not.
    - text: The older manuscript was not itself produced by a scribe who was writing while someone else read the text aloud.
      reason: concerns an earlier step, at which these errors had not yet appeared.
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
    - text: Most of the employees who leave Corvane in a given year have earned a degree by means of the tuition benefit.
      reason: is too strong; a small group of extra departures would be enough to raise the rate.
    - text: The employers to which Corvane's graduates move do not themselves offer their employees a tuition benefit comparable to Corvane's.
      reason: is unnecessary, since graduates could be lured by pay whatever benefits the new employers offer.
    - text: The gains in productivity that Corvane obtains from employees who earn degrees do not exceed the costs of replacing those who leave.
      reason: concerns whether the benefit pays, a question that the conclusion expressly sets aside.
    - text: Employees who use the benefit are not more ambitious, on average, than employees who do not.
      reason: attacks a comparison that is never made; the premise compares users with themselves without the degree.
  solution: The premise covers the years after graduation; the conclusion covers all employees at all times. People who are studying, or plan to, may stay in order to keep the benefit. If that effect is as large as the later one, departures do not rise overall.
