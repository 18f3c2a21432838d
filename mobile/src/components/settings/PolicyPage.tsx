import { StyleSheet, View } from 'react-native';
import { MASCOT_AVATAR } from '../../scene/mascot';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AvatarIllustration } from '../common/AvatarIllustration';
import { BackHeader } from '../common/BackHeader';
import { MenuGroup } from '../common/MenuGroup';
import { Screen } from '../common/Screen';
import { ScrollPage } from './ScrollPage';
import { SupportRow } from './SupportRow';
import { TopicRow, type Topic } from './TopicRow';

interface PolicyPageProps {
  title: string;
  /** The prop that the mascot holds. */
  heldImage: number;
  summary: string;
  topics: Topic[];
}

/** Sign-up also opens this page, so it uses no Redux store. */
export function PolicyPage({ title, heldImage, summary, topics }: PolicyPageProps) {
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
        <View style={styles.topics}>
          {topics.map(topic => (
            <TopicRow key={topic.title} {...topic} />
          ))}
        </View>
        <MenuGroup title="Questions?">
          <SupportRow />
        </MenuGroup>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl },
  topics: { gap: 20, paddingHorizontal: 20 },
});
