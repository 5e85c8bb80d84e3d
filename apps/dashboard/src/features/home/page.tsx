import { SimpleGrid } from '@mantine/core';
import { lazy, Suspense } from 'react';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { LIVE, useRead } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { Loaded, Loading } from '../../ui/states.tsx';
import { MailWarning } from '../mail/mail-warning.tsx';
import { NewOrders } from './new-orders.tsx';
import { NextDelivery } from './next-delivery.tsx';
import { ScarceStock } from './scarce-stock.tsx';

// The chart's library is large, and the figures above it need not wait.
const SalesChart = lazy(() => import('./sales-chart.tsx'));

export default function HomePage() {
  const home = useRead('getHome', {}, LIVE);
  return (
    <Page title="Home" about={useFormat().longDate(useCoop().today)} help="the-week">
      <MailWarning />
      <Loaded query={home}>
        {({ next_delivery, new_orders, scarce, sales }) => (
          <>
            <NextDelivery delivery={next_delivery} />
            <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
              <NewOrders orders={new_orders} />
              <ScarceStock scarce={scarce} />
            </SimpleGrid>
            <Suspense fallback={<Loading />}>
              <SalesChart sales={sales} />
            </Suspense>
          </>
        )}
      </Loaded>
    </Page>
  );
}
