zero-sum:
  unit: basics
  section: basics
  stem: Which situation is a two-person zero-sum game?
  answer: Two firms fight for shares of a market of fixed size
  explanation: Whatever share one gains, the other loses.
  wrong:
    Two firms advertise, and so enlarge the market for both: Both can gain, so the payoffs do not cancel.
    A farmer chooses a crop before the monsoon: Nature is not a rival that seeks to win.
    Two firms cut prices and both lose profit: Both lose, so the sum is not zero.

fair-game:
  unit: basics
  section: basics
  stem: 'A two-person zero-sum game is called fair when:'
  answer: Its value is zero
  explanation: With best play, neither side expects to gain from the other.
  wrong:
    It has a saddle point: That makes it strictly determinable, whatever its value.
    Its table is square: Equal numbers of strategies do not mean equal prospects.
    No payoff is negative: That would tend to favour the row player.

nash-equilibrium:
  unit: basics
  section: non-zero-sum
  stem: A large firm earns more by advertising, whatever its small rival does. The small firm earns more by advertising only if the large one does not. Which outcome is the equilibrium?
  answer: The large firm alone advertises
  explanation: The large firm follows its dominant strategy, and the small firm's best reply is to hold back.
  wrong:
    The small firm alone advertises: The large firm would then gain by advertising too.
    Both of the firms advertise: The small firm would then gain by stopping.
    Neither of the two firms advertises: Either could then gain by advertising.

saddle-value:
  unit: pure
  section: saddle
  stem: A firm's three strategies gain it (8, 2, 3), (6, 5, 7) and (1, 4, 9) against a rival's three replies, in a zero-sum game. What is the game's value?
  answer: 5
  explanation: The row minima are 2, 5 and 1, and the column maxima are 8, 5 and 9. Maximin and minimax meet at 5.
  wrong:
    9: The rival would not allow the largest payoff.
    6: That averages the best row, as if the rival chose at random.
    7: That is the least of the row maxima. The rival looks at column maxima.

value-bounds:
  unit: pure
  section: saddle
  stem: In a zero-sum game, the maximin is 3 and the minimax is 7. What follows?
  answer: Strategies must be mixed, and the value is from 3 to 7
  explanation: With no saddle point, best play is random, and the value lies between the two figures.
  wrong:
    Strategies must be mixed, and the value must be 5: The value need not be the midpoint.
    Pure strategies are best, and the value is 3: That needs the two figures to be equal.
    The game has no value, as the two differ: Every finite zero-sum game has a value in mixed strategies.

dominated-column:
  unit: pure
  section: dominance
  stem: A table shows the row player's gains. Columns X, Y and Z hold (2, 6), (5, 1) and (4, 7). Which can the column player discard?
  answer: Column Z
  explanation: It concedes more than X in both rows, and the column player wants small figures.
  wrong:
    Column X: It is smaller than Z throughout, which is better for the column player.
    Column Y: It is the best reply to the lower row.
    None of these: Z is worse than X whatever the row player does.

mixing-odds:
  unit: mixed
  section: mixed
  stem: In a zero-sum game, advertising gains a firm (6, 2) against its rival's two replies, and discounting gains it (1, 9). How often should it advertise?
  answer: Two times in three
  explanation: Equal gains against both replies need 6p + (1 − p) = 2p + 9(1 − p), so p = 8 ÷ 12.
  wrong:
    One time in three: Each row takes the other row's difference as its weight.
    Seven times in twelve: That is how often the rival should use one of its replies.
    Every time: That secures just 2, while mixing secures over 4.

add-constant:
  unit: mixed
  section: larger-games
  stem: To solve a game by linear programming, an analyst adds 5 to every payoff. The new game's value is 3. What is true of the original game?
  answer: Its value is −2, with the same best strategies
  explanation: A constant added to every payoff shifts the value and leaves the choices alone.
  wrong:
    Its value is 8, with the same best strategies: The constant must be taken off again.
    Its value is 3, with different best strategies: It is the value that changes, not the strategies.
    Its value is −2, with different best strategies: Every outcome moved equally, so the strategies stand.

graphical-method:
  unit: mixed
  section: larger-games
  stem: A game has no saddle point and no dominated strategy. Which size of table can be solved by the usual graphical method?
  answer: 2 × 5
  explanation: One player must have just two strategies, so that one probability can run along the axis.
  wrong:
    3 × 3: Each player has three strategies, so it needs algebra or linear programming.
    3 × 4: Neither player has just two strategies.
    All of these: The method needs two rows or two columns.
