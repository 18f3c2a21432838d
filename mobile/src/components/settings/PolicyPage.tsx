import { MASCOT_AVATAR } from '@poppet/animation/content/mascot';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AvatarIllustration } from '../common/graphics/AvatarIllustration';
import { BackHeader } from '../common/layout/BackHeader';
import { Screen } from '../common/layout/Screen';
import { MenuGroup } from '../common/rows/MenuGroup';
import { AppText } from '../common/typography/AppText';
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
