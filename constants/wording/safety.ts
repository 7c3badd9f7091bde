const fr = {
  noKeyTitle: 'Vous n’avez plus la clé ?',
  noKeyBody:
    'Personne ne peut retrouver le code, mais vos enfants peuvent continuer à jouer. Pour rouvrir l’espace parents, il faut désinstaller puis réinstaller l’application (dans un navigateur, effacer les données du site). Les profils et les progrès seront alors perdus.',
  codeKept: 'Le nouveau code n’a pas pu être enregistré. L’ancien reste valable.',
  recoveryKeyKept: 'La nouvelle clé n’a pas pu être enregistrée. L’ancienne reste valable.',
  childDeleted: 'Le profil est supprimé de cet appareil.',
  notErased: 'L’appareil a refusé l’effacement. Réessayez après avoir rouvert l’application.',
  discard: 'Effacer la sauvegarde illisible',
  discardTitle: 'Effacer la sauvegarde illisible ?',
  discardBody: 'Elle sera effacée pour de bon. Les profils affichés ici ne changent pas.',
  newYear: 'Nouvelle année scolaire : un niveau est à confirmer dans l’espace parents.',
  retention:
    'Le serveur efface un duel au bout de %{duel} jours, une session au bout de %{session} jours, et le surnom et l’avatar d’un enfant après %{idleMember} jours sans utilisation. Votre adresse e-mail y reste jusqu’à la suppression du compte.',
};

const en: typeof fr = {
  noKeyTitle: 'Lost the key too?',
  noKeyBody:
    'Nobody can recover the code, but your children can keep playing. To open the parent area again, uninstall and reinstall the app (in a browser, clear the site’s data). Profiles and progress will then be lost.',
  codeKept: 'The new code could not be saved. The old one still works.',
  recoveryKeyKept: 'The new key could not be saved. The old one still works.',
  childDeleted: 'The profile is deleted from this device.',
  notErased: 'The device refused to erase it. Reopen the app, then try again.',
  discard: 'Erase the unreadable save',
  discardTitle: 'Erase the unreadable save?',
  discardBody: 'It will be erased for good. The profiles shown here do not change.',
  newYear: 'New school year: a grade needs confirming in the parent area.',
  retention:
    'The server erases a duel after %{duel} days, a session after %{session} days, and a child’s nickname and avatar after %{idleMember} days without use. Your email stays until you delete the account.',
};

export const safety = { fr, en };
