import { launch, openTab, phone, press, screen, see, setOnline, signIn, waitFor } from './kit';
import { line, startKitchen } from './kit/kitchen';

test('a chef reads and prints a statement, which still shows offline after a restart', async () => {
  const { coop, chef, leeks, place } = await startKitchen();
  await place(line(leeks, 3));
  await coop.setClock('2026-10-01T09:00');
  await coop.staff.call('closeMonth', { body: { month: '2026-09' } });
  await signIn(coop, chef);
  const openStatement = async () => {
    await openTab('Profile');
    await press(/Balance and statements/);
    await see('€6.00 is due now');
    await press(/September 2026/);
    await see('3 × Leeks (kg)');
  };

  await openStatement();
  await press('Print or save as PDF');
  await waitFor(() => expect(phone.printed).toEqual([expect.stringContaining('Statement No. 1')]));

  await setOnline(false);
  await launch();
  await openStatement();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Print or save as PDF' })).toBeDisabled(),
  );
});
