import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import appIcon from '../../../assets/icon.png';
import { NavigationBar } from '../../components/navigation/NavigationBar';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { RADII, SPACING } from '../../design/spacing';
import { useServices } from '../../store/AppContext';
import { AboutTopic } from './AboutTopic';
import { listAboutTopics } from './aboutTopics';

export function AboutScreen() {
  const navigation = useNavigation();
  const { appInfo, identity } = useServices();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <NavigationBar title="About" onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <ContentColumn hasGutter={false}>
          <View accessible style={styles.identity}>
            <Image source={appIcon} alt="" style={styles.icon} />
            <Text variant="titleLarge">{appInfo.name}</Text>
            <Text variant="label" color="textMuted">{`Version ${appInfo.version}`}</Text>
          </View>
          {listAboutTopics(identity.providerName).map((topic, index, topics) => (
            <AboutTopic key={topic.title} topic={topic} hasDivider={index < topics.length - 1} />
          ))}
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 2, paddingTop: SPACING.huge, paddingBottom: SPACING.md },
  icon: { width: 72, height: 72, marginBottom: SPACING.md, borderRadius: RADII.large },
});
