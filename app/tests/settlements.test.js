import { act, screen } from '@testing-library/react-native';
import { dayOf, shiftDay } from '#rules/days';
import { client } from '../src/store/client';
import { see, signOut, startAsOwnerOperator, tap, type } from './support/phone';

test('an owner-operator builds a settlement on the phone and pays it in one confirmed step', async () => {
  await startAsOwnerOperator();
  const { api, identity } = client.workspace;
  const waiting = { driver_id: identity().member.id, date: shiftDay(dayOf(new Date()), -30) };
  await act(() => api.post('/items', { ...waiting, kind: 'layover', amount: '150.00' }));
  await act(() => api.post('/items', { ...waiting, kind: 'advance', amount: '-500.00', memo: 'Nguyễn’s advance' }));

  await tap('Settlements', 'tab');
  await tap('New settlement');
  await see(/\$350\.00 will carry to the next settlement/);
  await tap(/Nguyễn’s advance/, 'checkbox');
  await tap('Add a line');
  await type('Amount', '40.5');
  await tap('Add line');
  expect(screen.getByLabelText('Net $109.50')).toBeTruthy();

  await tap('Save draft');
  await tap('Mark paid');
  await type('Reference', 'Check 1042');
  await tap('Confirm payment');
  await see(/^Paid .* · Check 1042$/);
  expect((await api.get('/settlements')).items).toMatchObject([{ status: 'paid', net: '109.50' }]);
  await signOut();
});
