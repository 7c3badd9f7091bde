import { report } from './report';

const fr = {
  states: {
    toDiscover: 'À découvrir',
    inProgress: 'En cours',
    toReview: 'À revoir',
    acquired: 'Acquis',
  },
  stateCount: '%{state} : %{total}',
  later: 'Plus tard dans l’année',
  putAside: 'Pas encore vu en classe',
  lessons: {
    grade: 'Niveau des leçons',
    acquired: {
      one: '%{count} notion acquise sur %{total}',
      other: '%{count} notions acquises sur %{total}',
    },
    earlierGrade: 'Tu peux relire ces leçons quand tu veux.',
    rule: 'La règle',
    practiseOn: 'M’entraîner : %{notion}',
    ahead: 'Tu as de l’avance !',
    discover: 'Découvrir la leçon',
  },
  form: {
    gradeFinished: 'Niveau que votre enfant vient de terminer',
    summer: 'Le niveau suivant vous sera proposé le 1er\u00a0septembre.',
    startsCp: 'Mon enfant entre au CP à la rentrée',
    startsCpBody: 'Les jeux commencent alors par le programme de septembre.',
    period: 'Où en est sa classe ?',
    periods: {
      1: 'Septembre et octobre',
      2: 'Novembre et décembre',
      3: 'Janvier et février',
      4: 'Mars et avril',
      5: 'Mai et juin',
    },
    programme: {
      1: 'Programme de septembre et octobre',
      2: 'Programme de novembre et décembre',
      3: 'Programme de janvier et février',
      4: 'Programme de mars et avril',
      5: 'Programme de mai et juin',
    },
    someOpen:
      'Les jeux portent sur %{count} notions sur %{total}. Les autres s’ouvriront au fil de l’année.',
    allOpen: 'Les jeux portent sur les %{total} notions de l’année.',
    change: 'Voir ou changer la période',
    thisPeriod: 'Les notions de cette période',
    soon: '%{notion} (bientôt)',
    gradeChange:
      'En %{grade}, la maîtrise, les points faibles et la difficulté repartent du début, avec les notions de ce niveau.',
    gradeReturn:
      'En %{grade}, votre enfant retrouve la maîtrise et les points faibles qui étaient les siens à ce niveau. La difficulté repart du début.',
    gradeKeeps:
      'Un défi ou un duel commencé est abandonné. Les pièces, les étoiles, le rang, la série, la route et le temps de jeu sont conservés.',
  },
  september: {
    title: '%{name} entre en %{grade} ?',
    ifStays: 'Si vous gardez le %{grade}, toutes ses notions restent ouvertes.',
    move: 'Passer en %{grade}',
    stay: 'Rester en %{grade}',
  },
  level: {
    lowest: 'Depuis une semaine, %{name} reste aux questions les plus faciles.',
    highest: 'Depuis une semaine, %{name} reste aux questions les plus difficiles.',
    remedies: {
      earlierPeriod:
        'Les jeux vont peut-être plus vite que sa classe : reculez la période sur son profil, ou marquez des notions « Pas encore vu en classe ».',
      earlierGrade:
        'Quelques semaines au niveau précédent peuvent l’aider : changez de niveau sur son profil. Ses récompenses seront conservées.',
      playTogether:
        'Jouez quelques parties à ses côtés, et essayez la lecture facilitée sur son profil. Si cela dure, parlez-en à l’école.',
      laterPeriod: 'Pour lui ouvrir de nouvelles notions, avancez la période sur son profil.',
      laterGrade:
        'Toute l’année est déjà ouverte : vous pouvez choisir le niveau suivant sur son profil.',
      nothingHarder:
        'Tout le programme est déjà ouvert. Il n’y a rien à changer : le défi du jour suffit à l’entretenir.',
    },
    openProfile: 'Ouvrir son profil',
  },
  report: report.fr,
};

const en: typeof fr = {
  states: {
    toDiscover: 'To discover',
    inProgress: 'In progress',
    toReview: 'To review',
    acquired: 'Acquired',
  },
  stateCount: '%{state}: %{total}',
  later: 'Later in the year',
  putAside: 'Not taught in class yet',
  lessons: {
    grade: 'Grade of the lessons',
    acquired: {
      one: '%{count} notion acquired out of %{total}',
      other: '%{count} notions acquired out of %{total}',
    },
    earlierGrade: 'You can read these lessons again whenever you like.',
    rule: 'The rule',
    practiseOn: 'Practise: %{notion}',
    ahead: 'You are ahead!',
    discover: 'Discover the lesson',
  },
  form: {
    gradeFinished: 'Grade that your child has just finished',
    summer: 'You will be offered the next grade on 1 September.',
    startsCp: 'My child starts CP in September',
    startsCpBody: 'Games then begin with September’s work.',
    period: 'How far has their class got?',
    periods: {
      1: 'September and October',
      2: 'November and December',
      3: 'January and February',
      4: 'March and April',
      5: 'May and June',
    },
    programme: {
      1: 'September and October’s work',
      2: 'November and December’s work',
      3: 'January and February’s work',
      4: 'March and April’s work',
      5: 'May and June’s work',
    },
    someOpen:
      'Games cover %{count} notions out of %{total}. The others will open as the year goes.',
    allOpen: 'Games cover all %{total} notions of the year.',
    change: 'See or change the period',
    thisPeriod: 'This period’s notions',
    soon: '%{notion} (soon)',
    gradeChange:
      'In %{grade}, mastery, weak points and difficulty start again, with that grade’s notions.',
    gradeReturn:
      'In %{grade}, your child gets back the mastery and weak points that they had in that grade. Difficulty starts again.',
    gradeKeeps:
      'An unfinished challenge or duel is dropped. Coins, stars, rank, streak, the road and time played are kept.',
  },
  september: {
    title: 'Is %{name} starting %{grade}?',
    ifStays: 'If you keep %{grade}, all of its notions stay open.',
    move: 'Move up to %{grade}',
    stay: 'Stay in %{grade}',
  },
  level: {
    lowest: 'For a week, %{name} has stayed on the easiest questions.',
    highest: 'For a week, %{name} has stayed on the hardest questions.',
    remedies: {
      earlierPeriod:
        'The games may be ahead of their class: set the period back on their profile, or mark notions “Not taught in class yet”.',
      earlierGrade:
        'A few weeks in the grade below may help: change the grade on their profile. Rewards are kept.',
      playTogether:
        'Play a few rounds beside them, and try easy reading on their profile. If it lasts, talk to the school.',
      laterPeriod: 'To open new notions, set the period ahead on their profile.',
      laterGrade: 'The whole year is already open: you can choose the next grade on their profile.',
      nothingHarder:
        'Everything is already open. There is nothing to change: the daily challenge is enough to keep it up.',
    },
    openProfile: 'Open their profile',
  },
  report: report.en,
};

export const year = { fr, en };
