- id: office-plants
  difficulty: -1.1
  stem: |
    Last spring the accounting firm Harlow & Teague placed dozens of potted plants on the third floor of its building. In the following six months, employees on that floor took 20 percent fewer sick days per person than did employees on the firm's other floors, where there are no plants. The office manager concludes that the plants improved the health of the employees on the third floor.

    Which of the following would be most useful to know in evaluating the office manager's argument?
  key:
    text: Whether third-floor employees took fewer sick days than the other employees before the plants arrived
    reason: tests whether the difference is new. If it was there already, the plants did not produce it.
  distractors:
    - text: "Whether the third floor has considerably fewer employees than each of the firm's other floors"
      reason: 'cannot matter, since the sick days are already counted per person.'
    - text: 'Whether employees throughout the firm take fewer sick days in summer than they do in winter'
      reason: 'concerns a seasonal pattern that would affect all floors alike over the same six months.'
    - text: 'Whether the plants do their work by cleaning the air rather than by putting people at ease'
      reason: 'asks how the plants help, which takes for granted that they do.'
    - text: 'Whether the time spent on caring for the plants exceeded the working time gained in sick days'
      reason: 'bears on whether the plants were worthwhile, not on whether they improved health.'
  solution: The manager compares two groups only after the change. To credit the plants, we need to know that the groups did not already differ in the same way.

- id: critic-funding
  difficulty: -0.7
  stem: |
    Council member: The engineer Dalia Renn has submitted a report arguing that the Mill Road bridge is badly corroded and should be replaced within five years. She includes measurements of the thickness of its steel beams and photographs of its supports. But Ms. Renn's firm designs bridges and might well bid on a replacement. We can therefore be confident that the existing bridge is sound and needs no more than routine maintenance.

    The council member's reasoning is most vulnerable to criticism on the grounds that it
  key:
    text: treats a possible motive for making a claim as proof that the claim is false
    reason: 'names the error: Renn might profit from a new bridge and still be right about the old one.'
  distractors:
    - text: 'accepts a claim solely because the person who makes it is an expert'
      reason: "gets the argument backward: the council member rejects the expert's claim."
    - text: 'infers that a structure is safe from the fact that it has not yet failed'
      reason: "describes a different bad argument; the bridge's past record is never mentioned."
    - text: 'rejects a whole report because one of its measurements is in error'
      reason: 'is inaccurate, since the council member finds no error in any measurement.'
    - text: 'denies that a problem exists on the ground that it would be costly to solve'
      reason: "misstates the ground, which is Renn's possible gain and not the cost to the town."
  solution: The council member never addresses the measurements or photographs. A conflict of interest is a reason to check a report carefully, but it is no evidence that the opposite of the report is true.

- id: beetle-traps
  difficulty: 0.6
  stem: |
    Foresters in the Askel Valley monitor bark beetles with traps baited with a synthetic version of the scent given off by injured pines, which the beetles seek out for breeding. The traps are set in the same places every summer. This summer they caught only half as many beetles as they did last summer. The foresters conclude that the valley's bark beetle population has declined substantially.

    In evaluating the foresters' argument, it would be most useful to determine which of the following?
  key:
    text: Whether storms left many more pines in the valley damaged this summer than last
    reason: matters because real injured pines would compete with the bait and lower the catch even if beetles were as numerous.
  distractors:
    - text: 'Whether the beetles are much more numerous in some parts of the valley than they are in others'
      reason: 'would matter if the traps had been moved, but they are set in the same places every summer.'
    - text: "Whether the traps, in any summer, catch more than a tiny fraction of the valley's beetles"
      reason: 'does not matter, since a small fraction can track the population if it stays the same.'
    - text: 'Whether a smaller population of beetles could kill as many pines as a larger one'
      reason: 'concerns the damage that beetles do, while the conclusion concerns their number.'
    - text: 'Whether the beetles that enter the traps are mostly males rather than females of the species'
      reason: "concerns a feature of the traps that would affect both summers' catches alike."
  solution: The catch reflects both how many beetles there are and how attractive the traps are compared with their surroundings. Find the question whose answer could show that the traps drew a smaller share of the beetles this year.

- id: betting-on-one-product
  difficulty: 1
  stem: |
    Business columnist: I examined the histories of the fifty most valuable companies founded in the past twenty years. In forty-one cases, the founders at some point staked the company's entire cash reserve on a single untested product. Cautious advisers tell entrepreneurs to keep something back, but the record shows that a young company improves its prospects by betting everything on one product.

    The columnist's argument is most vulnerable to the criticism that it
  key:
    text: 'gives no information about companies that made such a bet and did not prosper'
    reason: 'identifies the missing group: the same gamble may have ruined far more firms than it enriched.'
  distractors:
    - text: 'counts as successes companies that grew quickly at first but have since lost most of their value'
      reason: 'is inaccurate: the companies examined are the fifty most valuable.'
    - text: 'takes a gamble that companies made after they had become secure to be the source of their security'
      reason: 'alleges reversed timing, but a company staking all of its cash is hardly secure.'
    - text: 'concludes that a practice is necessary for success when some succeeded without it'
      reason: "overstates the conclusion, which is only that the bet improves a company's prospects."
    - text: "dismisses the advisers' view because they have never run such a risk themselves"
      reason: 'describes a personal attack that the columnist does not make; the advisers are answered with the record alone.'
  solution: "The sample was selected by outcome: it holds only winners. To learn whether a strategy improves a company's prospects, one must compare how all those who used it fared with how the others fared."

- id: museum-free-friday
  difficulty: 0.2
  stem: |
    A year ago the Lindqvist Museum stopped charging admission on Fridays, hoping to attract people who would not otherwise visit. Its hours and its prices on other days stayed the same. Friday attendance has since averaged 2,400, up from 900 in the previous year. The museum's director concludes that the policy has substantially increased the total number of visits that the museum receives.

    The answer to which of the following questions would be most helpful in evaluating the director's conclusion?
  key:
    text: Has attendance on the other days of the week fallen since the policy was introduced?
    reason: tests whether the Friday crowds are additional visits or visits moved from days that carry a charge.
  distractors:
    - text: 'Are the Friday visitors mostly people who had been to the museum in earlier years?'
      reason: 'bears on the hope of reaching new people, but the conclusion concerns visits, whoever makes them.'
    - text: 'Do Friday visitors spend enough in the shop to make up for the lost admission fees?'
      reason: 'concerns revenue, while the conclusion concerns the number of visits.'
    - text: 'Is Friday attendance much higher in some seasons of the year than it is in others?'
      reason: 'cannot matter, since each of the two averages covers a full year.'
    - text: 'Has the average Friday visit become shorter since the galleries grew more crowded on that day?'
      reason: 'concerns the length of visits, and a short visit counts as much as a long one.'
  solution: The evidence is about Fridays, and the conclusion is about the whole week. If other days held steady, the total rose; if they lost 1,500 visits a week, it did not.

- id: license-requirements
  difficulty: -0.2
  stem: |
    To be licensed as a harbor pilot in Port Sarn, an applicant must have served at least five years as a ship's officer and must pass an examination on local waters. Tomas Ebrel has served eight years as a ship's officer and received the highest score on this year's examination. Since the licensing board nevertheless rejected his application, the board has clearly failed to follow its own rules.

    Which of the following best describes a flaw in the argument?
  key:
    text: 'It treats conditions that an applicant is required to meet as though meeting them entitled the applicant to receive a license.'
    reason: 'is the error: the rules may contain further requirements, such as a medical test.'
  distractors:
    - text: 'It concludes that an applicant failed to meet a requirement merely from the fact that the application was rejected.'
      reason: 'reverses the argument, which insists that Ebrel did meet the requirements.'
    - text: "It infers from the board's departure from its rules in one case that the board makes a practice of ignoring them."
      reason: 'overstates the conclusion, which is only about this one decision by the board.'
    - text: 'It assumes that exceeding one requirement can make up for falling short of another.'
      reason: 'does not apply, since Ebrel falls short of neither stated requirement.'
    - text: 'It judges a past decision by rules that were adopted only after the decision was made.'
      reason: 'has no basis, since nothing suggests that the rules have changed.'
  solution: “Must have” introduces necessary conditions. Nothing says that they are the only ones, or that everyone who meets them gets a license, so the rejection need not break any rule.

- id: screening-survival
  difficulty: 2
  stem: |
    In Norland, a certain slow-growing kidney tumor used to be diagnosed only once it produced symptoms. Ten years ago, clinics began offering a scan that can reveal the tumor well before symptoms appear. Of patients whose tumors were found by the scan, 80 percent were alive five years after diagnosis, compared with 45 percent of patients diagnosed from symptoms. Health officials conclude that early detection enables patients with the tumor to live longer.

    Which of the following would it be most useful to establish in order to evaluate the officials' argument?
  key:
    text: How many years typically pass before a tumor that the scan can reveal produces symptoms
    reason: shows how much earlier the five-year clock starts. A long interval could yield the better figure with no life extended.
  distractors:
    - text: 'How many healthy people must be given the scan for each tumor that it reveals'
      reason: 'bears on whether scanning is worth its cost, not on whether those diagnosed live longer.'
    - text: 'Whether the patients diagnosed from symptoms outnumber those whose tumors were found by the scan'
      reason: 'cannot matter, because the survival figures are percentages of each group.'
    - text: 'How often the scan raises a false alarm that further tests dispel before any diagnosis is made'
      reason: 'concerns people who are never diagnosed and so are in neither group.'
    - text: 'Whether patients who survive for five years after surgery are able to return to their former work'
      reason: "concerns the quality of patients' lives, while the conclusion concerns their length."
  solution: Survival is counted from diagnosis, and the scan moves diagnosis earlier. Someone who will die at 70 either way is a five-year survivor if diagnosed at 62 but not if diagnosed at 67. We need to know how large that head start is.

- id: orchestra-soloists
  difficulty: -1.3
  stem: |
    The organizers of the Wendham Festival have assembled a string quartet for this summer's closing concert by inviting four musicians, each of whom has won a major international prize as a soloist. The four have never met and will arrive on the morning of the concert. Since each is among the finest players in the world, the organizers reason, the quartet will be among the finest quartets in the world.

    The organizers' reasoning is flawed because it
  key:
    text: assumes that a group will have a quality because each of its members has it
    reason: 'states the error: four excellent soloists may not play well together.'
  distractors:
    - text: 'assumes that a person who excels in one field will excel in an unrelated one'
      reason: 'does not fit, since the four are being asked to play the instruments on which they excel.'
    - text: "takes the fame of a performer as proof of that performer's ability"
      reason: 'misdescribes the evidence, which is prizes for playing and not mere fame.'
    - text: 'infers that something is excellent because it is better than what preceded it'
      reason: 'describes a comparison with earlier concerts that the organizers never make.'
    - text: 'treats a lack of evidence of discord as evidence of harmony'
      reason: 'attributes to the organizers an appeal to missing evidence; they rely on the prizes.'
  solution: The premise is about the players one at a time, and the conclusion is about the ensemble. A quartet's quality depends also on coordination, which individual prizes do not guarantee.

- id: shipwreck-coins
  difficulty: 1.2
  stem: |
    Divers exploring the wreck of an ancient merchant ship off Cape Ithra recovered a purse holding thirty silver coins, each stamped with the name of the ruler under whom it was made. The most recent of the coins bear the name of King Odran, who ruled for just six years. Since no coin of any of his successors was aboard, historians conclude that the ship sank during Odran's reign or very soon afterward.

    Which of the following would be most useful to determine in assessing the historians' conclusion?
  key:
    text: Whether the rulers who came just after Odran issued coins in any quantity
    reason: tests the meaning of the absence. If they issued few or none, a purse filled decades later would look the same.
  distractors:
    - text: 'Whether the oldest of the coins were made long before Odran came to the throne'
      reason: 'concerns the oldest coins, but a purse is dated by its newest ones.'
    - text: 'Whether the coins of the rulers who came just before Odran were of purer silver than his'
      reason: 'concerns the quality of older coins, while the conclusion rests on the absence of newer ones.'
    - text: "Whether Odran's coins were made at the beginning of his reign or toward the end"
      reason: 'could shift the earliest date by six years at most and says nothing about the latest.'
    - text: 'Whether the coins were the savings of a sailor rather than payment for the cargo'
      reason: 'concerns who owned the coins, which does not affect their dates.'
  solution: Odran's coins prove that the ship sank no earlier than his reign. The claim that it sank no later rests on the lack of newer coins, and that lack is informative only if newer coins would soon have been in circulation.

- id: share-of-budget
  difficulty: 0.7
  stem: |
    Parent: Five years ago, the Ferris school district devoted 8 percent of its budget to music and art. This year it devotes just 6 percent. The superintendent says that the district remains committed to these subjects, but enrollment is the same as it was then, and prices have hardly risen. Plainly the district is spending less on music and art for each student than it did five years ago.

    The parent's argument is most vulnerable to criticism for failing to consider the possibility that
  key:
    text: the district's total budget is considerably larger now than it was five years ago
    reason: 'exposes the gap: 6 percent of a budget that has grown by more than a third exceeds 8 percent of the old one.'
  distractors:
    - text: 'a fixed sum now buys much less instruction in music and art than it did five years ago'
      reason: 'is excluded by the statement that prices have hardly risen.'
    - text: "the district's spending is now divided among fewer students than it was five years ago"
      reason: 'is excluded by the statement that enrollment is the same.'
    - text: 'the district teaches music and art more efficiently now than it did five years ago'
      reason: 'might excuse lower spending but would not show that spending is not lower.'
    - text: 'private donors now pay for some of the lessons that the district once paid for'
      reason: "concerns others' spending, while the conclusion concerns the district's own."
  solution: The evidence is a falling share, and the conclusion is a falling amount. The parent holds enrollment and prices constant but forgets the one number that links share to amount, the size of the budget.

- id: ducks-in-rice-fields
  difficulty: 0.4
  stem: |
    Farmers in the Oule delta lose about a tenth of their rice to snails. In a trial, ducks were released into twenty flooded rice fields for the whole growing season, and by harvest those fields held 90 percent fewer snails than neighboring fields did. The ducks needed no purchased feed. An agricultural adviser concludes that farmers who keep ducks in their fields will harvest more rice than they otherwise would.

    Which of the following would it be most important to know in evaluating the adviser's conclusion?
  key:
    text: Whether ducks foraging in a flooded field eat or trample a significant number of young rice plants
    reason: determines whether the ducks destroy as much rice as they save.
  distractors:
    - text: "Whether the price of rice in the delta would fall if most farmers' harvests grew by a tenth"
      reason: 'concerns income, while the conclusion concerns the size of the harvest.'
    - text: 'Whether the ducks reduce the number of snails by eating the adults or by eating their eggs'
      reason: 'asks how the ducks work, although the trial has shown that they do.'
    - text: 'Whether the ducks would need purchased feed during the months between growing seasons'
      reason: 'bears on the cost of keeping ducks, not on how much rice is harvested.'
    - text: 'Whether a chemical treatment would kill the snails that the ducks fail to find'
      reason: 'concerns a further improvement and not whether ducks alone increase the harvest.'
  solution: The trial measured snails, but the conclusion is about rice. Fewer snails mean more rice only if the remedy does no comparable damage of its own.

- id: on-time-route-mix
  difficulty: 1.7
  stem: |
    Airline executive: On mountain routes, a higher percentage of our flights arrive on time than do those of our rival, Skerry Air. The same is true on coastal routes, where fog makes delays far more common for both airlines. Neither airline flies routes of any other kind. So the newspaper's report that Skerry has the higher on-time percentage overall must be based on faulty data.

    The executive's reasoning is most vulnerable to criticism because it overlooks the possibility that
  key:
    text: coastal routes make up a much larger share of the executive's airline's flights than of Skerry's
    reason: would weight this airline's average toward the delay-prone routes, so that it could lead on each kind and trail overall.
  distractors:
    - text: "Skerry's late flights are delayed by much less time, on average, than those of the executive's airline"
      reason: 'concerns how late flights are, which has no effect on the percentage that are on time.'
    - text: "the executive's airline allows more time in its schedules than Skerry does for flights of the same length"
      reason: 'might explain its lead on each kind of route but not how Skerry could lead overall.'
    - text: "fog delays a much larger share of Skerry's coastal flights than of the executive's airline's"
      reason: "agrees with the executive's figures and does nothing to put Skerry ahead."
    - text: 'Skerry has recently dropped several mountain routes on which nearly all its flights were on time'
      reason: "would pull Skerry's overall percentage down, which makes the newspaper's report harder to explain."
  solution: An overall rate is a weighted average. An airline that scores 95 percent in the mountains and 65 on the coast, flying mostly on the coast, averages near 65. A rival that scores 90 and 60, flying mostly in the mountains, averages near 90.
