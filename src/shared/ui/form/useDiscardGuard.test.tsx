import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen, userEvent} from '@testing-library/react-native';
import {renderUi} from '../../../../test/renderUi';
import {useAppNavigation} from '../../navigation';
import {Button} from '../controls/Button';
import {useDiscardGuard} from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function DirtyEditor() {
  const navigation = useAppNavigation();
  const {allowLeave} = useDiscardGuard(true);
  const saveAndLeave = () => {
    allowLeave();
    navigation.goBack();
  };
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={saveAndLeave} />
    </>
  );
}

const pressButton = (name: string) =>
  userEvent.press(screen.getByRole('button', {name}));

beforeEach(() =>
  renderUi(
    <NavigationContainer
      initialState={{routes: [{name: 'List'}, {name: 'Editor'}]}}>
      <Stack.Navigator>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor" component={DirtyEditor} />
      </Stack.Navigator>
    </NavigationContainer>,
  ),
);

test('stays on the screen when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByText('Save')).toBeOnTheScreen();
});

test('leaves the screen when the user discards', async () => {
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.queryByText('Save')).not.toBeOnTheScreen();
});

test('leaves without a dialog after allowLeave', async () => {
  await pressButton('Save');
  expect(screen.queryByText(/Save|Discard/)).not.toBeOnTheScreen();
});
