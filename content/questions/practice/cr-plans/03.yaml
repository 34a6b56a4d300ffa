- id: blemished-fruit-bags
  difficulty: -1
  stem: |
    The Fairlane supermarket throws away hundreds of pounds of fruit each week because shoppers pass over pieces that are oddly shaped or slightly blemished, although such fruit tastes the same as the rest. To reduce the amount that it discards, the store plans to gather this fruit into bags and sell it near the entrance at 40 percent below the regular price.

    Which of the following, if true, most strongly suggests that the plan will achieve its goal?
  key:
    text: Many of the store's customers say that they would buy more fruit than they do if it cost less.
    reason: points to unmet demand at a lower price, so the bags should sell without leaving other fruit unsold.
  distractors:
    - text: "Shoppers who buy the bags would otherwise have bought the same amount of the store's unblemished fruit."
      reason: 'means that other fruit would go unsold instead, so waste might not fall.'
    - text: 'Even at 40 percent off, the price of the fruit would be more than the store pays its suppliers for it.'
      reason: 'shows that any sales would be profitable, not that shoppers will buy.'
    - text: 'Most shoppers who pass over blemished fruit believe that it is unsafe to eat at any price.'
      reason: 'names an objection that a discount would not overcome.'
    - text: 'The store pays a hauler by the pound to take away the fruit that it discards.'
      reason: 'shows why the store wants less waste, not that the plan will reduce it.'
  solution: The plan reduces waste only if a lower price leads shoppers to take home fruit that would otherwise be left. The best support is evidence that price is what holds these shoppers back and that they would buy more in total if it fell.

- id: salamander-tunnels
  difficulty: 0.4
  stem: |
    Each spring, thousands of salamanders are killed as they cross Route 16 on their way from the woods where they spend the winter to the ponds where they breed. To reduce the deaths, the highway department plans to build a low wall along the road that will guide the salamanders to three narrow, unlit tunnels running beneath it. Similar tunnels have greatly reduced road deaths among toads elsewhere in the state.

    Which of the following is an assumption on which the department's plan depends?
  key:
    text: Predators will not gather at the tunnels and kill as many salamanders as cars now do.
    reason: 'is required: if they did, the plan would change the cause of the deaths without reducing them.'
  distractors:
    - text: 'Traffic on Route 16 will not grow heavier in the years after the tunnels are built.'
      reason: 'is not needed, since salamanders in tunnels are safe however heavy the traffic.'
    - text: 'The salamanders will not take longer to pass through a tunnel than to cross the road.'
      reason: 'is not needed, since a slower crossing could still be a much safer one.'
    - text: 'No salamanders will be able to climb over the wall and reach the surface of the road.'
      reason: 'is too strong, since deaths would fall even if a few got over the wall while the rest used the tunnels.'
    - text: 'The wall will not keep other small animals from reaching the ponds where they feed.'
      reason: "concerns a side effect on other species, not the salamanders' deaths."
  solution: Negate each choice and see whether the plan collapses. Funneling thousands of small animals through three openings keeps them off the road, but it also concentrates them. If that merely creates a feeding station for predators, as many die on the journey as before.

- id: retirement-default-rate
  difficulty: 1.6
  stem: |
    At Norcross Industries, 60 percent of employees have signed up for the retirement savings plan, and they contribute an average of 9 percent of their pay. To increase the total amount that its future employees save, Norcross will enroll each new hire automatically at a contribution rate of 3 percent, leaving the employee free to change the rate or withdraw. At similar firms, automatic enrollment has raised participation to 95 percent.

    Which of the following, if true, most seriously calls into question whether the plan will achieve its purpose?
  key:
    text: 'Employees who are enrolled automatically nearly always keep the preset rate, since they take it to be the amount that their employer recommends.'
    reason: means that people who would have chosen 9 percent will save 3, outweighing the gain in participation.
  distractors:
    - text: 'Employees who would have signed up on their own nearly always raise a preset rate to the rate that they would otherwise have chosen.'
      reason: 'means that keen savers lose nothing while others begin saving, which supports the plan.'
    - text: 'Employees who would never have signed up on their own seldom raise their contributions above the rate at which they were enrolled.'
      reason: 'still has these employees saving 3 percent instead of nothing, which raises the total.'
    - text: 'A worker who contributes 3 percent of pay throughout a career will have far less at retirement than financial advisers consider adequate.'
      reason: 'shows that the saving may be too little, but the purpose is only to increase it.'
    - text: 'The few employees who withdraw after being enrolled automatically are mostly those whose pay is lowest and who have no other savings.'
      reason: 'concerns a small group who would presumably save nothing under either system.'
  solution: The goal is total saving, not participation. At present, 60 percent of employees saving 9 percent amounts to about 5.4 percent of payroll. If 95 percent save just 3 percent, the total is under 3 percent. The plan needs the keen savers to go on choosing high rates.

- id: counterfeit-medicine-codes
  difficulty: 0.8
  stem: |
    Counterfeit malaria pills, packaged to look exactly like the real product, are common in the markets of Tessaro. The manufacturer of the real pills plans to enable buyers to identify fakes by printing a code on each package. A buyer who sends the code to the manufacturer by text message will get a free, immediate reply stating whether the code is one that the manufacturer has issued. Nearly all buyers have access to a mobile phone.

    Which of the following additions to the plan would do most to ensure that it achieves its purpose?
  key:
    text: Making each code unique and warning buyers if it has been checked before
    reason: stops counterfeiters from copying one valid code onto thousands of fake packages.
  distractors:
    - text: 'Making the codes so long that a valid one could never be guessed'
      reason: 'stops guessing, but counterfeiters can simply copy a code from a real package.'
    - text: 'Printing the codes in an ink that cannot be rubbed off or altered'
      reason: 'protects codes on real packages but does not stop their being copied onto fakes.'
    - text: 'Rewarding buyers with a small credit for each code that they send in'
      reason: 'would increase checking, but a copied code would still be confirmed as issued.'
    - text: 'Keeping the list of issued codes on a computer that outsiders cannot reach'
      reason: 'guards the list, although valid codes can be read from any real package on sale.'
  solution: Find the hole in the plan before reading the choices. The counterfeiters already copy the package exactly, so they will copy a real code too, and the reply will confirm that it was issued. The system works only if a copied code can be recognized as a copy.

- id: rural-doctor-scholarships
  difficulty: 0.2
  stem: |
    The province of Kerrow has too few physicians in its rural districts. It now pays a large bonus to new physicians who work in such a district for three years, but nearly all of them move to a city as soon as the three years are over. To increase the number who settle permanently in rural districts, the province plans to spend the money instead on medical school scholarships for students who grew up in those districts.

    Which of the following, if true, provides the strongest reason to expect that the plan will succeed?
  key:
    text: Rural students who qualify for medical school often cannot afford it, and those who do attend mostly return home to practice.
    reason: shows both that scholarships will add rural graduates and that such graduates stay.
  distractors:
    - text: 'Nearly all rural students who are admitted to medical school already attend, with the help of loans that they repay without difficulty.'
      reason: 'suggests that the scholarships would go to people who would have become physicians anyway.'
    - text: 'Physicians who leave rural districts after three years say that a larger bonus would not have persuaded them to stay any longer.'
      reason: 'shows that the old approach cannot be rescued, not that the new one will work.'
    - text: 'Students from rural districts who attend medical school graduate at the same rate as others and are sought after by city hospitals.'
      reason: 'shows that they become physicians but suggests, if anything, that they will work in cities.'
    - text: 'The money now spent on each bonus would be enough to pay for the entire medical education of two students.'
      reason: 'shows that the plan is affordable, not that its graduates will settle in rural districts.'
  solution: Two links must hold. The scholarships must produce physicians who would not otherwise have been trained, and those physicians must go back to rural districts and remain. The best support speaks to these links rather than to the plan's cost or popularity.

- id: price-match-guarantee
  difficulty: 2.1
  stem: |
    Voltmart and its only local competitor, Dray's, sell the same appliances. Dray's has repeatedly cut its prices in order to draw customers from Voltmart, forcing Voltmart to follow some weeks later, and both stores' profits have suffered. Voltmart's owner, who wants prices to stop falling, plans to advertise a standing promise to match immediately any price offered by Dray's. Her accountant objects that such a promise can only drive prices lower still.

    Which of the following, if true, provides the best reason to expect the owner's plan to achieve her goal?
  key:
    text: A price cut benefits Dray's only when it wins over Voltmart's shoppers, who do not switch stores when prices are equal.
    reason: means that instant matching removes Dray's whole reason for cutting prices.
  distractors:
    - text: 'Shoppers who see a promise to match prices seldom claim it, and they go on buying wherever the posted price is lowest.'
      reason: "leaves Dray's with the same reward for cutting prices as before, since a lower posted price would still win over Voltmart's shoppers."
    - text: "Dray's pays its suppliers less than Voltmart does and could make a profit at prices that would force Voltmart to close."
      reason: "gives Dray's a reason to keep cutting even if every cut is matched."
    - text: 'A promise to match prices would bring Voltmart enough new shoppers to make up for what it loses on each sale.'
      reason: "concerns Voltmart's profit, while her goal is that prices stop falling."
    - text: "Each round of price cuts has drawn to Dray's many shoppers who used to buy their appliances in other towns."
      reason: "gives Dray's a gain from cutting that matching would not remove."
  solution: The promise looks aggressive, but consider how the rival will respond. Dray's has been cutting prices to enjoy a few weeks of being cheaper. If every cut is matched at once, it gains no customers and merely earns less on each sale, so it has no reason to cut at all.

- id: stadium-cup-deposit
  difficulty: -0.6
  stem: |
    After each game at Brandt Stadium, workers spend hours collecting the disposable cups that spectators leave under their seats. To reduce this work, the stadium's managers plan to serve drinks in sturdy reusable cups and to add a $1 deposit to the price of each drink. Spectators will get the deposit back by returning the cup to a booth as they leave.

    Which of the following, if true, most seriously threatens the success of the plan?
  key:
    text: 'Few spectators will stand in line after a game to recover a dollar.'
    reason: means that the cups will be left under the seats just as before.
  distractors:
    - text: 'Many spectators will give up the dollar and take the cup home as a souvenir.'
      reason: 'still removes the cups from the stands, which is the goal.'
    - text: 'Children will gather cups that others leave in order to claim the deposits.'
      reason: 'gets the cups collected at no cost to the stadium, which helps the plan.'
    - text: 'Spectators will buy fewer drinks once a dollar is added to the price.'
      reason: 'may reduce sales but would mean fewer cups to collect, so it does not threaten the goal of less cleanup.'
    - text: 'A reusable cup costs the stadium more than the dollar deposit.'
      reason: "concerns the plan's cost and not the work of collecting cups."
  solution: 'The plan relies on an incentive: a dollar must be enough to make people carry a cup to the booth. If claiming the refund is more trouble than it is worth, behavior will not change. Note that the goal is fewer cups in the stands, not more cups returned.'

- id: peak-power-batteries
  difficulty: 1
  stem: |
    On hot days, demand for electricity in Solano Falls peaks between 4 and 7 p.m. and comes close to overloading the grid. To lower the highest level of demand reached during the day, the utility plans to pay households to let it switch off their air conditioners remotely for those three hours. Enough households have volunteered to cut demand during that period by 15 percent.

    Which of the following would it be most important for the utility to determine in judging whether the plan will achieve its aim?
  key:
    text: How much power the volunteers' air conditioners will draw when they all restart at 7 p.m.
    reason: tests whether the plan will just create a new and possibly higher peak as hot houses cool down.
  distractors:
    - text: 'How much revenue the utility will lose on the power that the volunteers do not use'
      reason: "concerns the plan's cost, while the aim is a lower peak in the demand on the grid."
    - text: "Whether the volunteers' total use of electricity over a whole summer will be lower than before"
      reason: 'concerns total use, which can stay the same while the peak falls.'
    - text: 'Whether the volunteers would have agreed to take part in return for a smaller payment'
      reason: 'asks whether the plan could be cheaper, not whether it will work.'
    - text: 'How much of the demand between 4 and 7 p.m. comes from businesses and not households'
      reason: 'is unnecessary, since the size of the cut in those hours is already known.'
  solution: The aim is to lower the day's highest demand, whenever it occurs. The passage guarantees a reduction only from 4 to 7. Cooling that is postponed is not canceled, and if thousands of overheated houses start their machines together, the peak may simply move.

- id: library-fines-amnesty
  difficulty: -0.2
  stem: |
    The Eastvale Public Library is missing some 20,000 books that borrowers have never returned. Surveys show that most of these borrowers still have the books but stay away because they owe large fines. To get the books back, the library plans to cancel the fines on any overdue book returned during the first week of May. A trustee objects that borrowers will then keep books past their due dates in the expectation of future cancellations.

    Which of the following, if true, best answers the trustee's objection?
  key:
    text: Nearby libraries that canceled fines for a week saw no later increase in the share of books kept past their due dates.
    reason: offers direct evidence that the feared change in behavior does not occur.
  distractors:
    - text: 'Nearby libraries that canceled fines for a week got back more than half of the books that they had been missing.'
      reason: 'shows that the plan recovers books, which the trustee does not deny.'
    - text: 'Almost none of the fines that the library proposes to cancel would ever have been collected in any case.'
      reason: 'shows that the plan costs little now, but the objection concerns later behavior.'
    - text: "Borrowers who have always returned their books on time say that they would not resent the cancellation of others' fines."
      reason: 'answers an objection about fairness, which is not the one that the trustee made.'
    - text: 'The library will announce that the offer is to be repeated each May if it brings back enough books.'
      reason: 'gives borrowers just the expectation that the trustee fears, and so strengthens the objection.'
  solution: 'The objection is a specific prediction: forgiving fines once will encourage lateness later. An answer must give a reason to doubt that prediction. Choices that merely praise the plan on other grounds, however true, leave the objection standing.'

- id: island-rat-eradication
  difficulty: 1.3
  stem: |
    On Skerrow Island, the eggs and chicks of ground-nesting petrels are eaten by feral cats, and the petrel colony is shrinking. Cats were brought to the island by sailors two centuries ago, as were rats, which are now the only other mammals there. To allow the colony to recover, wildlife officials plan to trap and remove every cat. The island is small enough for this to be done, and no new cats could reach it.

    Which of the following, if true, raises the most serious doubt about whether the plan will achieve its goal?
  key:
    text: The cats feed mainly on rats, which also eat petrel eggs.
    reason: suggests that removing the cats will release a larger population of another nest predator.
  distractors:
    - text: 'The rats eat only seeds, which petrels do not eat.'
      reason: 'means that more rats would do the petrels no harm, which supports the plan.'
    - text: 'Petrels lay one egg a year, so colonies grow slowly.'
      reason: 'means that recovery will take time, not that it will fail to occur.'
    - text: 'The cats kill adult petrels as well as eggs and chicks.'
      reason: 'makes removing the cats even more beneficial to the colony.'
    - text: 'Cats that have once escaped a trap are hard to catch again.'
      reason: 'suggests a difficulty, but the passage says that every cat can be removed.'
  solution: The passage assures us that the cats can be removed, so any failure must come afterward. Ask what else the cats were doing. If they kept down a second enemy of the petrels, taking them away could leave the birds worse off than before.

- id: factory-spare-parts-printing
  difficulty: 0.6
  stem: |
    When a machine breaks down at Ostrander Mills, production stops until a replacement part arrives from overseas, usually about a week later. The machines have thousands of different parts, too many to keep in stock. To shorten these stoppages, Ostrander plans to buy a three-dimensional printer that can make a plastic copy of any part in a few hours. Plastic parts, however, wear out far sooner than the metal originals.

    Which of the following, if true, most strongly indicates that the plan will achieve its aim despite the drawback mentioned?
  key:
    text: A plastic copy typically withstands about two weeks of normal operation before it has to be replaced.
    reason: shows that a copy will last long enough to keep the machine running until the metal part arrives.
  distractors:
    - text: 'A plastic copy of a part costs Ostrander less than a twentieth as much as the metal original does.'
      reason: 'concerns the cost of parts, not whether a copy can keep a machine running.'
    - text: "The printer costs less than the revenue that Ostrander loses in a single week's stoppage."
      reason: 'shows that the printer would pay if it worked, but not that it will work.'
    - text: 'The parts that break most often are those that run too hot for any plastic to be used in them.'
      reason: 'suggests that copies would be useless in most breakdowns at the mill.'
    - text: 'A metal part that has been replaced once seldom needs to be replaced again for many years.'
      reason: 'concerns the life of the metal parts, while the drawback is the life of the plastic ones.'
  solution: The copies do not have to be as good as the originals. To shorten a stoppage, a copy needs only to bridge the week until the real part comes. Look for the choice that measures the life of a plastic part against that requirement.

- id: downtown-vacancy-tax
  difficulty: -0.8
  stem: |
    A fifth of the storefronts on Garner Avenue have been empty for more than a year. Town officials believe that the owners are holding out for unrealistically high rents. To get the storefronts occupied, the town plans to impose a heavy tax on any that remain vacant for over six months, expecting that owners will lower their rents in order to attract tenants and avoid the tax.

    Which of the following, if true, most strongly suggests that the plan will fail?
  key:
    text: Several owners have found no takers even at a rent of zero.
    reason: shows that high rent is not what keeps tenants away, so lowering it will not fill the stores.
  distractors:
    - text: 'The tax will raise almost nothing if owners cut their rents.'
      reason: 'describes the plan working, since its aim is occupancy and not revenue.'
    - text: 'Present tenants will demand lower rents if newcomers get them.'
      reason: 'names a cost to owners that a heavy tax is designed to outweigh.'
    - text: 'Several owners would sooner halve their rents than pay the tax.'
      reason: 'is just the response that officials hope for, so it suggests that the tax will bring rents down as the plan intends.'
    - text: 'Many merchants have been put off by the rents on the avenue.'
      reason: "confirms the officials' diagnosis and so supports the plan."
  solution: The tax can push owners to cut rents, but that fills the storefronts only if businesses want them at a lower price. The plan rests on the officials' belief about the cause. Evidence that the space cannot even be given away shows that belief to be wrong.
