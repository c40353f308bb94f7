retention-destroys-value:
  unit: equity
  section: growth
  stem: A company earns 10% on new investment, while its shareholders require 14%. It raises its retention ratio. What happens to its dividend growth and share value?
  answer: Growth rises and value falls
  explanation: More retention gives faster growth, but each rupee kept earns less than shareholders require.
  wrong:
    Growth rises and value rises: That needs a return above the required 14%.
    Growth falls and value falls: Growth is retention times return, so it rises.
    Growth rises and value is unchanged: That needs a return of exactly 14%.

justified-multiple:
  unit: equity
  section: growth
  stem: A company pays out 40% of its earnings and grows at 9% for ever. Shareholders require 14%. What multiple of next year's earnings is its share worth?
  answer: 8 times
  explanation: Price ÷ next year's earnings = payout ÷ (required return − growth) = 0.4 ÷ 0.05.
  wrong:
    12 times: This uses the retention ratio in place of the payout.
    20 times: This treats all earnings as paid out while growth continues.
    7.1 times: That is the multiple with no growth and full payout.

loss-making-multiple:
  unit: equity
  section: free-cash-flow
  stem: A young retailer has fast-growing revenue, but makes losses even before interest and depreciation, and pays no dividend. Which multiple can still compare it with its peers?
  answer: Price to sales
  explanation: Sales are positive even when every measure of earnings is not.
  wrong:
    Price to earnings: A multiple of a loss has no meaning.
    Enterprise value to EBITDA: Its EBITDA is negative too.
    Price to dividend: There is no dividend to divide by.

discount-bond-yields:
  unit: bonds
  section: yields
  stem: A ₹1,000 bond with an 8% coupon, redeemable at par in five years, trades at ₹920. Which order runs from lowest to highest?
  answer: Coupon rate, current yield, yield to maturity
  explanation: The low price lifts the current yield to 8.7%, and the gain on redemption lifts the yield to maturity further.
  wrong:
    Yield to maturity, current yield, coupon rate: That is the order for a bond at a premium.
    Current yield, coupon rate, yield to maturity: ₹80 on ₹920 is more than 8%.
    Coupon rate, yield to maturity, current yield: The current yield leaves out the gain on redemption, so it is the lower.

pull-to-par:
  unit: bonds
  section: bond-prices
  stem: 'A 10% bond, redeemable at par in six years, yields 8%. If the yield is still 8% a year later, its price will have:'
  answer: Fallen, but stayed above par
  explanation: It trades at a premium, which shrinks as fewer high coupons remain.
  wrong:
    Risen further above par: A premium shrinks as maturity nears.
    Stayed exactly where it was: That is true of a bond at par.
    Risen, but remained below par: That is the path of a bond whose coupon is under its yield.

forward-rate:
  unit: bonds
  section: yields
  stem: Zero-coupon bonds yield 6% a year for one year and 8% a year for two. What one-year rate does this imply for the second year, to the nearest per cent?
  answer: 10%
  explanation: 'Both routes must give the same sum: 1.08² ÷ 1.06 − 1 is about 10%.'
  wrong:
    7%: That averages the two yields, but 8% is itself the average of the two years.
    2%: That is the gap between the yields.
    8%: That is the yearly rate over both years together.

rate-view:
  unit: duration
  section: duration
  stem: A fund manager expects all yields to fall equally. Which government bond should gain most, in percentage terms?
  answer: A 15-year zero-coupon bond
  explanation: A long term and no coupon give the longest duration, equal to the full 15 years.
  wrong:
    A 15-year bond paying 12%: Its coupons shorten its duration.
    A 3-year zero-coupon bond: Its duration is just three years.
    A 15-year floating-rate bond: Its coupon resets, so its price stays near par.

immunisation:
  unit: duration
  section: duration
  stem: 'An insurer must pay a fixed sum in six years. To guard against a shift in yields either way, it should hold coupon bonds whose:'
  answer: Macaulay duration is six years
  explanation: At that horizon, the change in price and the change in reinvestment income offset each other.
  wrong:
    Average maturity is six years: Their duration would be shorter, leaving reinvestment risk.
    Coupons repay their cost in six years: Payback has no bearing on interest rate risk.
    Earliest call date is in six years: That does not balance price risk against reinvestment risk.

convexity-effect:
  unit: duration
  section: convexity
  stem: For an ordinary bond with no call option, how does the price gain from a 1% fall in yield compare with the loss from a 1% rise?
  answer: The gain is larger
  explanation: The curve of price against yield is convex, which favours the holder.
  wrong:
    The loss is larger: That is negative convexity, found in callable bonds.
    The two are equal: That is the straight-line estimate given by duration alone.
    It depends on the coupon: The coupon alters the size of the gap, not its direction.
