- id: drone-inspection-bottleneck
  difficulty: 0.6
  stem: |
    The Kelmar power company inspects its transmission towers for rust and sends crews to repair any damage found. At present, inspectors must climb each tower, and they can examine only about two thousand towers a year. Camera drones would allow the same inspectors to examine ten thousand a year, with no loss of accuracy. Since about one tower in five is found to need work, adopting drones will greatly increase the number of towers that Kelmar repairs each year.

    Which of the following is an assumption on which the argument depends?
  key:
    text: 'Kelmar can obtain the labor to repair many more towers than it now repairs.'
    reason: 'ensures that finding more damage leads to fixing more.'
  distractors:
    - text: 'The drones would not cost Kelmar more than it now spends on climbing towers.'
      reason: 'bears on whether drones are economical, while the conclusion concerns the number of repairs.'
    - text: 'Rust that goes unrepaired for several years makes a tower more likely to fail.'
      reason: 'explains why repairs are worthwhile, not whether more of them will be made.'
    - text: 'Drones can detect some rust that an inspector on the tower would overlook.'
      reason: 'is unnecessary; equal accuracy on five times as many towers would find plenty of damage.'
    - text: 'Towers that now go uninspected are fully as rusty as those that are inspected.'
      reason: 'is too strong; even a somewhat lower rate of damage would yield far more towers needing work.'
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
    text: 'Those who made wills were not a small and unusually well-schooled minority of the adults.'
    reason: 'lets the wills speak for the whole parish.'
  distractors:
    - text: 'Those who made a mark were not, in many cases, readers too ill to sign.'
      reason: 'guards the wrong direction: more readers among those who made marks would help the conclusion.'
    - text: 'The parish was not unusually well supplied with schools for its time.'
      reason: 'would be needed to generalize beyond the parish, which the argument does not do.'
    - text: 'Those who signed their wills did not have the text written out by a clerk.'
      reason: 'is unnecessary, since the signature alone is accepted as proof of the ability to read.'
    - text: 'Few pupils left school after learning to read but before learning to write.'
      reason: 'excludes something that would mean that signatures understate the number of readers.'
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
    text: 'Some spectators who now leave litter under their seats would use a bin at the end of the row.'
    reason: 'connects closer bins with changed behavior.'
  distractors:
    - text: 'Emptying a bin at the end of every row would not take the cleaners as long as picking up the litter now takes them.'
      reason: 'would matter to a claim about cleaning time, but the prediction concerns only litter under the seats.'
    - text: 'Bins placed at the ends of the rows would not obstruct the aisles enough to slow spectators on their way out.'
      reason: 'names a possible drawback that has no bearing on the amount of litter.'
    - text: 'Some spectators who now carry their trash to the exits would go on doing so after the new bins were installed.'
      reason: 'concerns people who leave no litter; it makes no difference which bin they use.'
    - text: 'Most of the litter left under the seats comes from food sold in the stadium rather than food brought from home.'
      reason: 'concerns the source of the litter, though a bin takes wrappers of either kind.'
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
    - text: 'The present workers would not become so tired on overtime that their output per hour fell below that of new workers.'
      reason: 'guards the wrong direction: fatigue would make overtime costlier and hiring look better still.'
    - text: 'The present workers would not resent losing the chance to earn overtime pay if new workers were brought onto the line.'
      reason: 'concerns morale; workers could be disappointed and hiring still be the cheaper course.'
    - text: "The profit on next year's additional orders will be greater than the wages of the four workers hired to fill them."
      reason: 'bears on whether to fill the orders at all, not on which way of filling them costs less.'
    - text: 'Employing a new worker would not involve any costs, such as insurance or equipment, other than the wages that the worker would be paid.'
      reason: 'is too strong, since hiring could carry modest extra costs and still be cheaper.'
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
    - text: 'Snow leopards do not regularly kill sheep that are grazing on high pastures far from villages.'
      reason: 'concerns sheep killed elsewhere, while the conclusion is limited to those killed in pens.'
    - text: 'Villagers do not report sheep that died of disease as having been killed by predators.'
      reason: 'excludes something that would, if anything, help to clear the leopards.'
    - text: 'No snow leopard that escaped being collared has taken to raiding village pens.'
      reason: 'is too strong; an occasional raider would not make leopards responsible for most of the killings.'
    - text: 'Snow leopards would not turn to village sheep if their wild prey became scarce.'
      reason: 'concerns what might happen in other conditions, not what is killing the sheep now.'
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
    - text: 'Only efficient policies should be adopted, and the unborn have no voice in present choices.'
      reason: 'shows that the plan is unfair, but the plan passes the test of efficiency.'
    - text: 'Any policy that is fair should be adopted, and efficiency alone does not make a policy fair.'
      reason: 'says nothing about what should be done with a policy that is unfair.'
    - text: 'The unborn have no voice in present choices, and no benefit can make an unfair policy fair.'
      reason: 'shows that the plan is unfair but never says that an unfair plan should not be adopted.'
    - text: 'Any policy that is fair should be adopted, and the unborn have no voice in present choices.'
      reason: 'says what to do with fair policies and leaves open that an unfair one may be adopted too.'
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
    - text: 'Shoppers can taste the compounds that the restored gene produces.'
      reason: 'would be needed for a claim about flavor, but the conclusion is only that the compounds will be present.'
    - text: 'The gene does not reduce the number of tomatoes a plant bears.'
      reason: 'concerns yield, not what each tomato will contain.'
    - text: "No other missing gene contributes to the tomatoes' lack of flavor."
      reason: 'is unnecessary, since this gene can add its compounds whatever else is missing.'
    - text: 'Chilling during shipment does not destroy any of the compounds.'
      reason: 'is too strong; some could be lost and the tomatoes still arrive with more than before.'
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
    text: 'financial hardship is not merely a convenient excuse for nearly all of the people who plead it'
    reason: 'ensures that the stated obstacle is a real one.'
  distractors:
    - text: 'people who serve only because their earnings are replaced would be no less attentive than other jurors are'
      reason: 'concerns the quality of jurors, while the conclusion concerns the number of requests.'
    - text: "the cost of replacing jurors' earnings would not be so great as to force the county to hold fewer jury trials"
      reason: 'bears on whether the county can afford the change, not on how those summoned would respond.'
    - text: "the people who now plead financial hardship do not, for the most part, earn far more than the county's average"
      reason: 'is unnecessary, since the payment would replace lost earnings in full at any level.'
    - text: "the people who are now excused differ enough from those who serve to make the county's juries unrepresentative"
      reason: 'gives a reason to want fewer requests, but the judge claims only that there would be fewer.'
  solution: >-
    The evidence is the reason that people *give*; the remedy addresses the reason that they
    are presumed to *have*. If they really want to avoid the tedium of a trial and mention
    money only because courts accept that plea, better pay would simply make them find
    another excuse.

- id: grain-scale-shortfall
  difficulty: 1.1
  stem: |
    Every truckload of wheat that leaves the Dunmore farm is weighed on the farm's scale and again on arrival at the Pryor mill, which pays the farm according to the mill's own figure. The trucks are sealed for the short journey, and nothing is gained or lost on the way. For the past year, the mill's figure has been about 3 percent below the farm's for every load. The farm's owner concludes that the mill has been paying for less wheat than it has actually received.

    Which of the following is an assumption on which the owner's conclusion depends?
  key:
    text: 'The difference between the figures is not wholly due to a fault in the scale that is used at the farm.'
    reason: 'locates at least part of the error at the mill.'
  distractors:
    - text: "The difference between the figures is not the result of an accidental fault in the mill's scale."
      reason: 'would be needed for a charge of cheating, but an innocent fault would still mean underpayment.'
    - text: 'The mill does not make up for the difference by paying more per ton than other mills do.'
      reason: 'bears on whether the farm is worse off, not on whether all of its wheat is being counted.'
    - text: "The mill's figures for wheat from other farms have not been just as far below those farms' own."
      reason: "excludes something that would point to the mill's scale and so support the owner."
    - text: "The farm's scale has not been recording loads as slightly lighter than they really are."
      reason: "guards the wrong direction: in that case the mill's figure would be even further below the truth."
  solution: >-
    When two measurements disagree, the disagreement alone does not show which is wrong. The
    owner treats the farm's figure as the truth and the mill's as too low. If the farm's
    scale reads 3 percent high and the mill's is accurate, the records would look exactly
    the same, and the mill would have paid for every ton.

- id: video-appointments
  difficulty: 0.0
  stem: |
    When the Ridgeway Clinic gave its patients the choice of seeing a doctor by video or in person, those who chose video reported being just as satisfied with their appointments as those who came to the clinic. Video appointments cost the clinic much less. The director concludes that the clinic could make all of its routine appointments video appointments without lowering patients' satisfaction.

    Which of the following is an assumption that the director's argument requires?
  key:
    text: 'Patients who chose to come in person would not be less satisfied if they had to see a doctor by video.'
    reason: 'extends the result to the people who declined video.'
  distractors:
    - text: 'Doctors are not more likely to overlook a serious condition by video than they are in person.'
      reason: "concerns medical quality, whereas the director's claim is limited to patients' satisfaction."
    - text: 'The convenience of video would not lead patients to book so many appointments that the savings disappeared.'
      reason: 'protects the saving, but the conclusion is about satisfaction rather than cost.'
    - text: 'Patients who chose video were not, in general, harder to please than those who chose to come in person.'
      reason: 'guards the wrong direction: satisfying a more demanding group would speak well of video.'
    - text: 'Patients who chose video would not have been just as satisfied if they had been required to come in person.'
      reason: 'considers the wrong group and the wrong change; nobody is to be required to come in.'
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
    - text: 'Pelorhyx did not eat fruit or insects in addition to hard seeds.'
      reason: 'is too strong; the conclusion does not say that seeds were its only food.'
    - text: 'The stones were not already polished when the bird swallowed them.'
      reason: "is unnecessary, since the argument rests on the stones' presence and not on their polish."
    - text: 'No living bird digests hard seeds without the aid of stones.'
      reason: 'reverses the link; the argument needs stones to indicate seeds, not seeds to require stones.'
    - text: 'Pelorhyx did not pick up the stones far from where it died.'
      reason: 'concerns where the stones came from, which does not affect what they were for.'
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
    - text: 'Fuller midday boats would not cost more to operate.'
      reason: 'would matter to profit, but the prediction concerns revenue.'
    - text: 'Most morning passengers are free to travel later in the day.'
      reason: 'is stronger than needed, since the plan requires only some of them to switch.'
    - text: 'Midday ridership would at least double at the lower fare.'
      reason: 'is unnecessary, because a loss at midday could be made up by passengers who move there and are replaced in the morning.'
    - text: 'People who now drive would be drawn by the lower fare.'
      reason: 'brings in new travelers, whom the operator expressly does not count on.'
  solution: >-
    On its face the plan loses money: everyone who switches, and everyone already traveling
    at midday, pays less. No wholly new customers are expected. Revenue can rise only if the
    seats given up in the morning are refilled at full fare by the people who at present are
    left on the dock.
