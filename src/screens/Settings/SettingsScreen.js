import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/navigation/ScreenHeader';
import { ContentColumn } from '../../components/primitives/ContentColumn';
import { ListItem } from '../../components/primitives/ListItem';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { SPACING } from '../../design/spacing';
import { useServices } from '../../store/AppContext';
import { AccountSection } from './AccountSection';
import { CollectionSections } from './CollectionSections';
import { ListSection } from './ListSection';
import { PhotoQualitySection } from './PhotoQualitySection';
import { SyncSection } from './SyncSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appInfo } = useServices();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView>
        <ContentColumn hasGutter={false}>
          <SyncSection />
          <PhotoQualitySection />
          <CollectionSections />
          <AccountSection />
          <ListSection title="About">
            <ListItem
              title={`About ${appInfo.name}`}
              caption="Privacy, your purchase and credits"
              icon="information-circle-outline"
              hasDivider={false}
              onPress={() => navigation.navigate('About')}
            />
          </ListSection>
          <View accessible style={styles.footer}>
            <Text variant="title">{appInfo.name}</Text>
            <Text variant="label" color="textMuted">{`Version ${appInfo.version}`}</Text>
          </View>
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xxs, padding: SPACING.xxxl },
});
