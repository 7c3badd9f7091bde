const fr = {
  account: {
    title: 'Compte',
    why: 'Le compte ne sert qu’aux duels. La classe ne voit que le surnom, l’avatar et les scores des duels de votre enfant.',
    doors: { signup: 'Inscription', login: 'Connexion' },
    submit: { signup: 'Créer mon compte', login: 'Me connecter' },
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    reveal: 'Afficher le mot de passe',
    passwordAdvice:
      '%{least} caractères au moins. Gardez-le bien : il ne peut pas être réinitialisé.',
    signOut: 'Me déconnecter',
    delete: 'Supprimer mon compte',
    deleteTitle: 'Supprimer votre compte ?',
    deleteBody:
      'Vos enfants quitteront leur classe et leurs duels seront effacés. Leurs progrès restent sur cet appareil.',
    deleted: 'Votre compte est supprimé.',
    deletionUnconfirmed:
      'Le serveur n’a pas confirmé la suppression. Vérifiez votre connexion, puis réessayez.',
    signedInAs: 'Adresse du compte : %{email}',
  },
  class: {
    none: '%{grade} · aucune classe rejointe',
    joined: '%{grade} · dans la classe %{code}',
    code: 'Code de la classe',
    join: 'Rejoindre la classe',
    leave: 'Quitter la classe',
    leaveTitle: 'Quitter la classe ?',
    leaveBody: '%{name} n’y figurera plus et ses duels seront effacés.',
    lost: 'Cet enfant n’est pas inscrit dans cette classe avec ce compte : il en a été retiré, la classe a été supprimée, ou un autre compte l’a inscrit. Quittez la classe pour saisir un code.',
    createTitle: 'Créer une classe',
    createBody:
      'Prévoyez un code par niveau : un duel ne se joue qu’entre enfants du même niveau. Une classe accueille jusqu’à %{size} enfants. La créer ne donne accès à aucune de leurs données.',
    create: 'Créer un code',
    createAnother: 'Créer un autre code',
  },
  ownClasses: {
    open: 'Inscriptions ouvertes : donnez ce code aux familles.',
    closed: 'Inscriptions fermées : les enfants déjà inscrits jouent toujours.',
    close: 'Fermer les inscriptions',
    reopen: 'Rouvrir les inscriptions',
    delete: 'Supprimer la classe',
    deleteTitle: 'Supprimer la classe %{code} ?',
    deleteBody:
      'Tous les enfants en seront retirés et leurs duels seront effacés. Leurs progrès ne changent pas.',
  },
  otherMembers: {
    title: 'Autres enfants inscrits',
    body: 'Votre compte les a inscrits sur un autre appareil, ou avant une réinstallation. Retirez ceux qui ne jouent plus, pour qu’ils ne figurent pas en double.',
    inClass: 'Classe %{code}',
    remove: 'Retirer',
    removeName: 'Retirer %{name} de la classe %{code}',
  },
  removal: {
    unconfirmed: 'Le serveur n’a pas encore confirmé le retrait de la classe.',
    deletedChild: 'Un profil supprimé',
    connection:
      '%{name} peut encore apparaître dans la classe %{code}. Le retrait se fera tout seul dès que le serveur répondra.',
    account:
      '%{name} apparaît encore dans la classe %{code}. Pour terminer le retrait, connectez-vous dans « Classe et duels » avec le compte qui a fait l’inscription.',
  },
  failures: {
    unreachable: 'Pas de connexion',
    noServer: 'Cette version de l’application n’est reliée à aucun serveur.',
    serverError: 'Le serveur a rencontré un problème. Réessayez dans un moment.',
    tooManyTries: 'Trop d’essais. Réessayez plus tard.',
    signedOut: 'Votre session a pris fin. Reconnectez-vous pour reprendre les duels.',
    badEmail: 'Saisissez une adresse e-mail valide.',
    badPassword: 'Le mot de passe compte de %{least} à %{most} caractères.',
    emailTaken: 'Cette adresse a déjà un compte. Choisissez « Connexion ».',
    wrongCredentials: 'L’adresse ou le mot de passe est incorrect.',
    badCode: 'Le code compte %{length} lettres et chiffres.',
    codeNotFound: 'Code introuvable',
    classFull: 'Cette classe est complète : elle compte déjà %{size} enfants.',
    classClosed:
      'Cette classe n’accepte plus d’inscriptions. Adressez-vous à la personne qui vous a donné le code.',
    tooManyMembers:
      'Un compte peut inscrire %{perAccount} enfants par classe. Retirez-en un sous « Autres enfants inscrits ».',
    accountNotFound: 'Ce compte a été supprimé.',
    badNickname: 'Un surnom doit contenir une lettre. Changez-le dans le profil de l’enfant.',
    contactNickname:
      'Un surnom montré à la classe ne peut contenir ni numéro, ni adresse, ni identifiant de réseau social. Changez-le dans le profil de l’enfant.',
    notYours: 'Un autre compte a déjà inscrit cet enfant dans cette classe.',
    rudeNickname:
      'Ce surnom ne peut pas être montré à la classe. Changez-le dans le profil de l’enfant.',
  },
};

const en: typeof fr = {
  account: {
    title: 'Account',
    why: 'The account is only for duels. The class sees only your child’s nickname, avatar and duel scores.',
    doors: { signup: 'New account', login: 'Existing account' },
    submit: { signup: 'Sign up', login: 'Sign in' },
    email: 'Email',
    password: 'Password',
    reveal: 'Show the password',
    passwordAdvice: 'At least %{least} characters. Keep it safe: it can’t be reset.',
    signOut: 'Sign out',
    delete: 'Delete my account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'Your children will leave their class and their duels will be erased. Their progress stays on this device.',
    deleted: 'Your account is deleted.',
    deletionUnconfirmed:
      'The server did not confirm the deletion. Check your connection, then try again.',
    signedInAs: 'Account email: %{email}',
  },
  class: {
    none: '%{grade} · no class joined',
    joined: '%{grade} · in class %{code}',
    code: 'Class code',
    join: 'Join the class',
    leave: 'Leave the class',
    leaveTitle: 'Leave the class?',
    leaveBody: '%{name} will no longer appear in it, and their duels will be erased.',
    lost: 'This child is not in this class under this account: they were removed, the class was deleted, or another account enrolled them. Leave the class to enter a code.',
    createTitle: 'Create a class',
    createBody:
      'Use one code per grade: a duel is only played between children of the same grade. A class holds up to %{size} children. Creating it gives no access to their data.',
    create: 'Create a code',
    createAnother: 'Create another code',
  },
  ownClasses: {
    open: 'Open to newcomers: give this code to the families.',
    closed: 'Closed to newcomers: the children in it play on.',
    close: 'Close to newcomers',
    reopen: 'Open to newcomers again',
    delete: 'Delete the class',
    deleteTitle: 'Delete class %{code}?',
    deleteBody:
      'Every child will be removed from it and their duels erased. Their progress does not change.',
  },
  otherMembers: {
    title: 'Other children enrolled',
    body: 'Your account enrolled them on another device, or before a reinstall. Remove those who no longer play, so that they don’t appear twice.',
    inClass: 'Class %{code}',
    remove: 'Remove',
    removeName: 'Remove %{name} from class %{code}',
  },
  removal: {
    unconfirmed: 'The server has not yet confirmed the removal from the class.',
    deletedChild: 'A deleted profile',
    connection:
      '%{name} may still appear in class %{code}. The removal will finish by itself as soon as the server answers.',
    account:
      '%{name} still appears in class %{code}. To finish the removal, sign in under “Class and duels” with the account that enrolled them.',
  },
  failures: {
    unreachable: 'No connection',
    noServer: 'This version of the app is not connected to a server.',
    serverError: 'The server ran into a problem. Try again in a moment.',
    tooManyTries: 'Too many tries. Try again later.',
    signedOut: 'Your session has ended. Sign in again to carry on with duels.',
    badEmail: 'Enter a valid email address.',
    badPassword: 'A password has %{least} to %{most} characters.',
    emailTaken: 'This address already has an account. Choose “Existing account”.',
    wrongCredentials: 'The email or the password is wrong.',
    badCode: 'A code has %{length} letters and digits.',
    codeNotFound: 'Code not found',
    classFull: 'This class is full: it already has %{size} children.',
    classClosed: 'This class takes no more children. Ask the person who gave you the code.',
    tooManyMembers:
      'One account can enrol %{perAccount} children in a class. Remove one under “Other children enrolled”.',
    accountNotFound: 'This account has been deleted.',
    badNickname: 'A nickname needs a letter. Change it in the child’s profile.',
    contactNickname:
      'A nickname shown to the class can’t hold a number, an address or a social media handle. Change it in the child’s profile.',
    notYours: 'Another account has already put this child in this class.',
    rudeNickname: 'This nickname can’t be shown to the class. Change it in the child’s profile.',
  },
};

export const classes = { fr, en };
