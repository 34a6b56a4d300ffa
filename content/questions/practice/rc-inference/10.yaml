- id: patent-or-secret
  text: >-
    Analysts who wish to compare the inventiveness of companies usually count their patents. But a
    patent is a bargain: the inventor receives about twenty years of exclusive use and in return must
    publish a description detailed enough for others to follow. The alternative is secrecy, which can
    last indefinitely but offers no remedy against a rival who discovers the same thing independently or
    works it out by examining the product. Which protection a firm chooses depends less on the
    importance of an invention than on its nature.


    Management scholar Yusuf Dahlgren examined the winners of an annual engineering award, whose judges
    are allowed to inspect entrants' factories in confidence. Of the prizewinning inventions that were
    embodied in products, such as a new hinge or valve, four-fifths had been patented. Of those that
    were methods of manufacture, only one-fifth had. A method, executives told him, is easy to hide
    behind factory walls. For the same reason, they added, a patent on a method is of doubtful use to
    its owner.


    These proportions are not fixed. Makers of industrial coatings patented few of their formulas until
    the 1980s, when inexpensive instruments made it possible to determine a coating's ingredients from a
    small sample. Within a decade their patent applications had tripled, and trade journals were
    celebrating a golden age of research. The industry's spending on laboratories, and its share of the
    engineering awards, had hardly changed.


    Dahlgren does not conclude that the shift was inconsequential. Before it, nearly all new coatings
    firms had been founded within a few miles of established ones, usually by their former employees.
    Afterward, new firms began to appear in regions with no history in the industry, often founded by
    chemists who had never worked in it.
  questions:
    - id: walls
      difficulty: 1.3
      stem:
        The executives whom Dahlgren interviewed most likely regard a patent on a method of manufacture as
        being "of doubtful use" because
      key:
        text: its owner would have trouble finding out that a rival was using the method
        reason: applies "the same reason," concealment behind factory walls, to infringers.
      distractors:
        - text: a rival could alter the method just enough to escape it
          reason: supplies a different weakness; the executives' reason is that methods are easy to hide.
        - text: methods usually become obsolete well before a patent on them expires
          reason: offers a different reason, which the passage never mentions.
        - text: it would not bind a rival who found the method independently
          reason: gives patents the weakness that the passage attributes only to secrecy.
        - text: the product would reveal the method anyway
          reason: contradicts their statement that a method is easy to hide behind factory walls.
      solution:
        '"For the same reason" refers to the ease of hiding a method inside a factory. If the inventor
        can hide it, so can a competitor who has read the patent. The owner would have published the
        method and yet be unable to tell who was copying it.'
    - id: golden
      difficulty: 0.2
      stem: The author would most likely agree that the trade journals mentioned in the third paragraph
      key:
        text: were wrong to think that the industry had become much more inventive
        reason: fits tripled applications alongside unchanged spending and awards.
      distractors:
        - text: noticed a real rise in invention but mistook its cause
          reason: grants a rise in invention, though laboratory spending and awards had hardly changed.
        - text: judged the industry by what it spent rather than by what it produced
          reason: misidentifies their evidence, which was patent applications, while spending was flat.
        - text: overlooked a shift from major inventions to minor ones
          reason: supposes a change in the inventions, when only the way of protecting them changed.
        - text: helped to make secrecy impractical by publishing the ingredients of the leading coatings
          reason: blames the journals for what the new instruments did.
      solution:
        Patents tripled just when new instruments made formulas impossible to keep secret, while two
        other signs of inventiveness, spending and awards, stayed flat. The author implies that firms
        were simply patenting what they used to conceal, so the celebrated golden age was an illusion.
    - id: founders
      difficulty: 0.8
      stem:
        The last paragraph most strongly suggests that, before the 1980s, knowledge of how to make
        industrial coatings
      key:
        text: was gained mainly by working for one of the firms already in the industry
        reason: explains why founders then were former employees and later need not be.
      distractors:
        - text: was shared freely among firms located near one another
          reason: misreads the clustering, which came from former employees and not from open exchange.
        - text: was successfully kept from the employees who applied it
          reason: conflicts with the fact that former employees knew enough to found new firms.
        - text: was of little use far from the industry's specialized suppliers
          reason: explains the clustering by suppliers, which would not have changed when formulas were published.
        - text: advanced more slowly than it did once formulas began to be published
          reason: concerns the pace of invention, whereas the paragraph concerns who had access.
      solution:
        Compare the founders in the two periods. Under secrecy they were former employees who set up
        nearby. Once formulas could be analyzed and were published in patents, outsiders in distant
        regions could enter. The natural inference is that the knowledge had formerly traveled only with
        people who had worked with it.
    - id: hinge
      difficulty: -0.8
      stem:
        It can be inferred that the inventor of a new kind of hinge would be unlikely to rely on secrecy
        because
      key:
        text: anyone who bought the hinge could see how it worked
        reason: applies the stated weakness of secrecy to an invention that is visible in the product.
      distractors:
        - text: the law allows an invention to be kept secret for only about twenty years
          reason: confuses secrets, which can last indefinitely, with patents.
        - text: a rival would probably hit on so simple a design independently
          reason: names secrecy's other weakness, but nothing suggests that hinges are often invented twice.
        - text: departing employees would carry the design to new firms
          reason: borrows from the coatings industry a risk that applies equally to methods kept secret.
        - text: the hinge could not be licensed without a patent
          reason: introduces licensing, which plays no part in the choice that the passage describes.
      solution:
        Secrecy gives no remedy against a rival who works out an invention "by examining the product."
        A hinge is sold to the public with its design in plain view, so the secret would not survive the
        first sale. That is why most inventions embodied in products were patented.
- id: ground-memory
  text: >-
    A change in the temperature at the Earth's surface does not stay at the surface. It travels downward
    through soil and rock, slowly and with diminishing strength. The daily cycle of warming and cooling
    can be detected to a depth of about a meter, and the seasonal cycle to about fifteen meters; a
    change that began five centuries ago and has persisted is now perceptible a few hundred meters down.
    In the absence of any such changes, temperature in uniform rock would increase with depth at a
    constant rate, owing to heat escaping from the planet's interior. By lowering a thermometer into a
    borehole and noting how the upper readings depart from the straight line defined by the deepest
    ones, geophysicists can reconstruct the history of temperature at the surface.


    The method's great virtue is that it infers temperature from temperature. The width of a tree ring,
    by contrast, responds to rainfall and to the age of the tree as well as to warmth, and the
    statistical adjustments that remove the effect of age can inadvertently remove gradual climatic
    trends along with it. Trees, moreover, record mainly the growing season. On the other hand, a ring
    can be assigned to an exact year, whereas heat spreads as it descends, so that the traces of
    neighboring decades, and eventually of neighboring centuries, merge.


    Boreholes in northern regions generally indicate more warming since 1500 than tree rings do, and
    advocates of each method have been quick to fault the other. But boreholes record the temperature of
    the ground, which is not always that of the air. Snow insulates the soil from winter cold, and the
    clearing of a forest exposes it to summer sun. Many of the holes in question were drilled by mining
    companies in districts that had been logged a century or so earlier.
  questions:
    - id: summer
      difficulty: 0
      stem: The passage suggests that tree rings would be more useful than borehole measurements for
        determining whether
      key:
        text: a certain summer three centuries ago was unusually cold
        reason: calls for the exact dating and growing-season record that rings provide.
      distractors:
        - text: winters in a region have grown milder over the past five centuries
          reason: concerns a season that trees scarcely record.
        - text: a slow warming has continued for several centuries
          reason: names the gradual kind of trend that adjustments for a tree's age can remove.
        - text: a certain winter was harsher than the one before it
          reason: asks for an exact year, but trees record mainly the growing season.
        - text: a long-term change was one of warmth rather than rainfall
          reason: favors boreholes, since ring width responds to rainfall as well as to warmth.
      solution:
        Each method has a strength. Rings can be assigned to an exact year and reflect the growing
        season, while in a borehole the traces of neighboring decades merge. A question about a single
        long-ago summer plays to both strengths of rings and to the borehole's chief weakness.
    - id: profile
      difficulty: 0.9
      stem:
        It can be inferred that, at a site where the surface became lastingly cooler two centuries ago,
        readings from the upper part of a borehole would be
      key:
        text: cooler than the trend of the deepest readings would predict
        reason: describes cooling that has reached the upper rock but not the deepest.
      distractors:
        - text: cooler than the trend near the surface but warmer than it farther down
          reason: adds a warm layer, which a lasting cooling at the surface could not produce.
        - text: on the same straight line as the deepest readings
          reason: would indicate that the surface temperature had not changed.
        - text: marked by a sharp break at a depth corresponding to that date
          reason: forgets that heat spreads as it descends, blurring the traces of neighboring decades.
        - text: warmer than the trend, since less heat would escape
          reason: reverses the effect, for a cooling at the surface travels downward as a cooling.
      solution:
        The deepest readings show the straight line that would hold without any change at the surface.
        A lasting change works its way down from the top, so after two centuries the upper rock has been
        affected and the deepest has not. Cooling pulls the upper readings below the line.
    - id: logged
      difficulty: 1.1
      stem:
        The author's remarks about the districts in which many northern boreholes were drilled suggest
        that those boreholes may
      key:
        text: exaggerate the warming of the air there
        reason: follows because logging would warm the ground without any change in climate.
      distractors:
        - text: record a warming of the air that the trees there missed
          reason: sides with the boreholes, though logging can warm the ground without warming the air.
        - text: understate the warming of the ground
          reason: doubts what boreholes measure directly; the doubt is whether ground tracks air.
        - text: be too shallow to reveal changes that occurred before the logging
          reason: raises a limit of depth that the author never mentions.
        - text: be distorted by heat conducted along bodies of ore
          reason: seizes on the mining companies, whereas the relevant fact is the earlier logging.
      solution:
        Clearing a forest exposes the soil to summer sun and so warms the ground even if the air's
        temperature is unchanged. Boreholes in logged districts would record that extra warmth. Read as
        a record of climate, they would exaggerate the warming, which could explain their disagreement
        with tree rings.
    - id: depth
      difficulty: -0.9
      stem:
        Which of the following can be inferred about the temperature of rock fifty meters below the
        Earth's surface?
      key:
        text: It is about the same in summer as in winter.
        reason: follows because the seasonal cycle fades out at about fifteen meters.
      distractors:
        - text: It peaks several months after the surface temperature does.
          reason: assumes that the seasons reach that depth, though they fade out at about fifteen meters.
        - text: It reflects the seasons but not the daily cycle.
          reason: describes rock between about one and fifteen meters down, far above this depth.
        - text: It bears no trace of past climate.
          reason: overlooks that lasting changes are perceptible as far as a few hundred meters down.
        - text: It is higher than that of much deeper rock.
          reason: reverses the rule that temperature increases with depth because of the planet's interior heat.
      solution:
        'The first paragraph gives the depth that each kind of change reaches: about a meter for the
        daily cycle, fifteen meters for the seasons and hundreds of meters for changes lasting
        centuries. At fifty meters the seasons can no longer be detected, although long-term changes
        can.'
- id: unused-veto
  text: >-
    The constitution of one presidential republic allows the president to veto any bill, subject to
    being overridden by two-thirds of the legislature. Presidents have vetoed only about 2 percent of
    the bills sent to them, and some commentators conclude that the power is of little importance. But
    legislators who know what a president will refuse to sign have reason to leave it out. If each side
    understood the other perfectly, and cared only about the laws that resulted, bills would be drafted
    to be just acceptable, either to the president or to two-thirds of the legislature, and there would
    be no vetoes at all.


    Why, then, do vetoes occur? Political scientist Emeka Strand identifies two causes. The first is
    uncertainty. Legislators may misjudge how much a president will tolerate, and a president may reject
    a bill that he would in fact prefer to no bill, hoping to be offered a better one. Vetoes of this
    kind are concentrated in a president's first two years, and most are followed within months by the
    passage of a modified bill, which is signed.


    The second cause is the presence of an audience. A legislature controlled by the opposition may pass
    a popular measure precisely because the president is sure to veto it and will be seen doing so. Such
    vetoes cluster in the months before elections. Strand found several instances in which the sponsors
    of a bill, on learning that the president was prepared to sign it, added provisions that he had
    publicly sworn to reject.


    Reformers have proposed lowering the threshold for an override to three-fifths. Opponents of the
    change and some of its supporters alike have tried to estimate its effect by counting the past
    vetoes that three-fifths of legislators, but not two-thirds, voted to override. There have been only
    nine.
  questions:
    - id: learn
      difficulty: 0.4
      stem:
        The passage suggests that vetoes of the first kind become less common after a president's first
        two years because
      key:
        text: legislators have by then learned which bills the president is prepared to sign
        reason: follows from Strand's attributing these vetoes to uncertainty.
      distractors:
        - text: the president has less to gain from a reputation for firmness
          reason: offers a motive of reputation, while this kind of veto is traced to uncertainty.
        - text: the approach of an election makes both sides avoid open conflict
          reason: conflicts with the finding that vetoes of the second kind cluster before elections.
        - text: the most important bills have by then already been signed into law
          reason: invents a pattern in the legislative agenda.
        - text: the president's allies have lost seats
          reason: supposes a change in the legislature's makeup that the passage never reports.
      solution:
        These vetoes are caused by uncertainty about how much a president will tolerate. If they are
        concentrated at the start of a presidency, the likely reason is that the uncertainty is greatest
        then. As legislators come to know the president, they draft bills that he will sign.
    - id: sponsors
      difficulty: -0.3
      stem:
        It can be inferred that the sponsors who added provisions to their bills in the instances that
        Strand found
      key:
        text: wanted the president to be seen vetoing the bills
        reason: explains why they gave up a signature that they could have had.
      distractors:
        - text: had misjudged how much the president was willing to tolerate
          reason: describes the first cause, but the president's position here was public.
        - text: hoped to trade the provisions away in later bargaining
          reason: makes no sense of the timing, since the president was already prepared to sign.
        - text: took the president's consent as a sign that he would concede more
          reason: overlooks that they chose provisions that he had publicly sworn to reject.
        - text: needed the provisions to win votes for an override
          reason: forgets that no override was needed for a bill the president would have signed.
      solution:
        These sponsors learned that their bill would be signed and responded by making sure that it
        would not be. That makes no sense if they chiefly wanted the law. It makes sense if they wanted
        voters to see the president veto a popular measure.
    - id: nine
      difficulty: 1.5
      stem:
        The author would most likely regard the count mentioned in the last paragraph as a poor guide to
        the effect of the proposed reform because the count
      key:
        text: assumes that the same bills would have been passed under either rule
        reason: applies the point that the veto works mainly through anticipation.
      distractors:
        - text: treats vetoes staged for an audience as though they were sincere
          reason: borrows Strand's distinction, but the count's flaw lies in the bills never vetoed.
        - text: overstates the number of laws that the reform would alter
          reason: reverses the error, since the reform would also alter bills that are never vetoed.
        - text: rests on too few cases to reveal any consistent pattern
          reason: faults the sample's size, though no count of vetoes would capture changes in drafting.
        - text: fails to include the vetoes that were overridden by two-thirds of the legislature
          reason: concerns bills that became law anyway and would do so under either rule.
      solution:
        The count repeats the mistake of the first paragraph, judging a power by how often it is
        visibly used. Bills are drafted to be just acceptable to the president or to an overriding
        majority. Lower that majority, and many bills that were never vetoed would be drafted
        differently.
    - id: signed
      difficulty: 0.7
      stem: The author would most likely agree that a president who vetoed no bills during an entire term
      key:
        text: may still have had a good deal of influence on the laws that were passed
        reason: follows because legislators leave out what they know will be refused.
      distractors:
        - text: would find that threats of a veto had ceased to be believed
          reason: assumes that the power must be used to work, which the first paragraph denies.
        - text: probably shared the legislature's goals
          reason: ignores that legislators with other goals would also draft bills he could just accept.
        - text: probably cared more about the voters than about the laws
          reason: misapplies the point about an audience, which explains why vetoes occur.
        - text: was probably less well understood by legislators than most presidents are
          reason: is backward, since misunderstanding is a cause of vetoes.
      solution:
        The first paragraph argues that with perfect understanding there would be no vetoes at all,
        even though the power would be shaping every bill. An absence of vetoes is therefore compatible
        with great influence. It does not prove either harmony or weakness.
