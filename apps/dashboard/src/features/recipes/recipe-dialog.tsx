import type { StaffRecipe } from '@food-basket/api/staff';
import { bundledRecipes } from '@food-basket/recipes';
import {
  Autocomplete,
  Button,
  Grid,
  Group,
  Input,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import { Plus, X } from 'lucide-react';
import { changesFrom } from '../../data/changes.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { WholeNumberInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { PictureInput } from '../../ui/picture-input/picture-input.tsx';
import { RemoveRecipeButton } from './remove-recipe-button.tsx';

const CATEGORIES = [...new Set(bundledRecipes.map(({ category }) => category))];
const NO_INGREDIENT = { name: '', measure: '' };
const BLANK: Omit<StaffRecipe, 'id' | 'source' | 'hidden'> = {
  title: '',
  category: '',
  picture: null,
  servings: null,
  minutes: null,
  ingredients: [NO_INGREDIENT],
  instructions: '',
};

/** Blank lines at the end of the ingredients are dropped. */
function tidy(values: typeof BLANK): typeof BLANK {
  const last = values.ingredients.findLastIndex(({ name, measure }) => name || measure);
  return { ...values, ingredients: values.ingredients.slice(0, last + 1) };
}

export function RecipeDialog({ recipe, onClose }: { recipe?: StaffRecipe; onClose: () => void }) {
  const initial: typeof BLANK = recipe ?? BLANK;
  const form = useEndpointForm(recipe ? 'updateRecipe' : 'createRecipe', {
    params: recipe && { id: recipe.id },
    initial,
    toBody: (values) => (recipe ? changesFrom(initial, tidy(values)) : tidy(values)),
    done: ({ title }) => `${title} saved`,
    onSaved: onClose,
  });

  return (
    <FormDialog
      form={form}
      title={recipe?.title ?? 'New recipe'}
      action={recipe ? 'Save' : 'Add'}
      size={720}
      aside={recipe && <RemoveRecipeButton recipe={recipe} onRemoved={onClose} />}
      onClose={onClose}
    >
      <TextInput label="Title" data-autofocus {...form.getInputProps('title')} />
      <Grid>
        <Grid.Col span={6}>
          <Autocomplete label="Category" data={CATEGORIES} {...form.getInputProps('category')} />
        </Grid.Col>
        <Grid.Col span={3}>
          <WholeNumberInput label="Serves" {...form.getInputProps('servings')} />
        </Grid.Col>
        <Grid.Col span={3}>
          <WholeNumberInput label="Minutes" {...form.getInputProps('minutes')} />
        </Grid.Col>
      </Grid>
      <PictureInput {...form.getInputProps('picture')} />
      <Input.Wrapper label="Ingredients" labelElement="div">
        <Stack gap="xs" align="flex-start">
          {form.values.ingredients.map((_, index) => (
            <Group key={index} gap="xs" w="100%" align="flex-start" wrap="nowrap">
              <TextInput
                aria-label={`Ingredient ${index + 1}`}
                placeholder="Leek"
                flex={2}
                autoFocus={index >= initial.ingredients.length}
                {...form.getInputProps(`ingredients.${index}.name`)}
              />
              <TextInput
                aria-label={`Measure ${index + 1}`}
                placeholder="2 large"
                flex={1}
                {...form.getInputProps(`ingredients.${index}.measure`)}
              />
              <IconButton
                icon={X}
                label={`Remove ingredient ${index + 1}`}
                onClick={() => form.removeListItem('ingredients', index)}
              />
            </Group>
          ))}
          <Button
            variant="subtle"
            px="xs"
            leftSection={<Plus />}
            onClick={() => form.insertListItem('ingredients', NO_INGREDIENT)}
          >
            Another ingredient
          </Button>
        </Stack>
      </Input.Wrapper>
      <Textarea
        label="Instructions"
        description="One step a line."
        autosize
        minRows={4}
        {...form.getInputProps('instructions')}
      />
    </FormDialog>
  );
}
