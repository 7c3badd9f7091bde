const fr = {
  advice: {
    review:
      'Relisez avec %{name} la leçon « %{notion} », puis lancez un entraînement sur cette notion.',
    tooFew:
      'Il y a encore trop peu de réponses pour juger. Un entraînement sur « %{notion} » en dira plus.',
    strengthen: 'Un entraînement aidera %{name} à consolider « %{notion} ».',
    discover:
      '%{name} réussit les notions travaillées. La prochaine à découvrir, par un entraînement : « %{notion} ».',
    start: 'Proposez à %{name} de commencer par le défi du jour.',
    keepUp: '%{name} réussit toutes les notions ouvertes. Le défi du jour suffit à les entretenir.',
  },
  tooFew:
    'Trop peu de réponses pour le moment : il en faut au moins trois sur une notion pour savoir si elle est fragile.',
  someUnjudged: {
    one: 'Aucun point faible parmi les notions assez travaillées. Il y a trop peu de réponses pour juger %{count} autre notion.',
    other:
      'Aucun point faible parmi les notions assez travaillées. Il y a trop peu de réponses pour juger %{count} autres notions.',
  },
  noWeak: 'Aucune notion n’est fragile pour le moment.',
  right: {
    one: '%{count} bonne réponse sur %{total}',
    other: '%{count} bonnes réponses sur %{total}',
  },
  uncounted: {
    one: '%{count} réponse donnée avant la mise à jour, dont le détail n’a pas été gardé.',
    other: '%{count} réponses données avant la mise à jour, dont le détail n’a pas été gardé.',
  },
  mistakes: { one: 'Sa dernière erreur', other: 'Ses %{count} dernières erreurs' },
  given: 'Sa réponse :',
  expected: 'Il fallait :',
  practise: 'Lancer un entraînement',
  practiseOn: 'Lancer un entraînement pour %{name} : %{notion}',
  practiseTomorrow:
    '%{name} a joué ses %{count} parties du jour : l’entraînement sera possible demain.',
  readLesson: 'Lire la leçon',
  mastery: 'Maîtrise : %{percent}\u00a0%',
  closed: {
    putAside: 'Mise de côté jusqu’à la prochaine période, ou jusqu’à un entraînement.',
    later: 'Les jeux ne l’abordent pas encore. Un entraînement l’ouvre tout de suite.',
  },
  keptByGame: 'Elle reste dans les jeux qui n’ont aucune autre notion à proposer.',
  bringBack: 'Remettre dans les jeux',
  notions: 'Notions du %{grade}',
  showAll: 'Voir les %{count} notions',
  hideAll: 'Masquer la liste',
};

const en: typeof fr = {
  advice: {
    review: 'Read the lesson “%{notion}” again with %{name}, then start a practice round on it.',
    tooFew:
      'There are too few answers to judge yet. A practice round on “%{notion}” will say more.',
    strengthen: 'A practice round will help %{name} strengthen “%{notion}”.',
    discover:
      '%{name} does well on the notions practised. The next to discover, with a practice round: “%{notion}”.',
    start: 'Suggest that %{name} starts with the daily challenge.',
    keepUp:
      '%{name} does well on every open notion. The daily challenge is enough to keep them up.',
  },
  tooFew: 'Too few answers so far: it takes three on a notion to know whether it is weak.',
  someUnjudged: {
    one: 'No weak point among the notions practised enough. There are too few answers to judge %{count} other notion.',
    other:
      'No weak point among the notions practised enough. There are too few answers to judge %{count} other notions.',
  },
  noWeak: 'No notion is weak at the moment.',
  right: {
    one: '%{count} right answer out of %{total}',
    other: '%{count} right answers out of %{total}',
  },
  uncounted: {
    one: '%{count} answer given before the update, whose detail was not kept.',
    other: '%{count} answers given before the update, whose detail was not kept.',
  },
  mistakes: { one: 'Their last mistake', other: 'Their last %{count} mistakes' },
  given: 'Their answer:',
  expected: 'Right answer:',
  practise: 'Start a practice round',
  practiseOn: 'Start a practice round for %{name}: %{notion}',
  practiseTomorrow:
    '%{name} has played today’s %{count} rounds: practice will be possible tomorrow.',
  readLesson: 'Read the lesson',
  mastery: 'Mastery: %{percent}%',
  closed: {
    putAside: 'Put aside until the next period, or until a practice round.',
    later: 'Games don’t ask it yet. A practice round opens it at once.',
  },
  keptByGame: 'A game that has no other notion to offer still asks it.',
  bringBack: 'Put back in the games',
  notions: '%{grade} notions',
  showAll: 'See the %{count} notions',
  hideAll: 'Hide the list',
};

export const report = { fr, en };
