# What this Sayworth service offers. Put it into effect with:
#
#   sayworth apply sayworth.yaml --dry-run
#   sayworth apply sayworth.yaml
#
# A section here replaces that section; one left out stays as it is.
# Secrets never go here, only the names of variables in sayworth.env.
# 1,000 coins are one US dollar. Any name, title or body can be one text, or a
# version for each language: { en: Hello, fr: Bonjour }.

# Where surveys and offers come from, and who sends payouts (docs/partners.md).
# Earn stays empty until there is one.
#
# partners:
#   - id: panel
#     name: Example Panel
#     kind: survey
#     brandColor: '#2F6FDE'
#     surveys:
#       url: https://panel.example.com/surveys
#       tokenEnv: PANEL_FEED_TOKEN
#     callbacks:
#       tokenEnv: PANEL_TOKEN
#       secretEnvs: [PANEL_SECRET]

# A method without a provider is paid by hand: see "sayworth payouts --help".
payoutMethods:
  - id: email
    name: Payment by email
    countries: [US]
    currency: USD
    destinationKind: email # or phone, iban, account
    minCoins: 5000
    feeCoins: 0
    usualHours: 72

# A card without a provider is sold from stock: see "sayworth import --help".
#
# giftCards:
#   - id: bookshop
#     brand: Example Books
#     brandColor: '#7A4B2A'
#     category: books
#     countries: [US]
#     currency: USD
#     denominations: [5, 10, 25]

# You pay for drops, missions, races and achievements. Schedules count from a
# Monday at 00:00 UTC, unless they give a firstStart.

# At most 10 dollars a day.
drops:
  - id: regular
    coinsEach: 25
    maxClaims: 100
    schedule: { every: { hours: 6 }, lasts: { minutes: 30 } }

missions:
  - id: weekly
    bonusCoins: 300
    schedule: { every: { days: 7 } }
    steps: # surveys, offers, coins or dailyBonuses
      - { metric: surveys, target: 5 }
      - { metric: dailyBonuses, target: 3 }
      - { metric: coins, target: 3000 }

# 8.50 dollars a week.
races:
  - id: weekly
    prizes: [5000, 2500, 1000]
    schedule: { every: { days: 7 } }

achievements:
  - { id: first-survey, metric: surveys, threshold: 1, rewardCoins: 25 }
  - { id: ten-surveys, metric: surveys, threshold: 10, rewardCoins: 100 }
  - { id: fifty-surveys, metric: surveys, threshold: 50, rewardCoins: 400 }
  - { id: week-streak, metric: streak, threshold: 7, rewardCoins: 50 }
  - { id: month-streak, metric: streak, threshold: 30, rewardCoins: 250 }
  - { id: coins-10k, metric: lifetimeCoins, threshold: 10000, rewardCoins: 200 }

# Texts that agents start from, beside those that are built in. They can hold
# {{member}}, {{agent}}, {{ticket}}, {{item}}, {{partner}}, {{credited}} and {{followUp}}.
savedReplies:
  - id: payout-time
    title: When a payout arrives
    body: Hi {{member}}, we pay most withdrawals within three days.

# These are the defaults.
limits:
  codesPerAddressPerHour: 5 # sign-in codes
  codesPerIpPerHour: 30
  screenOutCoins: 10 # the least that a screen-out pays
  paidScreenOutsPerDay: 5
  replyWithinHours: 24 # what support promises
  remindAfterDays: 3 # on an answered ticket
  closeAfterDays: 7
  unlinkedCreditCoins: 500 # what an agent may credit with no reward linked
  agentCreditCoinsPerDay: 20000
  chatMessagesPerMinute: 20
