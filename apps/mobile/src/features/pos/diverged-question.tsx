import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { withUnits } from './lines';
import { edits, type Saved, useSelection } from './selection';
import { useTexts } from './texts';

/** Asks which to keep, when another phone has changed the saved order under unsent edits. */
export function DivergedQuestion({ saved }: { saved: Saved }) {
  const t = useTexts();
  const { diverged, lines } = useSelection(saved);
  if (!diverged) return null;
  const theirs = withUnits(saved.lines).map(({ qty, name }) => `${qty} × ${name}`);
  return (
    <Callout
      title={t(saved.id ? 'savedElsewhere' : 'placedElsewhere')}
      details={saved.id ? [theirs.join(', '), t('whichToKeep')] : [t('stillWanted')]}
    >
      <Button label={t('keepMine')} onPress={() => edits.set({ base: saved.id, lines })} />
      <Button
        kind="secondary"
        label={t(saved.id ? 'keepTheirs' : 'clear')}
        onPress={() => edits.set(null)}
      />
    </Callout>
  );
}
