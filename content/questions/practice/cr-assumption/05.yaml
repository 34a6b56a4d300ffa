- id: drone-inspection-bottleneck
  difficulty: 0.6
  stem: |
    The Kelmar power company inspects its transmission towers for rust and sends crews to repair any damage found. At present, inspectors must climb each tower, and they can examine only about two thousand towers a year. Camera drones would allow the same inspectors to examine ten thousand a year, with no loss of accuracy. Since about one tower in five is found to need work, adopting drones will greatly increase the number of towers that Kelmar repairs each year.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Kelmar can obtain the labor to repair many more towers than it now repairs.'
    reason: 'ensures that finding more damage leads to fixing more.'
  distractors:
    - text: 'Inspecting a tower by drone costs Kelmar less than sending an inspector to climb it.'
      reason: 'concerns expense; the drones could raise the number of repairs even if they cost more.'
    - text: 'Drones can detect some kinds of rust that an inspector who climbed the tower would miss.'
      reason: 'asks for better accuracy, although equal accuracy over five times as many towers is enough.'
    - text: "Kelmar's towers are not rusting any more quickly now than they did in the past."
      reason: 'need not be true, since faster rusting would only add to the repairs required.'
    - text: "Kelmar's inspectors would rather operate drones than climb."
      reason: 'concerns their preferences, while the premises already say what they could accomplish.'
  solution: >-
    Repair is a two-stage process, and the plan speeds up only the first stage. The argument
    assumes that inspection is what limits the total. If the crews are already working flat
    out on four hundred towers a year and no more can be hired, drones will lengthen the
    waiting list without adding a single repair.

- id: wills-and-literacy
  difficulty: 0.9
  stem: |
    In the parish of Stoke Averil, 70 percent of the wills made between 1650 and 1700 bear the written signature of the person making the will rather than a simple mark. Schools of the time taught writing only to pupils who had already learned to read, and historians agree that anyone who could sign could also read. It follows that most of the adults who lived in the parish during that period could read.

    The argument relies on which of the following assumptions?
  key:
    text: 'Those who made wills were not a small, unusually well-schooled minority.'
    reason: 'lets the wills speak for the whole parish.'
  distractors:
    - text: 'People who put a simple mark on their wills were not, in most cases, able to read.'
      reason: 'need not hold; if some who made marks could read, the conclusion would be safer still.'
    - text: 'The proportion of wills bearing signatures did not change between 1650 and 1700.'
      reason: 'is unnecessary, because the conclusion is about the period as a whole.'
    - text: 'Adults in Stoke Averil were about as likely to be able to read as adults in neighboring parishes.'
      reason: 'would matter only if the argument generalized beyond this parish.'
    - text: 'Most of the people who signed their wills had also written out the text of the wills themselves.'
      reason: 'demands more than the argument needs, since a signature alone is agreed to show reading.'
  solution: >-
    The passage takes care of the link between signing and reading, so look for a different
    gap. The evidence is about people who made wills, and the conclusion is about all
    adults. If only a few prosperous, educated parishioners made wills, their 70 percent
    would say nothing about the majority.

- id: stadium-bins
  difficulty: -1.5
  stem: |
    After each game at Colter Stadium, cleaners spend many hours picking up the paper cups and food wrappers that spectators leave under their seats. At present the stadium has trash bins only at its four exits. The stadium's manager plans to place a bin at the end of every row of seats and predicts that doing so will reduce the amount of litter left under the seats.

    The manager's prediction depends on which of the following assumptions?
  key:
    text: 'Some spectators who now leave litter under their seats would use a bin if one were placed at the end of the row.'
    reason: 'connects closer bins with changed behavior.'
  distractors:
    - text: 'The new bins will not cost more than the stadium now spends on cleaning in a season.'
      reason: 'concerns whether the plan saves money, but the prediction is only about litter.'
    - text: 'Spectators at Colter Stadium leave more litter than spectators at most other stadiums.'
      reason: 'compares stadiums, though litter can be reduced whether or not it is unusually bad.'
    - text: 'Most of the cups and wrappers come from food that is sold inside the stadium.'
      reason: 'identifies the source of the litter, which makes no difference to where it is put.'
    - text: 'The bins at the exits are not used by anyone at present.'
      reason: 'is unnecessary, since tidy spectators may use them while others do not.'
  solution: >-
    More bins reduce litter only if people respond to them. Try denying the key: nobody who
    litters now would use even a nearby bin. Then the same cups and wrappers would end up
    under the same seats, and the prediction would be false. None of the other choices
    damages the prediction when denied.

- id: overtime-or-hiring
  difficulty: 1.2
  stem: |
    Factory manager: To fill next year's orders we need 8,000 more hours of work on the assembly line. We can either pay our present workers overtime, at one and a half times their hourly wage, or hire four new workers at the regular hourly wage. New workers would be just as productive from their first day, and there is room for them on the line. Hiring is obviously the less expensive option.

    Which of the following is an assumption required by the manager's argument?
  key:
    text: "The nonwage costs that hiring would add, beyond any that overtime would, are less than half of the new workers' wages."
    reason: 'keeps the hidden costs below the overtime premium.'
  distractors:
    - text: 'Employing a new worker would not involve any costs, such as insurance or equipment, other than the wages that the worker would be paid.'
      reason: 'is too strong, since hiring could carry modest extra costs and still be cheaper.'
    - text: 'The present workers would become less productive if they were required to work many hours of overtime.'
      reason: 'would help the case for hiring, but the case does not need it.'
    - text: 'The factory will continue to need the additional 8,000 hours of work in each year after the next.'
      reason: 'looks beyond the period being compared; the new workers might be hired for one year.'
    - text: 'The present workers would be willing to work all of the overtime that would be needed.'
      reason: 'bears on whether overtime is feasible, not on which option costs less.'
  solution: >-
    The manager compares only wages: overtime costs 50 percent more per hour. New employees,
    however, may bring expenses that extra hours from current employees do not. The
    conclusion survives such expenses as long as they stay under that 50 percent margin, and
    it fails once they reach it. The required assumption marks exactly that limit.

- id: leopard-collars
  difficulty: 0.4
  stem: |
    Wildlife officials fitted tracking collars to a representative sample of the snow leopards in the Karn Mountains. Each collar records the animal's position once a day, at noon. In two years, no collar has recorded a position within five kilometers of a village. The officials conclude that snow leopards rarely come near the villages and so cannot be responsible for most of the sheep killed in village pens.

    The officials' argument assumes which of the following?
  key:
    text: 'Snow leopards do not regularly visit villages by night and withdraw before midday.'
    reason: 'makes noon positions a fair guide to the whole day.'
  distractors:
    - text: 'No snow leopard without a collar has ever killed a sheep in one of the village pens.'
      reason: 'is too strong, since the conclusion allows leopards to be responsible for some of the losses.'
    - text: 'Wolves, which also live in the Karn Mountains, are responsible for most of the sheep killed in pens.'
      reason: 'names a culprit, but clearing leopards does not require knowing who is guilty.'
    - text: 'Snow leopards prefer wild prey to sheep when both are available.'
      reason: 'offers a reason for staying away, though fear of people would serve as well.'
    - text: 'Villagers do not exaggerate the number of sheep that they lose.'
      reason: 'concerns how many sheep die rather than what kills them.'
  solution: >-
    The sample of animals is said to be representative, but the sample of *times* is not.
    The collars show where leopards are at noon and nothing else. If the animals come down
    to the pens after dark and are back in the heights by late morning, the records would
    look exactly as they do.

- id: fair-flood-bonds
  difficulty: 1.8
  stem: |
    Economist: A policy is fair only if those who bear its costs have had a voice in choosing it. The government's plan to pay for the new flood defenses with bonds that taxpayers will begin repaying in forty years is certainly efficient, and the defenses will benefit those future taxpayers greatly. But many of them have not yet been born. The government, therefore, should not adopt the plan.

    The economist's conclusion follows logically if which of the following is assumed?
  key:
    text: 'Only fair policies should be adopted, and the unborn have no voice in present choices.'
    reason: 'supplies both missing links.'
  distractors:
    - text: 'Any policy that is fair should be adopted, and the unborn have no voice in present choices.'
      reason: 'says what to do with fair policies and leaves open that an unfair one may be adopted too.'
    - text: 'No policy is fair if its costs fall on people who had not been born when it was chosen by the government.'
      reason: 'shows that the plan is unfair but not that unfair plans should be rejected.'
    - text: 'A policy should not be adopted if the people who bear its costs will receive none of its benefits.'
      reason: 'does not apply, because the future taxpayers will benefit.'
    - text: 'Efficiency alone does not make a policy fair.'
      reason: 'removes one defense of the plan without establishing anything against it.'
  solution: >-
    There are two gaps. We must get from "not yet born" to "had no voice," which makes the
    plan unfair, and then from "unfair" to "should not be adopted," an idea that appears
    only in the conclusion. A choice that closes just one gap, or that reverses "only fair
    policies" into "any fair policy," leaves the conclusion unproved.

- id: tomato-flavor-gene
  difficulty: -0.4
  stem: |
    Shoppers often complain that supermarket tomatoes have little flavor. Plant scientists have discovered that most commercial varieties lack a gene that, in older varieties, produces aromatic compounds during the last few days of ripening on the vine. The scientists have now bred the gene back into a leading commercial variety. Tomatoes of this improved variety will therefore have more of these compounds when they reach supermarket shoppers.

    Which of the following is an assumption on which the argument relies?
  key:
    text: 'The tomatoes will not all be picked too early for the gene to act.'
    reason: 'gives the gene a chance to have an effect.'
  distractors:
    - text: 'Shoppers will be willing to pay more for tomatoes that have a better flavor.'
      reason: 'concerns price, whereas the conclusion is about what the tomatoes will contain.'
    - text: 'The gene was not removed from commercial varieties deliberately by earlier breeders.'
      reason: 'concerns how the gene was lost, which does not affect what it will do now.'
    - text: 'The improved variety will yield as many tomatoes per plant as the original variety.'
      reason: "bears on the growers' profit but not on the compounds in each tomato."
    - text: 'No other gene has any influence on the flavor of the tomatoes sold in supermarkets.'
      reason: 'is too strong, since one gene can add aroma even if many others matter too.'
  solution: >-
    Look for a condition buried in the premises: the gene does its work "during the last few
    days of ripening on the vine." The conclusion is about tomatoes in supermarkets. If
    growers pick those tomatoes green for shipping, before the gene can act, restoring it
    will add nothing.

- id: jury-summons-pay
  difficulty: -0.6
  stem: |
    Nearly half of the people summoned for jury service in Lathrop County ask to be excused, and most of them give financial hardship as their reason. Jurors there are paid only $15 a day. A judge has proposed raising the payment so that it fully replaces each juror's lost earnings, and she concludes that this change would substantially reduce the number of people who ask to be excused.

    The judge's argument depends on assuming that
  key:
    text: 'financial hardship is not merely a convenient excuse for nearly all of the people who give it as their reason'
    reason: 'ensures that the stated obstacle is a real one.'
  distractors:
    - text: 'jurors who are well paid consider the evidence more carefully than jurors who are poorly paid'
      reason: "concerns the quality of jurors' work, not how many ask to be excused."
    - text: 'the county can raise the payment without reducing its spending on other services'
      reason: 'bears on whether the change is affordable rather than on what it would do.'
    - text: 'people who ask to be excused for medical reasons would also be influenced by higher pay'
      reason: 'is unnecessary, since those pleading hardship are numerous enough by themselves.'
    - text: 'other counties do not pay their jurors less than $15 a day'
      reason: "makes a comparison that has no effect on Lathrop's residents."
  solution: >-
    The evidence is the reason that people *give*; the remedy addresses the reason that they
    are presumed to *have*. If they really want to avoid the tedium of a trial and mention
    money only because courts accept that plea, better pay would simply make them find
    another excuse.

- id: satellite-lights-growth
  difficulty: 1.4
  stem: |
    The government of Zarand reports that the country's economy has doubled in size over the past fifteen years. Satellite images, however, show that the amount of light visible from Zarand at night has increased by only 20 percent in that time. In most countries, nighttime light has grown roughly in step with the economy. An analyst concludes that Zarand's government is overstating the present size of the economy.

    Which of the following is an assumption on which the analyst's conclusion depends?
  key:
    text: "The mismatch is not wholly due to the government's having understated the size of the economy fifteen years ago."
    reason: 'locates the error in the present figure rather than the earlier one.'
  distractors:
    - text: "Zarand's government has something to gain, at home or abroad, from making the economy appear to be larger than it really is."
      reason: 'supplies a motive, but a figure can be overstated by honest mistake.'
    - text: 'The governments of countries that border on Zarand do not overstate the size of their own economies.'
      reason: 'singles out neighbors, whose honesty is not needed for the pattern in most countries.'
    - text: "Zarand's economy has not grown at all in the past fifteen years."
      reason: 'is more than the analyst needs and conflicts with the increase in light.'
    - text: 'Zarand gives off less light at night than most other countries do.'
      reason: 'compares levels across countries, while the evidence concerns change within one.'
  solution: >-
    The satellite evidence suggests that the reported *growth* is too high, but the
    conclusion is that the reported *present size* is too high. Growth can be exaggerated in
    two ways: by inflating the end point or by deflating the start. If the old figure missed
    much of the economy and today's is accurate, the analyst is wrong.

- id: video-appointments
  difficulty: 0.0
  stem: |
    When the Ridgeway Clinic gave its patients the choice of seeing a doctor by video or in person, those who chose video reported being just as satisfied with their appointments as those who came to the clinic. Video appointments cost the clinic much less. The director concludes that the clinic could make all of its routine appointments video appointments without lowering patients' satisfaction.

    Which of the following is an assumption that the director's argument requires?
  key:
    text: 'Patients who chose to come in person would not be less satisfied if they had to see a doctor by video.'
    reason: 'extends the result to the people who declined video.'
  distractors:
    - text: 'Doctors at the clinic are just as satisfied with video appointments as they are with appointments held in person.'
      reason: 'concerns doctors, while the conclusion is about patients.'
    - text: 'The clinic would pass the savings on to its patients in the form of lower fees.'
      reason: 'is unnecessary, since video patients were satisfied without any such promise.'
    - text: "More of the clinic's patients chose video than chose to come in person."
      reason: 'concerns the sizes of the groups, which could be anything without harm to the argument.'
    - text: 'Video appointments do not take less time than other appointments.'
      reason: 'need not be true, as shorter appointments might satisfy patients equally well.'
  solution: >-
    Each group in the comparison got the kind of appointment that it wanted. That shows that
    people who like video are happy with video. The plan would impose it on those who turned
    it down, so the director must assume that they would be just as content without their
    choice.

- id: stomach-stones
  difficulty: -0.8
  stem: |
    A fossil skeleton of the extinct bird Pelorhyx was recently discovered with a cluster of small, polished stones inside its rib cage. Many living birds swallow such stones, which lodge in the stomach and help to grind up hard seeds. The stones are of a kind not found in the surrounding rock, so the bird must have swallowed them. Its discoverers conclude that Pelorhyx fed on hard seeds.

    The discoverers' reasoning assumes which of the following?
  key:
    text: 'Pelorhyx did not swallow stones solely to grind some other food.'
    reason: 'excludes a different use for the stones.'
  distractors:
    - text: 'Every living bird that feeds on hard seeds swallows stones in order to grind them.'
      reason: 'runs from seeds to stones, whereas the argument runs from stones to seeds.'
    - text: 'Pelorhyx is a direct ancestor of some of the living birds that swallow stones.'
      reason: 'is unnecessary, because unrelated birds can have the same habit.'
    - text: 'Pelorhyx did not eat anything other than hard seeds at any time of the year.'
      reason: 'goes beyond the conclusion, which does not say that seeds were its whole diet.'
    - text: 'Pelorhyx was unable to fly long distances.'
      reason: 'concerns flight, which has no bearing on what the stones were for.'
  solution: >-
    The passage says that stones help some birds grind seeds, not that this is the only
    reason a bird might have them. If Pelorhyx used its stones just to crush shellfish or
    tough leaves, it would have left the same fossil without eating any seeds at all.

- id: peak-pricing-revenue
  difficulty: 1.0
  stem: |
    The Selby ferry now charges the same fare at all hours. Its morning boats are so full that passengers are turned away, while its midday boats are nearly empty. The operator plans to halve the midday fare while leaving the morning fare unchanged. It expects no one to travel who does not already try to, but it predicts that some morning passengers will switch to midday and that its total revenue will rise as a result.

    The operator's prediction of higher revenue depends on which of the following assumptions?
  key:
    text: 'People now turned away would take some of the freed seats.'
    reason: 'supplies the only possible source of additional fares.'
  distractors:
    - text: 'Most of the passengers who now travel in the morning would switch to the midday boats.'
      reason: 'is unnecessary and could be ruinous, since each switcher pays half as much.'
    - text: 'Carrying more passengers at midday would not add to the cost of running the boats.'
      reason: 'concerns cost, but the prediction is about revenue.'
    - text: 'Passengers who now travel at midday would not object to having fuller boats.'
      reason: 'is not required, as they might grumble and still travel.'
    - text: 'A smaller reduction in the midday fare would not persuade anyone to switch.'
      reason: 'bears on whether the plan is the best one, not on whether it would raise revenue.'
  solution: >-
    On its face the plan loses money: everyone who switches, and everyone already traveling
    at midday, pays less. No wholly new customers are expected. Revenue can rise only if the
    seats given up in the morning are refilled at full fare by the people who at present are
    left on the dock.
