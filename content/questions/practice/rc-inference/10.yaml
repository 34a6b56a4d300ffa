- id: patent-or-secret
  text: >-
    Analysts who wish to compare the inventiveness of companies usually count their patents. But a
    patent is a bargain: the inventor receives about twenty years of exclusive use and in return
    must publish a description detailed enough for others to follow. The alternative is secrecy,
    which can last indefinitely but offers no remedy against a rival who discovers the same thing
    independently or works it out by examining the product. Which protection a firm chooses depends
    less on the importance of an invention than on its nature.


    Management scholar Yusuf Dahlgren examined the winners of an annual engineering award, whose
    judges are allowed to inspect entrants' factories in confidence. Of the prizewinning inventions
    that were embodied in products, such as a new hinge or valve, four-fifths had been patented. Of
    those that were methods of manufacture, only one-fifth had. A method, executives told him, is
    easy to hide behind factory walls. For the same reason, they added, a patent on a method is of
    doubtful use to its owner.


    These proportions are not fixed. Makers of industrial coatings patented few of their formulas
    until the 1980s, when inexpensive instruments made it possible to determine a coating's
    ingredients from a small sample. Within a decade their patent applications had tripled, and
    trade journals were celebrating a golden age of research. The industry's spending on
    laboratories, and its share of the engineering awards, had hardly changed.


    Dahlgren does not conclude that the shift was inconsequential. Before it, nearly all new
    coatings firms had been founded within a few miles of established ones, usually by their former
    employees. Afterward, new firms began to appear in regions with no history in the industry,
    often founded by chemists who had never worked in it.
  questions:
    - id: walls
      difficulty: 1.3
      stem: The executives whom Dahlgren interviewed most likely regard a patent on a method of
        manufacture as being "of doubtful use" because
      key:
        text: its owner would have trouble discovering that a rival was using the method
        reason: applies "the same reason," concealment behind factory walls, to infringers.
      distractors:
        - text: a rival could easily work out the method by examining the finished product
          reason: would make secrecy useless and a patent more attractive.
        - text: methods usually become obsolete well before a patent on them expires
          reason: offers a different reason, which the passage never mentions.
        - text: a patent offers no remedy against a rival who discovers the method independently
          reason: assigns to patents a weakness that the passage attributes to secrecy.
        - text: methods contribute less to a firm's profits than new products do
          reason: concerns importance, which the author says matters less than an invention's nature.
      solution:
        '"For the same reason" refers to the ease of hiding a method inside a factory. If the
        inventor can hide it, so can a competitor who has read the patent. The owner would have
        published the method and yet be unable to tell who was copying it.'
    - id: golden
      difficulty: 0.2
      stem: The author would most likely agree that the trade journals mentioned in the third paragraph
      key:
        text: mistook a change in how inventions were protected for a change in how many were made
        reason: fits tripled applications alongside unchanged spending and awards.
      distractors:
        - text: exaggerated the number of patent applications that the makers of coatings had filed
          reason: questions the count, which the author accepts.
        - text: encouraged the makers of coatings to spend more on research than was profitable
          reason: conflicts with the statement that spending on laboratories hardly changed.
        - text: gave too much credit for the industry's progress to the makers of inexpensive instruments
          reason: attributes to the journals a view that they are not said to have held.
        - text: helped to make secrecy impractical by publishing the ingredients of the leading coatings
          reason: blames the journals for what the new instruments did.
      solution:
        Patents tripled just when new instruments made formulas impossible to keep secret, while
        two other signs of inventiveness, spending and awards, stayed flat. The author implies that
        firms were simply patenting what they used to conceal, so the celebrated golden age was an
        illusion.
    - id: founders
      difficulty: 0.8
      stem:
        The last paragraph most strongly suggests that, before the 1980s, knowledge of how to make
        industrial coatings
      key:
        text: was difficult to acquire for anyone who had not worked at one of the established firms
        reason: explains why founders then were former employees and later need not be.
      distractors:
        - text: was confined to the owners of the established firms
          reason: is too narrow, since employees evidently learned enough to start firms.
        - text: was of little use in regions that lacked the necessary raw materials
          reason: introduces a geographic constraint that patents would not have removed.
        - text: spread mainly through the judges of the annual engineering award
          reason: overlooks that the judges inspected factories in confidence.
        - text: advanced more slowly than it did once formulas began to be published
          reason: concerns the pace of invention, whereas the paragraph concerns who had access.
      solution:
        Compare the founders in the two periods. Under secrecy they were former employees who set
        up nearby. Once formulas could be analyzed and were published in patents, outsiders in
        distant regions could enter. The natural inference is that the knowledge had formerly
        traveled only with people who had worked with it.
    - id: hinge
      difficulty: -0.8
      stem: It can be inferred that the inventor of a new kind of hinge would be unlikely to rely on
        secrecy because
      key:
        text: competitors could learn the design simply by buying and studying one
        reason: applies the stated weakness of secrecy to an invention that is visible in the product.
      distractors:
        - text: the law allows an invention to be kept secret for only about twenty years
          reason: confuses secrets, which can last indefinitely, with patents.
        - text: a hinge is too minor an invention to be worth protecting
          reason: conflicts with the high rate at which such inventions were patented.
        - text: inventions that are kept secret are ineligible for awards
          reason: is contradicted by the many unpatented methods that won.
        - text: a patent on a product need not include a description
          reason: ignores that every patent requires detailed publication.
      solution: Secrecy gives no remedy against a rival who works out an invention "by examining the
        product." A hinge is sold to the public with its design in plain view, so the secret would
        not survive the first sale. That is why most inventions embodied in products were patented.
- id: ground-memory
  text: >-
    A change in the temperature at the Earth's surface does not stay at the surface. It travels
    downward through soil and rock, slowly and with diminishing strength. The daily cycle of warming
    and cooling can be detected to a depth of about a meter, and the seasonal cycle to about fifteen
    meters; a change that began five centuries ago and has persisted is now perceptible a few
    hundred meters down. In the absence of any such changes, temperature in uniform rock would
    increase with depth at a constant rate, owing to heat escaping from the planet's interior. By
    lowering a thermometer into a borehole and noting how the upper readings depart from the
    straight line defined by the deepest ones, geophysicists can reconstruct the history of
    temperature at the surface.


    The method's great virtue is that it infers temperature from temperature. The width of a tree
    ring, by contrast, responds to rainfall and to the age of the tree as well as to warmth, and the
    statistical adjustments that remove the effect of age can inadvertently remove gradual climatic
    trends along with it. Trees, moreover, record mainly the growing season. On the other hand, a
    ring can be assigned to an exact year, whereas heat spreads as it descends, so that the traces
    of neighboring decades, and eventually of neighboring centuries, merge.


    Boreholes in northern regions generally indicate more warming since 1500 than tree rings do, and
    advocates of each method have been quick to fault the other. But boreholes record the
    temperature of the ground, which is not always that of the air. Snow insulates the soil from
    winter cold, and the clearing of a forest exposes it to summer sun. Many of the holes in
    question were drilled by mining companies in districts that had been logged a century or so
    earlier.
  questions:
    - id: summer
      difficulty: 0
      stem: The passage suggests that tree rings would be more useful than borehole measurements for
        determining whether
      key:
        text: one particular summer three centuries ago was unusually cold
        reason: calls for the exact dating and growing-season record that rings provide.
      distractors:
        - text: winters in a region have grown milder over the past five centuries
          reason: concerns a season that trees scarcely record.
        - text: a region has warmed very gradually over several hundred years
          reason: involves the kind of slow trend that adjustments to ring data can erase.
        - text: heat escapes from the Earth's interior faster in one region than in another
          reason: concerns deep temperatures, which only a borehole measures.
        - text: the ground in a treeless region is warmer now than it was in the year 1500
          reason: asks about ground temperature in a place that has no rings to read.
      solution:
        Each method has a strength. Rings can be assigned to an exact year and reflect the growing
        season, while in a borehole the traces of neighboring decades merge. A question about a
        single long-ago summer plays to both strengths of rings and to the borehole's chief
        weakness.
    - id: profile
      difficulty: 0.9
      stem:
        It can be inferred that, at a site where the surface became lastingly cooler two centuries
        ago, readings from the upper part of a borehole would be
      key:
        text: lower than would be predicted by extending the trend of the deepest readings
        reason: describes cooling that has reached the upper rock but not the deepest.
      distractors:
        - text: higher than would be predicted by extending the trend of the deepest readings
          reason: is the pattern that surface warming would leave.
        - text: on the same straight line as the deepest readings
          reason: would indicate that the surface temperature had not changed.
        - text: higher than the readings taken at the bottom of the hole
          reason: reverses the normal increase with depth, which cooling would only steepen.
        - text: more variable from one season to the next than readings at similar depths elsewhere
          reason: confuses a lasting change with the seasonal cycle.
      solution:
        The deepest readings show the straight line that would hold without any change at the
        surface. A lasting change works its way down from the top, so after two centuries the upper
        rock has been affected and the deepest has not. Cooling pulls the upper readings below the
        line.
    - id: logged
      difficulty: 1.1
      stem:
        The author's remarks about the districts in which many northern boreholes were drilled suggest
        that those boreholes may
      key:
        text: overstate the extent to which the air in those districts has warmed
        reason: follows because logging would warm the ground without any change in climate.
      distractors:
        - text: understate the extent to which the ground has warmed
          reason: doubts the one thing that boreholes do measure directly.
        - text: have been heated by the machinery that was used to drill them
          reason: seizes on the mining companies, though the relevant detail is the logging.
        - text: be too shallow to reveal changes that occurred before the logging
          reason: raises a limit of depth that the author never mentions.
        - text: show that the clearing of forests has altered the climate of the entire north
          reason: turns a local effect on the soil into a regional effect on the air.
      solution:
        Clearing a forest exposes the soil to summer sun and so warms the ground even if the air's
        temperature is unchanged. Boreholes in logged districts would record that extra warmth. Read
        as a record of climate, they would exaggerate the warming, which could explain their
        disagreement with tree rings.
    - id: depth
      difficulty: -0.9
      stem:
        Which of the following can be inferred about the temperature of rock fifty meters below the
        Earth's surface?
      key:
        text: It is essentially the same in the middle of summer as in the middle of winter.
        reason: follows because the seasonal cycle fades out at about fifteen meters.
      distractors:
        - text: It is unaffected by any change in the temperature at the surface.
          reason: overlooks lasting changes, which reach a few hundred meters.
        - text: It rises slightly during the day and falls slightly during the night.
          reason: extends a cycle that can be detected only to about one meter.
        - text: It is generally higher than the temperature of rock at five hundred meters.
          reason: reverses the increase of temperature with depth.
        - text: It is equal to the average yearly temperature of the air above it.
          reason: ignores both the heat from the interior and the difference between ground and air.
      solution:
        'The first paragraph gives the depth that each kind of change reaches: about a meter for
        the daily cycle, fifteen meters for the seasons and hundreds of meters for changes lasting
        centuries. At fifty meters the seasons can no longer be detected, although long-term changes
        can.'
- id: unused-veto
  text: >-
    The constitution of one presidential republic allows the president to veto any bill, subject to
    being overridden by two-thirds of the legislature. Presidents have vetoed only about 2 percent
    of the bills sent to them, and some commentators conclude that the power is of little
    importance. But legislators who know what a president will refuse to sign have reason to leave
    it out. If each side understood the other perfectly, and cared only about the laws that
    resulted, bills would be drafted to be just acceptable, either to the president or to two-thirds
    of the legislature, and there would be no vetoes at all.


    Why, then, do vetoes occur? Political scientist Emeka Strand identifies two causes. The first is
    uncertainty. Legislators may misjudge how much a president will tolerate, and a president may
    reject a bill that he would in fact prefer to no bill, hoping to be offered a better one. Vetoes
    of this kind are concentrated in a president's first two years, and most are followed within
    months by the passage of a modified bill, which is signed.


    The second cause is the presence of an audience. A legislature controlled by the opposition may
    pass a popular measure precisely because the president is sure to veto it and will be seen doing
    so. Such vetoes cluster in the months before elections. Strand found several instances in which
    the sponsors of a bill, on learning that the president was prepared to sign it, added provisions
    that he had publicly sworn to reject.


    Reformers have proposed lowering the threshold for an override to three-fifths. Opponents of the
    change and some of its supporters alike have tried to estimate its effect by counting the past
    vetoes that three-fifths of legislators, but not two-thirds, voted to override. There have been
    only nine.
  questions:
    - id: learn
      difficulty: 0.4
      stem:
        The passage suggests that vetoes of the first kind become less common after a president's
        first two years because
      key:
        text: legislators have by then become better judges of what the president will accept
        reason: follows from Strand's attributing these vetoes to uncertainty.
      distractors:
        - text: presidents have by then usually lost much of their popularity with voters
          reason: brings in public opinion, which belongs to the second kind of veto.
        - text: the opposition has by then usually gained enough seats to override a veto
          reason: assumes a shift in seats that the passage never reports.
        - text: the most important bills have by then already been signed into law
          reason: invents a pattern in the legislative agenda.
        - text: presidents have by then grown less concerned about the content of laws
          reason: supposes a change in motives for which there is no evidence.
      solution:
        These vetoes are caused by uncertainty about how much a president will tolerate. If they
        are concentrated at the start of a presidency, the likely reason is that the uncertainty is
        greatest then. As legislators come to know the president, they draft bills that he will
        sign.
    - id: sponsors
      difficulty: -0.3
      stem:
        It can be inferred that the sponsors who added provisions to their bills in the instances that
        Strand found
      key:
        text: cared more about embarrassing the president than about enacting the bills
        reason: explains why they gave up a signature that they could have had.
      distractors:
        - text: had misjudged how much the president was willing to tolerate
          reason: describes the first cause, but the president's position here was public.
        - text: belonged to the same political party as the president
          reason: conflicts with the setting, a legislature controlled by the opposition.
        - text: were confident that two-thirds of the legislature would vote to override a veto
          reason: assumes that they aimed at passage, for which there is no sign.
        - text: hoped to make the bills less popular with voters before the coming election
          reason: is backward, since the tactic works only if the measure is popular.
      solution:
        These sponsors learned that their bill would be signed and responded by making sure that
        it would not be. That makes no sense if they chiefly wanted the law. It makes sense if they
        wanted voters to see the president veto a popular measure.
    - id: nine
      difficulty: 1.5
      stem:
        The author would most likely regard the count mentioned in the last paragraph as a poor guide
        to the effect of the proposed reform because the count
      key:
        text: ignores the ways in which bills would have been written differently
        reason: applies the point that the veto works mainly through anticipation.
      distractors:
        - text: includes vetoes that occurred during a president's first two years in office
          reason: objects to cases that the author gives no reason to exclude.
        - text: has been relied on by people who hold opposite views about the reform
          reason: mentions a fact that does not bear on the count's validity.
        - text: exaggerates the number of laws whose content the reform would be likely to alter
          reason: has the error in the wrong direction; the count misses most of the effect.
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
        text: might nonetheless have had a great deal of influence on the laws that were passed
        reason: follows because legislators leave out what they know will be refused.
      distractors:
        - text: must have agreed with the legislature about nearly every important question of policy
          reason: overlooks that legislators may have been deferring to him despite disagreement.
        - text: would probably have obtained better laws by vetoing a few popular bills
          reason: offers advice that the passage does not support.
        - text: must have faced a legislature in which the opposition held two-thirds of the seats
          reason: names one possible circumstance as though it were the only one.
        - text: was probably less well understood by legislators than most presidents are
          reason: is backward, since misunderstanding is a cause of vetoes.
      solution:
        The first paragraph argues that with perfect understanding there would be no vetoes at
        all, even though the power would be shaping every bill. An absence of vetoes is therefore
        compatible with great influence. It does not prove either harmony or weakness.
