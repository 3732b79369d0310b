import { readFileSync } from 'node:fs';
import { act, render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import StatementActions from '../src/components/statements/StatementActions';
import { navigationRef } from '../src/navigation/navigationRef';
import { client } from '../src/store/client';
import { see, signOut, startAsOwnerOperator, tap } from './support/phone';

test('a phone imports a picked file, and shares the statement that charges it', async () => {
  const file = new File(Paths.cache, 'fuel.csv');
  file.write('Date,Driver,Item,Amount\n2026-11-02,PAT OBRIEN,ULSD,342.54');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: file.name, size: file.size }] });
  await startAsOwnerOperator();
  act(() => navigationRef.navigate('Import'));
  await tap('Choose a file');
  await tap('Save 1 charge');
  await see('Import saved');

  const { api, identity } = client.workspace;
  const period = { period_start: '2026-11-02', period_end: '2026-11-08' };
  const settlement = await act(() => api.post('/settlements', { driver_id: identity().member.id, ...period }));
  expect(settlement.deductions).toBe('342.54');

  render(<StatementActions settlement={settlement} />);
  const shared = new Promise((resolve) => shareAsync.mockImplementation((...inputs) => resolve(inputs)));
  await tap('PDF statement');
  const [uri, { mimeType }] = await act(() => shared);
  expect(uri).toMatch(/Settlement 1 Pat O.Brien 2026-11-08\.pdf$/);
  expect([mimeType, readFileSync(uri, 'latin1').slice(0, 5)]).toEqual(['application/pdf', '%PDF-']);
  await signOut();
});
