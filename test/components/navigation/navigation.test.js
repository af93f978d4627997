import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { NavigationBar } from '../../../src/components/navigation/NavigationBar';
import { TabBar } from '../../../src/components/navigation/TabBar';
import { useHeroScroll } from '../../../src/hooks/useHeroScroll';
import { renderWithProviders } from '../../support/renderWithProviders';

const Tabs = createBottomTabNavigator();

function HeroScreen() {
  const { isBarSolid, onScroll } = useHeroScroll(320);
  return (
    <>
      <ScrollView testID="list" onScroll={onScroll} />
      <NavigationBar variant="hero" title="Cafés" isSolid={isBarSolid} onBack={jest.fn()} />
    </>
  );
}

function EmptyScreen() {
  return <View />;
}

function scrollTo(y) {
  fireEvent.scroll(screen.getByTestId('list'), { nativeEvent: { contentOffset: { y } } });
}

beforeEach(() =>
  renderWithProviders(
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Themes" component={HeroScreen} />
      <Tabs.Screen name="Map" component={EmptyScreen} />
    </Tabs.Navigator>,
  ),
);

test('pressing a tab selects it', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));

  expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('the bar has no title while the hero is in view', () => {
  scrollTo(100);

  expect(screen.queryByRole('heading')).toBeNull();
});

test('the bar gains its title when the hero has scrolled under it', () => {
  scrollTo(260);

  expect(screen.getByRole('heading', { name: 'Cafés' })).toBeOnTheScreen();
});
