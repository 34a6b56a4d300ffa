- id: loyalty-card
  title: The loyalty card
  source: a memo from the marketing director of a supermarket chain
  argument: >-
    Shoppers who have joined our loyalty scheme spend an average of 90 dollars a visit, while other
    shoppers spend only 45. Members also visit more often. At present, only one customer in five has paid
    the small fee to join. If Tansley Markets enrols every customer automatically and free of charge,
    giving them all the members’ discount of five percent, the other customers will double their spending
    and our profits will soar.
  graderNotes:
    - Causation is probably reversed. Heavy spenders join because the discount repays their fee.
    - People who are enrolled automatically will not act like those who chose to pay.
    - A household’s need for groceries is limited, so many customers cannot double their spending.
    - The chain would lose the fees and five percent of existing sales, which may exceed its margin.
    - A strong essay asks what members spent before they joined, or proposes a trial in a few shops.
- id: coffee-expansion
  title: Coffee shops abroad
  source: the business plan of a chain of coffee shops
  argument: >-
    Sales of coffee in the republic of Valdoria have grown by 50 percent in four years, yet no
    international chain has a shop there. When we ran a stall at the capital’s airport for one week, it
    sold out every day. Umber Coffee has succeeded in every city of our home country without changing its
    menu or its prices. We can therefore expect the eighty shops that we plan for Valdoria to be
    profitable in their first year.
  graderNotes:
    - The growth may be from a small base, or in coffee that is drunk at home.
    - The absence of other chains may signal regulation, high costs or strong local cafés.
    - Airport customers are unrepresentative, a week measures novelty, and selling out depends on the stock.
    - Tastes and incomes may differ from those at home, and the cost of opening eighty shops is ignored.
    - A strong essay proposes a few ordinary shops first, and asks why rivals have stayed out.
- id: newspaper-paywall
  title: Charging for the news
  source: a memo from the publisher of a local newspaper
  argument: >-
    The Westmere Courier’s free website has 400,000 visitors a month. In a poll on our home page, 30
    percent of those who responded said that good journalism is worth paying for. A national financial
    newspaper has prospered since it began charging for all of its articles. If we do the same, we will
    gain 120,000 subscribers, and their payments will come on top of the advertising income that the site
    already earns.
  graderNotes:
    - Those who answer a home-page poll are the keenest readers, not a sample of all visitors.
    - Agreeing that journalism is worth paying for is not agreeing to pay this paper an unstated price.
    - Financial news is often paid for by employers and has few free substitutes.
    - Charging will cut visits, so the advertising income cannot be assumed to stay.
    - A strong essay asks what share of readers subscribed at comparable local papers.
- id: airline-legroom
  title: More seats on board
  source: a report by an airline’s revenue department
  argument: >-
    In surveys, travellers consistently rank price above comfort when they choose a flight. Two years
    ago, we added twelve seats to each aircraft on our one-hour routes by reducing legroom, and revenue
    on those routes has since risen by six percent. Zephyr Air should now do the same on its
    intercontinental routes, where a fifth of the seats are currently unsold. With more seats to sell,
    those routes will finally become profitable.
  graderNotes:
    - Routes with unsold seats lack demand, not capacity. This is the central flaw.
    - Comfort matters more on a long flight, and ranking price first does not make it unimportant.
    - The six percent may reflect inflation or a growing market.
    - Revenue is not profit. Refitting costs money, and the size of the present losses is not given.
    - A strong essay asks why seats go unsold, and whether lower fares would fill them.
- id: fund-manager
  title: A winning fund
  source: an investment newsletter
  argument: >-
    Of the 900 funds that we track, only the Ashgrove Fund has beaten the market in each of the last six
    years. Its manager, who invests mainly in small mining companies, must have exceptional skill. The
    fund has also tripled in size this year as new investors have rushed in, which confirms its quality.
    Readers who are close to retirement and want a safe, steady income should move their savings into
    Ashgrove without delay.
  graderNotes:
    - Among 900 funds, chance alone could produce a six-year run.
    - A boom in mining, or greater risk, could explain the returns without skill.
    - Popularity is not independent evidence, and a larger fund is harder to invest in small companies.
    - A fund concentrated in one volatile industry does not suit people who need safety and income.
    - A strong essay asks for returns after fees against a mining index, including bad years.
- id: cereal-packaging
  title: A new cereal box
  source: a memo from a brand manager at a food company
  argument: >-
    In September, we relaunched Barley Crunch in a green box that describes it as natural, supported by a
    television campaign and an introductory price. Sales in September and October were 25 percent higher
    than in July and August. Consumers today clearly care about health above all else. Putting our
    biscuits, sweets and frozen desserts in similar green packaging is thus a cheap way to achieve the
    same growth across the company.
  graderNotes:
    - The box, the advertising and the price all changed together.
    - Cereal may sell better once the holidays end, and buyers may have stocked up at the low price.
    - One product’s sales cannot show that health outranks everything else.
    - A claim of being natural may not be credible on sweets, and packaging alone omits the costly parts of the relaunch.
    - A strong essay asks for sales at full price against the same months of last year.
- id: gym-price-cut
  title: Cheaper gym membership
  source: a plan by the owner of a fitness club
  argument: >-
    Since a budget gym opened across town last year, membership of the Cedar Club has fallen by ten
    percent. Our former members must have left because of price. We should therefore cut our fees by 30
    percent to match the newcomer’s, and offset the cut by closing the swimming pool, which only a
    quarter of our members use. These steps will bring back those who left and restore our profits to
    their former level.
  graderNotes:
    - Nothing shows that those who left joined the budget gym, or that price was their reason.
    - Even with every member back, fees 30 percent lower bring in much less than the club earns now.
    - The pool may be what sets the club apart. Closing it risks a quarter of the members to regain a tenth.
    - The cost of the pool is not given, and the rival could cut its price again.
    - A strong essay asks why members left, and works through the arithmetic.
- id: organic-orchard
  title: Going organic
  source: a farming adviser’s letter to the owner of an orchard
  argument: >-
    Organic apples sell in city supermarkets for nearly twice the price of ordinary apples, and national
    demand for organic food has grown every year for a decade. A vineyard in the dry south of the country
    went organic five years ago and reports no loss of yield. Because you would also stop paying for
    chemical sprays, converting the whole of Dunmere Orchard this spring is certain to double your income
    by next year.
  graderNotes:
    - A supermarket’s price is not what the grower receives.
    - Demand for organic food in general may not apply to apples, and growing supply could shrink the premium.
    - One vineyard in a dry climate faces different pests and diseases from an orchard.
    - Labour, organic treatments and the time needed for certification are ignored, so “certain” and “next year” overreach.
    - A strong essay asks for the yields and margins of nearby organic orchards, or proposes converting one part.
