- id: catastrophe-triggers
  text: >-
    An insurer worried about a major hurricane can transfer part of the risk to investors by issuing a
    catastrophe bond. Investors receive generous interest, but if a specified event occurs, their
    principal passes to the insurer. Because the principal is placed in a trust at the outset, the
    insurer need not fear, as it must when it buys conventional reinsurance, that the very disaster that
    generates its claims will also bankrupt the party that promised to cover them.


    Much depends on how the triggering event is defined. An indemnity trigger releases the money when
    the insurer's actual claims exceed a stated sum. A parametric trigger releases it when a physical
    measurement, such as the wind speed at designated weather stations, exceeds a stated level, whatever
    the insurer's losses may be. The first kind fits the insurer's needs exactly, but it obliges
    investors to judge not only the likelihood of storms but also how carefully the insurer selects its
    customers and how firmly it will contest inflated claims once someone else is paying them. Investors
    charge for that uncertainty. They also dislike waiting, sometimes for years, while claims are
    tallied, and so does the insurer; a parametric bond can be settled in weeks.


    Early observers expected parametric triggers to prevail. In fact, the share of bonds with indemnity
    triggers has risen as the market has matured. The increase has come almost entirely from insurers
    that issue bonds every year, and the extra interest such insurers must pay for an indemnity trigger
    has dwindled to almost nothing, though they disclose no more about their customers than they ever
    did. Occasional issuers still pay as large a surcharge as before. An insurer that must soon return
    to the same investors, it appears, has something to lose by being careless with their money.
  questions:
    - id: trust
      difficulty: -0.9
      stem:
        The passage suggests that an insurer that buys conventional reinsurance, unlike one that issues a
        catastrophe bond, runs the risk that
      key:
        text: the other party will be unable to pay after a disaster
        reason: follows from the warning that the same disaster may bankrupt a reinsurer.
      distractors:
        - text: the payment it receives will bear little relation to its actual losses
          reason: describes a risk of a parametric bond, which is never attributed to conventional reinsurance.
        - text: it will wait years for payment while its claims are tallied
          reason: names a delay that issuers of indemnity bonds also face, so it marks no difference.
        - text: its handling of claims will be questioned by those who share the risk
          reason: names scrutiny that the issuer of an indemnity bond faces too, so it marks no difference.
        - text: the price of its protection will rise sharply after a storm
          reason: may happen in practice, but the passage says nothing about reinsurance prices.
      solution:
        The only comparison with reinsurance is in the first paragraph. A bond's principal already
        sits in a trust, so it is certain to be there when needed. A reinsurer has merely made a
        promise, and the hurricane that causes the claims may leave it unable to keep that promise.
    - id: mismatch
      difficulty: 0.3
      stem:
        It can be inferred from the passage that an insurer that has issued a bond with a parametric
        trigger could
      key:
        text: suffer heavy losses in a storm and yet receive nothing
        reason: follows because payment depends on a measurement and not on the insurer's claims.
      distractors:
        - text: afford to be less firm in contesting inflated claims
          reason:
            describes an indemnity trigger; under a parametric one the insurer bears every extra dollar
            claimed.
        - text: pay investors a surcharge in return for faster settlement
          reason: moves the surcharge to the wrong trigger, since investors also prefer a quick settlement.
        - text: be left unpaid if a storm ruined its investors
          reason: overlooks the trust, in which the investors' principal is placed at the very outset.
        - text: lower the interest it pays by choosing its customers more carefully
          reason: assumes that these investors care about the customers, when only the weather affects them.
      solution:
        A parametric bond pays when a measurement passes a stated level, "whatever the insurer's
        losses may be." That cuts both ways. If a storm does great damage but the wind at the designated
        stations stays below the level, the bond is not triggered and the insurer bears the loss.
    - id: repeat
      difficulty: 1.4
      stem:
        The passage most strongly suggests that the surcharge paid by frequent issuers for an indemnity
        trigger has declined because investors
      key:
        text: know that those issuers will need to raise money again
        reason: restates the closing point that a returning issuer has something to lose.
      distractors:
        - text: have learned from repeated disclosures how those issuers select customers
          reason: conflicts with the statement that those issuers disclose no more than they ever did.
        - text: have become better able to judge the likelihood of storms as the market has matured
          reason: would benefit all issuers and both kinds of trigger alike.
        - text: can spread their risk over bonds issued in many different years
          reason:
            offers diversification, whereas the last sentence credits what the issuer has to lose by
            carelessness.
        - text: have found parametric triggers to be a poor guide to losses
          reason: would favor all indemnity bonds alike, yet occasional issuers pay the same surcharge as before.
      solution:
        'The explanation must apply to frequent issuers and not to occasional ones, and it cannot be
        better disclosure. The last sentence supplies it: an insurer that must come back to the same
        investors next year will be punished for carelessness, so investors have less reason to charge
        for that risk.'
    - id: inland
      difficulty: 0.8
      stem:
        Which of the following can be inferred about an investor who is expert at estimating storm
        probabilities but knows little about the practices of individual insurers?
      key:
        text: The investor can judge a parametric bond better than an indemnity bond.
        reason: matches the investor's expertise to the bond whose outcome depends on weather alone.
      distractors:
        - text:
            The investor has more to gain from that expertise with occasional issuers of indemnity bonds than
            with frequent ones.
          reason: points to the very bonds for which ignorance of an insurer's practices matters most.
        - text: The investor would lose principal less often on parametric bonds than on indemnity bonds.
          reason: depends on where the thresholds are set, which the passage does not tell us.
        - text: The investor is likely to underestimate the risk of an indemnity bond.
          reason:
            turns uncertainty into an error in one direction, though the investor might as easily
            overestimate.
        - text:
            The investor cannot tell how often a parametric bond will be triggered without knowing the
            issuer's customers.
          reason:
            forgets that a parametric trigger depends on a physical measurement, whatever the insurer's
            losses may be.
      solution:
        List what each kind of bond asks an investor to judge. An indemnity bond requires a view of
        both the weather and the insurer's behavior. A parametric bond turns only on a physical
        measurement. Someone who understands storms but not insurers has all that is needed for the
        second and only part for the first.
- id: persister-cells
  text: >-
    When a culture of susceptible bacteria is exposed to penicillin, most of the cells die within an
    hour or two. The rate of killing then slows abruptly, and a small remnant, perhaps one cell in a
    hundred thousand, is still alive the next day. These survivors, called persisters, are not resistant
    mutants. A resistant cell multiplies in the presence of the drug and passes that ability to its
    descendants. Persisters merely endure, and when the drug is washed away they give rise to a
    population just as vulnerable as the original one.


    Penicillin works by disrupting the construction of the cell wall, and so it harms only cells that
    are growing. Persisters escape because they are dormant. For decades it was unclear whether the drug
    itself provokes this dormancy, since persisters could be identified only after their neighbors had
    been killed. The question became tractable when microbiologists learned to confine bacteria in
    narrow transparent channels and to film individual cells continuously. Running the films backward
    from the end of a course of treatment, they found that the survivors had stopped growing well before
    the drug was introduced. Cells evidently slip into and out of dormancy at random, even under ideal
    conditions.


    Such behavior is costly, for a dormant cell leaves no offspring while its neighbors double every
    half hour. But it insures the lineage against disasters that arrive too suddenly to be sensed and
    answered. And although dormancy itself is not inherited, the rate at which cells enter it is under
    genetic control and varies from strain to strain. In one hospital study, bacteria taken from
    patients after years of intermittent antibiotic treatment produced a hundred times as many
    persisters as did bacteria taken from the same patients at the outset. Standard laboratory tests,
    which measure only the concentration of a drug needed to prevent growth, showed no difference
    between the early and late samples.
  questions:
    - id: regrow
      difficulty: -0.7
      stem:
        The passage suggests that if the descendants of a persister were grown into a large culture and
        then exposed to penicillin, the most likely result would be that
      key:
        text: nearly all of the cells would be killed within the first hour or two
        reason: repeats the original pattern, as expected of an equally vulnerable population.
      distractors:
        - text: most of the cells would become dormant until the drug was removed
          reason: treats dormancy as inherited, which the last paragraph explicitly denies.
        - text: the cells would die, but more slowly than their ancestors
          reason:
            makes the descendants hardier, though they are said to be just as vulnerable as the original
            population.
        - text: the cells would survive without multiplying
          reason: gives the whole culture the behavior of the rare persister, although dormancy is not inherited.
        - text: a noticeably larger remnant would survive than before
          reason:
            treats one exposure as breeding tougher cells, but the descendants are just as vulnerable as
            before.
      solution:
        'The first paragraph says that persisters give rise to a population "just as vulnerable as the
        original one." So the second experiment should look like the first: rapid killing of the growing
        majority, followed by the survival of the few cells that happen to be dormant.'
    - id: films
      difficulty: 0.7
      stem:
        It can be inferred that filming individual bacteria resolved a long-standing question because it
        enabled researchers to
      key:
        text: learn the earlier history of cells that proved to be survivors
        reason: identifies what running the films backward made possible for the first time.
      distractors:
        - text: predict which of the growing cells would be the next to become dormant
          reason: conflicts with the finding that cells enter dormancy at random.
        - text: distinguish cells that merely endure the drug from cells that resist it
          reason: names a distinction that regrowing the survivors could already establish without any filming.
        - text: watch the drug bring on dormancy in particular cells
          reason: reverses the finding, since the survivors had stopped growing before the drug was introduced.
        - text: identify persisters without first killing their neighbors
          reason:
            misses that the survivors were still identified by treatment, after which the films were run
            backward.
      solution:
        'The obstacle was that a persister could be recognized only after treatment, when it was too
        late to see what it had been doing beforehand. A continuous film removes that obstacle: pick out
        the survivors at the end, and then rewind to see whether they were dormant before the drug
        arrived.'
    - id: strains
      difficulty: 1.1
      stem:
        The passage most strongly supports which of the following predictions about two otherwise
        identical strains that enter dormancy at different rates and are grown together under constantly
        favorable conditions?
      key:
        text: The strain with the lower rate will come to outnumber the other.
        reason: follows because dormancy costs offspring and, without disasters, brings no benefit.
      distractors:
        - text: The strain with the higher rate will grow more slowly at first but will eventually catch up.
          reason: needs a disaster to reward dormancy, and constantly favorable conditions never supply one.
        - text: The two strains will keep their original shares, since neither will produce dormant cells.
          reason: overlooks that cells become dormant "even under ideal conditions."
        - text: The difference between the rates will fade, since dormancy is not inherited.
          reason: confuses dormancy itself with the rate of entering it, which is under genetic control.
        - text: Whichever strain is rarer at the outset will gain on the other.
          reason: makes success depend on rarity, though the cost of dormancy depends only on the rate.
      solution:
        Think of dormancy as insurance with a premium. Dormant cells leave no offspring, and that cost
        is paid even in good times. If no disaster ever comes, the strain that pays the smaller premium
        multiplies slightly faster and steadily gains on the other.
    - id: hospital
      difficulty: 1.7
      stem:
        Which of the following can be inferred about the bacteria taken from patients late in the hospital
        study?
      key:
        text: They could not multiply in the antibiotic any better than the early samples could.
        reason: follows from the identical results on tests of the concentration needed to prevent growth.
      distractors:
        - text: They owed their greater survival to something other than a genetic change.
          reason: overlooks the statement that the rate of entering dormancy is under genetic control.
        - text: They needed a higher concentration of the antibiotic to drive them into dormancy.
          reason: assumes that the drug provokes dormancy, which the films showed to arise at random.
        - text: They would outgrow the early samples once the antibiotic had been permanently withdrawn.
          reason: reverses the cost of dormancy, which slows a strain down when no drug is present.
        - text: They had acquired a means of sensing the antibiotic in time to stop growing.
          reason: proposes a response to the drug, whereas the passage describes random switching.
      solution:
        'Keep two abilities apart: growing in the drug, which is resistance, and outlasting it, which
        is persistence. The standard tests measure only the first, and they showed no change. So the
        late samples were no more resistant, even though far more of their cells could outlast a
        treatment.'
- id: trial-selection
  text: >-
    Legal commentators often treat the proportion of trials won by plaintiffs as a measure of how
    favorable the law is to them. The practice ignores the fact that more than nine in ten civil
    disputes are settled, and that those that remain are anything but a random sample. A trial is
    expensive for both sides. If the parties agree about its likely outcome, whatever that outcome may
    be, they can both do better by settling on terms that reflect it and keeping what they would have
    paid their lawyers. They go to trial chiefly when each is optimistic, and such disagreement is most
    likely when a case lies near the line that separates liability from its absence. Move the line, and
    a different set of cases becomes doubtful; plaintiffs may go on winning about half of the trials
    even though their position has been transformed.


    This reasoning assumes that the two sides have equal amounts at stake. Often they do not. A
    manufacturer sued by one injured customer stands to lose not only the damages claimed but also the
    many later suits that a public defeat would invite, and it will pay a premium to settle quietly any
    case that it is in serious danger of losing. The customer, who will be in court only once, has no
    reason to refuse.


    The reasoning also assumes that the sides are equally well informed. In medical malpractice, the
    physician usually knows better than the patient whether a mistake was made. Physicians who know
    themselves to be at fault tend to settle, and those who know otherwise tend to stand firm. That
    patients lose roughly three of every four malpractice trials has been cited both as proof that
    juries favor doctors and as proof that most claims filed are frivolous. It is proof of neither.
  questions:
    - id: reform
      difficulty: 1.3
      stem:
        The passage suggests that, where the parties have equal stakes and equal information, a change in
        the law that favored plaintiffs would be most evident in
      key:
        text: the terms on which disputes are settled
        reason: is right because settlements reflect the outcome that both sides expect.
      distractors:
        - text: the speed with which disputes are resolved
          reason: concerns timing, which the passage never links to where the line of liability lies.
        - text: the share of disputes that go to trial
          reason: need not change, since one set of doubtful cases simply replaces another.
        - text: the rate at which defendants appeal
          reason: brings in appeals, about which the reasoning on settlement and trial predicts nothing.
        - text: the degree of optimism with which plaintiffs enter trials
          reason: names something that marks trials wherever the line lies, since only doubtful cases are tried.
      solution:
        If trial results do not register the change, something else must, because the plaintiffs'
        position "has been transformed." Parties who agree about a trial's likely outcome settle "on
        terms that reflect it." When the law makes that outcome better for plaintiffs, they obtain
        better settlements.
    - id: clear
      difficulty: -0.6
      stem:
        It can be inferred from the first paragraph that a dispute is especially likely to be settled
        without a trial when
      key:
        text: one side's case is obviously much the stronger
        reason: describes agreement about the outcome, the stated condition for settling.
      distractors:
        - text: the evidence is almost evenly balanced
          reason: describes a case near the line, where disagreement and therefore a trial are most likely.
        - text: each side has evidence that it believes the other has underrated
          reason: makes both parties optimistic, which is the chief reason that disputes go to trial.
        - text: the sum in dispute dwarfs the lawyers' fees
          reason: shrinks the relative saving from settling, which comes from keeping what lawyers would be paid.
        - text: a recent change in the law has left its outcome in doubt
          reason: makes the case doubtful, and doubtful cases are the ones most likely to be tried.
      solution:
        Parties settle when they agree about what a trial would produce, since they can then reach
        that result without paying for it. Agreement is easiest when the case is lopsided, and it makes
        no difference which of the two sides holds the stronger position.
    - id: maker
      difficulty: 1.6
      stem:
        The author's reasoning suggests which of the following about suits brought by injured customers
        against manufacturers?
      key:
        text: Those that reach trial are usually won by the manufacturer.
        reason: follows once the cases that the manufacturer might well lose have been settled.
      distractors:
        - text: Those that reach trial tend to be the ones most likely to invite later suits.
          reason: picks the cases that a manufacturer has most reason to pay a premium to settle.
        - text: Those that are settled usually bring the customer less than a trial could be expected to yield.
          reason: conflicts with the statement that the manufacturer pays a premium to settle.
        - text: Those that are settled tend to be the ones too weak to be worth the cost of a defense.
          reason: reverses the selection, since the manufacturer pays to settle cases it is in danger of losing.
        - text: Their outcomes chiefly reflect the manufacturer's better knowledge of its product.
          reason:
            borrows unequal information from the malpractice example; the manufacturer's case turns on
            unequal stakes.
      solution:
        Ask which cases are left after settlement. The manufacturer buys off every case that it is in
        serious danger of losing, and customers accept. What remains for trial is mostly cases that the
        manufacturer expects to win, so its record in court should be better than even.
    - id: doctors
      difficulty: 0.5
      stem: The author would most likely agree that the rate at which patients lose malpractice trials
      key:
        text: reveals little about either the attitudes of juries or the merits of most claims
        reason: follows from the denial that the rate proves either bias or frivolous claims.
      distractors:
        - text: would rise if patients knew as much as their physicians about the care they received
          reason: points the wrong way, since equal information should move the rate toward one-half.
        - text: reflects the weakness of most claims more than any bias among jurors
          reason: accepts one of two readings of the figure, when the author rejects them both.
        - text: is high chiefly because physicians have more at stake than patients do
          reason:
            applies the manufacturer's unequal stakes to a case that the author explains by unequal
            information.
        - text: understates the advantage that the law gives to physicians
          reason: still treats trial results as a gauge of the law, the practice that the author criticizes.
      solution:
        '"It is proof of neither" means that the loss rate can be explained without biased juries and
        without a flood of weak claims. The author''s explanation is selection: physicians at fault
        settle, so juries mostly see the cases in which the physician did nothing wrong.'
