import { useState, type ReactElement } from 'react';
import { ProfileForm } from '@/components/setup/ProfileForm';
import { Redirect } from '@/components/shell/Redirect';
import { tell } from '@/components/shell/toast';
import { Button, Notice } from '@/components/ui';
import { MOST_CHILDREN, type Profile } from '@/domain/family/child';
import { useVoice } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { addChild, deleteChild, editProfile, findChild } from '@/store/family';
import { sendRemovals } from '@/store/outbox';
import { CodeDialog } from './CodePrompt';

/** Creates a child, at the id `new`, or edits one. */
export function ChildEditor({ id }: { id: string }): ReactElement {
  const t = useWording();
  const voice = useVoice();
  const [child] = useState(() => findChild(id));
  const [deleting, setDeleting] = useState(false);
  if (!child && id !== 'new') return <Redirect to={backToParentHome} />;

  function save(profile: Profile): void {
    if (child) editProfile(child.id, profile);
    else if (!addChild(profile)) tell('error', t('parent.tooMany', { count: MOST_CHILDREN }));
    backToParentHome();
  }

  function remove(): void {
    setDeleting(false);
    void deleteChild(id).then(sendRemovals);
    backToParentHome();
  }

  return (
    <ProfileForm
      title={t(child ? 'parent.editChild' : 'parent.addChild')}
      onBack={backToParentHome}
      initial={child}
      submitLabel={t('common.save')}
      onSubmit={save}
    >
      <Notice tone={voice ? 'good' : 'warm'}>
        {t(voice ? 'parent.hasVoice' : 'parent.noVoice')}
      </Notice>
      {child && (
        <Button
          look="danger"
          icon="trash"
          label={t('parent.deleteChild')}
          onPress={() => setDeleting(true)}
        />
      )}
      {child && deleting && (
        <CodeDialog
          title={t('parent.deleteTitle', { name: child.nickname })}
          body={t('parent.deleteBody')}
          onPass={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </ProfileForm>
  );
}
