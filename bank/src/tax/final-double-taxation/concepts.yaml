juridical-double-taxation:
  unit: types
  section: double-taxation
  basis: Settled principles of international tax
  stem: India taxes a resident on her rent from a house abroad, and the country where the house stands taxes her on it too. What kind of double taxation is this?
  answer: Juridical, from a clash of residence and source
  explanation: 'One person is taxed twice on one income: by her home country and by the country where it arises.'
  wrong:
    Juridical, from a clash of two residences: The other country taxes as the source, not as her home.
    Economic, from a clash of residence and source: Economic double taxation falls on two different persons.
    Economic, from a clash of two sources: There is one taxpayer, and one source.

limited-agreement:
  unit: types
  section: agreements
  basis: Settled principles of international tax
  stem: India's tax agreement with a country covers nothing but the profits of airlines and shipping lines. What type of agreement is it?
  answer: Limited
  explanation: A limited agreement deals with particular kinds of income, most often from international transport.
  wrong:
    Comprehensive: That covers nearly every kind of income.
    Multilateral: That has more than two parties.
    Unilateral: Unilateral relief is given with no agreement at all.

information-agreement:
  unit: types
  section: agreements
  basis: Settled principles of international tax
  stem: India wants bank and ownership details from a territory that levies no income tax, without sharing out any taxing rights. Which agreement suits this?
  answer: A tax information exchange agreement
  explanation: Such an agreement provides for information alone, and gives no relief from tax.
  wrong:
    An advance pricing agreement: That is made with a taxpayer, on transfer prices.
    A comprehensive tax treaty: That shares out taxing rights as well.
    A social security agreement: That deals with workers' contributions and pensions.

exemption-with-progression:
  unit: types
  section: methods
  basis: OECD and UN Models, Article 23A
  stem: A country does not tax its resident's foreign income, but counts it in fixing the rate on his other income. Which method of relief is this?
  answer: Exemption with progression
  explanation: The foreign income is exempt, but still pushes the remaining income into higher slabs.
  wrong:
    Full exemption: That ignores the foreign income altogether.
    Ordinary credit: That taxes the foreign income and then allows the foreign tax.
    Deduction of foreign tax: That treats the foreign tax as an expense.

tax-sparing:
  unit: types
  section: special-credits
  basis: Settled principles of international tax
  stem: 'A source country waives its tax under an incentive scheme. The investor''s home country still gives credit for the tax that would have been paid. This is:'
  answer: Tax sparing
  explanation: It keeps the benefit of the incentive with the investor, instead of passing it to the home treasury.
  wrong:
    Underlying credit: That is for company tax on the profits behind a dividend.
    Treaty shopping: That is routing income to borrow another country's treaty.
    Tax deferral: The tax is forgone, not postponed.

underlying-credit:
  unit: types
  section: special-credits
  basis: Settled principles of international tax
  stem: 'A parent company receives a foreign dividend. An underlying tax credit gives it relief for:'
  answer: Tax on the profits from which the dividend was paid
  explanation: It credits the paying company's own tax, and so relieves economic double taxation.
  wrong:
    Tax withheld from the dividend when it was paid: That is covered by the ordinary, direct credit.
    Tax that the source country chose to waive: That is tax sparing.
    Indirect taxes paid by the subsidiary: Treaties do not give credit for indirect taxes.

un-model-favours-source:
  unit: models
  section: models
  basis: OECD and UN Models
  stem: 'Compared with the OECD Model, the UN Model gives more taxing rights to the country of:'
  answer: Source
  explanation: The UN Model is meant for treaties between developed and developing countries, and favours the country where income arises.
  wrong:
    Residence: It is the OECD Model that leans towards residence.
    Citizenship: Taxing by citizenship is a feature of United States treaties.
    Incorporation: That is one test of a company's residence.

building-site:
  unit: models
  section: model-differences
  basis: OECD and UN Models, Article 5(3)
  stem: A foreign contractor's building site lasts nine months. Under which Model is it a permanent establishment?
  answer: The UN Model, but not the OECD Model
  explanation: A site must last more than six months under the UN Model, and more than twelve under the OECD Model.
  wrong:
    The OECD Model, but not the UN Model: The OECD Model has the longer period.
    Both the UN and the OECD Models: Nine months is short of the OECD Model's twelve.
    Neither the UN nor the OECD Model: Nine months passes the UN Model's six.

service-establishment:
  unit: models
  section: model-differences
  basis: UN Model, Article 5(3)(b)
  stem: Which kind of permanent establishment appears in the text of the UN Model, but not of the OECD Model?
  answer: Furnishing services for over 183 days
  explanation: Under the UN Model, services furnished through staff for over 183 days in any twelve months create one.
  wrong:
    Running a branch or a factory: Both Models list these.
    Keeping a place of management: This is in both Models.
    Working a mine, an oil well or a quarry: Both Models include places of extraction.

oecd-royalties:
  unit: models
  section: model-differences
  basis: OECD Model, Article 12
  stem: A treaty follows the OECD Model exactly. A resident of one country beneficially owns royalties from the other, where it has no permanent establishment. Who may tax them?
  answer: The country of residence alone
  explanation: The OECD Model gives the residence country the sole right. The UN Model lets the source country tax too.
  wrong:
    The country of source alone: Neither Model gives the source country the sole right.
    Both, with a cap on the source rate: That is the UN Model's rule.
    Both, with no cap on either: That is the position without a treaty.

force-of-attraction:
  unit: models
  section: model-differences
  basis: UN Model, Article 7(1)
  stem: A foreign company sells pumps through its Indian branch, and sells similar pumps to Indian buyers directly. Which rule of the UN Model lets India tax the direct sales too?
  answer: Force of attraction
  explanation: Profits from sales of the same or similar goods in the source country are drawn to the permanent establishment.
  wrong:
    Non-discrimination: That forbids heavier taxes on foreigners.
    Limitation of benefits: That denies a treaty to entities without real ties.
    Tie-breaker: That settles dual residence.

principal-purpose-test:
  unit: models
  section: abuse
  basis: Multilateral Instrument, Article 7
  stem: A third-country investor inserts a shell company into a treaty country mainly to get its lower rate. Which provision of the Multilateral Instrument denies the benefit?
  answer: The principal purpose test
  explanation: A benefit is denied if obtaining it was one of an arrangement's principal purposes, unless it accords with the treaty's object.
  wrong:
    The arm's length principle: That governs prices between related enterprises.
    The mutual agreement procedure: That settles disputes between the two countries.
    The anti-fragmentation rule: That stops activities being split up to avoid a permanent establishment.

good-faith:
  unit: models
  section: interpretation
  basis: Vienna Convention on the Law of Treaties, Article 26
  stem: Which maxim says that a treaty binds its parties and must be performed in good faith?
  answer: Pacta sunt servanda
  explanation: It means that agreements must be kept.
  wrong:
    Ejusdem generis: That reads general words in the light of the list before them.
    Res judicata: That bars a matter already decided from being tried again.
    Noscitur a sociis: That reads a word by the company it keeps.

protocol:
  unit: models
  section: interpretation
  basis: Settled principles of international tax
  stem: What is a protocol to a tax treaty?
  answer: An agreed text that clarifies or amends it
  explanation: A protocol is signed by both countries and is part of the treaty.
  wrong:
    One country's circular that explains it to officers: A protocol is agreed by both sides.
    The OECD's commentary on its articles: A commentary is an aid to reading, not part of the treaty.
    A form on which its relief is claimed: Forms are prescribed by domestic rules.

treaty-cannot-charge:
  unit: act
  section: beneficial
  source: income-tax 159(4)
  stem: A treaty allows India to tax a non-resident's interest at up to 10%, but Indian income tax law exempts that interest. What does he pay in India?
  answer: No tax
  explanation: The Act applies so far as it is more beneficial. A treaty limits tax, and does not impose it.
  wrong:
    10%: The treaty's rate is a ceiling, not a charge.
    5%: The two results are not averaged.
    Slab rates: The Act exempts the interest.

residency-certificate:
  unit: act
  section: claiming
  source: income-tax 159(8)
  stem: A Japanese company claims a treaty rate on its Indian income. From whom must it get a certificate of its residence?
  answer: The Government of Japan
  explanation: A non-resident needs a tax residency certificate from the government of its own country, with other prescribed information.
  wrong:
    Its Indian Assessing Officer: India cannot certify residence in another country.
    Its auditor in Japan: An auditor's certificate is not enough.
    The Reserve Bank of India: It has no part in treaty claims.

treaty-purposes:
  unit: act
  section: power
  source: income-tax 159(3)
  stem: For which purpose may the Central Government make a tax agreement with another country?
  answer: All of these
  explanation: The Act names relief, avoidance of double taxation, exchange of information and recovery of tax.
  wrong:
    Avoiding double taxation: This is one purpose among several.
    Exchanging information: This is a purpose, but so are the others.
    Recovering income tax: Recovery is named along with the others.

specified-associations:
  unit: act
  section: power
  source: income-tax 159(2)
  stem: A notified Indian association signs an agreement on double taxation with its counterpart in a specified territory. How does it take effect in India?
  answer: The Central Government adopts it by notification
  explanation: Agreements between specified associations give relief once the Central Government adopts them.
  wrong:
    Parliament ratifies it by a separate Act: No fresh Act is needed.
    It applies by itself as soon as it is signed: An association cannot alter tax by its own act.
    The Supreme Court certifies it as valid: Courts have no part in adopting it.

higher-foreign-company-rate:
  unit: act
  section: claiming
  source: income-tax 159(5)
  stem: A foreign bank says that paying a higher rate than domestic companies is less favourable treatment, which its treaty forbids. What does Indian income tax law say?
  answer: The higher rate is not less favourable
  explanation: The Act declares that a higher rate on foreign companies is not to be regarded as less favourable.
  wrong:
    The domestic rate applies on making a claim: The Act gives no such right.
    The domestic rate applies if it has a branch: A branch pays the foreign company's rate.
    The excess is carried forward as a tax credit: No such credit exists.

undefined-term:
  unit: act
  section: terms
  source: income-tax 159(7)
  stem: A treaty uses a term without defining it. The Indian income tax statute, company law and a dictionary each give it a different meaning. Which does India apply?
  answer: The income tax meaning
  explanation: The treaty's own definition comes first, then that in the income tax statute, and then a notified meaning.
  wrong:
    The company law meaning: Other laws are reached when tax law and notifications are silent.
    The dictionary meaning: A definition in the tax statute comes before ordinary usage.
    The one that the assessee picks: The Act fixes the order.

unilateral-conditions:
  unit: act
  section: unilateral
  source: income-tax 160(1)
  stem: Each of these residents is taxed in India on the income described. Who gets unilateral relief?
  answer: One who paid tax on foreign rent in a non-treaty country
  explanation: The income must arise abroad, and tax must have been paid on it in a country with which India has no agreement.
  wrong:
    One who paid tax on foreign rent in a treaty country: His relief comes under the treaty.
    One whose foreign rent was exempt in a non-treaty country: The income has not been taxed twice.
    One who paid tax on Indian rent in a non-treaty country: The income must arise outside India.

tie-breaker:
  unit: articles
  section: residence
  basis: OECD and UN Models, Article 4(2)
  stem: Anil is resident in both treaty countries under their own laws, and has a permanent home in each. Which test is applied next?
  answer: Centre of vital interests
  explanation: He is treated as resident where his personal and economic relations are closer.
  wrong:
    Habitual abode: That is used if his centre of vital interests cannot be found.
    Country of his nationality: That comes after habitual abode.
    Mutual agreement: That is the last resort.

auxiliary-activity:
  unit: articles
  section: establishment
  basis: OECD and UN Models, Article 5
  stem: A foreign manufacturer has kept each of these in India for years. Which is not a permanent establishment?
  answer: An office that just gathers market information for it
  explanation: A fixed place used solely for preparatory or auxiliary work is excluded.
  wrong:
    An office that concludes its sales contracts: Selling is a core activity.
    A workshop that repairs its customers' goods for a fee: A workshop that earns revenue is a fixed place of business.
    A factory that makes parts for its other plants: Making goods is not an auxiliary activity for a manufacturer.

dependent-agent:
  unit: articles
  section: establishment
  basis: OECD and UN Models, Article 5
  stem: A foreign company has no premises in India. Which of these gives it a permanent establishment here?
  answer: An exclusive agent who habitually concludes its contracts
  explanation: A dependent agent who habitually concludes contracts for the enterprise is deemed to be its permanent establishment.
  wrong:
    An independent broker who acts for many other clients: An independent agent in the ordinary course of business is excluded.
    A subsidiary that carries on its own separate business: Control of a company does not by itself create one.
    A distributor who buys its goods and resells on his own account: He acts for himself, not for the company.

business-profits:
  unit: articles
  section: business-profits
  basis: OECD Model, Article 7
  stem: A foreign company makes ₹50 crore worldwide. Of this, ₹6 crore is attributable to its Indian branch, and ₹2 crore to unconnected direct exports to India. How much may India tax under the OECD Model?
  answer: ₹6 crore
  explanation: The source country may tax the business profits that are attributable to the permanent establishment.
  wrong:
    ₹8 crore: The OECD Model has no force of attraction.
    ₹50 crore: Worldwide profit is for the country of residence.
    ₹2 crore: The direct exports are the part that India cannot tax.

immovable-property:
  unit: articles
  section: property
  basis: OECD and UN Models, Article 6
  stem: A treaty resident of another country lets out a flat in Jaipur, and has no permanent establishment in India. May India tax the rent?
  answer: Yes, as the property is situated in India
  explanation: Income from immovable property may be taxed where the property lies.
  wrong:
    Yes, if the rent is paid within India: The place of payment does not matter.
    No, as he has no establishment here: That condition is for business profits.
    No, as he is resident elsewhere: Residence does not oust the country where the property lies.

short-stay-employee:
  unit: articles
  section: employment
  basis: OECD and UN Models, Article 15(2)
  stem: A treaty resident of another country works in India for 100 days, on her sole visit. Her foreign employer pays her, and has no Indian establishment. Which country may tax that salary?
  answer: Her home country alone
  explanation: The work country cannot tax a stay of up to 183 days if a non-resident employer pays and no local establishment bears the cost.
  wrong:
    India alone: Her home country keeps its right to tax its resident.
    Both, with a credit at home: That would follow if any condition for short stays failed.
    Neither of the countries: The treaty does not exempt her at home.

entertainer:
  unit: articles
  section: employment
  basis: OECD and UN Models, Article 17
  stem: A singer resident in a treaty country gives one commercial concert in India, on a three-day visit. May India tax her fee?
  answer: Yes, as the performance is in India
  explanation: Entertainers and sportspersons may be taxed where they perform, however short the stay.
  wrong:
    Yes, if her home country exempts it: India's right does not depend on her home country's tax.
    No, as she stays under 183 days: The rule for short stays does not protect entertainers.
    No, as she has no fixed base in India: No fixed base is needed for an entertainer.

beneficial-owner:
  unit: articles
  section: property
  basis: OECD and UN Models, Articles 10 and 11
  stem: 'A treaty''s reduced source rate on dividends or interest requires a resident of the other country to be their:'
  answer: Beneficial owner
  explanation: An agent, nominee or conduit that must pass the income on does not earn the reduced rate by its own residence.
  wrong:
    Registered holder: A nominee may be the registered holder.
    First recipient: Receiving the money for someone else is not enough.
    Collecting agent: An agent has no right to enjoy the income.

mutual-agreement:
  unit: articles
  section: map
  basis: OECD and UN Models, Article 25
  stem: A company believes that it is being taxed contrary to a treaty, and wants the two countries to settle the matter. Whom does it approach, and how soon after first being notified?
  answer: The competent authority, within three years
  explanation: This starts the mutual agreement procedure, which is open in addition to domestic appeals.
  wrong:
    The competent authority, within six months: The Models allow three years.
    The OECD Secretariat, within three years: The OECD decides no cases.
    The World Trade Organization, within a year: It hears trade disputes between states.
