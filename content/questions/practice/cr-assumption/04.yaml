- id: backup-generators
  difficulty: 1.5
  stem: |
    The Ansgar data center has two backup generators, either of which can power the whole facility if the public electricity supply fails. Extensive records on generators of this model show that each one fails to start on about one occasion in a hundred. The center's engineers conclude that, when the public supply fails, the chance that the facility will be left with no working generator is only about one in ten thousand, which is well within the limit that its customers require.

    Which of the following is an assumption on which the engineers' conclusion depends?
  key:
    text: 'Failures to start are not usually due to conditions that would affect both generators at once.'
    reason: 'allows the two probabilities to be multiplied.'
  distractors:
    - text: 'Failures of the public supply are not more frequent at the center than in the rest of the region.'
      reason: 'concerns how often the generators are needed, while the estimate applies once the supply has failed.'
    - text: 'A generator that fails to start cannot usually be repaired before the public supply is restored.'
      reason: 'excludes something that would make the center safer, not something that would raise the risk.'
    - text: "Interruptions of the center's service are not usually due to causes other than a loss of power."
      reason: 'would matter to a claim about overall reliability, but the estimate concerns only the generators.'
    - text: 'Running the whole facility on one generator does not use more fuel than sharing the load.'
      reason: 'concerns running costs; either generator is said to be able to power the facility alone.'
  solution: >-
    One in a hundred times one in a hundred gives one in ten thousand only if the failures
    are unrelated. Suppose that the usual cause is extreme cold or a bad tank of fuel. Then
    whenever one generator fails the other probably will too, and the true risk is close to
    one in a hundred.

- id: school-breakfast-lateness
  difficulty: -1.0
  stem: |
    At Denholm Middle School, about sixty students arrive late on a typical day. The principal plans to offer a free hot breakfast that will be served only until ten minutes before the first class begins. In a survey, most of the students who are often late said that they would very much like such a breakfast. The principal concludes that the plan will reduce the number of students who arrive late.

    The principal's conclusion depends on which of the following assumptions?
  key:
    text: 'Some of the students who are often late have some control over when they arrive.'
    reason: 'is needed for an incentive to change anything.'
  distractors:
    - text: 'Some of the students who are often late now come to school without having eaten.'
      reason: 'is unnecessary, since students who eat at home say that they would like the breakfast too.'
    - text: 'Students who already arrive on time will not eat most of the free breakfasts.'
      reason: 'bears on the cost of the plan, not on whether latecomers will come earlier.'
    - text: 'Some of the students who are often late would do better in class if they were punctual.'
      reason: 'concerns the value of punctuality, while the conclusion is only that lateness will fall.'
    - text: 'Stricter penalties would not reduce lateness as much as a free breakfast would.'
      reason: 'compares the plan with an alternative that the principal never claims to beat.'
  solution: >-
    The survey shows that the students would want the reward. But wanting to come earlier
    helps only those who are able to. If all the latecomers depend on a bus that is
    regularly delayed, no breakfast will get them there sooner, so the principal must assume
    that some have a choice.

- id: amber-trade-direct
  difficulty: 0.3
  stem: |
    Beads found in Bronze Age graves on the southern island of Kyrra are made of amber, and chemical analysis shows that the amber came from the shores of the Varn Sea, two thousand kilometers to the north. No amber of this kind occurs naturally anywhere else, and the graves had not been disturbed since they were dug. It follows that either Kyrrans traveled to the Varn Sea during the Bronze Age or people from the Varn Sea traveled to Kyrra.

    The argument assumes that
  key:
    text: 'the amber did not reach Kyrra by being passed from neighbor to neighbor'
    reason: 'excludes a way for goods to travel farther than any person does.'
  distractors:
    - text: 'the amber did not reach Kyrra in raw lumps that were carved into beads locally'
      reason: 'concerns where the beads were made, but the amber had to make the journey in either form.'
    - text: 'the amber was not seized by Kyrran raiders on the Varn Sea rather than bought'
      reason: 'would matter to a claim about trade; raiders would have made just the journey that is claimed.'
    - text: 'the beads were not heirlooms that had been made a generation before their burial'
      reason: 'is unnecessary, since beads a generation old would still have had to come from the north.'
    - text: 'Bronze Age ships were capable of making a voyage of two thousand kilometers'
      reason: 'specifies a means of travel, though people could have gone overland or in stages.'
  solution: >-
    The evidence proves that the *amber* traveled two thousand kilometers. The conclusion
    says that *people* did. If the amber was passed from each village to the next, it could
    have crossed the continent without anyone's going more than a day from home, and the
    conclusion would not follow.

- id: subscription-lifetime-discount
  difficulty: 0.8
  stem: |
    Customers of the meal delivery service Panfresh remain subscribers for fourteen months on average, and over that time each generates $280 in profit. The company now plans to attract additional customers by offering a gift worth $100 to anyone who signs up. Because $280 comfortably exceeds $100, the marketing director concludes that Panfresh will make a profit on the customers whom the offer attracts.

    Which of the following is an assumption required by the marketing director's argument?
  key:
    text: 'Some who join for the gift will stay for more than a few weeks.'
    reason: 'keeps the new customers from being wholly unlike the present ones.'
  distractors:
    - text: 'Those who join for the gift will stay as long as others do.'
      reason: 'is stronger than needed; they could leave somewhat sooner and still repay the $100.'
    - text: 'Current subscribers will not cancel out of resentment at the offer.'
      reason: 'would matter to overall profit, but the conclusion covers only the customers attracted.'
    - text: 'A cheaper gift would not attract just as many new customers.'
      reason: 'would be needed to call the offer the best one, not to call it profitable.'
    - text: 'Competitors will not respond by offering similar gifts of their own.'
      reason: 'bears on how many people the offer attracts rather than on whether each repays its cost.'
  solution: >-
    The $280 figure comes from people who joined without a gift, and people who need a gift
    to join may behave differently. The argument does not require them to be just as loyal,
    only loyal enough to repay $100. If they all take the gift and leave, they will not be.

- id: seed-bank-safe
  difficulty: -0.5
  stem: |
    Agricultural official: Some people worry that, as our farmers switch to a few modern varieties of barley, the hundreds of traditional varieties will be lost, along with traits that breeders may need a century from now. There is no cause for concern. Seeds of every traditional variety have been placed in a secure vault, where they will be left untouched until needed. Breeders will thus be able to grow any of these varieties whenever they wish.

    Which of the following is an assumption on which the official's argument relies?
  key:
    text: 'Barley seeds left untouched in the vault will still be able to grow after a very long time in storage.'
    reason: 'is needed if stored seeds are to yield living plants.'
  distractors:
    - text: 'The traditional varieties have some useful traits that are not also present in any of the modern varieties.'
      reason: 'is a premise of the worriers; if it were false, there would be even less cause for concern.'
    - text: 'Farmers will not give up the traditional varieties much more quickly than the official expects them to.'
      reason: 'no longer matters, since seeds of every variety are already in the vault.'
    - text: 'It is possible to tell today which traits of barley the breeders of the next century are likely to need.'
      reason: 'is unnecessary, because every variety has been stored and nobody has had to choose.'
    - text: 'Keeping seeds in the vault will cost less than paying farmers to go on growing the traditional varieties.'
      reason: 'compares costs, while the official claims only that the varieties will be available.'
  solution: >-
    The official moves from "the seeds are kept" to "the varieties can be grown." A seed is
    a living thing, however, and may die in storage. If barley seeds lose the power to
    sprout after a few decades, a breeder opening the vault in a century would find nothing
    usable.

- id: physicians-overlap
  difficulty: 2.1
  stem: |
    Of the physicians in the province of Tarn, 40 percent work at least part of each week in a public hospital, and 35 percent work at least part of each week in a private clinic. The remainder, if any, do not treat patients at all, being engaged in research or administration. A newspaper concludes from these figures that about three-quarters of Tarn's physicians spend at least part of each week treating patients.

    The newspaper's conclusion depends on which of the following assumptions?
  key:
    text: 'Few of the physicians who work in a private clinic also work in a public hospital.'
    reason: 'permits the two percentages to be added.'
  distractors:
    - text: 'Few of the physicians who work in a public hospital spend most of the week on research.'
      reason: 'is unnecessary, since the conclusion counts anyone who treats patients for part of the week.'
    - text: 'Physicians in private clinics see about as many patients as those in public hospitals.'
      reason: 'would matter to a count of patients, but the newspaper is counting physicians.'
    - text: 'Few of the patients treated in a private clinic are also treated in a public hospital.'
      reason: 'excludes the wrong overlap: shared patients do not cause any physician to be counted twice.'
    - text: 'Few of the physicians who work in one private clinic also work in a second one.'
      reason: 'excludes a harmless overlap, since such a physician is counted just once within the 35 percent.'
  solution: >-
    The newspaper has added 40 and 35 to get 75. That is legitimate only if the groups
    barely overlap, and the phrase "at least part of each week" leaves plenty of room for
    overlap. If most clinic physicians also hold hospital posts, the share who treat
    patients could be little more than 40 percent.

- id: concert-earplugs-knowledge
  difficulty: 0.0
  stem: |
    Most people who work in nightclubs are exposed to music loud enough to damage their hearing permanently, and although the clubs are required to provide free earplugs, few employees wear them. The health department plans to put up posters in every club's staff room explaining that loud music can cause permanent hearing loss. By supplying this information, the department reasons, the posters will lead many more employees to wear earplugs.

    The department's reasoning assumes which of the following?
  key:
    text: 'Many employees who go without earplugs do not fully appreciate the risk.'
    reason: 'gives the information something to change.'
  distractors:
    - text: 'Most employees who go without earplugs have not yet lost any hearing.'
      reason: 'is unnecessary; those with some loss could still be moved to protect the hearing that remains.'
    - text: 'The free earplugs block enough sound to prevent permanent hearing loss.'
      reason: 'would matter to a claim about hearing saved, but the prediction is only that more will wear them.'
    - text: 'Employees are not exposed to equally loud music outside their working hours.'
      reason: 'concerns other sources of damage, not whether posters will change behavior at work.'
    - text: 'Clubs will not turn the music up once more of their employees wear earplugs.'
      reason: "concerns what might follow the plan's success rather than whether it will succeed."
  solution: >-
    The plan treats the problem as one of ignorance. If employees already understand the
    danger perfectly well and go without earplugs because they need to hear customers'
    orders, telling them again supplies nothing new. The department must assume that a lack
    of awareness is at least part of the cause.

- id: painter-left-handed
  difficulty: 0.6
  stem: |
    In drawings by right-handed artists, the parallel lines used for shading almost always slant from upper right to lower left; in drawings by left-handed artists, they slant the opposite way. The only surviving works by the sixteenth-century artist Maarten Quill are printed illustrations, and in all of them the shading slants from upper left to lower right. Quill, therefore, was very probably left-handed.

    Which of the following is an assumption on which the argument depends?
  key:
    text: "The process used to print Quill's drawings did not reverse them."
    reason: 'ensures that the prints show the slant that he drew.'
  distractors:
    - text: 'Quill did not train himself to write with his right hand.'
      reason: 'is unnecessary; many left-handed people have been taught to write with the right.'
    - text: "The prints were not made after Quill's death."
      reason: 'concerns their date, though a late print can reproduce a drawing as faithfully as an early one.'
    - text: "Quill's pupils did not imitate his way of shading."
      reason: "concerns the work of others, while the evidence consists of Quill's own illustrations."
    - text: "Left-handedness was not unusually common in Quill's day."
      reason: 'excludes something that would make the conclusion more likely, not less.'
  solution: >-
    The rule in the first sentence is about *drawings*, but the evidence consists of
    *prints*. The argument treats them as equivalent. If the image was flipped from left to
    right in being printed, a right-handed artist's shading would come out with precisely
    the slant described.

- id: water-main-replacement
  difficulty: 1.1
  stem: |
    Last year the Corran water utility replaced the oldest tenth of its pipes, and this year it recorded 200 fewer bursts than it had in a typical year, a decline that engineers attribute entirely to the new pipes. The utility now plans to replace the oldest tenth of the pipes that remain from before. Since the length of pipe involved is nearly the same, its director predicts that annual bursts will fall by nearly 200 more.

    The director's prediction relies on which of the following assumptions?
  key:
    text: 'The pipes that are now to be replaced burst nearly as often as did the older pipes that were replaced last year.'
    reason: 'is needed for the second round to match the first.'
  distractors:
    - text: 'The new pipes will last at least as many years as the pipes that they replace have lasted.'
      reason: 'concerns the distant future; pipes with a somewhat shorter life would still prevent bursts now.'
    - text: 'The pipes that are now to be replaced are not much costlier to reach than those replaced last year.'
      reason: 'concerns cost, whereas the prediction is only about the number of bursts.'
    - text: 'The bursts that remain will not release more water, on average, than the bursts that are prevented.'
      reason: 'would matter to a claim about water saved, but the director is counting bursts.'
    - text: 'Lowering the pressure in the system would not prevent as many bursts as replacing the pipes would.'
      reason: 'compares the plan with an alternative that the director never claims to beat.'
  solution: >-
    The director expects the same effort to bring the same result. But the utility began
    with the oldest pipes, which were presumably the worst. If the next tenth bursts only 60
    times a year, replacing it cannot prevent 200 bursts. The prediction assumes that the
    returns have hardly diminished.

- id: festival-insurance
  difficulty: -0.7
  stem: |
    The Ashby Folk Festival can be held next summer only if the organizers obtain the use of Gorse Common, the one site in the district that is large enough. The town council, which controls the common, will allow it to be used only by events that carry insurance against damage. Although tickets have been selling well, it is now clear that the festival will not be held next summer.

    The conclusion is properly drawn if which of the following is assumed?
  key:
    text: 'The organizers will be unable to obtain insurance against damage for the festival.'
    reason: 'breaks a condition on which the festival depends.'
  distractors:
    - text: 'The organizers will be unable to pay for insurance out of ticket sales alone.'
      reason: 'leaves open that they will pay for it in some other way.'
    - text: 'The council has sometimes refused the common even to insured events.'
      reason: 'shows that permission is not guaranteed, not that it will be refused this time.'
    - text: 'The organizers will be unable to obtain insurance against bad weather.'
      reason: 'names the wrong insurance; the council requires coverage against damage.'
    - text: 'No other site in the district will accept an event that is uninsured.'
      reason: 'concerns sites that are too small anyway and does not say that the festival will be uninsured.'
  solution: >-
    The festival requires the common, and the common requires insurance. To prove that the
    festival will not happen, it is enough to show that one of these requirements fails. No
    insurance means no common, and no common means no festival. The other choices at most
    make difficulties likely.

- id: grouper-reserve
  difficulty: 1.0
  stem: |
    Five years after fishing was banned in the Perrin Shoal reserve, divers counted three times as many groupers inside the reserve as they had counted there before the ban. The counts were made in the same season and by the same method. Since the reserve covers a tenth of the coast's reef, fisheries officials conclude that the ban has increased the total number of groupers living along the coast.

    Which of the following is an assumption on which the officials' conclusion depends?
  key:
    text: 'The gain inside the reserve was not matched by a loss that the ban caused outside it.'
    reason: 'lets a local increase count as a coastal one.'
  distractors:
    - text: 'The gain inside the reserve did not come at the expense of the smaller fish on which groupers prey.'
      reason: 'concerns other species, while the conclusion is only about groupers.'
    - text: 'Young groupers that hatch inside the reserve do not later move to other parts of the coast.'
      reason: 'excludes something that would mean that the ban has done even more than the count shows.'
    - text: "The ban has not reduced the total number of groupers that the coast's fishing boats catch each year."
      reason: 'concerns the catch rather than the population; a smaller catch would fit the conclusion.'
    - text: 'Groupers inside the reserve have not become harder for divers to spot as its coral has recovered.'
      reason: 'guards the wrong direction: an undercount now would make the true gain larger.'
  solution: >-
    The count covers one-tenth of the reef, and the conclusion covers all of it. Boats
    barred from the reserve may have fished the remainder harder, or groupers may simply
    have moved into the quiet water. If the rest of the coast lost as many as the reserve
    gained, the ban did nothing for the total.

- id: memo-leak
  difficulty: 0.2
  stem: |
    A confidential memo describing Brightwell's plan to close its Denby factory was quoted word for word in a newspaper on Friday. The memo had been distributed, on paper only, to just three people: the finance director, the legal director and the personnel director. An inquiry has established beyond doubt that neither the finance director nor the legal director gave it to the newspaper. The personnel director must therefore have done so.

    The argument depends on assuming that
  key:
    text: 'the newspaper did not get the memo from someone who had helped to prepare it'
    reason: 'closes off a source outside the list of recipients.'
  distractors:
    - text: 'the personnel director did not act on instructions from a superior'
      reason: 'concerns who was ultimately to blame, not who handed the memo over.'
    - text: 'the newspaper had not already learned of the plan from another source'
      reason: "is unnecessary, since knowing of the plan would not supply the memo's exact words."
    - text: 'the other two directors had no motive for making the plan public'
      reason: 'no longer matters, because both have been cleared beyond doubt.'
    - text: 'the personnel director knew that the memo was meant to be kept secret'
      reason: 'would be needed to show deliberate wrongdoing, which the argument does not allege.'
  solution: >-
    An argument by elimination is only as good as its list. The three directors are the
    people to whom the memo was *distributed*, but someone also wrote, typed and copied it.
    If one of those people was the source, clearing two directors would not convict the
    third.
