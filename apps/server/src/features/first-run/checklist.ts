import type { Checklist } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';

const NAME_OF_A_NEW_COOP = 'Food Basket';

export async function getChecklist({ tx, settings }: Context): Promise<Checklist> {
  const hasAny = async (table: 'pickup_point' | 'product' | 'plan' | 'profile') =>
    (await tx.selectFrom(table).select('id').limit(1).executeTakeFirst()) !== undefined;
  return {
    hidden: settings.checklist_hidden,
    done: {
      coop: settings.name !== NAME_OF_A_NEW_COOP,
      pickup_points: await hasAny('pickup_point'),
      products: await hasAny('product'),
      plan: await hasAny('plan'),
      people: await hasAny('profile'),
    },
  };
}

export async function hideChecklist(context: Context): Promise<Checklist> {
  await context.tx.updateTable('settings').set({ checklist_hidden: true }).execute();
  return { ...(await getChecklist(context)), hidden: true };
}
