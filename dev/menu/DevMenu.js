import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../src/components/overlays/BottomSheet';
import { ListItem } from '../../src/components/primitives/ListItem';
import { Touchable } from '../../src/components/primitives/Touchable';
import { useStyles } from '../../src/design/useStyles';
import { useExclusiveTask } from '../../src/hooks/useExclusiveTask';
import { useApp } from '../../src/store/AppContext';
import { COLLECTION_LOADERS } from '../samples/collectionLoaders';
import { CloudSettings } from './CloudSettings';

const COLLECTIONS = [
  { name: 'sample', title: 'Add the sample collection', icon: 'images-outline' },
  { name: 'hard', title: 'Add hard content', icon: 'language-outline' },
  { name: 'large', title: 'Generate 10,000 places', icon: 'speedometer-outline' },
];

/** A handle on the left edge of the screen, and the sheet that it opens. */
export function DevMenu() {
  const app = useApp();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const { runningTaskName, runTask } = useExclusiveTask();

  async function addCollection(name) {
    await COLLECTION_LOADERS[name](app);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable label="Developer menu" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={styles.handle} />
      </Touchable>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Developer menu">
        {COLLECTIONS.map(({ name, title, icon }) => (
          <ListItem
            key={name}
            title={title}
            icon={icon}
            trailingIcon={null}
            isLoading={name === runningTaskName}
            disabled={runningTaskName !== null}
            onPress={() => runTask(name, () => addCollection(name))}
          />
        ))}
        <CloudSettings />
      </BottomSheet>
    </>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    // It stays within the screens' gutter, so that it covers none of their controls.
    target: { position: 'absolute', left: 0, top: '62%', width: 20, paddingVertical: 8 },
    handle: {
      width: 6,
      height: 48,
      borderTopRightRadius: 6,
      borderBottomRightRadius: 6,
      backgroundColor: colors.borderStrong,
      opacity: 0.6,
    },
  });
}
