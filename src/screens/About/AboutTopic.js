import { View } from 'react-native';

import { LinkButton } from '../../components/primitives/LinkButton';
import { ListItem } from '../../components/primitives/ListItem';
import { Section } from '../../components/primitives/Section';
import { Text } from '../../components/primitives/Text';

export function AboutTopic({ topic: { title, items, paragraphs, link }, hasDivider }) {
  return (
    <Section title={title} hasDivider={hasDivider}>
      {items ? (
        <View>
          {items.map((item) => (
            <ListItem key={item.title} {...item} />
          ))}
        </View>
      ) : null}
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {link ? <LinkButton {...link} /> : null}
    </Section>
  );
}
