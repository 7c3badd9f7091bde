import { useState, type ReactElement } from 'react';
import { DeleteChild } from '@/components/profiles/DeleteChild';
import { ProfileForm } from '@/components/setup/ProfileForm';
import { Redirect } from '@/components/shell/Redirect';
import { tell } from '@/components/shell/toast';
import { Notice } from '@/components/ui';
import { MOST_CHILDREN, type Profile } from '@/domain/family/child';
import { useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { addChild, editProfile, findChild } from '@/store/family';
import { useVoice } from '@/store/voice';
import { VoiceNotice } from './VoiceNotice';

/** Creates a child, at the id `new`, or edits one. */
export function ChildEditor({ id }: { id: string }): ReactElement {
  const t = useWording();
  const voice = useVoice();
  const [child] = useState(() => findChild(id));
  if (!child && id !== 'new') return <Redirect to={backToParentHome} />;

  function save(profile: Profile): void {
    if (child) editProfile(child.id, profile);
    else if (!addChild(profile)) tell('error', t('parent.tooMany', { count: MOST_CHILDREN }));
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
      {voice ? <Notice tone="good">{t('parent.hasVoice')}</Notice> : <VoiceNotice />}
      {child && <DeleteChild child={child} onDeleted={backToParentHome} />}
    </ProfileForm>
  );
}
