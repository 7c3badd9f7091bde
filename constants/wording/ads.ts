const fr = {
  label: 'Publicité',
  over: 'La pause est finie',
  carryOn: 'Continuer',
  minutesPractised: 'Tes minutes d’entraînement aujourd’hui',
  title: 'Publicités affichées',
  about:
    'Voici les dernières publicités affichées sur cet appareil. Signalez celles qui ne conviennent pas à votre enfant. Une affiche de l’application est alors écartée sur cet appareil, sans rien envoyer.',
  none: 'Aucune publicité pour le moment',
  noneBody: 'Celles de la version gratuite apparaîtront ici, et vous pourrez les signaler.',
  shownAt: 'Le %{date} à %{time}',
  report: 'Signaler',
  reportOne: 'Signaler : %{title}',
  reportTitle: 'Signaler cette publicité ?',
  reported: 'Signalée',
  reportFailed: 'Le signalement a échoué. Réessayez.',
};

const en: typeof fr = {
  label: 'Advertisement',
  over: 'The break is over',
  carryOn: 'Continue',
  minutesPractised: 'Your minutes of practice today',
  title: 'Ads shown',
  about:
    'These are the last ads shown on this device. Report any that don’t suit your child. One of the app’s own posters is then set aside on this device, and nothing is sent.',
  none: 'No ads so far',
  noneBody: 'The free version’s ads will be listed here, and you will be able to report them.',
  shownAt: '%{date} at %{time}',
  report: 'Report',
  reportOne: 'Report: %{title}',
  reportTitle: 'Report this ad?',
  reported: 'Reported',
  reportFailed: 'The report failed. Try again.',
};

export const ads = { fr, en };
