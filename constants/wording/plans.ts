const fr = {
  title: 'Formule et achats',
  current: 'Formule actuelle',
  tiers: {
    free: 'Version gratuite',
    trial: 'Essai gratuit',
    monthly: 'Formule mensuelle',
    yearly: 'Formule annuelle',
    family: 'Formule famille à vie',
  },
  status: {
    trialLastDay: 'Dernier jour, jusqu’à %{time}',
    trialDays: {
      one: 'Encore %{count} jour, jusqu’au %{date} à %{time}',
      other: 'Encore %{count} jours, jusqu’au %{date} à %{time}',
    },
    wrongDate: 'Jusqu’au %{date}. Vérifiez la date de l’appareil',
    until: 'Jusqu’au %{date}',
    forLife: 'Sans limite et sans publicité',
    week: 'Ces 7 derniers jours : %{ads}, %{limits}',
    noAds: 'aucune publicité',
    ads: { one: '%{count} publicité', other: '%{count} publicités' },
    noLimits: 'limite jamais atteinte',
    limits: {
      one: 'limite atteinte %{count} fois',
      other: 'limite atteinte %{count} fois',
    },
    pending: 'Achat en attente',
  },
  compare: {
    title: 'Comparer',
    free: 'Sans formule',
    paid: 'Avec une formule',
    freeRounds: '%{count} parties par jour et par enfant',
    freeAds: 'Une publicité entre deux parties',
    paidRounds: 'Parties illimitées pour chaque enfant',
    paidAds: 'Aucune publicité',
    always: 'Les leçons, le défi du jour et les duels restent toujours ouverts.',
  },
  choose: 'Choisir une formule',
  loading: 'Chargement des prix',
  noPrices: 'Les prix n’ont pas pu être chargés.',
  reload: 'Recharger les prix',
  prices: {
    monthly: '%{price} par mois',
    yearly: '%{price} par an',
    family: '%{price} une seule fois',
  },
  codeToBuy: 'Saisissez le code parent pour acheter.',
  buy: 'Acheter',
  startsLater: 'Sa durée sera comptée à partir du %{date} : vous ne perdez aucun jour.',
  renews: 'Elle se renouvelle automatiquement, jusqu’à sa résiliation dans la boutique.',
  endSubscription: 'Pensez à résilier votre abonnement actuel dans la boutique.',
  restore: 'Restaurer mes achats',
  noPayment: 'Aucune boutique n’est connectée à cette version : aucun paiement n’est prélevé.',
  pending:
    'Achat en attente : la boutique attend un accord ou un paiement. La formule s’activera toute seule.',
  progress: {
    working: 'Opération en cours…',
    bought: 'Merci ! Votre formule est active.',
    restored: 'Votre formule est restaurée.',
    cancelled: 'Opération annulée. Votre formule n’a pas changé.',
    nothingToRestore: 'Aucun achat en cours de validité n’a été trouvé.',
    failed: 'L’opération a échoué. Votre formule n’a pas changé.',
  },
  reinstall: {
    store:
      'Les progrès ne sont conservés nulle part ailleurs : désinstaller l’application les efface. Seuls les achats peuvent être restaurés.',
    local:
      'Les progrès ne sont conservés nulle part ailleurs : désinstaller l’application les efface. Cette version n’étant connectée à aucune boutique, votre formule serait effacée aussi.',
  },
};

const en: typeof fr = {
  title: 'Plan and purchases',
  current: 'Current plan',
  tiers: {
    free: 'Free version',
    trial: 'Free trial',
    monthly: 'Monthly plan',
    yearly: 'Yearly plan',
    family: 'Lifetime family plan',
  },
  status: {
    trialLastDay: 'Last day, until %{time}',
    trialDays: {
      one: '%{count} day left, until %{date} at %{time}',
      other: '%{count} days left, until %{date} at %{time}',
    },
    wrongDate: 'Until %{date}. Check the device’s date',
    until: 'Until %{date}',
    forLife: 'No limit and no ads',
    week: 'Last 7 days: %{ads}, %{limits}',
    noAds: 'no ads',
    ads: { one: '%{count} ad', other: '%{count} ads' },
    noLimits: 'limit never reached',
    limits: {
      one: 'limit reached on %{count} occasion',
      other: 'limit reached on %{count} occasions',
    },
    pending: 'Purchase pending',
  },
  compare: {
    title: 'Compare',
    free: 'With no plan',
    paid: 'With a plan',
    freeRounds: '%{count} rounds a day for each child',
    freeAds: 'One ad between rounds',
    paidRounds: 'Unlimited rounds for each child',
    paidAds: 'No ads',
    always: 'Lessons, the daily challenge and duels always stay open.',
  },
  choose: 'Choose a plan',
  loading: 'Loading the prices',
  noPrices: 'The prices could not be loaded.',
  reload: 'Reload the prices',
  prices: {
    monthly: '%{price} a month',
    yearly: '%{price} a year',
    family: '%{price} once',
  },
  codeToBuy: 'Enter the parent code to buy.',
  buy: 'Buy',
  startsLater: 'Its length is counted from %{date}, so you lose no days.',
  renews: 'It renews automatically until you cancel it in the store.',
  endSubscription: 'Remember to cancel your current subscription in the store.',
  restore: 'Restore purchases',
  noPayment: 'No store is connected to this version: no payment is taken.',
  pending:
    'Purchase pending: the store is waiting for an approval or a payment. The plan will start by itself.',
  progress: {
    working: 'Working on it…',
    bought: 'Thank you! Your plan is active.',
    restored: 'Your plan is restored.',
    cancelled: 'Cancelled. Your plan has not changed.',
    nothingToRestore: 'No valid purchase was found.',
    failed: 'That failed. Your plan has not changed.',
  },
  reinstall: {
    store:
      'Progress is kept nowhere else: uninstalling the app erases it. Only purchases can be restored.',
    local:
      'Progress is kept nowhere else: uninstalling the app erases it. As this version is connected to no store, your plan would be erased too.',
  },
};

export const plans = { fr, en };
