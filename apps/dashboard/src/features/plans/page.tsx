import { Card, SimpleGrid } from '@mantine/core';
import { ShoppingBasket } from 'lucide-react';
import { useList } from '../../data/use-read.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { MembersTable } from './members-table.tsx';
import { PlanCard } from './plan-card.tsx';
import { PlanDialog } from './plan-dialog.tsx';
import { plansSheet } from './plans-sheet.ts';

export default function PlansPage() {
  const planList = useList('listPlans', {});
  const memberList = useList('listMemberships', {});
  const loaded = planList.data ?? [];
  return (
    <Page
      title="Basket plans"
      about="Give a member a plan, and their baskets make themselves."
      help="plans"
      actions={
        <>
          {loaded.length > 0 && <ExportMenu name="Basket plans" sheet={() => plansSheet(loaded)} />}
          <AddButton label="Add plan" dialog={(close) => <PlanDialog onClose={close} />} />
        </>
      }
    >
      <Loaded query={planList}>
        {(plans) =>
          plans.length === 0 ? (
            <Card>
              <Empty icon={ShoppingBasket} title="No plans yet">
                A plan is a kind of basket, such as Small or Family, with its price and its day.
              </Empty>
            </Card>
          ) : (
            <>
              <SimpleGrid minColWidth={340} autoFlow="auto-fit" spacing="lg">
                {plans.map((plan) => (
                  <PlanCard key={plan.id} plan={plan} />
                ))}
              </SimpleGrid>
              <Loaded query={memberList}>
                {(members) => <MembersTable members={members} plans={plans} />}
              </Loaded>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
