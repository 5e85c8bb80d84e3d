import type { StaffRecipe } from '@food-basket/api/staff';
import { Button } from '@mantine/core';
import { useWrite } from '../../data/use-write.ts';
import { confirm } from '../../ui/confirm.tsx';

const WORDS = {
  own: {
    action: 'Delete',
    body: 'It cannot be brought back. To keep it for another season, hide it instead.',
  },
  edited: {
    action: 'Restore original',
    body: 'Your changes are dropped, and members see the recipe as it came.',
  },
};

export function RemoveRecipeButton({
  recipe,
  onRemoved,
}: {
  recipe: StaffRecipe;
  onRemoved: () => void;
}) {
  const remove = useWrite('removeRecipe');
  if (recipe.source === 'bundled') return null;
  const words = WORDS[recipe.source];

  async function askAndRemove() {
    if (!(await confirm({ ...words, title: `${words.action} ${recipe.title}?`, danger: true })))
      return;
    if (await remove.run({ params: { id: recipe.id } })) onRemoved();
  }

  return (
    <Button variant="subtle" color="tomato" loading={remove.pending} onClick={askAndRemove}>
      {words.action}
    </Button>
  );
}
