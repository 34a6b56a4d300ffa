- id: backup-generators
  difficulty: 1.5
  stem: |
    The Ansgar data center has two backup generators, either of which can power the whole facility if the public electricity supply fails. Extensive records on generators of this model show that each one fails to start on about one occasion in a hundred. The center's engineers conclude that, when the public supply fails, the chance that the facility will be left with no working generator is only about one in ten thousand, which is well within the limit that its customers require.

    Which of the following is an assumption on which the engineers' conclusion depends?
  key:
    text: 'Failures to start are not usually due to conditions that would affect both generators at once.'
    reason: 'allows the two probabilities to be multiplied.'
  distractors:
    - text: 'The public electricity supply does not fail more often at the data center than it does elsewhere in the region.'
      reason: 'concerns how often the generators are needed, but the conclusion is about what happens when they are.'
    - text: 'No other model of generator fails to start less often than the model that the center uses.'
      reason: 'is unnecessary, since the engineers claim only that their arrangement is good enough.'
    - text: 'A generator that fails to start can ordinarily be repaired within a few hours.'
      reason: 'bears on how long an outage would last rather than on its likelihood.'
    - text: 'The two generators were not purchased at the same time.'
      reason: 'need not be true; machines bought together can still fail independently.'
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
    - text: 'Students who are usually on time will not also want to eat the free breakfast at school.'
      reason: 'is unnecessary, since feeding punctual students would not prevent others from coming earlier.'
    - text: 'Students who eat a hot breakfast pay closer attention in class than students who do not.'
      reason: 'names a different benefit, while the conclusion concerns lateness alone.'
    - text: 'Lateness is a more serious problem at Denholm than at other schools.'
      reason: 'compares schools, which has no bearing on whether the plan will work here.'
    - text: 'The school has not already tried punishing students for lateness.'
      reason: 'concerns earlier measures, whose use would not keep this one from succeeding.'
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
    text: 'the amber did not reach Kyrra through a series of exchanges between neighbors'
    reason: 'excludes a way for goods to travel farther than any person does.'
  distractors:
    - text: 'the beads were not carved from raw amber by craftspeople who lived on the island of Kyrra'
      reason: 'concerns where the beads were made, but the material had to make the journey in either case.'
    - text: 'Bronze Age Kyrrans built ships that were capable of voyages of two thousand kilometers'
      reason: 'is unnecessary, because the travelers might have gone by land or come from the north.'
    - text: 'the people of the Varn Sea received goods from Kyrra in return for the amber they supplied'
      reason: 'adds a detail about payment; the amber could have been a gift or plunder.'
    - text: 'amber was more highly valued on Kyrra than near the Varn Sea'
      reason: 'suggests a motive for moving it, though no particular motive is required.'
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
    - text: 'Current subscribers will not learn that new customers are being offered a gift.'
      reason: 'is unnecessary, since the conclusion is confined to profit on the new customers.'
    - text: 'Customers attracted by the offer will remain subscribers for at least fourteen months on average.'
      reason: 'asks too much; at $20 a month, six months would more than cover the gift.'
    - text: 'A gift worth less than $100 would not attract as many additional customers.'
      reason: 'concerns whether a better offer exists, not whether this one pays.'
    - text: "Panfresh's competitors do not offer similar gifts to people who sign up."
      reason: "need not be true for those who do accept Panfresh's offer to be profitable."
  solution: >-
    The $280 figure comes from people who joined without a gift, and people who need a gift
    to join may behave differently. The argument does not require them to be just as loyal,
    only loyal enough to repay $100. If they all take the gift and leave, they will not
    be.

- id: seed-bank-safe
  difficulty: -0.5
  stem: |
    Agricultural official: Some people worry that, as our farmers switch to a few modern varieties of barley, the hundreds of traditional varieties will be lost, along with traits that breeders may need a century from now. There is no cause for concern. Seeds of every traditional variety have been placed in a secure vault, where they will be left untouched until needed. Breeders will thus be able to grow any of these varieties whenever they wish.

    Which of the following is an assumption on which the official's argument relies?
  key:
    text: 'Barley seeds left untouched in the vault will still be able to grow after a very long time in storage.'
    reason: 'is needed if stored seeds are to yield living plants.'
  distractors:
    - text: 'The traditional varieties of barley do not produce larger harvests than the modern varieties do.'
      reason: "might explain the farmers' switch but has no bearing on whether the vault will work."
    - text: 'Some farmers will continue to grow traditional varieties alongside the modern ones.'
      reason: 'is unnecessary, since the vault is meant to make such farming dispensable.'
    - text: 'Breeders already know which traits they will need a century from now.'
      reason: 'need not be true, because every variety has been stored.'
    - text: 'The vault does not hold seeds of crops other than barley.'
      reason: 'concerns other contents, which would not affect the barley.'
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
    - text: 'Few of the physicians who work in a public hospital also spend part of the week doing research.'
      reason: 'is unnecessary, since the conclusion requires only part of the week with patients.'
    - text: 'Physicians in public hospitals treat about as many patients as those in clinics.'
      reason: 'concerns numbers of patients, while the conclusion counts physicians.'
    - text: 'Few of the physicians now engaged in administration have ever treated patients.'
      reason: 'looks to the past, but the figures and the conclusion describe the present.'
    - text: 'Tarn has about as many private clinics as public hospitals.'
      reason: 'counts institutions, which may be of any size.'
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
    - text: 'Nightclub owners would not be willing to reduce the volume of the music that they play.'
      reason: 'rules out a different remedy, on which the success of the posters does not depend.'
    - text: 'Employees are exposed to loud music for longer periods than customers of the clubs are.'
      reason: 'may be true, but the plan concerns employees whatever the risk to customers.'
    - text: 'Most nightclub employees have not yet suffered any loss of hearing.'
      reason: 'is unnecessary, as people with some damage might be all the more eager to prevent more.'
    - text: 'Posters are the cheapest way to inform employees.'
      reason: 'concerns economy, whereas the prediction concerns effect.'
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
    text: "The printing process did not reverse Quill's drawings."
    reason: 'ensures that the prints show the slant that he drew.'
  distractors:
    - text: 'Left-handed artists were not unusually common in the sixteenth century.'
      reason: 'need not hold; more left-handers would make the conclusion more likely, not less.'
    - text: 'Quill did not produce any paintings or drawings that have since been lost.'
      reason: 'is unnecessary, since the surviving works could be a fair sample of a larger body.'
    - text: 'Quill used the same hand for writing that he used when he was eating meals.'
      reason: 'concerns two activities that play no part in the evidence.'
    - text: 'Quill operated the press on which his illustrations were printed.'
      reason: 'does not matter, as long as whoever printed them preserved his lines.'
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
    - text: 'The second round of replacement will not cost the utility substantially more than the first round did.'
      reason: 'concerns cost, and the prediction is only about the number of bursts.'
    - text: 'The new pipes that were installed last year will not begin to burst for at least fifty years.'
      reason: 'demands far more durability than a near-term prediction requires.'
    - text: "Bursts are responsible for most of the water that is lost from the utility's system."
      reason: 'shows why bursts might matter but not how many will be prevented.'
    - text: "The utility's oldest pipes were not concentrated in a single district."
      reason: 'is irrelevant, because replacing pipes prevents their bursts wherever they lie.'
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
    - text: 'The cost of insurance against damage has more than doubled since the festival was last held.'
      reason: 'makes insurance dearer without showing that it will not be bought.'
    - text: 'Some members of the town council would prefer that the common be left undisturbed.'
      reason: 'reports a preference of some members, which need not decide the matter.'
    - text: 'Any event that carries insurance will be allowed to use the common.'
      reason: 'gives the festival a way to go ahead rather than preventing it.'
    - text: "The common was damaged during last summer's festival."
      reason: 'might explain the rule but does not show that the organizers cannot meet it.'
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
    - text: 'No groupers have been caught illegally inside the reserve at any time since the ban took effect.'
      reason: 'is too strong, since a little poaching is compatible with a large increase.'
    - text: "Young groupers that hatch inside the reserve do not later move to other parts of the coast's reef."
      reason: 'need not be true; fish that spread outward would still add to the coastal total.'
    - text: 'The numbers of other kinds of fish in the reserve have also increased.'
      reason: 'concerns species about which the officials draw no conclusion.'
    - text: 'Before the ban, groupers were scarcer in the reserve than elsewhere.'
      reason: 'is unnecessary, as the increase could be real from any starting level.'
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
    - text: "the personnel director was opposed to the company's plan to close the Denby factory"
      reason: 'supplies a motive, but a supporter of the plan could have leaked it too.'
    - text: 'the newspaper did not pay the person from whom it obtained the text of the memo'
      reason: 'concerns the terms of the leak rather than its source.'
    - text: 'the personnel director had spoken to journalists on earlier occasions'
      reason: 'is unnecessary, since there is a first time for any leak.'
    - text: 'the three directors all received the memo on the same day'
      reason: 'does not matter, provided that the personnel director had it before Friday.'
  solution: >-
    An argument by elimination is only as good as its list. The three directors are the
    people to whom the memo was *distributed*, but someone also wrote, typed and copied it.
    If one of those people was the source, clearing two directors would not convict the
    third.
