- id: catastrophe-triggers
  text: >-
    An insurer worried about a major hurricane can transfer part of the risk to investors by issuing
    a catastrophe bond. Investors receive generous interest, but if a specified event occurs, their
    principal passes to the insurer. Because the principal is placed in a trust at the outset, the
    insurer need not fear, as it must when it buys conventional reinsurance, that the very disaster
    that generates its claims will also bankrupt the party that promised to cover them.


    Much depends on how the triggering event is defined. An indemnity trigger releases the money
    when the insurer's actual claims exceed a stated sum. A parametric trigger releases it when a
    physical measurement, such as the wind speed at designated weather stations, exceeds a stated
    level, whatever the insurer's losses may be. The first kind fits the insurer's needs exactly,
    but it obliges investors to judge not only the likelihood of storms but also how carefully the
    insurer selects its customers and how firmly it will contest inflated claims once someone else
    is paying them. Investors charge for that uncertainty. They also dislike waiting, sometimes for
    years, while claims are tallied, and so does the insurer; a parametric bond can be settled in
    weeks.


    Early observers expected parametric triggers to prevail. In fact, the share of bonds with
    indemnity triggers has risen as the market has matured. The increase has come almost entirely
    from insurers that issue bonds every year, and the extra interest such insurers must pay for an
    indemnity trigger has dwindled to almost nothing, though they disclose no more about their
    customers than they ever did. Occasional issuers still pay as large a surcharge as before. An
    insurer that must soon return to the same investors, it appears, has something to lose by being
    careless with their money.
  questions:
    - id: trust
      difficulty: -0.9
      stem: The passage suggests that an insurer that buys conventional reinsurance, unlike one that
        issues a catastrophe bond, runs the risk that
      key:
        text: the money promised to cover its claims will not be available after a disaster
        reason: follows from the warning that the same disaster may bankrupt a reinsurer.
      distractors:
        - text: its customers will exaggerate the damage that a storm has done to their property
          reason: names a risk that an insurer faces however it obtains its protection.
        - text: it will have to reveal confidential information about the people whom it insures
          reason: brings in disclosure to reinsurers, which the passage does not discuss.
        - text: it will pay for protection in a year in which no hurricane occurs
          reason: is equally true of a bond, on which interest must be paid in calm years.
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
        - text: increase the amount it collects by settling claims generously
          reason: describes a temptation under an indemnity trigger, where claims determine payment.
        - text: be required to return any money that exceeds its actual losses
          reason: conflicts with the statement that the money is released whatever the losses may be.
        - text: wait several years to learn whether the money will be released
          reason: describes an indemnity bond; a parametric bond can be settled in weeks.
        - text: lower the interest it pays by choosing its customers more carefully
          reason: assumes that these investors care about the customers, when only the weather affects them.
      solution:
        A parametric bond pays when a measurement passes a stated level, "whatever the insurer's
        losses may be." That cuts both ways. If a storm does great damage but the wind at the
        designated stations stays below the level, the bond is not triggered and the insurer bears
        the loss.
    - id: repeat
      difficulty: 1.4
      stem: The passage most strongly suggests that the surcharge paid by frequent issuers for an
        indemnity trigger has declined because investors
      key:
        text: expect those issuers' need for future financing to restrain their conduct
        reason: restates the closing point that a returning issuer has something to lose.
      distractors:
        - text: have been given more detailed information about those issuers' customers
          reason: is ruled out by the remark that these insurers disclose no more than before.
        - text: have become better able to judge the likelihood of storms as the market has matured
          reason: would benefit all issuers and both kinds of trigger alike.
        - text: have become less concerned about the time that is needed to tally claims
          reason: would have lowered the surcharge for occasional issuers too, yet theirs is unchanged.
        - text: regard those issuers as too large to be bankrupted by any single hurricane
          reason: concerns the issuer's solvency, which is not among the investors' stated worries.
      solution:
        'The explanation must apply to frequent issuers and not to occasional ones, and it cannot
        be better disclosure. The last sentence supplies it: an insurer that must come back to the
        same investors next year will be punished for carelessness, so investors have less reason to
        charge for that risk.'
    - id: inland
      difficulty: 0.8
      stem:
        Which of the following can be inferred about an investor who is expert at estimating storm
        probabilities but knows little about the practices of individual insurers?
      key:
        text: The investor is better equipped to assess a parametric bond than an indemnity bond.
        reason: matches the investor's expertise to the bond whose outcome depends on weather alone.
      distractors:
        - text:
            The investor would earn higher interest on a parametric bond than on a comparable indemnity
            bond.
          reason: reverses the pricing, since it is the indemnity trigger that carries a surcharge.
        - text: The investor would lose principal less often on parametric bonds than on indemnity bonds.
          reason: depends on where the thresholds are set, which the passage does not tell us.
        - text:
            The investor has more reason to favor occasional issuers than to favor those that issue every
            year.
          reason: is backward, because frequent issuers have the stronger motive to be careful.
        - text: The investor has no use for that expertise when evaluating an indemnity bond.
          reason: 'overlooks "not only": indemnity investors must judge storms as well as insurers.'
      solution:
        List what each kind of bond asks an investor to judge. An indemnity bond requires a view
        of both the weather and the insurer's behavior. A parametric bond turns only on a physical
        measurement. Someone who understands storms but not insurers has all that is needed for the
        second and only part for the first.
- id: persister-cells
  text: >-
    When a culture of susceptible bacteria is exposed to penicillin, most of the cells die within an
    hour or two. The rate of killing then slows abruptly, and a small remnant, perhaps one cell in a
    hundred thousand, is still alive the next day. These survivors, called persisters, are not
    resistant mutants. A resistant cell multiplies in the presence of the drug and passes that
    ability to its descendants. Persisters merely endure, and when the drug is washed away they give
    rise to a population just as vulnerable as the original one.


    Penicillin works by disrupting the construction of the cell wall, and so it harms only cells
    that are growing. Persisters escape because they are dormant. For decades it was unclear whether
    the drug itself provokes this dormancy, since persisters could be identified only after their
    neighbors had been killed. The question became tractable when microbiologists learned to confine
    bacteria in narrow transparent channels and to film individual cells continuously. Running the
    films backward from the end of a course of treatment, they found that the survivors had stopped
    growing well before the drug was introduced. Cells evidently slip into and out of dormancy at
    random, even under ideal conditions.


    Such behavior is costly, for a dormant cell leaves no offspring while its neighbors double every
    half hour. But it insures the lineage against disasters that arrive too suddenly to be sensed
    and answered. And although dormancy itself is not inherited, the rate at which cells enter it is
    under genetic control and varies from strain to strain. In one hospital study, bacteria taken
    from patients after years of intermittent antibiotic treatment produced a hundred times as many
    persisters as did bacteria taken from the same patients at the outset. Standard laboratory
    tests, which measure only the concentration of a drug needed to prevent growth, showed no
    difference between the early and late samples.
  questions:
    - id: regrow
      difficulty: -0.7
      stem:
        The passage suggests that if the descendants of a persister were grown into a large culture
        and then exposed to penicillin, the most likely result would be that
      key:
        text: most of the cells would die, but a small remnant would stay alive
        reason: repeats the original pattern, as expected of an equally vulnerable population.
      distractors:
        - text: most of the cells would become dormant until the drug was removed
          reason: treats dormancy as inherited, which the last paragraph explicitly denies.
        - text: the cells would keep multiplying, although more slowly than before
          reason: describes resistance, from which the author carefully distinguishes persistence.
        - text: the entire culture would be killed within an hour or two
          reason: forgets that some cells in any such population slip into dormancy at random.
        - text: the cells would die at a slow and steady rate from the start
          reason: departs from the two-stage pattern that an equally vulnerable culture would show.
      solution:
        'The first paragraph says that persisters give rise to a population "just as vulnerable as
        the original one." So the second experiment should look like the first: rapid killing of the
        growing majority, followed by the survival of the few cells that happen to be dormant.'
    - id: films
      difficulty: 0.7
      stem:
        It can be inferred that filming individual bacteria resolved a long-standing question because
        it enabled researchers to
      key:
        text: learn the earlier history of cells that proved to be survivors
        reason: identifies what running the films backward made possible for the first time.
      distractors:
        - text: predict which of the growing cells would be the next to become dormant
          reason: conflicts with the finding that cells enter dormancy at random.
        - text: observe how the drug interferes with the construction of the cell wall
          reason: concerns how penicillin works, which was not the open question.
        - text: study persisters without having to expose any bacteria to the drug
          reason: is tempting, but the filmed cells did undergo a course of treatment.
        - text: prevent dormant cells from being affected by the deaths of their neighbors
          reason: gives the channels a protective purpose that the passage never mentions.
      solution:
        'The obstacle was that a persister could be recognized only after treatment, when it was
        too late to see what it had been doing beforehand. A continuous film removes that obstacle:
        pick out the survivors at the end, and then rewind to see whether they were dormant before
        the drug arrived.'
    - id: strains
      difficulty: 1.1
      stem:
        The passage most strongly supports which of the following predictions about two otherwise
        identical strains that enter dormancy at different rates and are grown together under
        constantly favorable conditions?
      key:
        text: The strain with the lower rate will come to make up a larger share of the population.
        reason: follows because dormancy costs offspring and, without disasters, brings no benefit.
      distractors:
        - text: The strain with the higher rate will come to make up a larger share of the population.
          reason: would be expected under repeated antibiotic treatment, not in constantly good conditions.
        - text: The two strains will keep their original shares, since neither will produce dormant cells.
          reason: overlooks that cells become dormant "even under ideal conditions."
        - text: The strain with the higher rate will be the first to give rise to resistant mutants.
          reason: links persistence to mutation, a connection that the passage does not draw.
        - text:
            The strain with the lower rate will gradually raise its rate to match that of the other
            strain.
          reason: has a costly trait increasing where nothing rewards it.
      solution:
        Think of dormancy as insurance with a premium. Dormant cells leave no offspring, and that
        cost is paid even in good times. If no disaster ever comes, the strain that pays the smaller
        premium multiplies slightly faster and steadily gains on the other.
    - id: hospital
      difficulty: 1.7
      stem:
        Which of the following can be inferred about the bacteria taken from patients late in the
        hospital study?
      key:
        text: They were no better able than the early samples to multiply while exposed to the antibiotic.
        reason: follows from the identical results on tests of the concentration needed to prevent growth.
      distractors:
        - text:
            They were genetically indistinguishable from the bacteria taken from the same patients at the
            outset.
          reason: misreads the tests, which did not examine genes; the dormancy rate is under genetic control.
        - text: They had remained dormant for most of the years during which the patients were treated.
          reason: confuses producing more persisters with having been dormant continuously.
        - text: They were no more likely than the early samples to survive a course of the antibiotic.
          reason: confuses growing with surviving; more persisters means more survivors.
        - text: They had acquired a means of sensing the antibiotic in time to stop growing.
          reason: proposes a response to the drug, whereas the passage describes random switching.
      solution:
        'Keep two abilities apart: growing in the drug, which is resistance, and outlasting it,
        which is persistence. The standard tests measure only the first, and they showed no change.
        So the late samples were no more resistant, even though far more of their cells could
        outlast a treatment.'
- id: trial-selection
  text: >-
    Legal commentators often treat the proportion of trials won by plaintiffs as a measure of how
    favorable the law is to them. The practice ignores the fact that more than nine in ten civil
    disputes are settled, and that those that remain are anything but a random sample. A trial is
    expensive for both sides. If the parties agree about its likely outcome, whatever that outcome
    may be, they can both do better by settling on terms that reflect it and keeping what they would
    have paid their lawyers. They go to trial chiefly when each is optimistic, and such disagreement
    is most likely when a case lies near the line that separates liability from its absence. Move
    the line, and a different set of cases becomes doubtful; plaintiffs may go on winning about half
    of the trials even though their position has been transformed.


    This reasoning assumes that the two sides have equal amounts at stake. Often they do not. A
    manufacturer sued by one injured customer stands to lose not only the damages claimed but also
    the many later suits that a public defeat would invite, and it will pay a premium to settle
    quietly any case that it is in serious danger of losing. The customer, who will be in court only
    once, has no reason to refuse.


    The reasoning also assumes that the sides are equally well informed. In medical malpractice, the
    physician usually knows better than the patient whether a mistake was made. Physicians who know
    themselves to be at fault tend to settle, and those who know otherwise tend to stand firm. That
    patients lose roughly three of every four malpractice trials has been cited both as proof that
    juries favor doctors and as proof that most claims filed are frivolous. It is proof of neither.
  questions:
    - id: reform
      difficulty: 1.3
      stem:
        The passage suggests that, where the parties have equal stakes and equal information, a change
        in the law that favored plaintiffs would be most evident in
      key:
        text: the terms on which disputes are settled
        reason: is right because settlements reflect the outcome that both sides expect.
      distractors:
        - text: the proportion of trials that plaintiffs win
          reason: is the very measure that the author says may stay near one-half.
        - text: the share of disputes that go to trial
          reason: need not change, since one set of doubtful cases simply replaces another.
        - text: the fees that plaintiffs pay to their lawyers
          reason: appears only as a cost that settlement avoids, with no link to legal change.
        - text: the length of the trials that do take place
          reason: concerns the duration of trials, which the passage never considers.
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
        text: both sides can see that the evidence strongly favors one of them
        reason: describes agreement about the outcome, the stated condition for settling.
      distractors:
        - text: each side is confident that a court would decide in its favor
          reason: describes mutual optimism, which the author says leads to trial.
        - text: the case lies close to the line that defines liability
          reason: identifies the doubtful cases, which are the ones most likely to be tried.
        - text: the cost of a trial is small in relation to the amount that is claimed
          reason: shrinks the saving that gives the parties their reason to settle.
        - text: plaintiffs have won about half of the recent trials of similar disputes
          reason: suggests a doubtful kind of case, in which disagreement is more likely.
      solution:
        Parties settle when they agree about what a trial would produce, since they can then reach
        that result without paying for it. Agreement is easiest when the case is lopsided, and it
        makes no difference which of the two sides holds the stronger position.
    - id: maker
      difficulty: 1.6
      stem: The author's reasoning suggests which of the following about suits brought by injured
        customers against manufacturers?
      key:
        text: Those that reach trial are likely to be won by the manufacturer more often than not.
        reason: follows once the cases that the manufacturer might well lose have been settled.
      distractors:
        - text: Those that reach trial are likely to be the ones in which the customer's evidence is
            strongest.
          reason: reverses the selection, since those are the cases that the manufacturer pays to settle.
        - text:
            Those that are settled usually bring the customer less than a trial could be expected to
            yield.
          reason: conflicts with the statement that the manufacturer pays a premium to settle.
        - text:
            They are more likely to go to trial than suits in which the two sides have equal amounts at
            stake.
          reason: has no support; the manufacturer's fear of defeat is described as encouraging settlement.
        - text: They are more often groundless than suits brought against physicians.
          reason: compares the merits of two kinds of claims, about which trial results say little.
      solution:
        Ask which cases are left after settlement. The manufacturer buys off every case that it is
        in serious danger of losing, and customers accept. What remains for trial is mostly cases
        that the manufacturer expects to win, so its record in court should be better than even.
    - id: doctors
      difficulty: 0.5
      stem: The author would most likely agree that the rate at which patients lose malpractice trials
      key:
        text: could occur even if juries were impartial and most of the claims filed were well founded
        reason: follows from the denial that the rate proves either bias or frivolous claims.
      distractors:
        - text: would rise if patients knew as much as their physicians about the care they received
          reason: points the wrong way, since equal information should move the rate toward one-half.
        - text: indicates that the law of malpractice is less favorable to plaintiffs than other law is
          reason: commits the error that the passage's first sentences warn against.
        - text: has been overstated by commentators who wish to limit such suits
          reason: questions the figure, whereas the author questions only what it shows.
        - text: shows that physicians are less willing than other defendants to settle
          reason: ignores that physicians at fault tend to settle; no such comparison is made.
      solution: '"It is proof of neither" means that the loss rate can be explained without biased
        juries and without a flood of weak claims. The author''s explanation is selection: physicians
        at fault settle, so juries mostly see the cases in which the physician did nothing wrong.'
