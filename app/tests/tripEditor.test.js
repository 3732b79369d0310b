import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { see, signOut, startAsOwnerOperator, tap } from './support/phone';

const mockDrawn = [];

jest.mock('../src/components/forms/TextBox', () => {
  const TextBox = jest.requireActual('../src/components/forms/TextBox').default;
  return function CountedTextBox(props) {
    mockDrawn.push(props['aria-label'] ?? props.label);
    return <TextBox {...props} />;
  };
});

/** Types into the nth field with a label, and returns the labels of the fields that were drawn again. */
async function typeInto(label, value, nth = 0) {
  const input = (await screen.findAllByLabelText(label))[nth];
  mockDrawn.length = 0;
  await act(async () => fireEvent.changeText(input, value));
  return [...new Set(mockDrawn)];
}

const openEditor = () => act(async () => navigationRef.navigate('TripEditor'));

test('the editor suggests places, redraws only what a keystroke changes, and asks before Back', async () => {
  await startAsOwnerOperator();
  await openEditor();
  await see('Add load');
  await typeInto('Place', 'chic');
  await tap('Chicago, IL', 'radio');
  await typeInto('Place', 'Denver CO', 1);
  await typeInto('Opens', '8');
  await typeInto('Rate', '2.50');
  await tap('Use 1,071 loaded miles');
  await see('$2,677.50');

  expect(await typeInto('Reference', 'L-1')).toEqual(['Reference']);
  expect(await typeInto('Empty miles', '40')).toEqual(['Empty miles']);
  expect(await typeInto('Opens', '15', 1)).toEqual(['Place', 'Opens']);

  await tap('Back');
  await tap('Keep editing');
  await see('$2,677.50');
  await tap('Back');
  await tap('Discard');
  await openEditor();
  expect(await screen.findByLabelText('Reference')).toHaveDisplayValue('');
  await signOut();
});
