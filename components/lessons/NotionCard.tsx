import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Marked, Tap, type IconName } from '@/components/ui';
import { useTheme } from '@/lib/theme';
import type { Notion } from '@/types/content';

interface NotionCardProps {
  notion: Notion;
  /** Under the title, and tapped with it. */
  status?: ReactNode;
  /** Beside the part that is tapped. */
  speaker?: ReactNode;
  /** Stands back, for a notion that rounds don't ask. */
  muted?: boolean;
  /** Set when a tap shows or hides `children`. */
  expanded?: boolean;
  onPress: () => void;
  testID: string;
  children?: ReactNode;
}

function chevron(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

/** A notion in a list. Its children come under the part that is tapped, and may hold buttons. */
export function NotionCard({
  notion,
  status,
  speaker,
  muted,
  expanded,
  onPress,
  testID,
  children,
}: NotionCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw.style('rounded-2xl border border-line', muted ? 'bg-page' : 'bg-card')}>
      <View style={tw`flex-row items-center`}>
        <Tap
          testID={testID}
          aria-expanded={expanded}
          onPress={onPress}
          style={tw`min-h-14 flex-1 flex-row items-center gap-3 p-3`}
        >
          <View style={tw`flex-1 gap-1`}>
            <Marked kind="heading" color={muted ? 'soft' : 'ink'}>
              {notion.title}
            </Marked>
            {status}
          </View>
          <Icon name={chevron(expanded)} color="soft" size={20} />
        </Tap>
        {speaker ? <View style={tw`pr-3`}>{speaker}</View> : null}
      </View>
      {children ? <View style={tw`gap-2 px-3 pb-3`}>{children}</View> : null}
    </View>
  );
}
