- id: bakery-awning
  difficulty: -1.4
  stem: |
    In April the owner of Pellam Street Bakery replaced the shop's faded awning with a bright yellow one. Over the next three months the bakery served a quarter more customers than it had in the same months of the previous year, though its prices and products were unchanged. The owner concludes that the new awning, by catching the attention of passersby, brought in the additional customers.

    Which of the following, if true, most seriously weakens the owner's argument?
  key:
    text: The neighborhood's other bakery closed in late March.
    reason: "supplies another cause with the right timing: the rival's customers needed somewhere else to buy bread."
  distractors:
    - text: The awning cost more than the bakery earns in a typical month.
      reason: concerns whether the awning paid for itself, not whether it drew customers.
    - text: Several longtime customers have said that they preferred the old awning.
      reason: reports the taste of people who still shop there and leaves the increase unexplained.
    - text: The bakery usually serves more customers in spring than it does in winter.
      reason: is already allowed for, since the owner compares the same months of two years.
    - text: The new customers spend less per visit than established customers do.
      reason: concerns how much the newcomers buy, not why they came.
  solution: The owner reasons that because customers increased after the awning went up, the awning caused the increase. Look for something else that changed at about the same time and could have had the same effect.

- id: alumni-newsletter-survey
  difficulty: 0.3
  stem: |
    To estimate how many of its 9,000 former students are working in the field for which it trained them, the Calder Institute of Design placed a questionnaire in its alumni newsletter. Of the 2,100 graduates who replied, 84 percent reported holding a job in design. Since the number of replies is larger than the samples used in most national opinion polls, the institute concludes that a large majority of its graduates work in design.

    Which of the following, if true, casts the most doubt on the institute's conclusion?
  key:
    text: The newsletter consists mainly of design industry news and is sent just to those graduates who ask each year to go on receiving it.
    reason: means that graduates who left the field were unlikely to see the questionnaire, so the sample overrepresents designers.
  distractors:
    - text: Graduates who reported holding a job in design earn less, on average, than those who reported holding other jobs.
      reason: compares pay, about which the conclusion says nothing.
    - text: A rival school that surveyed its own graduates found that nearly 90 percent of them work in design.
      reason: shows that another school may do better, which is consistent with Calder's doing well.
    - text: Many of the graduates who replied had changed employers at least twice since leaving the institute.
      reason: shows movement between employers, not out of the field.
    - text: The questionnaire did not ask graduates how useful their training had been in their present work.
      reason: notes the omission of a question that the conclusion does not need.
  solution: A large sample is worth little if it is drawn from the wrong group. The conclusion covers all 9,000 graduates, so ask whether those who replied were especially likely to be designers.

- id: peninsula-campsites
  difficulty: 1.3
  stem: |
    Nearly all of the two hundred known campsites left by the first inhabitants of the Tervan Peninsula, 14,000 years ago, lie in its interior highlands, and the food remains at these sites come chiefly from deer and wild goats. Surveys along the peninsula's shoreline, though just as intensive as those inland, have turned up almost no sites of that age. Evidently the first inhabitants made little use of the resources of the coast.

    Which of the following, if true, most seriously undermines the argument?
  key:
    text: The sea around the peninsula stood far lower 14,000 years ago than it does today.
    reason: puts the ancient coast under water, so surveys of today's shoreline would miss any coastal camps.
  distractors:
    - text: Deer and wild goats were more plentiful in the highlands 14,000 years ago than they are now.
      reason: gives the inhabitants a reason to stay inland and so fits the conclusion.
    - text: People who lived on the peninsula 5,000 years ago left large heaps of shells along its shore.
      reason: describes people who lived 9,000 years later, and suggests that coastal living leaves visible traces.
    - text: Several of the highland campsites appear to have been occupied by no more than a dozen people.
      reason: gives the size of some camps without suggesting that any others lay on the coast.
    - text: Fish are more abundant off the peninsula than off neighboring coasts.
      reason: shows that a resource exists now, not that anyone used it then.
  solution: Finding nothing counts as evidence only if the search was made where the evidence would be. The surveys covered the present shoreline; the argument assumes that this was also the shoreline when the first inhabitants lived.

- id: ladder-injuries
  difficulty: -0.6
  stem: |
    Safety officer: Last year, workers at our warehouses suffered forty injuries while using stepladders and just twelve while using powered lifts. The two kinds of equipment serve the same purpose, reaching goods on high shelves, and the injuries in the two groups were about equally serious. Clearly, a worker who needs to reach a high shelf is safer using a powered lift than using a stepladder.

    Which of the following, if true, most weakens the safety officer's argument?
  key:
    text: Workers used stepladders about ten times as often as they used powered lifts last year.
    reason: 'reverses the comparison: ten times the use produced only about three times the injuries.'
  distractors:
    - text: Powered lifts cost the company considerably more to buy and maintain than stepladders do.
      reason: concerns expense, while the conclusion concerns safety.
    - text: Most of the injuries in the warehouses last year involved neither stepladders nor powered lifts.
      reason: brings in other injuries, which do not affect the comparison between these two devices.
    - text: Fetching a powered lift usually takes longer than fetching a stepladder.
      reason: shows that lifts are less convenient, not that they are more dangerous.
    - text: Stepladder injuries were slightly less numerous last year than the year before.
      reason: gives a small trend for one device and says nothing about the risk of each use.
  solution: The officer compares numbers of injuries but draws a conclusion about risk. Risk is injuries per use, so the counts mean little until we know how often each kind of equipment was used.

- id: worst-branches-coaching
  difficulty: 1.8
  stem: |
    Each January, Dunmore Insurance ranks its 300 sales offices by the previous year's growth in sales. Last January it sent a team of coaches to the thirty offices at the bottom of the ranking. In this January's ranking, twenty-four of the thirty have climbed out of the bottom tenth. Because a ranking is unaffected by market conditions that help all offices alike, Dunmore's executives conclude that the coaching was effective.

    Which of the following, if true, most seriously weakens the executives' reasoning?
  key:
    text: Before coaching was introduced, an office's rank in one year bore little relation to its rank in the next.
    reason: implies that most of the bottom thirty would have climbed out with no help at all.
  distractors:
    - text: None of the offices that received coaching rose into the top tenth of this January's ranking.
      reason: limits the size of the improvement, but coaching can be effective without producing leaders.
    - text: Demand for insurance of the kind that Dunmore sells grew unusually quickly throughout the country last year.
      reason: describes a condition that helps all offices alike, which the use of ranks already rules out.
    - text: The six coached offices that stayed in the bottom tenth received as much coaching as the others.
      reason: shows that coaching did not always succeed, but leaves the twenty-four improvements unexplained.
    - text: Twenty-four offices that received no coaching fell into the bottom tenth of the ranking.
      reason: 'adds nothing: if twenty-four offices left the bottom tenth, twenty-four others had to enter it.'
  solution: Ask what would have happened without coaching. The offices were chosen for an extremely bad year. If yearly ranks are largely a matter of chance, about nine in ten of any thirty offices will land outside the bottom tenth next time, so twenty-four is no achievement.

- id: winter-tomatoes
  difficulty: 0.1
  stem: |
    The Brackwater city council wants to reduce the fuel burned in supplying the city with tomatoes. At present, most tomatoes sold there in winter are trucked 900 miles from farms in the south. A council member points out that tomatoes from the growers just outside Brackwater travel less than twenty miles, and concludes that less fuel would be consumed if the city's stores bought their winter tomatoes from those growers instead.

    Which of the following, if true, most calls the council member's conclusion into question?
  key:
    text: Near Brackwater, winter tomatoes must be grown in oil-heated greenhouses.
    reason: adds a use of fuel that the comparison of distances leaves out and that could outweigh the saving.
  distractors:
    - text: The growers near Brackwater charge more for tomatoes than southern farms do in summer.
      reason: concerns summer prices, not winter fuel.
    - text: Tomatoes account for a small share of the produce that is trucked to Brackwater in winter.
      reason: suggests that the saving would be modest, but the claim is merely that there would be one.
    - text: Southern tomatoes are picked before they are ripe so that they can withstand the journey.
      reason: bears on quality and has no evident connection with fuel.
    - text: Trucks on the southern route burn slightly less fuel per mile than local delivery trucks do.
      reason: cannot offset a journey that is forty-five times as long.
  solution: The evidence covers fuel used in transport, but the conclusion covers all the fuel used in supplying tomatoes. Look for a stage other than transport at which the local tomatoes need more.

- id: songbird-territory
  difficulty: 0.8
  stem: |
    Among marsh wrenlets, males that hold territories rich in insects sing for many more minutes each morning than do males on poorer territories. Since song is known to warn off rival males, an ornithologist has hypothesized that a male's capacity for prolonged singing is what enables it to win a rich territory in the first place, when the birds compete for sites in early spring.

    Which of the following, if true, most seriously weakens the support for the ornithologist's hypothesis?
  key:
    text: Males on poor territories that are given extra food soon begin to sing for as long each morning as males on rich territories do.
    reason: indicates that plentiful food produces long singing, rather than the other way around.
  distractors:
    - text: Males on rich territories generally attract mates earlier in the spring than males on poor territories do.
      reason: gives a benefit of holding a rich territory without showing how one is won.
    - text: Males sing less often in late summer, after their young have left the nest, than they do in early spring.
      reason: fits the idea that song matters most when territories are contested.
    - text: When a male is removed from a rich territory, recordings of its song delay the arrival of rivals.
      reason: confirms that song deters rivals and so lends the hypothesis some support.
    - text: In several related species, males compete for territories chiefly by displaying their feathers.
      reason: concerns other species and leaves the pattern in wrenlets unexplained.
  solution: Long singing and rich territories go together, and the ornithologist takes the singing to be the cause. But the birds were observed after they had their territories. Evidence that a good food supply lengthens song explains the correlation in the opposite direction.

- id: painting-pigment
  difficulty: 0.5
  stem: |
    An unsigned harbor scene has long been attributed to Maren Oskell, who died in 1791. A laboratory recently analyzed two flakes of paint taken from the sky near the picture's upper edge and found in both a synthetic blue pigment that was first manufactured in 1828. The museum that owns the picture has concluded that it cannot be Oskell's work and must have been painted by a later imitator.

    Which of the following, if true, most weakens the museum's argument?
  key:
    text: The borders of the canvas were repaired after its frame was scorched in a fire in 1870.
    reason: suggests that the flakes, taken near an edge, came from a restorer's paint.
  distractors:
    - text: Oskell is known to have experimented with new pigments more readily than her contemporaries did.
      reason: cannot put into her hands a pigment first made decades after her death.
    - text: The harbor in the picture is shown as it appeared during the last years of Oskell's working life.
      reason: is just what a later imitator of Oskell would aim for.
    - text: The synthetic pigment looks almost exactly like the natural blue that Oskell customarily used.
      reason: explains why nobody noticed the pigment, not how it got there.
    - text: Oskell's paintings were widely admired and fetched high prices in the 1830s.
      reason: gives an imitator a motive and so supports the museum.
  solution: The test dates two flakes; the conclusion dates the whole picture. Notice where the flakes came from. If that part was painted over later, the rest could still be Oskell's.

- id: helpline-complaints
  difficulty: -0.9
  stem: |
    Six months ago, Orvane Appliances changed the design of the door latch on its dishwashers, which had been the subject of frequent complaints. Since then, the number of complaints about latches that the company receives each month has fallen by more than half, even though sales of the dishwashers have held steady. The company's engineers conclude that the new latch gives customers less trouble than the old one did.

    Which of the following, if true, most seriously weakens the engineers' argument?
  key:
    text: Six months ago, Orvane closed its telephone line and began requiring complaints by mail.
    reason: makes complaining harder, so complaints could fall even if the trouble continued.
  distractors:
    - text: The new latch costs Orvane somewhat more to manufacture than the old latch did.
      reason: concerns cost, which has no bearing on how well the latch works.
    - text: Complaints about the noise made by Orvane's dishwashers have held steady for the past six months.
      reason: suggests that customers are as ready to complain as ever, which helps the engineers.
    - text: Orvane's main competitor has used a latch of a very similar design for more than five years.
      reason: shows that the design is not original, not that it is troublesome.
    - text: Few shoppers examine the latch when deciding which dishwasher to buy.
      reason: concerns choosing a machine, not the trouble that it gives afterward.
  solution: Complaints received are only an indirect measure of trouble experienced. A change in how complaints are collected could lower the count without any improvement in the latch.

- id: tax-amnesty-revenue
  difficulty: 1.1
  stem: |
    Editorial: Last year Veldania offered a one-time amnesty under which people who had concealed income could pay the tax they owed without penalty. The amnesty brought in $400 million, at almost no administrative cost, and tax receipts from other sources were unaffected. Opponents call the amnesty unfair to honest taxpayers, and perhaps it was. But it undeniably left the treasury with more money than the treasury would otherwise have collected.

    Which of the following, if true, most seriously weakens the editorial's argument?
  key:
    text: Most of the money came from people whose hidden accounts had just been disclosed to tax auditors by foreign banks.
    reason: suggests that the treasury would have collected this tax anyway, with penalties on top.
  distractors:
    - text: The amount collected was less than half of what the finance ministry had predicted when it announced the amnesty to the public.
      reason: compares the result with a forecast, not with what would have happened without an amnesty.
    - text: Most of the people who had concealed income chose not to come forward while the amnesty was in effect.
      reason: shows that more was owed, but not that the sum collected was no gain.
    - text: Surveys show that many honest taxpayers resented the lenient treatment given to those who came forward.
      reason: goes to fairness, which the editorial concedes; other receipts were unaffected.
    - text: The money collected was spent within the year on programs that the editorial's writer had opposed.
      reason: concerns the use of the money, not the amount collected.
  solution: The conclusion compares what happened with what would otherwise have happened. The $400 million is a gain only if it would have gone uncollected. If these people were about to be caught, the amnesty merely gave away their penalties.

- id: night-shift-health
  difficulty: 2.1
  stem: |
    A study of a steel mill's current employees found that those who had worked the night shift for ten years or more had no more sleep disorders or digestive ailments than did day-shift employees of the same age and length of service. The two groups do the same jobs and were examined by the same physicians. The mill's management concludes that, contrary to popular belief, night work does not contribute to such health problems.

    Which of the following, if true, most seriously undermines management's conclusion?
  key:
    text: The mill routinely grants employees' requests to move to the day shift for medical reasons.
    reason: means that people harmed by night work leave the night group and are counted in the day group.
  distractors:
    - text: Employees on the night shift are paid a premium that many of them say they could not afford to give up.
      reason: suggests that people stay on nights even when unwell, which would make any harm easier to detect.
    - text: Sleep disorders are more common among the mill's employees than among the adult population of the region.
      reason: points to something about mill work in general, not to a difference between shifts.
    - text: The physicians who conducted the examinations were not told which shift each of the employees worked.
      reason: removes a possible bias and so makes the study more trustworthy.
    - text: Employees on the night shift report more difficulty in arranging family activities than other employees do.
      reason: identifies a social drawback, not one of the ailments in question.
  solution: Ask how someone comes to be in each group. Ten-year veterans of the night shift are the people who could tolerate it. If those who fell ill transferred to days, the night group looks healthier and the day group sicker, hiding a real effect.

- id: sheet-music-downloads
  difficulty: -0.1
  stem: |
    A trade association for publishers of sheet music estimates that two million copies of its members' scores were downloaded from unauthorized websites last year. The average retail price of those scores is $9, and selling an additional digital copy costs a publisher almost nothing. The association concludes that unauthorized downloading deprived its members of about $18 million in income last year.

    Which of the following, if true, most seriously calls the association's conclusion into question?
  key:
    text: Most people who download scores without authorization take many more than they would be willing to buy at the retail price.
    reason: shows that many of the downloads did not replace a sale.
  distractors:
    - text: Most of the unauthorized websites operate from countries in which publishers find it difficult to sue.
      reason: concerns whether a loss can be recovered, not how large it is.
    - text: The association's members earned more from sales of scores last year than they had the year before.
      reason: is consistent with their having been able to earn $18 million more still.
    - text: Some of the scores that were downloaded sell for considerably less than $9 in music stores.
      reason: is already reflected in an average price of $9.
    - text: The operators of the websites earned far less than $18 million from advertising last year.
      reason: confuses what the sites gained with what the publishers lost.
  solution: Multiplying downloads by price treats every download as a lost sale. The figure collapses if people who take a score for nothing would often have gone without it rather than pay.
