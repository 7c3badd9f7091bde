const fr = {
  parentTitle: 'Classe et duels',
  yourTurn: 'À toi de jouer',
  yourDuels: 'Tes duels',
  yourClass: 'Ta classe',
  showAll: 'Voir tous mes duels',
  showFewer: 'En voir moins',
  challenge: 'Défier',
  challengeName: 'Défier %{name}',
  play: 'Jouer',
  playAgainst: 'Jouer contre %{name}',
  resume: 'Finir',
  resumeAgainst: 'Finir le duel contre %{name}',
  engaged: 'Duel en cours',
  invited: 'te lance un défi !',
  you: 'Toi',
  score: '%{score} sur %{total}',
  done: 'Terminé',
  toPlay: { one: 'Un duel t’attend !', other: '%{count} duels t’attendent !' },
  scoreKept: 'Ton score est gardé. Il sera envoyé dès que possible.',
  states: {
    play: 'C’est ton tour.',
    resume: 'Tu as commencé.',
    unsent: 'Ton score : %{score} sur %{total}. Il sera envoyé dès que possible.',
    waiting: 'Ton score : %{score} sur %{total}. C’est à son tour de jouer.',
    unplayable:
      'Ce duel est annulé : vous n’êtes pas du même niveau, ou une mise à jour a changé ses questions.',
    left: 'Ce duel est annulé : ton adversaire a quitté la classe.',
    expired: 'Le temps est écoulé : ce duel n’a pas été fini en trois jours.',
    won: 'Tu as gagné !',
    lost: '%{name} a gagné.',
    drawn: 'Égalité !',
  },
  setbacks: {
    duelOpen: 'Un duel est déjà en cours entre vous deux.',
    duelExpired: 'Ce duel est terminé.',
    duelNotFound: 'Ce duel n’existe plus.',
    memberNotFound: 'Cet enfant a quitté la classe.',
  },
  obstacles: {
    noConnection: {
      title: 'Pas de connexion',
      body: 'Les duels ont besoin d’Internet. Tu peux jouer aux autres jeux en attendant.',
    },
    noClass: {
      title: 'Demande à un parent de rejoindre une classe',
      body: 'Tu pourras ensuite défier tes camarades.',
    },
    signedOut: {
      title: 'Demande à un parent de se reconnecter',
      body: 'Cela se fait dans l’espace parents.',
    },
    outOfClass: {
      title: 'Ta classe est introuvable',
      body: 'Demande à un parent de regarder dans l’espace parents.',
    },
    broken: { title: 'Les duels sont en panne', body: 'Réessaie dans un petit moment.' },
    alone: {
      title: 'Tes camarades ne sont pas encore là',
      body: 'Tu pourras les défier dès qu’ils auront rejoint la classe.',
    },
  },
};

const en: typeof fr = {
  parentTitle: 'Class and duels',
  yourTurn: 'Your turn',
  yourDuels: 'Your duels',
  yourClass: 'Your class',
  showAll: 'See all my duels',
  showFewer: 'See fewer',
  challenge: 'Challenge',
  challengeName: 'Challenge %{name}',
  play: 'Play',
  playAgainst: 'Play against %{name}',
  resume: 'Finish',
  resumeAgainst: 'Finish the duel against %{name}',
  engaged: 'Duel under way',
  invited: 'challenges you!',
  you: 'You',
  score: '%{score} out of %{total}',
  done: 'Done',
  toPlay: { one: 'A duel is waiting for you!', other: '%{count} duels are waiting for you!' },
  scoreKept: 'Your score is safe. It will be sent as soon as possible.',
  states: {
    play: 'It’s your turn.',
    resume: 'You have started.',
    unsent: 'Your score: %{score} out of %{total}. It will be sent as soon as possible.',
    waiting: 'Your score: %{score} out of %{total}. Now it’s their turn.',
    unplayable:
      'This duel is cancelled: you two are in different grades, or an update changed its questions.',
    left: 'This duel is cancelled: your rival has left the class.',
    expired: 'Time is up: this duel wasn’t finished in three days.',
    won: 'You won!',
    lost: '%{name} won.',
    drawn: 'It’s a draw!',
  },
  setbacks: {
    duelOpen: 'You two already have a duel under way.',
    duelExpired: 'This duel is over.',
    duelNotFound: 'This duel no longer exists.',
    memberNotFound: 'This child has left the class.',
  },
  obstacles: {
    noConnection: {
      title: 'No connection',
      body: 'Duels need the internet. You can play the other games meanwhile.',
    },
    noClass: {
      title: 'Ask a parent to join a class',
      body: 'Then you can challenge your classmates.',
    },
    signedOut: {
      title: 'Ask a parent to sign in again',
      body: 'They can do it in the parent area.',
    },
    outOfClass: {
      title: 'Your class can’t be found',
      body: 'Ask a parent to look in the parent area.',
    },
    broken: { title: 'Duels aren’t working', body: 'Try again in a little while.' },
    alone: {
      title: 'Your classmates aren’t here yet',
      body: 'You can challenge them as soon as they join the class.',
    },
  },
};

export const duels = { fr, en };
