- id: city-bus-fares
  title: City bus fares
  source: a report to the city council of Harwick
  argument: >-
    Last summer, the resort town of Port Selby made its buses free for three months, and the number of
    passengers rose by 40 percent. Harwick suffers from severe traffic at rush hour, and in a recent
    survey of our bus passengers, most named the fare as their chief complaint. If Harwick abolishes
    bus fares, commuters will leave their cars at home, and the savings on road repairs will more than
    replace the lost fares.
  graderNotes:
    - A resort gains passengers every summer, and no baseline is given for the 40 percent.
    - More passengers need not mean fewer cars. The new riders may have walked or cycled before.
    - The survey asked people who already ride. Drivers may care about speed or routes, not fares.
    - Neither the fare income nor the repair savings are stated, and extra buses cost money and wear roads.
    - A strong essay asks for traffic counts from Port Selby and a survey of Harwick’s drivers.
- id: library-hours
  title: Shorter library hours
  source: a memo from a county budget office
  argument: >-
    Loans of printed books from the Aldmoor County libraries have fallen by a quarter in five years,
    while loans of electronic books have doubled. Moreover, a count taken on two evenings in August
    found fewer than ten visitors in the central branch. Residents clearly no longer need library
    buildings as they once did. By closing every branch at four o’clock, the county can cut the library
    budget by a third without inconveniencing anyone.
  graderNotes:
    - Loans are not the only use of a building. Study space, computers and classes are ignored.
    - Doubling from a small base may leave electronic loans far below printed ones.
    - Two holiday evenings at one branch cannot stand for all branches all year.
    - Many costs are fixed, so shorter hours may not save a third. People who work by day would lose all access.
    - A strong essay asks for hourly visitor counts by branch and season.
- id: stadium-subsidy
  title: A new stadium
  source: an editorial in a regional newspaper
  argument: >-
    In the three years since Corvale opened its publicly funded stadium, twenty restaurants have opened
    within a mile of it, and the city’s unemployment rate has fallen from eight percent to five. Our own
    city, Denholm, has about the same population as Corvale and even higher unemployment. The surest way
    for Denholm to create lasting jobs is therefore to borrow what is needed to build a larger stadium
    of its own.
  graderNotes:
    - Unemployment may have fallen everywhere. The order of events does not show that the stadium caused it.
    - The restaurants may have drawn custom from elsewhere in Corvale, and closures are not counted.
    - Equal population does not make the cities alike. Denholm may have no team, or may compete for the same events.
    - “Surest” and “lasting” are unsupported, as no other use of the money is compared and stadium work is often seasonal.
    - A strong essay asks how similar cities without a stadium fared over the same years.
- id: cycle-lanes
  title: Cycle lanes and injuries
  source: a letter to a town’s transport committee
  argument: >-
    Two years ago, Ellerby built protected cycle lanes along its five busiest streets. Since then, the
    number of cyclists treated at Ellerby Hospital has risen by 15 percent. In neighbouring Thornfield,
    which has no cycle lanes, cycling injuries have not risen at all. The lanes evidently give cyclists
    a false sense of security. To make cycling safer, the committee should remove them and spend the
    maintenance budget on a safety campaign.
  graderNotes:
    - A count is not a rate. If cycling grew by more than 15 percent, each journey became safer.
    - We are not told where the injuries happened or how severe they were. The hospital may serve other towns.
    - Thornfield may have few cyclists, or fewer than before.
    - False security is asserted, not shown, and nothing suggests that a campaign would work.
    - A strong essay asks for injuries per journey on the five streets, before and after.
- id: school-laptops
  title: A laptop for every pupil
  source: a proposal to a district school board
  argument: >-
    Last year, Fernhill Secondary School lent laptops to the sixty pupils who volunteered for its
    after-school technology programme. At the end of the year, those pupils scored twelve points above
    the school average in mathematics. Their parents also reported that they spent more time at their
    desks. The district should therefore buy a laptop for every pupil aged six and over, and pay for
    this by employing fewer classroom assistants.
  graderNotes:
    - Volunteers for a technology programme were probably strong in mathematics already.
    - The extra teaching, not the laptop, may explain any gain.
    - Time at a desk, as reported by parents, is not time spent studying.
    - A result for teenagers in one subject is stretched to young children, and the loss of assistants is not weighed.
    - A strong essay asks for earlier scores, or for a trial that assigns laptops at random.
- id: tourist-tax
  title: A tax on hotel stays
  source: a speech by the mayor of a coastal town
  argument: >-
    Visitors spent one million nights in Gullhaven’s hotels last year, when we hosted the national
    sailing championship. A tax of ten dollars a night will therefore raise ten million dollars every
    year, enough to rebuild the sea wall at no cost to residents. Hotel owners need not worry: the
    capital introduced a similar tax four years ago, and it receives more visitors today than it did
    then.
  graderNotes:
    - A championship year is a poor guide to an ordinary one.
    - The forecast assumes that nobody stays fewer nights, rents a flat or sleeps in the next town.
    - A capital draws business travellers and has few substitutes, and its visitors might have grown faster without the tax.
    - Residents who own or work in tourist businesses could bear a cost.
    - A strong essay asks for several years of stays and the size of the tax against local room prices.
- id: street-lighting
  title: Brighter streets
  source: a neighbourhood association’s newsletter
  argument: >-
    After a record number of burglaries last winter, the Ivel Park district installed brighter street
    lights in March and began weekly police patrols. Over the next six months, reported burglaries there
    fell by 30 percent. Bright lighting is plainly the most effective way to prevent crime. If the city
    installs the same lights in every district, crime of all kinds will fall by nearly a third, and
    fewer police officers will be needed.
  graderNotes:
    - The patrols began at the same time, so the effect of the lights cannot be isolated. Cutting police could remove the real cause.
    - A record high tends to be followed by a fall, and winter is compared with summer.
    - Burglars may have moved to other districts, a gain that cannot be repeated across a whole city.
    - Burglary in one district is stretched to all crime everywhere, and no other measure is compared.
    - A strong essay asks for the same months in earlier years and in districts without new lights.
- id: hospital-ranking
  title: Choosing a hospital
  source: a briefing for a regional health authority
  argument: >-
    At the small Juniper Clinic, patients go home an average of two days after surgery, and only one in
    a hundred suffers a serious complication. At the University Hospital, the average stay is six days
    and complications are four times as common. The clinic also receives far fewer written complaints
    each year. Since the clinic evidently provides better care at lower cost, the authority should send
    it half of the operations now performed at the hospital.
  graderNotes:
    - The hospital probably takes the emergencies and the hardest cases, so the averages are not comparable.
    - Patients who leave early may have complications that are recorded elsewhere.
    - A small clinic would get fewer complaints even at a higher rate for each patient.
    - No costs are given, and the clinic may lack the beds, staff and equipment to grow.
    - A strong essay asks for outcomes of the same operation on similar patients.
