import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { inWords } from './lines';
import { type Saved, setEdits, useSelection } from './selection';
import { useTexts } from './texts';

/** Asks which to keep, when another phone has changed the saved order under unsent edits. */
export function DivergedQuestion({ saved }: { saved: Saved }) {
  const t = useTexts();
  const { diverged, lines } = useSelection(saved);
  if (!diverged) return null;
  return (
    <Callout
      title={t(saved.id ? 'savedElsewhere' : 'placedElsewhere')}
      details={saved.id ? [inWords(saved.lines), t('whichToKeep')] : [t('stillWanted')]}
    >
      <Button label={t('keepMine')} onPress={() => setEdits({ base: saved.id, lines })} />
      <Button
        kind="secondary"
        label={t(saved.id ? 'keepTheirs' : 'clear')}
        onPress={() => setEdits(null)}
      />
    </Callout>
  );
}
