import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import type { Policy } from '@poppet/core';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AvatarIllustration } from '../common/graphics/AvatarIllustration';
import { BackHeader } from '../common/layout/BackHeader';
import { Screen } from '../common/layout/Screen';
import { MenuGroup } from '../common/rows/MenuGroup';
import { AppText } from '../common/typography/AppText';
import { DelayedMount } from '../deferred/DelayedMount';
import { ScrollPage } from './ScrollPage';
import { SupportRow } from './SupportRow';
import { TopicRow } from './TopicRow';

interface PolicyPageProps<TopicId extends string> {
  policy: Policy<TopicId>;
  icons: Record<NoInfer<TopicId>, LucideIcon>;
  /** The prop that the mascot holds. */
  heldImage: number;
}

/** Sign-up also opens this page, so it uses no Redux store. */
export function PolicyPage<TopicId extends string>({
  policy: { title, summary, topics },
  icons,
  heldImage,
}: PolicyPageProps<TopicId>) {
  return (
    <Screen>
      <BackHeader title={title} />
      <ScrollPage>
        <View style={styles.intro}>
          <AvatarIllustration avatar={MASCOT_AVATAR} heldImage={heldImage} heightRatio={0.21} />
          <AppText variant="subtitle" align="center">
            {summary}
          </AppText>
        </View>
        <DelayedMount>
          <View style={styles.topics}>
            {topics.map(topic => (
              <TopicRow
                key={topic.id}
                icon={icons[topic.id]}
                title={topic.title}
                text={topic.text}
              />
            ))}
          </View>
          <MenuGroup title="Questions?">
            <SupportRow />
          </MenuGroup>
        </DelayedMount>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  topics: { gap: 20, paddingHorizontal: 20 },
});
