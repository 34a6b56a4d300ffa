- id: cigar-lectors
  text: |-
    In the cigar factories of Havana, and later in those that Cuban emigrants staffed in Florida, rollers worked to the sound of a lector, who read aloud from a raised platform for about four hours a day. The custom suited the trade: rolling by hand made almost no noise, and it occupied the fingers more than the mind. Although owners supplied the platform, the lector was not their employee. He was auditioned by the workers and paid from their weekly contributions, which were collected by an elected president of the reading, who was obliged to make up any shortfall from his own wages.

    Mornings were devoted to newspapers, which the lector selected and, when necessary, translated on sight. Afternoons were given to a novel, read in installments over several weeks and chosen by a vote of the whole floor from a short list that the lector had drawn up. Owners complained that the readings spread radical ideas, yet most tolerated them for decades. Historian Marisol Quiroga attributes this forbearance less to fear of strikes than to competition for labor: skilled rollers, who were paid by the piece and owned their few tools, moved readily between shops, and a factory without a good lector could not fill its benches.

    The platforms in Florida were finally torn out in 1931, after a bitter dispute. Quiroga notes, however, that the institution was already failing. Cigarettes had cut into the demand for fine cigars, leaving fewer rollers to share the lector's fee, and the machines introduced to make cheap cigars drowned out an unamplified voice. Radio, often blamed for the lector's disappearance, was in most of the factories she studied installed only after he had gone.
  questions:
    - id: president-duty
      difficulty: -0.4
      stem: According to the passage, the president of the reading was required to do which of the following?
      key:
        text: Cover any deficit in the lector's pay
        reason: paraphrases "make up any shortfall from his own wages."
      distractors:
        - text: Draw up a list of novels on which the workers could vote
          reason: assigns to the president a task that the lector performed.
        - text: Keep order on the floor during readings
          reason: suits the title of president, but is not among the duties that the passage lists.
        - text: Negotiate the lector's weekly fee with the factory's owner
          reason: involves the owner in a payment that came wholly from the workers.
        - text: Audition candidates for lector
          reason: gives to the president a task that the passage assigns to the workers.
      solution: "The president appears only at the end of the first paragraph, with two duties: collecting the workers' contributions and making up any shortfall himself. The passage divides tasks among owners, workers, president and lector, so check who does what before choosing."
    - id: material-choice
      difficulty: 1.1
      stem: The passage indicates that the material read in the mornings differed from that read in the afternoons in that the morning material was
      key:
        text: left to the lector's own judgment
        reason: contrasts newspapers, which he selected, with novels, on which the floor voted.
      distractors:
        - text: taken from a short list that the lector had prepared
          reason: describes the afternoon novel.
        - text: picked by the president of the reading
          reason: gives the choice to the president, whose stated duties concern only money.
        - text: subject to the approval of the factory's owner
          reason: gives the owners a control that they are never said to have had.
        - text: the main source of owners' complaints about radical ideas
          reason: is plausible, but the complaints are said to concern "the readings" without distinction.
      solution: Set the two sentences side by side. In the morning came newspapers, "which the lector selected"; in the afternoon, a novel "chosen by a vote." The lector had a hand in both, but only in the morning did he have the final say.
    - id: owners-tolerance
      difficulty: 0.5
      stem: According to the passage, Quiroga believes that owners put up with the readings chiefly because the owners
      key:
        text: would otherwise have had trouble recruiting rollers
        reason: restates "competition for labor" among mobile, skilled rollers.
      distractors:
        - text: were afraid that a ban would provoke the rollers to strike
          reason: names the motive that Quiroga ranks lower.
        - text: found that rollers paid by the piece worked faster while listening
          reason: adds an effect on output that the passage does not report.
        - text: bore none of the cost of the lector's weekly fee
          reason: is true of the owners but is not the reason Quiroga gives.
        - text: valued the readings as a way of keeping rollers from talking
          reason: supplies a disciplinary motive that Quiroga never suggests.
      solution: 'The construction "less to X than to Y" makes Y the chief cause. Quiroga puts competition for labor above fear of strikes: rollers moved readily between shops, and a factory with no good lector could not fill its benches. A true fact that is not her reason is still wrong.'
    - id: decline-cause
      difficulty: 1
      stem: Which of the following is cited by Quiroga as having weakened the institution of the lector before 1931?
      key:
        text: A fall in the number of workers who contributed to its cost
        reason: restates "fewer rollers to share the lector's fee."
      distractors:
        - text: The installation of radios in a majority of the cigar factories
          reason: is the popular explanation, which she rejects because radios mostly came later.
        - text: The departure of skilled rollers for better-paid work making cigarettes
          reason: distorts the role of cigarettes, which reduced demand and are not said to have drawn off workers.
        - text: The hiring of workers who did not understand the lector's language
          reason: names a plausible change in the workforce that Quiroga does not cite.
        - text: A cut in piece rates that left each roller with less to spare
          reason: has each roller grow poorer, whereas the passage says that rollers grew fewer.
      solution: 'Quiroga gives two causes in the last paragraph: cigarettes reduced the demand for fine cigars, so that fewer rollers shared the fee, and machines drowned out the voice. The key rewords the first without mentioning cigarettes, while a wrong choice mentions them and changes the fact.'
- id: cross-docking
  text: |-
    In a conventional warehouse, arriving goods are put into storage and later retrieved as stores order them. In a cross-dock, they are moved directly from inbound to outbound trucks, usually within a day. The method eliminates the two most labor-intensive warehouse tasks, shelving and retrieval, but it requires suppliers to transmit the contents of each shipment before the shipment arrives, and it works best for products with steady demand, since no reserve is on hand to meet a surge.

    Because nearly all the remaining labor consists of hauling freight between doors, a cross-dock's shape matters greatly. Most are long, narrow rectangles, which place each door directly across from another. As doors are added, however, the ends of the rectangle grow far apart. Designers of very large terminals therefore sometimes adopt the shape of a T or an X, bringing the most remote doors nearer to the center. The price is paid at the inside corners, where trucks parked along adjoining walls would collide, so that several door positions must be left unused. These lost positions are close to the middle of the building and are thus among the most valuable.

    Operations analyst Henrike Sawa, who studied the terminals of the Corliss freight company, found that managers could gain more by reassigning doors than by rebuilding. Corliss had customarily given its central doors to the destinations receiving the most freight, a rule that minimizes the total distance traveled. But the rule concentrated so many forklifts in one area that drivers spent much of their time waiting for one another. When Sawa interspersed lightly used destinations among the busy ones, the average trip became slightly longer in distance, yet the freight handled per worker-hour rose by eleven percent.
  questions:
    - id: requirement
      difficulty: -0.9
      stem: According to the passage, the use of a cross-dock requires that suppliers do which of the following?
      key:
        text: Report in advance what each of their shipments contains
        reason: paraphrases "transmit the contents of each shipment before the shipment arrives."
      distractors:
        - text: Time their arrivals to match the departures of outbound trucks
          reason: describes a sensible practice, but the stated requirement concerns information and not scheduling.
        - text: Deliver goods within a day of receiving an order
          reason: misuses "within a day," which is the time that goods spend in the terminal.
        - text: Sort their goods by store before loading them
          reason: is a plausible practice that the passage does not mention.
        - text: Ship the same quantity of a product each week
          reason: turns the preference for steady demand into an obligation on suppliers.
      solution: Suppliers are mentioned just once, in the first paragraph. The method "requires suppliers to transmit the contents of each shipment before the shipment arrives." The wrong choices would all help a cross-dock run smoothly, but none is stated as a requirement.
    - id: shape-drawback
      difficulty: 0.7
      stem: The passage states that, compared with a rectangular terminal, a terminal shaped like a T or an X has which of the following disadvantages?
      key:
        text: Some positions near its center cannot be used for doors.
        reason: restates the loss of valuable positions at the inside corners.
      distractors:
        - text: Freight must travel farther to reach its most remote doors.
          reason: reverses the purpose of these shapes, which bring remote doors nearer to the center.
        - text: Forklifts are more likely to collide as they round its inside corners.
          reason: changes the vehicles; it is parked trucks that would collide.
        - text: It costs considerably more to build for each door provided.
          reason: takes "the price is paid" literally, though building costs are not discussed.
        - text: Traffic between its wings must pass through one crowded junction.
          reason: borrows the congestion of the last paragraph, which came from door assignments and not shape.
      solution: '"The price is paid" signals the drawback. At the inside corners, parked trucks would get in each other''s way, so several door positions stay empty, and these are near the middle, where doors are most valuable. Watch for a choice that keeps the words but changes what collides.'
    - id: customary-rule
      difficulty: 1.2
      stem: According to the passage, the rule by which Corliss had customarily assigned its doors had the effect of
      key:
        text: shortening the distance that freight was hauled
        reason: restates that the rule "minimizes the total distance traveled."
      distractors:
        - text: shortening trips for inbound freight at the expense of outbound freight
          reason: invents a trade-off between two kinds of freight; the real one was between distance and waiting.
        - text: leaving the most valuable doors idle for much of the day
          reason: conflicts with the rule, which gave the central doors to the busiest destinations.
        - text: making doors easier for drivers to find
          reason: names a possible benefit of a fixed rule that the passage does not report.
        - text: forcing outbound trucks to wait for a door to become free
          reason: shifts the waiting from forklift drivers to trucks.
      solution: 'The passage gives the old rule two effects, one good and one bad: it minimized distance, and it caused forklift congestion. Because the rule was replaced, readers look for a bad effect, but each bad effect offered here alters the facts. The good one is stated exactly.'
    - id: eliminated-task
      difficulty: -0.6
      stem: The passage identifies which of the following as among the most labor-intensive tasks in a conventional warehouse?
      key:
        text: Taking goods out of storage
        reason: is the "retrieval" named as one of the two such tasks.
      distractors:
        - text: Hauling freight from one door to another
          reason: is the labor that remains in a cross-dock.
        - text: Loading goods onto outbound trucks
          reason: must be done in either kind of building and is not singled out.
        - text: Checking arriving goods against suppliers' records
          reason: is a task that the passage does not mention.
        - text: Counting stock
          reason: names a familiar warehouse chore that the passage never mentions.
      solution: 'The first paragraph says that cross-docking eliminates "the two most labor-intensive warehouse tasks, shelving and retrieval." Its first sentence explains retrieval: goods are taken from storage as stores order them. Hauling between doors belongs to the cross-dock, which the second paragraph describes.'
- id: whale-falls
  text: |-
    The floor of the deep ocean ordinarily receives food only as a thin drizzle of particles from above, so the carcass of a large whale delivers to one spot as much carbon as would otherwise arrive there in some two thousand years. Marine biologists recognize three main stages in its consumption. First, hagfish and sleeper sharks strip the soft tissue, a task that may take up to two years. Next, dense carpets of worms and small crustaceans colonize the surrounding sediment, which the scavengers' untidy feeding has enriched. In the third and longest stage, bacteria break down the oil inside the bones, releasing sulfide; other bacteria, many of them housed within the tissues of mussels and clams, use the sulfide as a source of energy. This stage can last for decades, but only on the skeletons of adults. The bones of juveniles, being incompletely hardened, crumble before such a community can be established.

    Because sulfide also sustains the animals of hydrothermal vents, some researchers have proposed that carcasses act as stepping stones, allowing vent species to spread between sites too far apart for their larvae to reach by drifting. Biologist Ione Marchetti doubts that carcasses are important in this role today: of the several hundred species known from vents, she observes, only about a dozen have been collected from bones. She assigns carcasses a different, historical role. Her genetic comparisons indicate that vent mussels descend from shallow-water ancestors by way of forms that lived on sunken wood and bone. In the oldest of these intermediate lineages, the sulfide-using bacteria lie on the surface of the gills; only in later ones are they enclosed within the gill cells, as they are in most vent mussels.
  questions:
    - id: second-stage
      difficulty: 0
      stem: According to the passage, the animals characteristic of the second stage in the consumption of a carcass settle on
      key:
        text: the seafloor in the area immediately around the carcass
        reason: restates "the surrounding sediment, which the scavengers' untidy feeding has enriched."
      distractors:
        - text: soft tissue that remains attached to the skeleton
          reason: names what the hagfish and sharks remove in the first stage.
        - text: bones from which oil has begun to seep into the water
          reason: moves ahead to the bones, which support the third stage.
        - text: mats of bacteria that draw their energy from sulfide
          reason: borrows third-stage bacteria, which are not linked to these animals.
        - text: bones that scavengers have scattered
          reason: keeps the untidy scavengers, but what they leave for these animals is enriched sediment.
      solution: The stages are marked "First," "Next" and "In the third." The sentence beginning "Next" says that worms and crustaceans colonize the sediment around the carcass, enriched by scraps from the scavengers. Each wrong choice takes its material from one of the other two stages.
    - id: juveniles
      difficulty: 0.4
      stem: The passage states that the carcasses of young whales fail to support a long third stage because their bones
      key:
        text: disintegrate too quickly
        reason: paraphrases "crumble before such a community can be established."
      distractors:
        - text: contain too little oil
          reason: is a natural guess, since oil fuels the stage, but is not the reason given.
        - text: are swallowed by sleeper sharks
          reason: extends the sharks' feeding from soft tissue to bone.
        - text: release their sulfide all at once
          reason: offers a chemical explanation, whereas the passage says that the bones crumble.
        - text: are quickly buried in sediment
          reason: offers a fate that the passage never mentions.
      solution: "The last sentence of the first paragraph gives the reason: juveniles' bones are incompletely hardened and crumble before the community can form. Answer from that sentence and not from your own reasoning about oil, which leads to a sensible choice that the passage does not support."
    - id: marchetti-evidence
      difficulty: 0.9
      stem: According to the passage, Marchetti supports her doubt about the stepping-stone proposal by pointing out that
      key:
        text: few of the species known from vents have been found on whale bones
        reason: restates her figures, about a dozen out of several hundred.
      distractors:
        - text: vent species were widespread long before there were whales
          reason: makes a historical argument that Marchetti does not; her doubt rests on a count of species.
        - text: most carcasses lie along migration routes that are far from any vent
          reason: concerns where carcasses fall, which the passage never discusses.
        - text: carcasses release sulfide for too short a time to sustain vent species
          reason: is an objection that she does not make.
        - text: vent mussels differ genetically from the mussels that live on bone
          reason: draws on her genetic work, which supports a separate, historical claim.
      solution: 'Her evidence follows the colon: of several hundred vent species, only about a dozen have been collected from bones. If vent species commonly traveled by way of carcasses, many more should turn up there. Other objections to the proposal are conceivable, but this count is the only one that she offers.'
    - id: oldest-lineages
      difficulty: 1.5
      stem: The passage indicates that the earliest mussels to live on sunken wood and bone, as represented by the oldest intermediate lineages, differ from most vent mussels in
      key:
        text: carrying their bacteria on the outside of their gills
        reason: matches the contrast between the gill surface and the interior of gill cells.
      distractors:
        - text: retaining the ability to filter food from the water
          reason: suggests a difference in feeding that the passage never mentions.
        - text: relying on bacteria that consume oil rather than sulfide
          reason: contradicts the description of their bacteria as sulfide-using.
        - text: acquiring their bacteria from seawater rather than from their parents
          reason: concerns how the bacteria are obtained, whereas the passage tells only where they lie.
        - text: housing several kinds of bacteria rather than a single kind
          reason: invents a difference in the bacteria, which are sulfide users in both groups.
      solution: The final sentence draws the contrast. In the oldest intermediate lineages the bacteria lie on the surface of the gills; in later lineages and most vent mussels they are within the gill cells. The organ and the kind of bacteria are the same, and only the location differs.
