title: 'Integrated Reasoning: tables and graphs'
level: 0.3
steps:
  - kind: text
    title: Every part must be right
    text: |
      Integrated Reasoning gives you more data than you need and asks you to find what matters. The classic section has 12 questions in 30 minutes, or 2½ minutes each, and a calculator. On today's exam, its formats are part of Data Insights.

      | Format | You |
      | --- | --- |
      | Table Analysis | Sort a table and judge statements |
      | Graphics Interpretation | Complete sentences about a graph |
      | Two-Part Analysis | Pick two answers from one list |
      | Multi-Source Reasoning | Combine several documents |

      Most questions have two or three parts, with **no partial credit**. Ten careful answers and two guesses beat twelve that are nearly right. This lesson covers the first two formats.

  - kind: text
    title: 'The quick way: sort, then look'
    text: |
      Read a table's headings and units, skip its numbers, and go to the first statement. Then ask which column to sort by.

      | The statement says | Sort, then look at |
      | --- | --- |
      | Greatest or least | The top or bottom row |
      | Median | The middle row, or halfway between the middle two |
      | Every depot over 50… | Only that block of rows, for one exception |
      | Positively correlated | Whether the other column tends to rise too |

      Sorting cannot rank something that has no column, such as sales *per employee*. Estimate that for each row, and save the calculator for close calls.

  - kind: example
    title: Three statements, one table
    problem: |
      | Depot | Orders | Late |
      | --- | --- | --- |
      | Ash | 400 | 20 |
      | Birch | 900 | 36 |
      | Cedar | 250 | 20 |
      | Elm | 600 | 18 |
      | Fir | 500 | 30 |

      Is each statement true or false?

      1. The median number of orders is 500.
      2. Birch had the highest percent of orders late.
      3. Every depot with over 450 orders had over 25 late.
    working:
      - '**Sort by orders:** 250, 400, 500, 600, 900. The middle is 500. True.'
      - '**Birch has the most late orders,** but 36 of 900 is 4 percent. Look for a small depot with many late: Cedar has 20 of 250, or 8 percent. False.'
      - '**Keep the same sort,** and read only Fir, Elm and Birch. Elm had 18. One exception is enough. False.'
    answer: True, false, false
    takeaway: The greatest number and the greatest share often belong to different rows.

  - kind: question
    problem: |
      | Office | Staff | Sales ($000) |
      | --- | --- | --- |
      | Avon | 12 | 960 |
      | Brent | 5 | 550 |
      | Colne | 20 | 1,400 |
      | Derwent | 8 | 960 |
      | Eden | 10 | 900 |

      Which office had the greatest sales per staff member?
    choices: [Avon, Brent, Colne, Derwent, Eden]
    answer: D
    explanation: |
      Use 100 per person as a benchmark. Only Brent and Derwent beat it, so calculate just those: 550 ÷ 5 = 110 and 960 ÷ 8 = 120.

      **(C)** has the greatest sales and **(B)** the fewest staff, but neither column ranks the ratio. **(A)** gives 80 and **(E)** gives 90.

  - kind: text
    title: When the table holds percents
    text: |
      First find what adds to 100: each row, each column or neither. That tells you what each figure is a percent *of*.

      Within one group, a larger percent means more people. Across groups, it need not: 10 percent of a city is more than 60 percent of a village. If the group sizes are missing, you cannot compare head counts.

      Keep two kinds of change apart, too. A share that goes from 20 percent to 25 percent has risen 5 **percentage points**. But it has risen by 25 **percent**, because 5 is a quarter of 20.

  - kind: question
    problem: |
      The table shows how each of two stores was paid last week, as a percent of its purchases.

      | Store | Card | Cash | Phone |
      | --- | --- | --- | --- |
      | Harbor | 50% | 20% | 30% |
      | Market | 45% | 40% | 15% |

      Which statement must be true?
    choices:
      - Market had twice as many cash purchases as Harbor had.
      - Market had 3 times as many card purchases as phone purchases.
      - Harbor had 10 percent more phone purchases than cash purchases.
      - Cash was used for 30 percent of the two stores' purchases combined.
    answer: B
    explanation: |
      Both 45 and 15 are percents of the same total, so you can compare them directly.

      **(A)** and **(D)** hold only if the stores had equally many purchases. **(C)** mistakes points for percent: 30 is 50 percent more than 20.

  - kind: text
    title: Read the frame before the picture
    text: |
      With a graph, read the title, both axes, the units and the key. Then put one mark into words: "this bar says that we sold 50,000 units in May." If you cannot, you are not ready for the question.

      Two kinds of graph need subtraction:

      - In a **stacked bar**, a band that runs from 30 up to 45 is worth 15.
      - A **cumulative** line is a running total. One month's figure is the rise during that month, so the best month is the steepest, not the highest.

      Look at the options before you calculate. If they are 10, 25 and 50 percent, a rough reading will do.

  - kind: video
    title: 'The trap: trusting the heights'
    figure:
      alt: A bar chart of units sold, with an axis that starts at 40. The May bar reaches 50 and the June bar reaches 60.
      size: [260, 124]
      shapes:
        - { shape: line, points: [[76, 6], [76, 98], [250, 98]] }
        - { shape: line, points: [[76, 58], [250, 58]], dashed: true }
        - { shape: line, points: [[76, 18], [250, 18]], dashed: true }
        - { shape: label, at: [24, 58], text: Units }
        - { shape: label, at: [62, 98], text: '40' }
        - { shape: label, at: [62, 58], text: '50' }
        - { shape: label, at: [62, 18], text: '60' }
        - { shape: box, at: [102, 58], size: [46, 40], color: blue }
        - { shape: box, at: [180, 18], size: [46, 80], color: blue }
        - { shape: label, at: [125, 112], text: May }
        - { shape: label, at: [203, 112], text: June }
    problem: By what percent did the number of units sold rise from May to June?
    scenes:
      - caption: The June bar is twice as tall, so it looks as though sales doubled.
        line: Up 100%?
      - caption: But look at the axis. It starts at 40, so most of each bar is missing.
        clear: true
        draw:
          - { shape: circle, at: [62, 98], radius: 13, color: red }
        line: The axis does not start at 0
      - caption: Ignore the heights. Follow the top of each bar across to the scale, and read its value.
        line: 'May 50, June 60: a rise of 10'
      - caption: A percent change is the change divided by the starting value. That is May's 50, not June's 60.
        highlight: [from May]
        line: 10 ÷ 50 = **20%**
    answer: 20 percent
    takeaway: Compare the numbers on the axis, never the sizes of the shapes.

  - kind: question
    figure:
      alt: A line graph of total sign-ups so far. The total starts at 0 and is 20 after week 1, 30 after week 2, 70 after week 3 and 80 after week 4.
      size: [280, 200]
      shapes:
        - { shape: label, at: [150, 10], text: Total sign-ups so far, bold: true }
        - { shape: line, points: [[44, 26], [44, 156], [268, 156]] }
        - { shape: line, points: [[44, 126], [268, 126]], dashed: true }
        - { shape: line, points: [[44, 96], [268, 96]], dashed: true }
        - { shape: line, points: [[44, 66], [268, 66]], dashed: true }
        - { shape: line, points: [[44, 36], [268, 36]], dashed: true }
        - { shape: label, at: [36, 156], text: '0', anchor: end }
        - { shape: label, at: [36, 126], text: '20', anchor: end }
        - { shape: label, at: [36, 96], text: '40', anchor: end }
        - { shape: label, at: [36, 66], text: '60', anchor: end }
        - { shape: label, at: [36, 36], text: '80', anchor: end }
        - {
            shape: line,
            points: [[44, 156], [96, 126], [148, 111], [200, 51], [252, 36]],
            thick: true,
          }
        - { shape: dot, at: [96, 126] }
        - { shape: dot, at: [148, 111] }
        - { shape: dot, at: [200, 51] }
        - { shape: dot, at: [252, 36] }
        - { shape: label, at: [96, 169], text: '1' }
        - { shape: label, at: [148, 169], text: '2' }
        - { shape: label, at: [200, 169], text: '3' }
        - { shape: label, at: [252, 169], text: '4' }
        - { shape: label, at: [156, 189], text: End of week }
    problem: The graph shows the running total of sign-ups for a course. What percent of all the sign-ups in the four weeks came in the busiest week?
    choices: [25%, 40%, 50%, 87.5%]
    answer: C
    explanation: |
      The line is steepest in week 3, when it climbs from 30 to 70. That is 40 of the 80 sign-ups, or 50 percent.

      **(A)** is the share of an average week. **(B)** is the number of sign-ups, not their share. **(D)** treats the running total of 70 as one week's figure.

  - kind: image
    title: Each dot is two facts
    image:
      alt: A scatterplot of repair cost against machine age. The dots rise from left to right around a dashed trend line. One young machine, marked P, lies well above the line.
      size: [300, 176]
      shapes:
        - { shape: label, at: [6, 10], text: Repair cost, anchor: start }
        - { shape: line, points: [[30, 148], [30, 24]], arrow: end }
        - { shape: line, points: [[30, 148], [288, 148]], arrow: end }
        - { shape: label, at: [286, 164], text: Age of machine, anchor: end }
        - { shape: line, points: [[42, 128], [278, 40]], dashed: true, color: blue }
        - { shape: dot, at: [58, 132], color: teal }
        - { shape: dot, at: [84, 120], color: teal }
        - { shape: dot, at: [126, 110], color: teal }
        - { shape: dot, at: [152, 78], color: teal }
        - { shape: dot, at: [180, 90], color: teal }
        - { shape: dot, at: [212, 74], color: teal }
        - { shape: dot, at: [236, 44], color: teal }
        - { shape: dot, at: [264, 54], color: teal }
        - { shape: dot, at: [96, 66], color: red }
        - { shape: label, at: [82, 60], text: P, color: red, bold: true }
    text: |
      In a **scatterplot**, each dot is one item, measured on both axes. Dots that drift upward to the right show a *positive correlation*. A downward drift is a *negative* one.

      The dashed **trend line** shows what is typical. Machine P is not the most expensive to repair, but it is the farthest above what its age predicts.

      A correlation is a tendency. It allows exceptions, and it does not prove that one thing causes the other.

  - kind: question
    problem: A scatterplot of 40 stores shows training hours per employee on the horizontal axis and complaints on the vertical axis. Its trend line falls to the right. The dot for the Quay store lies above the line. Which statement must be true?
    choices:
      - Quay has more complaints than the line predicts for its training hours.
      - Quay has more complaints than most of the other stores have.
      - Quay gives fewer training hours than the average store gives.
      - Quay would have fewer complaints if it gave more training hours.
    answer: A
    explanation: |
      "Above the line" compares a dot only with the prediction directly beneath it.

      **(B)** may be false at the right of the graph, where the line is low. **(C)** concerns left and right, not above and below. **(D)** turns a correlation into a cause.

  - kind: text
    title: Recap
    text: |
      - There is no partial credit, so finish every part of a question that you take on.
      - Read headings, axes and units first, and numbers only when you need them.
      - Sort for medians, extremes and exceptions. Estimate ratios against a round benchmark.
      - Keep counts apart from shares, and running totals apart from changes.
      - Check where an axis starts.
