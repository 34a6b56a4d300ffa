- id: office-plants
  difficulty: -1.1
  stem: |
    Last spring the accounting firm Harlow & Teague placed dozens of potted plants on the third floor of its building. In the following six months, employees on that floor took 20 percent fewer sick days per person than did employees on the firm's other floors, where there are no plants. The office manager concludes that the plants improved the health of the employees on the third floor.

    Which of the following would be most useful to know in evaluating the office manager's argument?
  key:
    text: Whether third-floor employees took fewer sick days than the other employees before the plants arrived
    reason: tests whether the difference is new. If it was there already, the plants did not produce it.
  distractors:
    - text: Whether the plants on the third floor are of kinds that require frequent watering
      reason: concerns upkeep, not any effect on health.
    - text: Whether employees on the other floors have asked for plants of their own
      reason: would show that plants are popular, not that they are healthful.
    - text: Whether the firm allows more paid sick days than other accounting firms do
      reason: compares firms, while the evidence compares floors under one policy.
    - text: Whether the plants cost less than the firm saved through the reduction in sick days
      reason: assumes that the plants worked and asks whether they were worth the money.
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
    - text: relies on the opinion of an expert whose training lies in an unrelated field of study
      reason: misdescribes the argument, which rejects an expert's opinion and relies on none.
    - text: draws a conclusion about bridges in general from the condition of a single bridge
      reason: fails because the conclusion concerns just the Mill Road bridge.
    - text: assumes that replacing a bridge would cost more than maintaining it for five years
      reason: brings in a cost comparison that the council member neither makes nor needs.
    - text: overlooks the possibility that other firms would submit lower bids for the replacement
      reason: concerns who would build a new bridge, not whether the old one is sound.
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
    - text: Whether the traps also catch insects that do no harm to the valley's pines
      reason: concerns other insects, which are not part of the count.
    - text: Whether the synthetic scent is more expensive to produce than an extract of real pines
      reason: concerns cost, not what the catch reveals.
    - text: Whether bark beetles in neighboring valleys breed in trees of species other than pine
      reason: concerns beetles elsewhere and identifies no change between the two summers.
    - text: Whether a healthy pine can survive an attack by a small number of beetles
      reason: bears on the damage that beetles do, not on their numbers.
  solution: The catch reflects both how many beetles there are and how attractive the traps are compared with their surroundings. Find the question whose answer could show that the traps drew a smaller share of the beetles this year.

- id: betting-on-one-product
  difficulty: 1
  stem: |
    Business columnist: I examined the histories of the fifty most valuable companies founded in the past twenty years. In forty-one cases, the founders at some point staked the company's entire cash reserve on a single untested product. Cautious advisers tell entrepreneurs to keep something back, but the record shows that a young company improves its prospects by betting everything on one product.

    The columnist's argument is most vulnerable to the criticism that it
  key:
    text: gives no information about the companies that made such a bet and did not prosper
    reason: 'identifies the missing group: the same gamble may have ruined far more firms than it enriched.'
  distractors:
    - text: fails to explain how nine of the fifty companies became valuable without making such a bet
      reason: would matter if the bet were said to be necessary, but it is said merely to improve the odds.
    - text: takes for granted that the advisers who urge caution have not founded companies of their own
      reason: attributes to the columnist an attack on the advisers that is never made.
    - text: overlooks the possibility that the fifty companies now sell a wide range of different products
      reason: concerns what the firms did after succeeding, not what made them succeed.
    - text: does not establish that the founders understood the risk that they were taking
      reason: concerns the founders' state of mind, which does not affect whether the bet helps.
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
    - text: Do Friday visitors spend enough in the museum's shop to make up for the lost admission fees?
      reason: concerns revenue, while the conclusion concerns the number of visits.
    - text: Do visitors stay in the galleries as long on Fridays as they do on other days?
      reason: concerns the length of visits, not how many there are.
    - text: Has the museum had to hire additional guards to handle the Friday crowds?
      reason: asks about a cost of the policy rather than its effect on attendance.
    - text: Do other museums in the city charge more for admission than this one does?
      reason: compares prices without revealing any change in this museum's total.
  solution: The evidence is about Fridays, and the conclusion is about the whole week. If other days held steady, the total rose; if they lost 1,500 visits a week, it did not.

- id: license-requirements
  difficulty: -0.2
  stem: |
    To be licensed as a harbor pilot in Port Sarn, an applicant must have served at least five years as a ship's officer and must pass an examination on local waters. Tomas Ebrel has served eight years as a ship's officer and received the highest score on this year's examination. Since the licensing board nevertheless rejected his application, the board has clearly failed to follow its own rules.

    Which of the following best describes a flaw in the argument?
  key:
    text: It treats conditions that an applicant has to meet as though meeting them entitled the applicant to a license.
    reason: 'is the error: the rules may contain further requirements, such as a medical test.'
  distractors:
    - text: It assumes that applicants with longer service as officers tend to score higher on the examination.
      reason: links two facts that the argument simply lists side by side.
    - text: It concludes that the board generally ignores its rules on the basis of one decision.
      reason: overstates the conclusion, which concerns this one case.
    - text: It fails to consider whether the rules for licensing pilots are stricter than they need to be.
      reason: raises the merits of the rules, when the issue is whether they were followed.
    - text: It takes for granted that the board licensed other applicants who scored lower.
      reason: describes an assumption that the argument does not use; it mentions no other decision.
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
    - text: How many people must be given the scan in order for a single tumor of this kind to be found
      reason: bears on the efficiency of scanning, not on whether those with tumors live longer.
    - text: Whether the patients diagnosed from symptoms outnumber those whose tumors were found by the scan
      reason: is unnecessary, since the comparison already uses percentages.
    - text: Whether the scan can also reveal tumors in organs other than the kidney before symptoms appear
      reason: concerns other diseases, which lie outside the conclusion.
    - text: What proportion of patients diagnosed from symptoms had more than one symptom at the time
      reason: subdivides one group without making the two groups any more comparable.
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
    - text: assumes that the finest musicians are those who attract the largest audiences
      reason: introduces audience size, which the organizers never mention.
    - text: fails to consider that the musicians might be paid more to perform at another festival
      reason: concerns their fees, not how well the quartet will play.
    - text: judges each of the musicians by the reputation of the whole group
      reason: reverses the reasoning, which moves from the members to the group.
    - text: relies on the success of past festivals to predict that of this one
      reason: describes evidence that the organizers do not offer.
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
    - text: Whether the coins made under Odran contain as much silver as the older coins do
      reason: concerns the coins' metal, whereas they are dated by their stamps.
    - text: Whether the purse belonged to a member of the crew rather than to one of the passengers
      reason: makes no difference, since either owner was aboard when the ship sank.
    - text: Whether the ship had been in service for many years before Odran came to the throne
      reason: concerns when the ship was built, not when it was lost.
    - text: Whether other ships are known to have sunk off Cape Ithra before the reign of Odran
      reason: would show that the cape was dangerous without dating this wreck.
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
    - text: other districts devote an even smaller percentage of their budgets to music and art
      reason: compares districts, while the conclusion compares years.
    - text: students can receive instruction in music and art outside of school
      reason: has no bearing on what the district spends.
    - text: the superintendent was not in charge of the district five years ago
      reason: concerns who is responsible, not whether spending fell.
    - text: the quality of teaching depends on more than the money spent on it
      reason: would answer a claim about quality, but the parent's claim is about spending.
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
    - text: Whether farmers in the delta could earn additional income by selling duck eggs
      reason: concerns income from another product, not the rice harvest.
    - text: Whether a chemical treatment would kill a larger proportion of the snails than ducks do
      reason: asks whether some new remedy is better still, not whether ducks help.
    - text: Whether the snails are native to the delta or arrived there from another region
      reason: concerns the origin of the pest, which does not affect the result.
    - text: Whether the snails also feed on crops other than rice that are grown in the delta
      reason: goes beyond the conclusion, which is limited to rice.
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
    - text: mountain routes make up a much larger share of the executive's airline's flights than of Skerry's
      reason: "has the mix backward: more of the easier routes would widen this airline's overall lead."
    - text: Skerry operates a much larger total number of flights each year than the executive's airline does
      reason: cannot by itself alter a comparison of percentages.
    - text: Skerry's late flights are delayed by much less time, on average, than those of the executive's airline
      reason: concerns the length of delays, while the report counts how often they occur.
    - text: fog on the coastal routes has become much more common than it was in earlier years
      reason: affects both airlines and does not show how their order could be reversed.
  solution: An overall rate is a weighted average. An airline that scores 95 percent in the mountains and 65 on the coast, flying mostly on the coast, averages near 65. A rival that scores 90 and 60, flying mostly in the mountains, averages near 90.
