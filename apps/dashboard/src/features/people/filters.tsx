import type { Person } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { NativeSelect } from '@mantine/core';
import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import { SearchInput } from '../../ui/search-input.tsx';
import { useKept } from '../../ui/use-kept.ts';
import { PickupPointSelect } from '../pickup-points/pickup-point-select.tsx';

const VIEWS = {
  '': 'Everyone',
  member: 'Members',
  trade: 'Trade clients',
  staff: 'Staff',
  invited: 'Invited',
  not_invited: 'Need an invitation',
  deactivated: 'Deactivated',
};

/** The view and the pickup point are in the address, so they survive a visit to someone's page. */
export function usePeopleFilters(people: Person[]) {
  const [address, setAddress] = useSearchParams();
  const [search, setSearch] = useKept('search');
  const show = address.get('show') ?? '';
  const point = address.get('point') ?? '';

  const keys = useMemo(
    () =>
      people.map(({ display_name, email, phone }) =>
        searchKey(`${display_name} ${email} ${phone} ${phone.replace(/\D/g, '')}`),
      ),
    [people],
  );
  const matches = useMemo(() => {
    const words = searchKey(search).split(/\s+/).filter(Boolean);
    return people.filter(
      ({ role, status, pickup_point_id }, index) =>
        // Those who have left stay out of the way, but a search finds them.
        (status !== 'deactivated' || show === status || words.length > 0) &&
        ['', role, status].includes(show) &&
        ['', pickup_point_id].includes(point) &&
        words.every((word) => keys[index]?.includes(word)),
    );
  }, [people, keys, search, show, point]);

  const toolbar = (
    <>
      <SearchInput label="Search people" defaultValue={search} onSearch={setSearch} />
      <NativeSelect
        aria-label="Show"
        radius="xl"
        data={Object.entries(VIEWS).map(([value, label]) => ({ value, label }))}
        value={show}
        onChange={(event) =>
          setAddress({ show: event.currentTarget.value, point }, { replace: true })
        }
      />
      <PickupPointSelect
        aria-label="Collects at"
        radius="xl"
        none="All pickup points"
        value={point}
        onChange={(event) =>
          setAddress({ show, point: event.currentTarget.value }, { replace: true })
        }
      />
    </>
  );
  return { matches, toolbar };
}
