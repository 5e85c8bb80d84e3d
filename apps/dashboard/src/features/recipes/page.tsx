import type { StaffRecipe } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { Badge, Switch } from '@mantine/core';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Page } from '../../ui/page.tsx';
import { Pictured } from '../../ui/pictured.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { RecipeDialog } from './recipe-dialog.tsx';

const SOURCES = {
  bundled: { label: 'Bundled', color: 'gray' },
  edited: { label: 'Edited', color: 'carrot' },
  own: { label: 'Our own', color: 'leaf' },
};

function ShownSwitch({ recipe: { id, title, hidden } }: { recipe: StaffRecipe }) {
  const update = useWrite('updateRecipe');
  return (
    <Switch
      aria-label={`Show ${title} in the app`}
      checked={!hidden}
      onChange={() => update.run({ params: { id }, body: { hidden: !hidden } })}
    />
  );
}

const columns: Column<StaffRecipe>[] = [
  {
    header: 'Recipe',
    value: ({ title }) => title,
    cell: ({ picture, title }) => <Pictured picture={picture}>{title}</Pictured>,
  },
  { header: 'Category', value: ({ category }) => category, width: 160 },
  {
    header: 'Source',
    width: 140,
    value: ({ source }) => SOURCES[source].label,
    cell: ({ source }) => <Badge color={SOURCES[source].color}>{SOURCES[source].label}</Badge>,
  },
  {
    header: 'In the app',
    value: ({ hidden }) => !hidden,
    cell: (recipe) => <ShownSwitch recipe={recipe} />,
    width: 120,
  },
];

export default function RecipesPage() {
  const recipes = useList('listStaffRecipes', {});
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<StaffRecipe | null>(null);
  const matches = ({ title, category }: StaffRecipe) =>
    searchKey(`${title} ${category}`).includes(searchKey(search));

  return (
    <Page
      title="Recipes"
      about="Members see these in the app. Add your own, and change or hide the bundled ones."
      help="recipes"
      actions={
        <AddButton label="Add recipe" dialog={(close) => <RecipeDialog onClose={close} />} />
      }
    >
      <Loaded query={recipes}>
        {(all) => (
          <DataTable
            name="Recipes"
            rows={all.filter(matches)}
            columns={columns}
            rowKey={({ id }) => id}
            onOpen={setEditing}
            toolbar={<SearchInput label="Search recipes" onSearch={setSearch} />}
            empty={<Empty icon={SearchX} title="No recipes found" />}
          />
        )}
      </Loaded>
      {editing && <RecipeDialog recipe={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
