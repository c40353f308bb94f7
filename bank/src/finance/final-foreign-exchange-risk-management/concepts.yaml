payable-exposure:
  unit: transaction
  section: transaction
  stem: An Indian importer owes $2,00,000 in 90 days. Which move would hurt it, and which hedge fits?
  answer: A weaker rupee; buy dollars forward
  explanation: Each dollar would cost more rupees, and a forward purchase fixes that cost today.
  wrong:
    A weaker rupee; sell dollars forward: Selling dollars that it must later buy doubles the exposure.
    A stronger rupee; buy dollars forward: A stronger rupee makes the payment cheaper.
    A stronger rupee; sell dollars forward: That is the position of an exporter.

tender-hedge:
  unit: transaction
  section: transaction
  stem: An Indian firm has bid in euros for a contract that it may not win. Which hedge guards the rupee value of the receipts without binding it if the bid fails?
  answer: Buying a put on euros
  explanation: It may sell euros at the strike if it wins, and loses at most the premium if it does not.
  wrong:
    Selling euros forward: It would have to deliver euros even if the bid failed.
    Buying a call on euros: That protects someone who must pay euros.
    Writing a call on euros: That creates a duty, and gives no floor.

leading:
  unit: transaction
  section: internal
  stem: The rupee is expected to fall sharply against the dollar, by far more than any interest saved or lost. What should an unhedged Indian firm try to do?
  answer: Pay dollar debts early and collect dollar dues late
  explanation: It leads payments while dollars are cheap, and lags receipts until they are worth more.
  wrong:
    Pay dollar debts late and collect dollar dues early: That suits an expected rise in the rupee.
    Pay dollar debts and collect dollar dues early: Early collection gives up the gain on the receipts.
    Pay dollar debts and collect dollar dues late: Late payment means buying dearer dollars.

netting:
  unit: transaction
  section: internal
  stem: In one group, P owes Q $50,000, Q owes R $35,000 and R owes P $20,000. After multilateral netting, how much is transferred in all?
  answer: $30,000
  explanation: P is a net payer of $30,000, of which Q and R each receive $15,000.
  wrong:
    $1,05,000: That is the total before netting.
    $60,000: This counts each net sum as both paid and received.
    $75,000: That is the amount that netting saves.

cancel-forward:
  unit: transaction
  section: transaction
  stem: An exporter sold $1,00,000 forward at ₹84.00. The order falls through, and it cancels on the due date, when spot is ₹85.00/85.20. Ignoring charges, what is the result?
  answer: It pays ₹1,20,000
  explanation: The bank closes the deal by selling it dollars at the ask, ₹85.20, against the ₹84 agreed.
  wrong:
    It pays ₹1,00,000: That uses the bid, but the exporter must now buy dollars.
    It receives ₹1,20,000: It sold cheaply and buys back dearly, which is a loss.
    It receives ₹1,00,000: A dearer dollar hurts one who has sold dollars without having them.

consolidation-loss:
  unit: translation
  section: translation
  stem: "An Indian group reports lower reserves because its British subsidiary's net assets are restated at a weaker pound. No cash has moved. This is:"
  answer: Translation exposure
  explanation: It is an accounting effect of restating foreign statements for consolidation.
  wrong:
    Transaction exposure: That concerns contracted sums that will be settled in cash.
    Operating exposure: That concerns future sales and costs.
    Settlement exposure: That is the risk that a counterparty fails to deliver.

net-exposed-assets:
  unit: translation
  section: translation
  stem: A US subsidiary has assets of $10 million, of which $4 million are monetary, and outside liabilities of $6 million. The dollar rises by ₹2. What arises under the current rate method?
  answer: A gain of ₹8 million
  explanation: All assets and liabilities are restated, so the exposure is the net assets of $4 million.
  wrong:
    A loss of ₹4 million: That restates the monetary items alone.
    A gain of ₹20 million: This forgets that the liabilities are restated too.
    A loss of ₹8 million: Net assets in a rising currency give a gain.

temporal-method:
  unit: translation
  section: translation
  stem: Under the temporal method, which item is translated at the historical exchange rate?
  answer: Plant carried at cost
  explanation: Non-monetary items held at historical cost keep the rate of the date when they were acquired.
  wrong:
    Trade receivables: They are monetary, so they take the closing rate.
    A long-term bank loan: It is monetary, however long its term.
    All of these: Receivables and loans take the closing rate.

domestic-competitor:
  unit: operating
  section: operating
  stem: A Pune toolmaker buys and sells in rupees alone. When the yen falls, it loses orders to cheaper Japanese imports. Which exposure is this?
  answer: Operating exposure
  explanation: Exchange rates change its competitive position and future cash flows, though it has no foreign dealings.
  wrong:
    Transaction exposure: It has no contract in a foreign currency.
    Translation exposure: It has no foreign accounts to restate.
    None of these: A purely domestic firm can be exposed through its competitors.

natural-hedge:
  unit: operating
  section: operating
  stem: An Indian firm will earn most of its revenue in dollars for many years, while its costs are in rupees. What best reduces this long-term exposure?
  answer: Moving some of its costs and debt into dollars
  explanation: Costs then fall along with revenue when the dollar weakens. This is a natural hedge.
  wrong:
    Selling next month's receipts forward: That covers one month's transactions and no more.
    Changing its method of translation: Accounting methods do not change cash flows.
    Keeping its spare cash in dollars: That adds to its exposure to the dollar.
