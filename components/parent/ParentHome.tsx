import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/avatar/Avatar';
import { PlanStatus } from '@/components/plans/PlanStatus';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Icon, Options, Row, Screen, Section, type IconName } from '@/components/ui';
import type { WordingKey } from '@/constants/wording';
import { MOST_CHILDREN } from '@/domain/family/child';
import { nameAmong } from '@/domain/family/names';
import { useFirstFrame } from '@/hooks/useFirstFrame';
import { switchLanguage, useLanguage, useWording } from '@/hooks/useWording';
import {
  backToProfiles,
  openChildEditor,
  openNewChild,
  openParentPage,
  type ParentPage,
} from '@/lib/navigation';
import { useFamily } from '@/store/family';
import { LooseEnds } from './LooseEnds';
import { Report } from './Report';
import { NextGradeOffer } from './YearNotices';

const PAGES: { title: WordingKey; icon: IconName; page: ParentPage }[] = [
  { title: 'plans.title', icon: 'card-outline', page: 'Plans' },
  { title: 'ads.title', icon: 'megaphone-outline', page: 'ShownAds' },
  { title: 'duels.parentTitle', icon: 'people-outline', page: 'Classes' },
  { title: 'parent.changeCode', icon: 'keypad-outline', page: 'ChangeCode' },
  { title: 'parent.renewKey', icon: 'key-outline', page: 'RenewKey' },
  { title: 'parent.privacy', icon: 'shield-checkmark-outline', page: 'Privacy' },
];

export function ParentHome(): ReactElement {
  const t = useWording();
  const language = useLanguage();
  const firstFrame = useFirstFrame();
  const children = useFamily((family) => family.children);
  const [shownId, setShownId] = useState(() => useFamily.getState().device?.activeChildId);
  const shown = children.find((child) => child.id === shownId) ?? children.at(0);

  function add(): void {
    if (children.length < MOST_CHILDREN) openNewChild();
    else tell('error', t('parent.tooMany', { count: MOST_CHILDREN }));
  }

  return (
    <Screen
      testID="parent-home"
      header={<TopBar title={t('parent.title')} back={backToProfiles} />}
    >
      <PlanStatus />
      <LooseEnds />
      {children.map((child) => (
        <NextGradeOffer key={child.id} child={child} />
      ))}
      {shown && (
        <Options
          bare
          label={t('parent.children')}
          options={children.map((child) => ({
            value: child.id,
            label: nameAmong(child, children),
          }))}
          value={shown.id}
          onChange={setShownId}
        />
      )}
      {shown && <Report key={shown.id} child={shown} />}
      {!firstFrame && (
        <>
          <Section title={t('parent.children')}>
            {children.map((child) => (
              <Row
                key={child.id}
                testID="edit-child"
                title={nameAmong(child, children)}
                detail={`${child.grade} · ${t('parent.editChild')}`}
                picture={<Avatar equipped={child.equipped} size={48} />}
                onPress={() => openChildEditor(child.id)}
              />
            ))}
            <Button look="outlined" icon="add" label={t('parent.addChild')} onPress={add} />
          </Section>
          <Section title={t('parent.settings')}>
            {PAGES.map(({ title, icon, page }) => (
              <Row
                key={title}
                title={t(title)}
                picture={<Icon name={icon} color="good" />}
                onPress={() => openParentPage(page)}
              />
            ))}
            <Options
              label={t('parent.language')}
              options={[
                { value: 'fr', label: 'Français' },
                { value: 'en', label: 'English' },
              ]}
              value={language}
              onChange={(chosen) => chosen !== language && switchLanguage(language)}
            />
          </Section>
        </>
      )}
    </Screen>
  );
}
