- id: four-day-week
  title: The four-day week
  source: a memo from the personnel director of a furniture maker
  argument: >-
    For the past three months, our design team has worked four days a week at full pay, and it has
    completed as many projects as it did in the previous quarter. Nine of its ten members say that they
    are now more productive. Kestrel Furniture should therefore move all 2,000 employees, including those
    in our factories and shops, to a four-day week. Output will not suffer, and we will no longer lose
    staff to competitors.
  graderNotes:
    - Ten designers are unlike factory and shop staff, whose output depends on hours worked.
    - A count of projects ignores their size and quality, and the previous quarter may have been slow.
    - The team gains from a favourable result, so both its effort and its answers may not last.
    - Nothing shows why staff leave. Pay or promotion may matter more, and rivals can copy the policy.
    - A strong essay proposes a longer trial in a factory and a shop, with measured output.
- id: return-to-office
  title: Back to the office
  source: a message from a software company’s chief executive to its board
  argument: >-
    Last year, employees who came to the office at least four days a week were twice as likely to be
    promoted as those who mostly worked from home. In addition, the company has filed fewer patents since
    it first allowed remote work. People obviously do better and more creative work in the office. If we
    require everyone to attend five days a week, Larkspur Systems will regain its lead in the market
    within a year.
  graderNotes:
    - Promotion may reward being seen, or ambitious people may choose the office. It is not a measure of output.
    - Patents may have fallen because of budgets or strategy, and they are a narrow measure of creativity.
    - People made to attend may not behave like those who chose to, and good staff may leave.
    - No reason is given for the lost lead, and none for the one-year forecast.
    - A strong essay asks for the output of comparable teams under each arrangement.
- id: sales-training
  title: Sales training
  source: a recommendation by an insurance company’s head of sales
  argument: >-
    In January, we sent the twenty agents with the worst December sales to a two-day course run by the
    Meridian Institute. By March, their sales had risen by an average of 18 percent, while those of our
    best agents had slightly declined. The institute’s brochure also quotes many satisfied clients. We
    can therefore raise company profits by 18 percent by sending all of our 600 agents to the course
    every year.
  graderNotes:
    - The worst and best performers of one month both tend to move back towards the average with no training at all.
    - Weak agents start from a low base and may fear dismissal. Experienced agents may gain nothing.
    - A brochure selects its own testimonials.
    - Sales are not profits. Fees and lost selling days are left out, and repeating a course may add little.
    - A strong essay asks for a comparison with equally weak agents who were not trained.
- id: single-supplier
  title: One supplier
  source: a memo from the purchasing manager of a bicycle manufacturer
  argument: >-
    We now buy brakes from four suppliers. One of them, Norland Components, has offered a discount of 12
    percent if we give it all of our business for the next five years. Norland has never missed a
    delivery in the eighteen months during which it has supplied our children’s range. Since brakes are
    all much alike, accepting the offer will cut our production costs by 12 percent with no added risk.
  graderNotes:
    - Twelve percent off brakes is not 12 percent off the whole bicycle, and Norland’s starting price is unknown.
    - A short record on one small range does not show that it can supply every model.
    - Brakes for children’s, racing and mountain bicycles may differ a great deal.
    - One supplier is a single point of failure, and five years removes bargaining power if prices fall.
    - A strong essay asks for rival bids and evidence of Norland’s capacity.
- id: open-plan-office
  title: Removing the walls
  source: a consultant’s report to a law firm
  argument: >-
    We studied the ten fastest-growing technology companies in the country and found that eight of them
    have open-plan offices. Their founders often credit chance conversations for their best ideas. At
    Oakes and Pryor, by contrast, every lawyer has a private office, and revenue has been flat for three
    years. The firm should remove its internal walls. The resulting collaboration will restore growth,
    and the work will soon pay for itself.
  graderNotes:
    - Only successes were studied. Failed companies may use open plans just as often.
    - Fast growth may lead to open plans, because they are cheap to expand. Founders’ stories are anecdotes.
    - Legal work needs confidentiality and concentration, so the analogy is weak.
    - Flat revenue may come from the market or from fees, and the cost of the work is not given.
    - A strong essay asks whether the firm grew earlier in the same offices, and how other law firms fared.
- id: safety-bonus
  title: A bonus for safety
  source: a report by the operations director of a warehouse company
  argument: >-
    A year ago, our Quarry Road warehouse began paying a monthly bonus to every team that reported no
    accidents. Reported accidents there have since fallen by half, and the site now has the best record
    of our nine warehouses. This shows that accidents are caused mainly by carelessness. We should offer
    the bonus at every site, and fund it by postponing the planned replacement of our ageing forklift
    trucks.
  graderNotes:
    - The bonus rewards not reporting. Real accidents may be unchanged, with colleagues pressing each other to stay silent.
    - Workload, staff or equipment at the site may have changed, and it may have had the best record before.
    - Even a real fall would not show that carelessness is the main cause at other sites.
    - Keeping old forklifts could cause more accidents, and worse ones, than the bonus prevents.
    - A strong essay asks for figures that are hard to hide, such as hospital visits and days off work.
- id: graduate-hiring
  title: Hiring from one university
  source: a memo from a partner at an accounting firm
  argument: >-
    Three of our five most successful partners graduated from Redcliffe University, and a magazine
    recently ranked Redcliffe first in the country for the research of its faculty. Visiting fifteen
    campuses each year is expensive, and a third of the graduates whom we hire leave within two years. By
    recruiting only at Redcliffe, we will lower our costs, keep our recruits for longer and secure the
    best future leaders for the firm.
  graderNotes:
    - Three people who graduated long ago are a tiny, dated sample. Most hires of that time may have come from Redcliffe.
    - A research ranking says little about the teaching of accountants.
    - Nothing links leaving to a recruit’s university. Sought-after graduates may leave sooner and cost more.
    - One campus may not supply enough good candidates, and its weakest hires would replace the best from elsewhere.
    - A strong essay asks for the performance and retention of recent hires by university.
- id: support-chatbot
  title: Automating customer support
  source: a proposal by the finance director of a bank
  argument: >-
    Since we added an automated assistant to our mobile app, it has handled 60 percent of the enquiries
    made there without passing them to an employee. Its conversations last two minutes on average,
    compared with nine minutes for a telephone call, and few users have filled in the complaint form.
    Customers evidently prefer the assistant. Stanmore Bank can close its telephone centre next year,
    saving money while improving its service.
  graderNotes:
    - A conversation that is not passed on may have been abandoned, not resolved.
    - Simple enquiries go to the assistant and hard ones to the telephone, so their lengths are not comparable.
    - Few complaints do not show a preference, and app users may be unlike those who call.
    - The other 40 percent still need an employee, and lost customers could outweigh the savings.
    - A strong essay asks how many users telephone soon after using the assistant.
