import { extrasTotal } from '@food-basket/rules';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useEffect, useMemo, useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { useBasket } from '@/features/baskets/use-basket';
import { useSaveExtras } from '@/features/baskets/use-save-extras';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/card';
import { Scroll } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Heading } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { IngredientRow } from './ingredient-row';
import { rememberViewed } from './recipe-cache';
import { RecipeIntro, Steps } from './recipe-parts';
import { useRecipeSource } from './recipe-source';
import { sourceIngredients } from './source-ingredients';
import { useTexts } from './texts';

/** Opened for a basket, it also marks what that holds and offers what is missing. */
export function RecipeScreen() {
  const t = useTexts();
  const { day, money } = useFormats();
  const params = useLocalSearchParams<{ id: string; basket?: string }>();
  const read = useRecipeSource();
  const recipe = read.data?.get(params.id);
  useEffect(() => {
    if (recipe) rememberViewed(recipe);
  }, [recipe]);

  const {
    items,
    read: { data: basket },
  } = useBasket(params.basket);
  const ingredients = useMemo(
    () => sourceIngredients(recipe?.ingredients ?? [], items, basket?.status === 'editable'),
    [recipe, items, basket],
  );
  const [unwanted, setUnwanted] = useState<string[]>([]);
  const missing = [
    ...new Set(
      ingredients.flatMap(({ name, offer }) => (offer && !unwanted.includes(name) ? offer : [])),
    ),
  ].map((item) => ({ ...item, added_qty: 1 }));
  const add = useSaveExtras(
    basket?.id ?? '',
    () => basket && showSuccess(t('added', { date: day(basket.delivery_date) })),
  );

  const addButton = missing.length > 0 && (
    <Button
      label={t('addMissing', { count: missing.length, price: money(extrasTotal(missing)) })}
      busy={add.busy}
      disabled={add.disabled}
      onPress={() => add.save(missing)}
    />
  );

  return (
    <Screen back title={recipe?.title ?? t('recipe')} read={read} footer={addButton}>
      <Loaded read={read}>
        {() =>
          recipe ? (
            <Scroll>
              <RecipeIntro recipe={recipe} />
              <Heading>{t('ingredients')}</Heading>
              <Card>
                {ingredients.map((ingredient, index) => (
                  <Fragment key={`${ingredient.name} ${ingredient.measure}`}>
                    {index > 0 && <Divider />}
                    <IngredientRow
                      ingredient={ingredient}
                      wanted={!unwanted.includes(ingredient.name)}
                      onWant={(wanted) =>
                        setUnwanted(
                          wanted
                            ? unwanted.filter((name) => name !== ingredient.name)
                            : [...unwanted, ingredient.name],
                        )
                      }
                    />
                  </Fragment>
                ))}
              </Card>
              <Heading>{t('instructions')}</Heading>
              <Steps instructions={recipe.instructions} />
            </Scroll>
          ) : (
            <Empty picture="fork-and-knife-with-plate" title={t('gone')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
