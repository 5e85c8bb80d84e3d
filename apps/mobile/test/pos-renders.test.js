import { signIn } from './kit';
import { add, seeQuantity, startKitchen } from './kit/kitchen';

const mockRendered = [];
jest.mock('@/features/pos/line-row', () => {
  const actual = jest.requireActual('@/features/pos/line-row');
  function LineRow(props) {
    mockRendered.push(props.name);
    return actual.LineRow(props);
  }
  return { ...actual, LineRow };
});

test('plus draws only its own row again', async () => {
  const { coop, chef } = await startKitchen();
  await signIn(coop, chef);
  await add('Leeks');
  await seeQuantity('Leeks', 1);
  expect(mockRendered).toContain('Tomatoes');

  mockRendered.length = 0;
  await add('Lettuces');
  expect(mockRendered).toEqual(['Lettuces']);
});
