import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { Card, Txt } from '@/components/ui';
import { useTheme } from '@/lib/theme';
import type { MemberCard } from '@/types/api';

export const AVATAR_SIZE = 52;

/** A classmate and a button. Unlike in `Row`, the button drops to a line of its own rather than squeeze a long name or large text. */
export function MemberRow({
  member,
  detail,
  testID,
  children,
}: {
  member: Omit<MemberCard, 'memberId'>;
  detail?: string;
  testID: string;
  children?: ReactNode;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <Card testID={testID} style={tw`flex-row items-center gap-3 p-3`}>
      <Avatar equipped={member.avatarEquipped} size={AVATAR_SIZE} />
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-2`}>
        <View style={tw`max-w-full`}>
          <Txt kind="heading">{member.nickname}</Txt>
          {detail ? <Txt color="soft">{detail}</Txt> : null}
        </View>
        {children && <View style={tw`max-w-full`}>{children}</View>}
      </View>
    </Card>
  );
}
